import { openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite, SqliteConnection, SqlValue } from '../DeviceServices';

export const expoSqlite: Sqlite = {
  async openConnection(fileName): Promise<SqliteConnection> {
    const database = await openDatabaseAsync(fileName);
    return {
      executeScript: (sql) => database.execAsync(sql),
      async query(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
    };
  },
};
