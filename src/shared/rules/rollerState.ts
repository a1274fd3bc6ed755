import type { FaultSeverity, Part } from '../api/types';
import type { LocalLog, RollerRow, RollerState } from '../database/schema';

/** From least to most severe. */
export const FAULT_SEVERITIES: readonly FaultSeverity[] = ['minor', 'needs_repair', 'critical'];

export interface EffectiveLog {
  log: LocalLog;
  /** The stored bundle does not include the log's effect: it is unsynced, or synced since. */
  isPending: boolean;
}

export function compareWorstFirst(
  first: { severity: FaultSeverity },
  second: { severity: FaultSeverity },
): number {
  return FAULT_SEVERITIES.indexOf(second.severity) - FAULT_SEVERITIES.indexOf(first.severity);
}

export function selectPendingReplacements(logs: EffectiveLog[]): LocalLog<'replacement'>[] {
  return logs.flatMap(({ log, isPending }) =>
    isPending && log.kind === 'replacement' && !log.hasConflict && !log.voidedAt ? [log] : [],
  );
}

/** The faults among `logs` that neither the server nor a pending log has resolved. Worst first. */
export function selectOpenFaults<Item extends EffectiveLog>(logs: Item[]) {
  const resolvedIds = new Set([
    ...selectPendingReplacements(logs).flatMap((log) => log.resolvedFaultIds),
    ...logs.map(({ log }) => (log.kind === 'clearance' ? log.faultId : null)),
  ]);
  return logs
    .filter(
      (item): item is Item & { log: LocalLog<'fault'> } =>
        item.log.kind === 'fault' && item.log.resolvedAt === null && !resolvedIds.has(item.log.id),
    )
    .sort((first, second) => compareWorstFirst(first.log, second.log));
}

/** `logs` are the roller's own, oldest first. A part that `catalogue` lacks keeps the old specification. */
export function applyPendingLogs(
  roller: RollerRow,
  logs: EffectiveLog[],
  catalogue: Part[],
): RollerState {
  const state = { ...roller, openFaults: selectOpenFaults(logs).map(({ log }) => log) };
  for (const { newPartNumber, replacedAt } of selectPendingReplacements(logs)) {
    const { diameterMm, lengthMm, bearing, ratedLifeDays } =
      catalogue.find((part) => part.partNumber === newPartNumber) ?? state;
    Object.assign(state, { diameterMm, lengthMm, bearing, ratedLifeDays });
    state.partNumber = newPartNumber;
    state.installedAt = replacedAt;
    state.hasReplacement = true;
  }
  return state;
}
