import { mdiChartBar } from '@mdi/js';
import { format, parseISO } from 'date-fns';
import { Link } from 'react-router';

import { Card } from '../../../shared/components';
import { CardMessage, DefinitionsButton, formatShare } from '../../../shared/dashboards';
import { formatCount, formatNumber } from '../../../shared/utils/text';
import classes from './charts.module.css';
import type { HealthCardProps } from './types';

const MAX_COLUMN_HEIGHT = 108;

export function EarlyFailuresByMonthCard({ health, links }: HealthCardProps) {
  const { overall, byMonth } = health.earlyFailures;
  const maxShare = Math.max(...byMonth.map(({ share }) => share ?? 0)) || 1;
  return (
    <Card
      title="Early failures by month"
      description="Share of each month’s replacements"
      action={<DefinitionsButton terms={['Early failures']} />}
    >
      {overall.share === null ? (
        <CardMessage icon={mdiChartBar}>
          No roller with a known install date was replaced in this period.
        </CardMessage>
      ) : (
        <ul className={classes.months}>
          {byMonth.map(({ firstDay, lastDay, share, earlyCount, datedCount }, index) => {
            const month = parseISO(firstDay);
            const summary =
              share === null
                ? 'no replacements'
                : `${formatShare(share)}, ${formatNumber(earlyCount)} of ${formatCount(datedCount, 'replacement')}`;
            const label = `${format(month, 'MMMM yyyy')}: ${summary}`;
            const filters = { outcome: 'early_failure', from: firstDay, to: lastDay };
            return (
              <li key={firstDay}>
                <Link
                  className={classes.month}
                  aria-label={label}
                  title={label}
                  {...links.buildReplacementsLink(filters)}
                >
                  <span className={classes.plot}>
                    {share === null ? '–' : formatShare(share)}
                    {share !== null && (
                      <span className={classes.sampleSize}>of {formatNumber(datedCount)}</span>
                    )}
                    <span
                      className={classes.column}
                      style={{ height: (MAX_COLUMN_HEIGHT * (share ?? 0)) / maxShare }}
                    />
                  </span>
                  <span>
                    {format(month, 'MMM')}
                    <br />
                    {(index === 0 || month.getMonth() === 0) && month.getFullYear()}
                  </span>
                </Link>
              </li>
            );
          })}
        </ul>
      )}
    </Card>
  );
}
