import { mdiChartLine } from '@mdi/js';

import type { Section } from '../../shared/section';

export const idlerHealthSection: Section = {
  label: 'Idler health',
  icon: mdiChartLine,
  path: '/idler-health',
  group: 'work',
  pages: {
    '': async () => (await import('./pages/IdlerHealthPage')).IdlerHealthPage,
    replacements: async () => (await import('./pages/ReplacementsPage')).ReplacementsPage,
    faults: async () => (await import('./pages/FaultsPage')).FaultsPage,
    stations: async () => (await import('./pages/StationsPage')).StationsPage,
  },
};
