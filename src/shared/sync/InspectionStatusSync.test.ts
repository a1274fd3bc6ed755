import { createProblemResponse } from '../../../test/fakes/responses';
import { site, technician } from '../../../test/helpers/builders';
import { flushPromises } from '../../../test/helpers/flushPromises';
import { createInspectionStatus } from '../../../test/helpers/inspectionStatus';
import { TestPhone } from '../../../test/helpers/TestPhone';
import { readInspectionStatus } from '../database/repositories/inspectionStatusRepository';

const GET_STATUS = `GET /sites/${site.id}/inspection-status`;
const secondSite = { ...site, id: '2' };
const userOfTwoSites = {
  ...technician,
  siteIds: [site.id, secondSite.id],
  sites: [site, secondSite],
};

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.createSignedIn(userOfTwoSites);
});

function readStored(siteId = site.id) {
  return phone.session.database.read((queries) => readInspectionStatus(queries, siteId));
}

it('stores the status of a site that was never opened', async () => {
  expect((await readStored(secondSite.id)).status).toEqual(phone.server.inspectionStatus);
});

it('deletes the status of a site that the user has lost', async () => {
  phone.server.users = [technician];
  await phone.relaunch();

  expect((await readStored(secondSite.id)).status).toBeNull();
});

it.each(['inspection_status', 'event', 'inspection', 'bundle'])(
  'downloads again when the WebSocket names %s',
  async (entity) => {
    phone.server.inspectionStatus = createInspectionStatus({ intervalDays: 7 });
    phone.device.sockets.at(-1)!.deliver({ type: 'changed', entity, siteId: site.id, ids: ['1'] });
    await flushPromises();

    expect((await readStored()).status?.templates).toMatchObject([{ intervalDays: 7 }]);
  },
);

it('keeps a queued inspection pending through a download', async () => {
  phone.server.intercept('POST /inspections', () => createProblemResponse(503));
  const id = await phone.submitInspection();
  await phone.relaunch();

  expect((await readStored()).pending).toMatchObject([{ id }]);
});

it('keeps a synced inspection pending while the download fails', async () => {
  phone.server.intercept(GET_STATUS, () => createProblemResponse(503));
  const id = await phone.submitInspection();

  expect(await phone.listQueueEntries()).toEqual([]);
  expect((await readStored()).pending).toMatchObject([{ id }]);
});

it('leaves a synced inspection to the next status', async () => {
  await phone.submitInspection();

  expect((await readStored()).pending).toEqual([]);
});

it('does not count a rejected inspection', async () => {
  phone.server.intercept('POST /inspections', () => createProblemResponse(422, 'template_retired'));
  await phone.submitInspection();

  expect((await readStored()).pending).toEqual([]);
});
