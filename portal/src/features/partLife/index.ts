import { mdiTimerSand } from '@mdi/js';

import type { Section } from '../../shared/section';

export const partLifeSection: Section = {
  label: 'Part life',
  icon: mdiTimerSand,
  path: '/part-life',
  group: 'work',
  pages: {
    '': async () => (await import('./pages/PartLifePage')).PartLifePage,
    replacements: async () => (await import('./pages/ReplacementsPage')).ReplacementsPage,
  },
};
