import { listRollerLogs } from '../../../shared/database/repositories/rollerLogRepository';
import { rollerLogs, type RollerState, syncQueue } from '../../../shared/database/schema';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { usePagedQuery } from '../../../shared/hooks/usePagedQuery';
import { fetchRollerHistory } from '../../../shared/services/idlerApi';
import { useSession } from '../../../shared/session/contexts';
import { SERVER_KEY } from '../../../shared/session/queryCache';
import { mergeHistory } from '../history';

/** Recent history from the phone at once, and older history from the server when it answers. */
export function useRollerHistory(roller: RollerState) {
  const { api } = useSession();
  const { data: storedLogs } = useLocalQuery({
    key: ['rollerLogs', roller.id],
    tables: [rollerLogs, syncQueue],
    read: (queries) => listRollerLogs(queries, roller.id),
  });
  const serverQuery = usePagedQuery([SERVER_KEY, 'bundle', 'rollerHistory', roller.id], (cursor) =>
    fetchRollerHistory(api, roller.id, cursor),
  );
  return {
    items: storedLogs && mergeHistory(roller, storedLogs, serverQuery.data ?? []),
    serverQuery,
  };
}
