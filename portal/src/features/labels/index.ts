import { mdiQrcode } from '@mdi/js';

import type { Section } from '../../shared/section';

export { StationLabelButton } from './components/StationLabelButton';

export const labelsSection: Section = {
  label: 'QR labels',
  icon: mdiQrcode,
  path: '/labels',
  group: 'work',
  pages: { '': async () => (await import('./pages/LabelsPage')).LabelsPage },
};
