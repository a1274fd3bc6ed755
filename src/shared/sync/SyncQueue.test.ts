import {
  createJsonResponse,
  createLoginPageResponse,
  createProblemResponse,
  createStalledResponse,
} from '../../../test/fakes/responses';
import { TestPhone } from '../../../test/helpers/TestPhone';

const POST_INSPECTION = 'POST /inspections';
const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
// The sum of the first eight delays: the ninth attempt has failed, and a 10-minute backoff begins.
const NINE_ATTEMPTS_MS = (5 + 10 + 20 + 40 + 80 + 160 + 320 + 600) * SECOND_MS;

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

function failInspectionsWith(status: number, count?: number) {
  phone.server.intercept(POST_INSPECTION, () => createProblemResponse(status), count);
}

describe('when online', () => {
  it('sends a submitted record and empties the queue', async () => {
    const id = await phone.submitInspection({ outcome: 'corrective', comment: ' Running left ' });

    expect(phone.server.records.get(id).answers).toEqual([
      {
        questionId: 'q1',
        choiceId: 'corrective',
        comment: 'Running left',
        photoIds: [],
        stationId: null,
      },
    ]);
    expect(await phone.listQueueEntries()).toEqual([]);
  });

  it('sends a record whose clock is in 1970', async () => {
    phone.clock.setTime(0);
    const id = await phone.submitInspection();

    expect(phone.server.records.get(id).submittedAt).toBe('1970-01-01T00:00:00.000Z');
  });
});

describe('when offline', () => {
  it('spends no attempts', async () => {
    await phone.setConnected(false);
    await phone.submitInspection();
    await phone.clock.advance(60 * MINUTE_MS);

    expect(await phone.listQueueEntries()).toMatchObject([{ state: 'queued', attemptCount: 0 }]);
  });

  it('spends no attempts when the phone wrongly reports a connection', async () => {
    phone.server.isReachable = false;
    await phone.submitInspection();
    await phone.clock.advance(60 * MINUTE_MS);

    expect(await phone.listQueueEntries()).toMatchObject([{ state: 'queued', attemptCount: 0 }]);
  });

  it('syncs within 30 s when signal returns without a network event', async () => {
    await phone.setConnected(false);
    const id = await phone.submitInspection();
    phone.server.isReachable = true;
    await phone.clock.advance(30 * SECOND_MS);

    expect(phone.server.records.has(id)).toBe(true);
  });

  it('sends a critical record before older ones', async () => {
    await phone.setConnected(false);
    await phone.submitInspection();
    const criticalId = await phone.submitInspection({ outcome: 'critical' });
    await phone.setConnected(true);

    expect([...phone.server.records.keys()][0]).toBe(criticalId);
  });

  it.each([200, 302, 403])(
    'stays queued behind a Wi-Fi login page with status %i',
    async (status) => {
      phone.server.intercept('*', () => createLoginPageResponse(status));
      await phone.submitInspection();
      await phone.clock.advance(60 * MINUTE_MS);

      expect(await phone.listQueueEntries()).toMatchObject([{ state: 'queued', attemptCount: 0 }]);
    },
  );
});

describe('after a transient failure', () => {
  it.each([503, 408, 429])('retries status %i after 5 s and not before', async (status) => {
    failInspectionsWith(status, 1);
    const id = await phone.submitInspection();

    await phone.clock.advance(5 * SECOND_MS - 1);
    expect(phone.server.records.has(id)).toBe(false);
    await phone.clock.advance(1);
    expect(phone.server.records.has(id)).toBe(true);
  });

  it('does not count JSON without the record id as synced', async () => {
    phone.server.intercept(POST_INSPECTION, () => createJsonResponse({ ok: true }));
    await phone.submitInspection();

    expect(await phone.listQueueEntries()).toMatchObject([{ state: 'queued' }]);
  });

  it('aborts a request that is never answered, and retries', async () => {
    phone.server.intercept(POST_INSPECTION, createStalledResponse, 1);
    const id = await phone.submitInspection();
    await phone.clock.advance(25 * SECOND_MS);

    expect(phone.server.records.has(id)).toBe(true);
  });

  it('keeps retrying when the clock is moved back an hour', async () => {
    failInspectionsWith(503, 1);
    const id = await phone.submitInspection();
    phone.clock.setTime(phone.clock.getTime() - 60 * MINUTE_MS);
    await phone.clock.advance(5 * SECOND_MS);

    expect(phone.server.records.has(id)).toBe(true);
  });

  it('syncs within 30 s of a reconnection during a 10-minute backoff', async () => {
    failInspectionsWith(503, 9);
    const id = await phone.submitInspection();
    await phone.clock.advance(NINE_ATTEMPTS_MS);
    phone.server.isReachable = false;
    await phone.clock.advance(MINUTE_MS);
    phone.server.isReachable = true;
    await phone.clock.advance(30 * SECOND_MS);

    expect(phone.server.records.has(id)).toBe(true);
  });

  it('stops after ten failures', async () => {
    failInspectionsWith(500);
    await phone.submitInspection();
    await phone.clock.advance(120 * MINUTE_MS);

    expect(phone.server.countRequests(POST_INSPECTION)).toBe(10);
    expect(await phone.listQueueEntries()).toMatchObject([{ state: 'exhausted' }]);
  });

  it('retries an exhausted record on return to the foreground', async () => {
    failInspectionsWith(500, 10);
    const id = await phone.submitInspection();
    await phone.clock.advance(60 * MINUTE_MS);
    phone.device.returnToForeground();
    await phone.clock.advance(0);

    expect(phone.server.records.has(id)).toBe(true);
  });

  it('stores each of five records once after a lost response and an expired token', async () => {
    await phone.setConnected(false);
    const ids = [];
    for (let index = 0; index < 5; index += 1) ids.push(await phone.submitInspection());
    const loseResponse = (_request, respond) => {
      respond();
      phone.server.expireAccessTokens();
      throw new Error('Connection reset');
    };
    phone.server.intercept(POST_INSPECTION, loseResponse, 1);
    await phone.setConnected(true);
    await phone.clock.advance(5 * SECOND_MS);

    expect([...phone.server.records.keys()].sort()).toEqual(ids.sort());
    expect(await phone.listQueueEntries()).toEqual([]);
  });
});

describe('after a rejection', () => {
  it('fails at once with the server’s reason, and is not sent again', async () => {
    failInspectionsWith(409);
    await phone.submitInspection();
    phone.device.returnToForeground();
    await phone.clock.advance(MINUTE_MS);

    expect(phone.server.countRequests(POST_INSPECTION)).toBe(1);
    expect(await phone.listQueueEntries()).toMatchObject([
      { state: 'rejected', failure: { reason: 'refused', detail: 'The server’s reason.' } },
    ]);
  });

  it('sends the next record', async () => {
    failInspectionsWith(409, 1);
    await phone.submitInspection();
    const nextId = await phone.submitInspection();

    expect([...phone.server.records.keys()]).toEqual([nextId]);
  });

  it('syncs on Retry once site access is restored', async () => {
    failInspectionsWith(404, 1);
    const id = await phone.submitInspection();
    await phone.session.syncQueue.retryRecord(id);
    await phone.clock.advance(0);

    expect(phone.server.records.has(id)).toBe(true);
  });
});
