import { mdiRecordCircleOutline } from '@mdi/js';

import type { Section } from '../../shared/section';

/** Planners read it and review rollers' histories; only administrators change it. */
export const registerSection: Section = {
  label: 'Idler register',
  icon: mdiRecordCircleOutline,
  path: '/register',
  group: 'work',
  pages: {
    '': async () => (await import('./pages/RegisterPage')).RegisterPage,
    import: async () => (await import('./pages/ImportPage')).ImportPage,
    'stations/:stationId': async () => (await import('./pages/StationPage')).StationPage,
    'rollers/:rollerId': async () => (await import('./pages/RollerPage')).RollerPage,
  },
};
