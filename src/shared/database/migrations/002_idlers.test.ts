import { FakeSqlite } from '../../../../test/fakes/FakeSqlite';
import { migrateDatabase } from '../migrate';
import { migrations } from '.';

it('keeps an earlier bundle usable, and makes its next refresh a full one', async () => {
  const connection = await new FakeSqlite().openConnection('test.db');
  await migrateDatabase(connection, migrations.slice(0, 1));
  await connection.executeScript(`
    insert into site_bundles values ('1', 12);
    insert into conveyors values ('10', '1', 'CV-101', 'Crusher');
  `);

  await migrateDatabase(connection, migrations);

  const query = 'select revision, code from site_bundles join conveyors using (site_id)';
  expect(await connection.query(query, [])).toEqual([[0, 'CV-101']]);
});
