import { mdiFormatListChecks } from '@mdi/js';

import type { Section } from '../../shared/section';

export const changeOutSection: Section = {
  label: 'Change-out list',
  icon: mdiFormatListChecks,
  path: '/change-out',
  group: 'work',
  pages: { '': async () => (await import('./pages/ChangeOutPage')).ChangeOutPage },
};
