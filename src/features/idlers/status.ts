import { t } from 'i18next';

import type { FaultSeverity, RollerSlot } from '../../shared/api/types';
import type { IconName } from '../../shared/components/Icon';
import type { LocalLog, RollerState, StationState } from '../../shared/database/schema';
import { getRollerStatus } from '../../shared/rules/idlers';
import { compareWorstFirst } from '../../shared/rules/rollerState';
import type { Tone } from '../../shared/theme';
import { joinParts } from '../../shared/utils/text';

interface StatusStyle {
  tone: Tone;
  icon: IconName;
}

export const SEVERITY_STYLES: Record<FaultSeverity, StatusStyle> = {
  minor: { tone: 'info', icon: 'eye-outline' },
  needs_repair: { tone: 'corrective', icon: 'wrench' },
  critical: { tone: 'critical', icon: 'alert-octagon' },
};

/** Colour, icon and word. A faulty roller takes the colour and icon of its worst open fault. */
export function describeStatus({
  openFaults: [worstFault],
  hasReplacement,
}: Pick<RollerState, 'openFaults' | 'hasReplacement'>): StatusStyle & { label: string } {
  const status = getRollerStatus(worstFault !== undefined, hasReplacement);
  const label = t(`idlers.statuses.${status}`);
  if (worstFault) return { ...SEVERITY_STYLES[worstFault.severity], label };
  return { tone: 'ok', icon: status === 'replaced' ? 'swap-horizontal' : 'check', label };
}

export function findWorstFault(station: StationState) {
  return station.rollers
    .flatMap(({ slot, openFaults }) => openFaults.map((fault) => ({ ...fault, slot })))
    .sort(compareWorstFirst)[0];
}

/** The slot to show first: the one with the worst fault, or else the middle one. */
export function getDefaultSlot(station: StationState): RollerSlot {
  const middleRoller = station.rollers[Math.floor((station.rollers.length - 1) / 2)];
  return findWorstFault(station)?.slot ?? middleRoller?.slot ?? 'single';
}

export function getFaultName({ type }: LocalLog<'fault'>): string {
  return type === 'other' ? t('idlers.otherFault') : t(`idlers.faultTypes.${type}`);
}

/** "Seized · critical". */
export function describeFault(fault: LocalLog<'fault'>): string {
  return joinParts(getFaultName(fault), t(`idlers.severities.${fault.severity}`).toLowerCase());
}
