import initSqlJs from 'sql.js';

import type { Sqlite, SqliteConnection } from '../../src/shared/device/DeviceServices';

const sqlJsPromise = initSqlJs();

/** Real SQLite, in memory. */
export class FakeSqlite implements Sqlite {
  readonly openedFileNames: string[] = [];
  /** A statement for which this returns true fails as on a full disk. */
  shouldFail: (sql: string) => boolean = () => false;
  private readonly files = new Map();

  setDiskFull(isFull: boolean) {
    this.shouldFail = (sql) => isFull && /^(insert|update)/.test(sql);
  }

  /** Frees the WebAssembly memory, which the garbage collector cannot. */
  deleteFiles() {
    this.files.forEach((database) => database.close());
    this.files.clear();
  }

  async openConnection(fileName: string): Promise<SqliteConnection> {
    this.openedFileNames.push(fileName);
    if (!this.files.has(fileName)) this.files.set(fileName, new (await sqlJsPromise).Database());
    const database = this.files.get(fileName);
    const execute = (sql: string, parameters?: unknown[]) => {
      if (this.shouldFail(sql)) throw new Error('database or disk is full');
      return database.exec(sql, parameters);
    };
    return {
      executeScript: async (sql) => void execute(sql),
      query: async (sql, parameters) => execute(sql, parameters)[0]?.values ?? [],
    };
  }
}
