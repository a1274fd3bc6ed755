import { site } from '../../../test/helpers/builders';
import { flushPromises } from '../../../test/helpers/flushPromises';
import {
  createIdlerPhone,
  logFault,
  logReplacement,
  readRoller,
  readStation,
  refreshBundle,
} from '../../../test/helpers/idlerActions';
import {
  createChanges,
  createFaultLog,
  createIdlerBundle,
  createReplacementLog,
  createRoller,
  createStation,
  INSTALLED_AT,
  TODAY,
} from '../../../test/helpers/idlerBuilders';
import { listRollerLogs } from '../database/repositories/rollerLogRepository';

const changedRoller = createRoller('C-0001', 'centre', { partNumber: 'NEW-1' });

function stallUploads(phone, route) {
  phone.server.intercept(route, () => new Promise(() => {}));
}

it('asks only for changes after the stored revision', async () => {
  const phone = await createIdlerPhone({ revision: 7 });
  await refreshBundle(phone, createChanges({ revision: 7 }));
  expect(phone.server.requests.at(-1)!.params).toEqual({ sinceRevision: 7 });
});

it('applies changed rows and keeps the others', async () => {
  const phone = await createIdlerPhone();
  await refreshBundle(phone, createChanges({ revision: 2, rollers: [changedRoller] }));
  const { rollers } = (await readStation(phone))!.station;
  expect(rollers.map(({ partNumber }) => partNumber)).toEqual(['RS-152', 'NEW-1', 'RS-152']);
});

it('removes deleted rows', async () => {
  const phone = await createIdlerPhone();
  const changes = createChanges({ revision: 2 });
  changes.deletedIds.stations = ['C-0001'];
  await refreshBundle(phone, changes);
  expect(await readStation(phone)).toBeNull();
});

it('a full bundle replaces the stored one', async () => {
  const phone = await createIdlerPhone();
  await refreshBundle(phone, createIdlerBundle({ stations: [createStation('C-0009', 9)] }));
  expect(await readStation(phone)).toBeNull();
  expect(await readStation(phone, 'C-0009')).not.toBeNull();
});

it('refreshes when the WebSocket reports a change', async () => {
  const phone = await createIdlerPhone();
  phone.server.bundle = createChanges({ revision: 2, rollers: [changedRoller] });
  phone.device.sockets
    .at(-1)!
    .deliver({ type: 'changed', entity: 'bundle', siteId: site.id, ids: [] });
  await flushPromises();
  expect((await readRoller(phone)).partNumber).toBe('NEW-1');
});

it('a disk that fills during a refresh leaves the earlier bundle intact', async () => {
  const phone = await createIdlerPhone();
  phone.device.sqlite.shouldFail = (sql) => sql.includes('into "rollers"');
  await refreshBundle(phone, createIdlerBundle({ revision: 2, rollers: [changedRoller] }));
  expect(phone.session.bundleSync.statuses.getState()[site.id]?.phase).toBe('failed');
  expect((await readRoller(phone)).partNumber).toBe('RS-152');
});

it('reports progress while it stores a large bundle', async () => {
  const phone = await createIdlerPhone();
  const fractions: number[] = [];
  phone.session.bundleSync.statuses.subscribe(({ [site.id]: status }) => {
    if (status?.phase === 'storing') fractions.push(status.fraction);
  });
  const stations = Array.from({ length: 1000 }, (_, index) => createStation(`S${index}`, index));
  await refreshBundle(phone, createIdlerBundle({ stations }));
  expect(fractions).toEqual([0.25, 0.75, 1]);
});

it('a queued replacement still shows after a full refresh', async () => {
  const phone = await createIdlerPhone();
  stallUploads(phone, 'POST /replacements');
  await logReplacement(phone, { reason: 'worn', partNumber: 'RI-159' });
  await refreshBundle(phone, createIdlerBundle({ revision: 2 }));
  expect(await readRoller(phone)).toMatchObject({ installedAt: TODAY, ratedLifeDays: 540 });
});

it('a synced replacement shows until a bundle includes it', async () => {
  const phone = await createIdlerPhone();
  await logReplacement(phone);
  expect(await phone.listQueueEntries()).toEqual([]);
  expect((await readRoller(phone)).installedAt).toBe(TODAY);
});

it('a replacement that a planner voided no longer shows', async () => {
  const phone = await createIdlerPhone();
  const id = await logReplacement(phone);
  const voidedLog = createReplacementLog({ id, revision: 3, voidedAt: '2027-01-10T03:00:00Z' });
  await refreshBundle(phone, createChanges({ revision: 3, replacements: [voidedLog] }));
  expect((await readRoller(phone)).installedAt).toBe(INSTALLED_AT);
});

it('a late response does not reopen a fault that a bundle has resolved', async () => {
  const phone = await createIdlerPhone();
  let sendResponse = () => {};
  phone.server.intercept('POST /faults', (_request, respond) => {
    const response = respond();
    return new Promise((resolve) => (sendResponse = () => resolve(response)));
  });
  const id = await logFault(phone);
  const resolvedFault = createFaultLog({ id, revision: 3, resolvedAt: '2027-01-10T03:00:00Z' });
  await refreshBundle(phone, createChanges({ revision: 3, faults: [resolvedFault] }));
  sendResponse();
  await flushPromises();
  expect(await phone.listQueueEntries()).toEqual([]);
  expect((await readRoller(phone)).openFaults).toEqual([]);
});

it('drops logs older than 180 days, except open faults', async () => {
  const receivedAt = '2026-07-01T00:00:00Z';
  const phone = await createIdlerPhone({
    faults: [createFaultLog({ receivedAt })],
    replacements: [createReplacementLog({ receivedAt })],
  });
  const logs = await phone.session.database.read((queries) =>
    listRollerLogs(queries, 'C-0001 centre'),
  );
  expect(logs.map(({ log }) => log.kind)).toEqual(['fault']);
});
