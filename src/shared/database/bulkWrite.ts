import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Queries } from './Database';

/** The interface can draw between two chunks. */
export const CHUNK_ROW_COUNT = 2000;

/** Like `inArray`, without SQLite's limit on the number of parameters. */
export function matchIds(column: SQLiteColumn, ids: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`;
}

/** Inserts or replaces rows. A chunk is one JSON parameter, because each native call is slow. */
export async function upsertRows<Table extends SQLiteTable, Item>(
  queries: Queries,
  table: Table,
  items: readonly Item[],
  buildRow: (item: Item) => Table['$inferSelect'],
  onChunkStored?: (rowCount: number) => void,
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = sql.raw(columns.map(([, column]) => `"${column.name}"`).join(', '));
  const values = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  const encodeRow = (row: Record<string, unknown>) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key])));

  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_ROW_COUNT) {
    const chunk = items.slice(startIndex, startIndex + CHUNK_ROW_COUNT);
    const json = JSON.stringify(chunk.map((item) => encodeRow(buildRow(item))));
    await queries.run(
      sql`insert or replace into ${table} (${names}) select ${values} from json_each(${json})`,
    );
    onChunkStored?.(chunk.length);
  }
}
