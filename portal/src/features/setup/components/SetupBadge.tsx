import { Pill } from '../../../shared/components';
import { useSetupGuide } from '../useSetupGuide';

export function SetupBadge() {
  const { nextStep, doneCount, requiredCount } = useSetupGuide();
  return nextStep ? <Pill tone="corrective" label={`${doneCount}/${requiredCount}`} /> : null;
}
