import { mdiBellRingOutline } from '@mdi/js';

import type { Section } from '../../shared/section';

export const recipientsSection: Section = {
  label: 'Alert recipients',
  icon: mdiBellRingOutline,
  path: '/alert-recipients',
  group: 'setup',
  pages: { '': async () => (await import('./pages/RecipientsPage')).RecipientsPage },
};
