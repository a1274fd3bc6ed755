import type { InspectionSummary } from '../../shared/api/types';
import { getSyncStatus, type SyncStatus } from '../../shared/components/statusPills';
import type { InspectionRow, QueueEntry } from '../../shared/database/schema';
import { countOutcomes } from '../../shared/rules/answers';

export interface HistoryItem extends Pick<
  InspectionSummary,
  'id' | 'conveyorCode' | 'templateName' | 'submittedAt' | 'correctiveCount' | 'criticalCount'
> {
  status: SyncStatus;
}

/** This phone's inspections and the server's, each once: unsynced ones first, then newest first. */
export function mergeHistory(
  localRows: InspectionRow[],
  queueEntries: QueueEntry[],
  serverItems: InspectionSummary[],
): HistoryItem[] {
  const items = new Map<string, HistoryItem>(
    serverItems.map((item) => [item.id, { ...item, status: 'synced' }]),
  );
  for (const row of localRows) {
    const { corrective, critical } = countOutcomes(row);
    items.set(row.id, {
      id: row.id,
      conveyorCode: row.conveyor.code,
      templateName: row.template.name,
      submittedAt: row.submittedAt ?? row.startedAt,
      correctiveCount: corrective,
      criticalCount: critical,
      status: getSyncStatus(queueEntries.find((entry) => entry.recordId === row.id)),
    });
  }
  return [...items.values()].sort(
    (first, second) =>
      Number(first.status === 'synced') - Number(second.status === 'synced') ||
      Date.parse(second.submittedAt) - Date.parse(first.submittedAt),
  );
}
