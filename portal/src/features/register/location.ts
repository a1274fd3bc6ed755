import { formatChainage, POSITION_LABELS } from '../../shared/utils/idlerLabels';
import type { Station } from './stationApi';

/** "CV-101 · Carry · 12.5 m from the tail". */
export function describeLocation({ conveyorCode, position, chainage }: Station): string {
  return `${conveyorCode} · ${POSITION_LABELS[position]} · ${formatChainage(chainage)} from the tail`;
}
