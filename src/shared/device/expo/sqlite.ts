import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { Sqlite, SqliteConnection, SqlValue } from '../DeviceServices';

const MAX_STATEMENT_COUNT = 200;

export const expoSqlite: Sqlite = {
  async openConnection(fileName): Promise<SqliteConnection> {
    const database = await openDatabaseAsync(fileName);
    // Reuse halves the native calls of a query. It is safe because `Database` runs one at a time.
    const statements = new Map<string, SQLiteStatement>();

    async function getStatement(sql: string): Promise<SQLiteStatement> {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.delete(sql);
      statements.set(sql, statement);
      const [leastRecent] = statements;
      if (leastRecent && statements.size > MAX_STATEMENT_COUNT) {
        statements.delete(leastRecent[0]);
        await leastRecent[1].finalizeAsync();
      }
      return statement;
    }

    return {
      executeScript: (sql) => database.execAsync(sql),
      async query(sql, parameters) {
        const statement = await getStatement(sql);
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return result.getAllAsync();
      },
    };
  },
};
