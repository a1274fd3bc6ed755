import * as fc from 'fast-check';

import { FakeSqlite } from '../../../../test/fakes/FakeSqlite';
import { conveyor, site } from '../../../../test/helpers/builders';
import { createIdlerBundle, createStation } from '../../../../test/helpers/idlerBuilders';
import type { SqliteConnection } from '../../device/DeviceServices';
import { getStationKeys } from '../../rules/stationCodes';
import { Database } from '../Database';
import { migrateDatabase } from '../migrate';
import { migrations } from '../migrations';
import { applyBundle } from './bundleRepository';
import { searchStations } from './stationSearchRepository';

const LIMIT = 4;

let connection: SqliteConnection;
beforeEach(async () => {
  connection = await new FakeSqlite().openConnection('test.db');
  await migrateDatabase(connection, migrations);
});

async function searchCodes(codes: string[], input: string, conveyorId = conveyor.id) {
  const database = new Database(connection);
  const stations = codes.map((code, index) => createStation(code, index));
  await database.write((queries) => applyBundle(queries, site.id, createIdlerBundle({ stations })));
  const matches = await database.read((queries) =>
    searchStations(queries, conveyorId, input, LIMIT),
  );
  return matches.map(({ code }) => code);
}

/** The ranking rule without SQL. -1 for a code that does not match. */
function getRank(code: string, input: string) {
  const { compactCode, shortCode } = getStationKeys(code);
  const inputKeys = getStationKeys(input);
  const shortValues = [shortCode, shortCode.replace(/^[a-z]+/, '')];
  return [
    compactCode === inputKeys.compactCode,
    shortValues.includes(inputKeys.shortCode),
    compactCode.startsWith(inputKeys.compactCode),
    shortValues.some((value) => value.startsWith(inputKeys.shortCode)),
    compactCode.includes(inputKeys.compactCode) || shortCode.includes(inputKeys.shortCode),
  ].indexOf(true);
}

it.each([
  ['932', ['C-0932', 'R-0932', 'C-9320', 'C-1932']],
  ['r 932', ['R-0932']],
  ['c-0932', ['C-0932', 'C-9320']],
  ['12a', ['0012A']],
  ['%', []],
  ['-', []],
])('searching for "%s" finds %j', async (input, expectedCodes) => {
  const codes = ['C-1932', 'C-9320', 'R-0932', 'C-0932', '0012A'];
  expect(await searchCodes(codes, input)).toEqual(expectedCodes);
});

it('leaves out the stations of other conveyors', async () => {
  expect(await searchCodes(['C-0932'], '932', 'other-conveyor')).toEqual([]);
});

it('returns the best matches of any register, by rank and then in natural order', async () => {
  const getSortKey = (code: string) => getStationKeys(code).sortKey;
  const codes = fc.uniqueArray(fc.stringMatching(/^[CRÜ]{0,2}-?[012]{1,4}A?$/), {
    selector: getSortKey,
    minLength: 10,
    maxLength: 40,
  });
  const inputs = fc.stringMatching(/^([CRÜ]-?[012]{0,2}|[012]{1,3}A?)$/);
  const property = fc.asyncProperty(codes, inputs, async (storedCodes, input) => {
    const expectedCodes = storedCodes
      .filter((code) => getRank(code, input) >= 0)
      .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
      .sort((first, second) => getRank(first, input) - getRank(second, input))
      .slice(0, LIMIT);
    expect(await searchCodes(storedCodes, input)).toEqual(expectedCodes);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

it.each([
  ['932', 'stations_number'],
  ['c932', 'stations_short_code'],
])('searching for "%s" reads %s before it scans the conveyor', async (input, shortIndexName) => {
  const query = jest.spyOn(connection, 'query');
  await searchCodes([], input);
  const [sql, parameters] = query.mock.lastCall!;

  const plan = await connection.query(`explain query plan ${sql}`, parameters);

  expect(plan.join().match(/(?<=COVERING INDEX )\w+/g)).toEqual([
    'stations_compact_code',
    shortIndexName,
    'stations_compact_code',
    shortIndexName,
    'stations_search',
  ]);
});
