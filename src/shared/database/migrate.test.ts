import { is } from 'drizzle-orm';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { FakeSqlite } from '../../../test/fakes/FakeSqlite';
import { migrateDatabase } from './migrate';
import { migrations } from './migrations';
import * as schema from './schema';

const CREATE_NOTES = "create table notes (text text); insert into notes values ('kept')";
const tables = Object.values(schema)
  .filter((value) => is(value, SQLiteTable))
  .map(getTableConfig);

const openConnection = () => new FakeSqlite().openConnection('test.db');

it.each(tables)('creates the columns that the schema declares for $name', async (table) => {
  const connection = await openConnection();
  await migrateDatabase(connection, migrations);

  const rows = await connection.query('select name, "notnull" from pragma_table_info(?)', [
    table.name,
  ]);
  const expectedRows = table.columns.map((column) => [column.name, Number(column.notNull)]);
  expect(rows.sort()).toEqual(expectedRows.sort());
});

it('applies only the scripts that the file lacks', async () => {
  const connection = await openConnection();
  await migrateDatabase(connection, [CREATE_NOTES]);
  await migrateDatabase(connection, [CREATE_NOTES, 'alter table notes add author text']);

  expect(await connection.query('select text, author from notes', [])).toEqual([['kept', null]]);
});

it('leaves the data as it was when a script fails', async () => {
  const connection = await openConnection();
  const scripts = [CREATE_NOTES, 'delete from notes; select * from missing'];
  await expect(migrateDatabase(connection, scripts)).rejects.toThrow('no such table');

  expect(await connection.query('select text from notes', [])).toEqual([['kept']]);
});

it('refuses a file from a newer release', async () => {
  const connection = await openConnection();
  await migrateDatabase(connection, [CREATE_NOTES]);

  await expect(migrateDatabase(connection, [])).rejects.toThrow('user_version 1 is newer');
});
