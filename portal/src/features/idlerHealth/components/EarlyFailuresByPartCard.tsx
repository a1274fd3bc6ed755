import { mdiPackageVariantClosed } from '@mdi/js';

import { Card } from '../../../shared/components';
import { BarList, CardMessage, DefinitionsButton, formatShare } from '../../../shared/dashboards';
import { colors } from '../../../shared/theme/theme';
import { formatNumber } from '../../../shared/utils/text';
import type { HealthCardProps } from './types';

export function EarlyFailuresByPartCard({ health, links }: HealthCardProps) {
  const bars = health.earlyFailures.byPart.flatMap(({ partNumber, share, ...counts }) =>
    share === null
      ? []
      : {
          label: partNumber,
          segments: [{ size: share, color: colors.accent }],
          value: formatShare(share),
          caption: `${formatNumber(counts.earlyCount)} of ${formatNumber(counts.datedCount)}`,
          link: links.buildReplacementsLink({ outcome: 'early_failure', partNumber }),
        },
  );
  return (
    <Card
      title="Early failures by part"
      description="Share of each part’s replacements"
      action={<DefinitionsButton terms={['Early failures']} />}
      isFlush
    >
      {bars.length > 0 ? (
        <BarList bars={bars} maxSize={1} />
      ) : (
        <CardMessage icon={mdiPackageVariantClosed}>
          Parts are compared once rollers with known install dates are replaced.
        </CardMessage>
      )}
    </Card>
  );
}
