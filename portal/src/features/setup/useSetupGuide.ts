import { skipToken, useQuery } from '@tanstack/react-query';

import { api, readBody } from '../../shared/api/client';
import { useWorkspace } from '../../shared/session/workspace';
import { SETUP_STEPS } from './steps';

function getSetupProgress(siteId: string) {
  const params = { path: { site_id: siteId } };
  return readBody(api.GET('/sites/{site_id}/setup-progress', { params }));
}

/** The selected site's set-up. `nextStep` is undefined when it is complete, or not known. */
export function useSetupGuide() {
  const { user, site } = useWorkspace();
  const query = useQuery({
    queryKey: ['setupProgress', site?.id],
    queryFn: site && user.role === 'admin' ? () => getSetupProgress(site.id) : skipToken,
  });
  const progress = query.data;
  const steps = SETUP_STEPS.map((step) => ({
    ...step,
    summary: progress ? step.getSummary(progress) : null,
  }));
  const requiredSteps = steps.filter(({ isOptional }) => !isOptional);
  const remainingSteps = requiredSteps.filter(({ summary }) => !summary);
  return {
    query,
    steps,
    requiredCount: requiredSteps.length,
    doneCount: requiredSteps.length - remainingSteps.length,
    nextStep: progress || !site ? remainingSteps[0] : undefined,
  };
}
