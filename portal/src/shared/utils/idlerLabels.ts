import type { Schemas } from '../api/types';
import { formatNumber } from './text';

export const POSITION_LABELS: Record<Schemas['StationPosition'], string> = {
  carry: 'Carry',
  return: 'Return',
  impact: 'Impact',
};

export const SLOT_LABELS: Record<Schemas['RollerSlot'], string> = {
  left: 'Left',
  inner_left: 'Inner left',
  centre: 'Centre',
  inner_right: 'Inner right',
  right: 'Right',
  single: 'Single',
};

export const FAULT_TYPE_LABELS: Record<Schemas['FaultType'], string> = {
  seized: 'Seized',
  noisy: 'Noisy',
  shell_worn: 'Shell worn',
  bearing_failure: 'Bearing failure',
  misaligned: 'Misaligned',
  other: 'Other',
};

export function formatChainage(chainage: number): string {
  return `${formatNumber(chainage, 1)} m`;
}
