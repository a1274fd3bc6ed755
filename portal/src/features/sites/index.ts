import { mdiDomain } from '@mdi/js';

import type { Section } from '../../shared/section';
import { conveyorIcon } from '../../shared/theme/icons';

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
  icon: conveyorIcon,
  path: '/conveyors',
  group: 'setup',
  pages: { '': async () => (await import('./pages/ConveyorsPage')).ConveyorsPage },
};
