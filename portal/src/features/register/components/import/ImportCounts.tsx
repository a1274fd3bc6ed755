import { StatTiles } from '../../../../shared/components';
import { formatNumber } from '../../../../shared/utils/text';
import type { ImportResult } from '../../importApi';

const SUBJECTS = ['roller', 'station', 'part', 'conveyor'] as const;

export function hasChanges({ counts }: ImportResult): boolean {
  return SUBJECTS.some((subject) => counts[subject].added + counts[subject].changed > 0);
}

export function ImportCounts({ result: { counts } }: { result: ImportResult }) {
  const stats = SUBJECTS.map((subject) => {
    const { added, changed, unchanged } = counts[subject];
    return {
      label: `New ${subject}s`,
      value: added,
      caption: `${formatNumber(changed)} changed · ${formatNumber(unchanged)} unchanged`,
    };
  });
  return <StatTiles stats={stats} />;
}
