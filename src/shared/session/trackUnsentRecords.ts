import { getTableName } from 'drizzle-orm';

import { setUnsentRecordCount } from '../../store/useSettingsStore';
import type { CurrentUser } from '../api/types';
import type { Database } from '../database/Database';
import { listQueueEntries } from '../database/repositories/syncQueueRepository';
import { syncQueue } from '../database/schema';
import type { Unsubscribe } from '../device/DeviceServices';
import { logError } from '../utils/logError';

const subscriptions = new WeakMap<Database, Unsubscribe>();

/**
 * Keeps the user's count in the phone's settings equal to the length of their queue. It outlives
 * the session, because an upload that is running at sign-out can still finish.
 */
export function trackUnsentRecords(user: CurrentUser, database: Database): void {
  subscriptions.get(database)?.();
  const unsubscribe = database.tablesChanged.subscribe((tableNames) => {
    if (!tableNames.has(getTableName(syncQueue))) return;
    database
      .read(listQueueEntries)
      .then((entries) => setUnsentRecordCount(user, entries.length))
      .catch(logError);
  });
  subscriptions.set(database, unsubscribe);
}
