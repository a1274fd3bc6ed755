import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection, SqlValue } from '../device/DeviceServices';
import { Emitter } from '../utils/Emitter';
import { logError } from '../utils/logError';

/** What repositories query through. Valid only inside `Database.read` or `Database.write`. */
export type Queries = Omit<SqliteRemoteDatabase, 'transaction'>;

const WRITTEN_TABLE_PATTERN = /^\s*(?:insert(?: or \w+)? into|update|delete from)\s+"?(\w+)/i;

/**
 * Runs units of work one at a time. There is one connection, so a statement that ran during
 * another caller's transaction would join it and be rolled back with it.
 */
export class Database {
  /** Emits the names of the tables that a committed transaction wrote to. */
  readonly tablesChanged = new Emitter<ReadonlySet<string>>();
  private readonly queries: Queries;
  private writtenTables = new Set<string>();
  private lastWork: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: SqliteConnection) {
    this.queries = drizzle(async (sql, parameters, method) => {
      const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
      if (tableName) this.writtenTables.add(tableName);
      const rows = await connection.query(sql, parameters as SqlValue[]);
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    });
  }

  read<Result>(work: (queries: Queries) => Promise<Result>): Promise<Result> {
    const result = this.lastWork.then(() => work(this.queries));
    this.lastWork = result.catch(() => undefined);
    return result;
  }

  /** Runs `work` in one transaction. */
  write<Result>(work: (queries: Queries) => Promise<Result>): Promise<Result> {
    return this.read(async (queries) => {
      this.writtenTables = new Set();
      const result = await runInTransaction(this.connection, () => work(queries));
      this.tablesChanged.emit(this.writtenTables);
      return result;
    });
  }
}

export async function runInTransaction<Result>(
  connection: SqliteConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('begin immediate');
  try {
    const result = await work();
    await connection.executeScript('commit');
    return result;
  } catch (error) {
    // On a full disk SQLite may have rolled back already; the original error is the one to report.
    await connection.executeScript('rollback').catch(logError);
    throw error;
  }
}
