import { FakeSqlite } from '../../../../test/fakes/FakeSqlite';
import { Database } from '../Database';
import { migrateDatabase } from '../migrate';
import { searchStations } from '../repositories/stationSearchRepository';
import { migrations } from '.';

it.each([2, 3])('finds a station that was stored at schema version %i', async (version) => {
  const connection = await new FakeSqlite().openConnection('test.db');
  await migrateDatabase(connection, migrations.slice(0, version));
  await connection.executeScript(`
    insert into stations values ('7', '1', '10', 'C-0932', 5, 'carry', 'c-000000000932', 'c0932', 'c932')
  `);

  await migrateDatabase(connection, migrations);

  const database = new Database(connection);
  const matches = await database.read((queries) => searchStations(queries, '10', '932', 6));
  expect(matches).toMatchObject([{ id: '7', code: 'C-0932' }]);
});
