import { mdiDomain, mdiTransitConnectionHorizontal } from '@mdi/js';

import type { Section } from '../../shared/section';

export { SiteDialog } from './components/SiteDialog';

export const sitesSection: Section = {
  label: 'Sites',
  icon: mdiDomain,
  path: '/sites',
  group: 'setup',
  isSiteOptional: true,
  pages: { '': async () => (await import('./pages/SitesPage')).SitesPage },
};

export const conveyorsSection: Section = {
  label: 'Conveyors',
  icon: mdiTransitConnectionHorizontal,
  path: '/conveyors',
  group: 'setup',
  pages: { '': async () => (await import('./pages/ConveyorsPage')).ConveyorsPage },
};
