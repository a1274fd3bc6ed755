import { conveyor } from '../../../../test/helpers/builders';
import { createIdlerPhone } from '../../../../test/helpers/idlerActions';
import { createStation } from '../../../../test/helpers/idlerBuilders';
import { countStations, listStations } from './stationRepository';

const scope = { conveyorId: conveyor.id };

async function createDatabase(stations) {
  return (await createIdlerPhone({ stations })).session.database;
}

const getCodes = (stations) => stations.map(({ code }) => code);

it('lists by chainage, then by code in natural order', async () => {
  const stations = ['10', '127A', '9', '127'].map((code) => createStation(code, 5));
  const database = await createDatabase([...stations, createStation('200', 1)]);
  const page = await database.read((queries) => listStations(queries, scope, 0, 10));
  expect(getCodes(page)).toEqual(['200', '9', '10', '127', '127A']);
});

it('the count before a chainage is the index of the station there', async () => {
  const stations = Array.from({ length: 120 }, (_, index) => createStation(`S${index}`, index));
  const database = await createDatabase(stations);
  const page = await database.read(async (queries) =>
    listStations(queries, scope, await countStations(queries, scope, 76.5), 2),
  );
  expect(getCodes(page)).toEqual(['S77', 'S78']);
});
