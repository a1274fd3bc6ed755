import { mdiClipboardCheckOutline } from '@mdi/js';

import type { Section } from '../../shared/section';

export const inspectionsSection: Section = {
  label: 'Inspections',
  icon: mdiClipboardCheckOutline,
  path: '/inspections',
  group: 'work',
  pages: {
    '': async () => (await import('./pages/InspectionsPage')).InspectionsPage,
    ':inspectionId': async () => (await import('./pages/InspectionPage')).InspectionPage,
  },
};
