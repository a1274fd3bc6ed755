import type { Schemas } from '../api/types';
import { type Column, TitleCell } from '../components';
import { formatChainage, POSITION_LABELS, SLOT_LABELS } from '../utils/idlerLabels';
import { getRollerPath } from '../utils/paths';

type RollerLocation = Pick<
  Schemas['FaultRow'],
  'rollerId' | 'conveyorCode' | 'stationCode' | 'position' | 'slot' | 'chainage'
>;

export const ROLLER_COLUMNS: Column<RollerLocation, never>[] = [
  {
    label: 'Roller',
    render: (row) => (
      <TitleCell
        title={`${row.conveyorCode} · ${row.stationCode}`}
        subtitle={`${POSITION_LABELS[row.position]} · ${SLOT_LABELS[row.slot]}`}
        to={getRollerPath(row.rollerId)}
      />
    ),
  },
  { label: 'Chainage', isSecondary: true, render: (row) => formatChainage(row.chainage) },
];
