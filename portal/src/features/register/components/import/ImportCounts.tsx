import { upperFirst } from '@mantine/hooks';

import { StatTiles } from '../../../../shared/components';
import { formatNumber } from '../../../../shared/utils/text';
import type { ImportResult } from '../../importApi';

const SUBJECTS = ['roller', 'station', 'part', 'conveyor'] as const;

export function hasChanges({ counts }: ImportResult): boolean {
  return SUBJECTS.some((subject) => counts[subject].added + counts[subject].changed > 0);
}

export function ImportCounts({ result: { counts, isDryRun } }: { result: ImportResult }) {
  const stats = SUBJECTS.map((subject) => {
    const { added, changed } = counts[subject];
    return {
      label: `${upperFirst(subject)}s ${isDryRun ? 'to import' : 'imported'}`,
      value: added + changed,
      caption: `${formatNumber(added)} new · ${formatNumber(changed)} changed`,
    };
  });
  return <StatTiles stats={stats} />;
}
