import { milliseconds } from 'date-fns';

import { createProblemResponse, createStalledResponse } from '../../../test/fakes/responses';
import { TestPhone } from '../../../test/helpers/TestPhone';
import { sendWithoutMissingPhotos } from './recordActions';

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

function listPostedPaths() {
  return phone.server.requests
    .filter(({ method, path }) => method === 'POST' && !path.startsWith('/oauth'))
    .map(({ path }) => path);
}

it('uploads the photos before the record', async () => {
  const id = await phone.submitInspection({ photoCount: 2 });

  expect(listPostedPaths()).toEqual(['/photos', '/photos', '/inspections']);
  expect(phone.server.records.get(id).answers[0].photoIds).toEqual([...phone.server.photoIds]);
});

it('does not upload a photo again when the record is retried', async () => {
  phone.server.intercept('POST /inspections', () => createProblemResponse(503), 1);
  await phone.submitInspection({ photoCount: 1 });
  await phone.clock.advance(5000);

  expect(listPostedPaths()).toEqual(['/photos', '/inspections', '/inspections']);
});

it('sends other records while one record’s photo stalls', async () => {
  phone.server.intercept('POST /photos', createStalledResponse);
  await phone.submitInspection({ photoCount: 1 });
  const otherId = await phone.submitInspection();

  expect([...phone.server.records.keys()]).toEqual([otherId]);
});

it('sends a record without photos while three photos stall', async () => {
  phone.server.intercept('POST /photos', createStalledResponse);
  for (let index = 0; index < 3; index += 1) await phone.submitInspection({ photoCount: 1 });
  const otherId = await phone.submitInspection();

  expect([...phone.server.records.keys()]).toEqual([otherId]);
});

it('records a stalled photo as the cause of the failure', async () => {
  phone.server.intercept('POST /photos', createStalledResponse);
  await phone.submitInspection({ photoCount: 1 });
  await phone.clock.advance(60_000);

  expect(await phone.listQueueEntries()).toMatchObject([{ failure: { reason: 'photoStalled' } }]);
});

it('uploads a photo again when the server lacks it', async () => {
  const losePhotos = (_request, respond) => {
    phone.server.photoIds.clear();
    return respond();
  };
  phone.server.intercept('POST /inspections', losePhotos, 1);
  const id = await phone.submitInspection({ photoCount: 1 });
  await phone.clock.advance(5000);

  expect(phone.server.countRequests('POST /photos')).toBe(2);
  expect(phone.server.records.has(id)).toBe(true);
});

describe('when a local photo file is gone', () => {
  let id: string;
  beforeEach(async () => {
    id = await phone.createDraft({ photoCount: 2 });
    phone.device.filePaths.delete([...phone.device.filePaths][0]);
    await phone.submitDraft(id);
  });

  it('waits for the user’s decision', async () => {
    expect(await phone.listQueueEntries()).toMatchObject([
      { state: 'rejected', failure: { reason: 'photoFileMissing' } },
    ]);
  });

  it('sends the record with its remaining photo when the user agrees', async () => {
    await sendWithoutMissingPhotos(phone.session, id);
    await phone.clock.advance(0);

    expect(phone.server.records.get(id).answers[0].photoIds).toHaveLength(1);
  });
});

describe('local photo copies', () => {
  async function relaunchAfterDays(days: number) {
    phone.clock.setTime(phone.clock.getTime() + milliseconds({ days }));
    await phone.relaunch();
  }

  it.each([
    [6, 1],
    [8, 0],
  ])('%i days after the record synced, number %i', async (days, expectedCount) => {
    await phone.submitInspection({ photoCount: 1 });
    await relaunchAfterDays(days);

    expect(phone.device.filePaths.size).toBe(expectedCount);
  });

  it('stay while the record has not synced, although the photo has', async () => {
    phone.server.intercept('POST /inspections', () => createProblemResponse(409));
    await phone.submitInspection({ photoCount: 1 });
    await relaunchAfterDays(100);

    expect(phone.device.filePaths.size).toBe(1);
  });
});
