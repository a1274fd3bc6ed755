import { listSubmittedInspections } from '../../../shared/database/repositories/inspectionRepository';
import { listQueueEntries } from '../../../shared/database/repositories/syncQueueRepository';
import { inspections, syncQueue } from '../../../shared/database/schema';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { usePagedQuery } from '../../../shared/hooks/usePagedQuery';
import { fetchOwnInspections } from '../../../shared/services/inspectionApi';
import { useSession } from '../../../shared/session/contexts';
import { mergeHistory } from '../history';
import { inspectionKeys } from './inspectionKeys';

export function useHistory(siteId: string) {
  const { api } = useSession();
  const local = useLocalQuery({
    key: ['history', siteId],
    tables: [inspections, syncQueue],
    read: async (queries) => ({
      rows: await listSubmittedInspections(queries, siteId),
      entries: await listQueueEntries(queries),
    }),
  });
  const server = usePagedQuery(inspectionKeys.history(siteId), (cursor) =>
    fetchOwnInspections(api, siteId, cursor),
  );
  const items = mergeHistory(local.data?.rows ?? [], local.data?.entries ?? [], server.data ?? []);
  const areBothLoaded = local.data !== undefined && server.data !== undefined;
  return {
    ...server,
    data: items.length > 0 || areBothLoaded ? items : undefined,
    error: local.error ?? server.error,
    refetch: () => Promise.all([local.refetch(), server.refetch()]),
  };
}
