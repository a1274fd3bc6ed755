import { createProblemResponse } from '../../../test/fakes/responses';
import { technician } from '../../../test/helpers/builders';
import { flushPromises } from '../../../test/helpers/flushPromises';
import { TestPhone } from '../../../test/helpers/TestPhone';

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

/** Signal returns, but a phone in the background is not told. */
async function queueInspections(count: number) {
  await phone.setConnected(false);
  for (let index = 0; index < count; index += 1) await phone.submitInspection({ photoCount: 1 });
  phone.server.isReachable = true;
}

/** Holds each inspection's response until the returned function is called. */
function delayInspections() {
  let release!: () => void;
  const releasePromise = new Promise<void>((resolve) => (release = resolve));
  phone.server.intercept('POST /inspections', (_request, respond) => releasePromise.then(respond));
  return release;
}

describe('when the app is closed', () => {
  beforeEach(async () => {
    await queueInspections(5);
    phone.sessionManager.suspend();
  });

  it('uploads every record and photo before it finishes', async () => {
    await phone.sessionManager.syncInBackground();

    expect([phone.server.records.size, phone.server.photoIds.size]).toEqual([5, 5]);
  });

  it('refreshes an expired access token', async () => {
    phone.server.expireAccessTokens();
    await phone.sessionManager.syncInBackground();

    expect(phone.server.records.size).toBe(5);
  });

  it('sends each record once when two runs overlap', async () => {
    await Promise.all([1, 2].map(() => phone.sessionManager.syncInBackground()));

    expect(phone.server.countRequests('POST /inspections')).toBe(5);
  });

  it('sends each record once when the app launches at the same moment', async () => {
    const { sessionManager } = phone;
    await Promise.all([sessionManager.syncInBackground(), sessionManager.restoreSession()]);

    expect(phone.server.countRequests('POST /inspections')).toBe(5);
  });

  it('hands its queue to an app that launches during an upload', async () => {
    const release = delayInspections();
    const run = phone.sessionManager.syncInBackground();
    await flushPromises();
    await phone.sessionManager.restoreSession();
    await flushPromises();
    release();
    await run;

    expect(phone.server.countRequests('POST /inspections')).toBe(5);
  });

  it('spends no attempts when the server is unreachable', async () => {
    phone.server.isReachable = false;
    await phone.sessionManager.syncInBackground();

    const entries = await phone.listQueueEntries();
    expect(entries.map((entry) => entry.attemptCount)).toEqual([0, 0, 0, 0, 0]);
  });

  it('finishes without waiting for a backoff', async () => {
    phone.server.intercept('POST /inspections', () => createProblemResponse(503));
    await phone.sessionManager.syncInBackground();

    expect(await phone.listQueueEntries()).toHaveLength(5);
  });

  it('keeps the records for the next sign-in when the session has expired', async () => {
    phone.server.expireAccessTokens();
    phone.server.acceptsRefreshTokens = false;
    await phone.sessionManager.syncInBackground();
    await phone.signIn();

    expect(phone.server.records.size).toBe(5);
  });
});

describe('when the app is still running', () => {
  it('notices that the signal has returned', async () => {
    await queueInspections(1);
    await phone.sessionManager.syncInBackground();

    expect(phone.server.records.size).toBe(1);
  });

  it('waits for an upload under way instead of repeating it', async () => {
    const release = delayInspections();
    await phone.submitInspection();
    const onFinish = jest.fn();
    void phone.sessionManager.syncInBackground().then(onFinish);
    await flushPromises();
    expect(onFinish).not.toHaveBeenCalled();

    release();
    await flushPromises();
    expect(onFinish).toHaveBeenCalled();
    expect(phone.server.countRequests('POST /inspections')).toBe(1);
  });
});

it('uses no data when nothing is waiting', async () => {
  phone.sessionManager.suspend();
  phone.server.requests.length = 0;
  await phone.sessionManager.syncInBackground();

  expect(phone.server.requests).toEqual([]);
});

it('leaves the records of a signed-out user alone', async () => {
  await queueInspections(1);
  await phone.sessionManager.signOut(technician.id);
  await phone.sessionManager.syncInBackground();

  expect(phone.server.records.size).toBe(0);
});
