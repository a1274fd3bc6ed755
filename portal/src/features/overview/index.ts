import { mdiViewDashboardOutline } from '@mdi/js';

import type { Section } from '../../shared/section';

export const overviewSection: Section = {
  label: 'Overview',
  icon: mdiViewDashboardOutline,
  path: '/overview',
  group: 'work',
  pages: {
    '': async () => (await import('./pages/OverviewPage')).OverviewPage,
    faults: async () => (await import('./pages/FaultsPage')).FaultsPage,
  },
};
