import { mdiAlertOctagon, mdiInformationOutline, mdiWrench } from '@mdi/js';

import type { Schemas } from '../api/types';
import type { PillProps } from '../components/Pill';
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

export const SEVERITIES: Record<Schemas['FaultSeverity'], PillProps & { label: string }> = {
  minor: { tone: 'info', icon: mdiInformationOutline, label: 'Minor' },
  needs_repair: { tone: 'corrective', icon: mdiWrench, label: 'Needs repair' },
  critical: { tone: 'critical', icon: mdiAlertOctagon, label: 'Critical' },
};

export const REASON_LABELS: Record<Schemas['ReplacementReason'], string> = {
  fault: 'Logged fault',
  failed: 'Failed',
  worn: 'Worn',
  preventive: 'Preventive',
  other: 'Other',
};

/** "Ø152 × 530 mm". */
export function formatRollerSize(size: { diameterMm: number; lengthMm: number }): string {
  return `Ø${size.diameterMm} × ${formatNumber(size.lengthMm)} mm`;
}

/** "C-0012 · Carry · 14.4 m". A carry and a return station may share a code. */
export function describeStation({ code, position, chainage }: Schemas['EventStation']): string {
  return `${code} · ${POSITION_LABELS[position]} · ${formatChainage(chainage)}`;
}
