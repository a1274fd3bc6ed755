import type { SqliteConnection } from '../device/DeviceServices';
import { runInTransaction } from './Database';

/** Applies the scripts that the file lacks. `user_version` counts those that it has. */
export async function migrateDatabase(
  connection: SqliteConnection,
  scripts: readonly string[],
): Promise<void> {
  const rows = await connection.query('pragma user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > scripts.length) {
    throw new Error(`user_version ${storedVersion} is newer than this app's ${scripts.length}`);
  }
  for (const [index, script] of scripts.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(connection, () =>
      connection.executeScript(`${script}; pragma user_version = ${index + 1};`),
    );
  }
}
