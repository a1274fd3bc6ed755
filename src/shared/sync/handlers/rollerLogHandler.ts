import type { RollerLog } from '../../api/types';
import type { Queries } from '../../database/Database';
import { deleteLogDraft, insertLogDraft } from '../../database/repositories/logDraftRepository';
import {
  deleteLog,
  findLog,
  storeServerLogs,
} from '../../database/repositories/rollerLogRepository';
import type { RollerLogRow } from '../../database/schema';
import { postFault, postFaultClearance, postReplacement } from '../../services/idlerApi';
import type { RecordHandler } from './RecordHandler';

async function getLog(queries: Queries, logId: string): Promise<RollerLogRow> {
  const row = await findLog(queries, logId);
  if (!row) throw new Error(`Roller log ${logId} does not exist`);
  return row;
}

/** For faults, clearances and replacements. The server ignores the fields that it computes. */
export const rollerLogHandler: RecordHandler<RollerLog> = {
  async sendRecord(api, database, recordId, photos) {
    const { log } = await database.read((queries) => getLog(queries, recordId));
    if (log.kind === 'clearance') return postFaultClearance(api, log);
    if (log.kind === 'replacement') return postReplacement(api, log);
    return postFault(api, { ...log, photoIds: photos.map((photo) => photo.id) });
  },

  async storeResponse(queries, stored) {
    const { siteId, revision } = await getLog(queries, stored.id);
    // A bundle that overtook the response may have brought a later version of the log.
    if (stored.revision > (revision ?? 0)) await storeServerLogs(queries, siteId, [stored]);
  },

  async reopenRecord(queries, recordId) {
    const { sourceDraft } = await getLog(queries, recordId);
    if (!sourceDraft) throw new Error(`Roller log ${recordId} is already on the server`);
    await insertLogDraft(queries, sourceDraft);
    await deleteLog(queries, recordId);
  },

  async deleteRecord(queries, recordId) {
    await deleteLogDraft(queries, recordId);
    await deleteLog(queries, recordId);
  },
};
