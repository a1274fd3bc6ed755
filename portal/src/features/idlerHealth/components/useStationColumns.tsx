import type { Schemas } from '../../../shared/api/types';
import { type Column, Pill, TitleCell } from '../../../shared/components';
import { formatDays, useRowsLink } from '../../../shared/dashboards';
import { formatChainage } from '../../../shared/utils/idlerLabels';
import { formatNumber } from '../../../shared/utils/text';

/** Each station links to its replacements since `from`. */
export function useStationColumns(
  from: string,
  threshold: number,
): Column<Schemas['HighRateStation'], never>[] {
  const { buildLink } = useRowsLink();
  return [
    {
      label: 'Station',
      render: ({ conveyorId, stationId, conveyorCode, stationCode }) => (
        <TitleCell
          title={`${conveyorCode} · ${stationCode}`}
          to={buildLink('/idler-health/replacements', { conveyorId, stationId, from }).to}
        />
      ),
    },
    { label: 'Chainage', isNumeric: true, render: (row) => formatChainage(row.chainage) },
    {
      label: 'Changes',
      isNumeric: true,
      render: ({ changeCount }) => (
        <Pill tone={changeCount > threshold ? 'critical' : 'corrective'} label={changeCount} />
      ),
    },
    { label: 'Rollers', isNumeric: true, render: (row) => formatNumber(row.replacementCount) },
    {
      label: 'Mean life',
      isNumeric: true,
      render: (row) => (row.meanServiceDays === null ? 'Unknown' : formatDays(row.meanServiceDays)),
    },
  ];
}
