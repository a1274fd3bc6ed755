import { listDrafts } from '../../../shared/database/repositories/inspectionRepository';
import { inspections } from '../../../shared/database/schema';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { isCriticalDraft, useLogDrafts } from '../../../shared/hooks/useLogDrafts';
import { countOutcomes } from '../../../shared/rules/answers';

export function useHasCriticalDraft(): boolean {
  const { data } = useLocalQuery({
    key: ['hasCriticalDraft'],
    tables: [inspections],
    read: async (queries) =>
      (await listDrafts(queries)).some((draft) => countOutcomes(draft).critical > 0),
  });
  return useLogDrafts().some(isCriticalDraft) || (data ?? false);
}
