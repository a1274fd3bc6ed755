import { mdiAccountMultipleOutline } from '@mdi/js';

import type { Section } from '../../shared/section';

export const usersSection: Section = {
  label: 'Users',
  icon: mdiAccountMultipleOutline,
  path: '/users',
  group: 'setup',
  pages: { '': async () => (await import('./pages/UsersPage')).UsersPage },
};
