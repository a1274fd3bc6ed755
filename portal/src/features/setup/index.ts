import { mdiFlagOutline } from '@mdi/js';

import type { Section } from '../../shared/section';
import { SetupBadge } from './components/SetupBadge';

export { NextStepPrompt } from './components/NextStepPrompt';
export { useSetupGuide } from './useSetupGuide';

export const setupSection: Section = {
  label: 'Set-up guide',
  icon: mdiFlagOutline,
  path: '/setup',
  group: 'setup',
  isSiteOptional: true,
  Badge: SetupBadge,
  pages: { '': async () => (await import('./pages/SetupPage')).SetupPage },
};
