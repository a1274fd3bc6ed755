import type { Sqlite } from '../device/DeviceServices';
import { Database } from './Database';
import { migrateDatabase } from './migrate';
import { migrations } from './migrations';

// An upper limit. The default, 2 MiB, holds the search indexes of about 15,000 stations.
const PAGE_CACHE_SIZE_KIB = 32 * 1024;

// Module state, because Android can remount the app while its JavaScript keeps running.
const openDatabases = new WeakMap<Sqlite, Map<string, Promise<Database>>>();

async function openDatabase(sqlite: Sqlite, userId: string): Promise<Database> {
  const connection = await sqlite.openConnection(`beltround-${userId}.db`);
  await connection.executeScript(`pragma cache_size = -${PAGE_CACHE_SIZE_KIB}`);
  await migrateDatabase(connection, migrations);
  return new Database(connection);
}

/** Each user has a file of their own, which is opened once. */
export function getUserDatabase(sqlite: Sqlite, userId: string): Promise<Database> {
  const databases = openDatabases.get(sqlite) ?? new Map<string, Promise<Database>>();
  openDatabases.set(sqlite, databases);

  const database = databases.get(userId) ?? openDatabase(sqlite, userId);
  databases.set(userId, database);
  database.catch(() => databases.delete(userId));
  return database;
}
