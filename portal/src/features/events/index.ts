import { mdiBellOutline } from '@mdi/js';

import type { Section } from '../../shared/section';
import { CriticalCountBadge } from './components/CriticalCountBadge';

export const eventsSection: Section = {
  label: 'Events',
  icon: mdiBellOutline,
  path: '/events',
  group: 'work',
  Badge: CriticalCountBadge,
  pages: {
    '': async () => (await import('./pages/EventsPage')).EventsPage,
    ':eventId': async () => (await import('./pages/EventPage')).EventPage,
  },
};
