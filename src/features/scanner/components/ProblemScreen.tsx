import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateProps } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import type { LabelProblem } from '../resolveLabel';

type Problem = LabelProblem | 'cameraDenied' | 'cameraFailed';

const APPEARANCES: Record<Problem, Pick<EmptyStateProps, 'icon' | 'tone'>> = {
  cameraDenied: { icon: 'camera-off-outline', tone: 'corrective' },
  cameraFailed: { icon: 'camera-off-outline', tone: 'critical' },
  unreadable: { icon: 'qrcode-remove', tone: 'corrective' },
  otherSite: { icon: 'map-marker-off-outline', tone: 'corrective' },
  notDownloaded: { icon: 'cloud-off-outline', tone: 'neutral' },
  unknown: { icon: 'qrcode-remove', tone: 'corrective' },
};

interface ProblemScreenProps {
  problem: Problem;
  footer: ReactNode;
  action?: EmptyStateProps['action'];
}

/** Says why a scan led nowhere, and what to do. */
export function ProblemScreen({ problem, footer, action }: ProblemScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('scanner.title')} />} footer={footer}>
      <EmptyState
        {...APPEARANCES[problem]}
        title={t(`scanner.problems.${problem}.title`)}
        message={t(`scanner.problems.${problem}.message`)}
        action={action}
      />
    </Screen>
  );
}
