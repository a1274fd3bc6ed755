import * as fc from 'fast-check';

import type { CurrentUser } from '../../src/shared/api/types';
import { listRecordPhotos } from '../../src/shared/database/repositories/photoRepository';
import { useSessionStore } from '../../src/store/useSessionStore';
import {
  createLoginPageResponse,
  createProblemResponse,
  createStalledResponse,
} from '../fakes/responses';
import { secondTechnician, technician } from './builders';
import { flushPromises } from './flushPromises';
import { logFault, logReplacement, readStation } from './idlerActions';
import { createIdlerBundle } from './idlerBuilders';
import { KillablePhone } from './KillablePhone';

export const USERS = [technician, secondTechnician];

/** Each takes the request and a function that gives the normal response. */
const SERVER_FAULTS = {
  lostResponse(_request, respond) {
    respond();
    throw new Error('Connection reset');
  },
  errorAfterCommit(_request, respond) {
    respond();
    return createProblemResponse(500);
  },
  unavailable: () => createProblemResponse(503),
  loginPage: () => createLoginPageResponse(200),
  stall: createStalledResponse,
};

const createStep = <Type extends string>(type: Type, fields = {}) =>
  fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true });

const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: createStep('inspect', {
      outcome: fc.constantFrom('ok', 'critical'),
      photoCount: fc.nat(2),
    }),
  },
  { weight: 2, arbitrary: createStep('logFault') },
  { weight: 2, arbitrary: createStep('logReplacement') },
  { weight: 3, arbitrary: createStep('killSoon', { stepCount: fc.nat(120) }) },
  {
    weight: 3,
    arbitrary: createStep('failRequests', {
      route: fc.constantFrom(
        '*',
        'POST /photos',
        'POST /inspections',
        'POST /faults',
        'POST /oauth/token',
      ),
      fault: fc.constantFrom(...Object.keys(SERVER_FAULTS)),
      count: fc.integer({ min: 1, max: 12 }),
    }),
  },
  { weight: 2, arbitrary: createStep('setConnected', { isConnected: fc.boolean() }) },
  { weight: 2, arbitrary: createStep('wait', { seconds: fc.nat(120) }) },
  createStep('rejectNextRecord', { route: fc.constantFrom('POST /inspections', 'POST /faults') }),
  createStep('expireTokens', { canRefresh: fc.boolean() }),
  createStep('jumpClock', { hours: fc.integer({ min: -24 * 400, max: 24 * 400 }) }),
  createStep('refreshBundle'),
  createStep('switchUser', { userIndex: fc.nat(USERS.length - 1) }),
);

export const scheduleArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });

/** Plays a schedule on a phone, and remembers what its users were told had been saved. */
export class ScheduleRunner {
  readonly phone = new KillablePhone();
  /** In order of saving. */
  readonly savedRecords: { id: string; authorId: string; photoIds: string[]; kind: string }[] = [];
  /** The user of each save that was started, whether or not the app survived it. */
  readonly attemptAuthorIds: string[] = [];
  readonly rejectedIds = new Set<string>();
  /** Of the steps that must not fail. A sign-in may, on a bad connection. */
  readonly errors: unknown[] = [];

  async start() {
    this.phone.server.bundle = createIdlerBundle();
    await this.phone.relaunch();
    await this.phone.signIn();
  }

  async runStep(step) {
    // A step is not awaited: one that a kill or a stalled request interrupts never finishes.
    this.startStep(step).catch((error) => step.type === 'switchUser' || this.errors.push(error));
    await flushPromises();
    await flushPromises();
    if (step.type === 'wait') await this.phone.clock.advance(step.seconds * 1000);
    if (this.phone.isKilled) await this.phone.relaunch();
  }

  /** Removes every fault, and gives the user's queue time to empty. */
  async recoverAs(user: CurrentUser) {
    const { phone } = this;
    phone.server.clearInterceptors();
    phone.server.acceptsRefreshTokens = true;
    phone.server.isReachable = true;
    await phone.relaunch();
    await phone.signIn(user);
    await phone.clock.advance(30_000);
    return phone.listQueueEntries();
  }

  private async startStep(step) {
    const { phone } = this;
    const { server, clock } = phone;
    const auth = useSessionStore.getState();
    switch (step.type) {
      case 'killSoon':
        return phone.killAfterSteps(step.stepCount);
      case 'failRequests':
        return server.intercept(step.route, SERVER_FAULTS[step.fault], step.count);
      case 'rejectNextRecord':
        return server.intercept(step.route, this.rejectNewRecord, 1);
      case 'setConnected':
        return phone.device.setConnected(step.isConnected);
      case 'expireTokens':
        server.acceptsRefreshTokens = step.canRefresh;
        return server.expireAccessTokens();
      case 'jumpClock':
        return clock.setTime(clock.getTime() + step.hours * 3_600_000);
      case 'switchUser':
        if (auth.status === 'signedIn') await phone.sessionManager.signOut(auth.user.id);
        return phone.signIn(USERS[step.userIndex]);
      case 'refreshBundle':
        server.bundle = createIdlerBundle({ revision: server.bundle.revision + 1 });
        return auth.status === 'signedIn' && auth.session.refresh();
      case 'wait':
        return;
      default:
        return auth.status === 'signedIn' && this.saveRecord(step, auth.user.id);
    }
  }

  private async saveRecord(step, authorId: string) {
    const { phone } = this;
    const { database } = phone.session;
    if (step.type !== 'inspect' && !(await readStation(phone))) return;
    this.attemptAuthorIds.push(authorId);
    let photoIds: string[] = [];
    let id: string;
    if (step.type === 'inspect') {
      id = await phone.createDraft(step);
      const photos = await database.read((queries) => listRecordPhotos(queries, id));
      photoIds = photos.map((photo) => photo.id);
      await phone.submitDraft(id);
    } else {
      id = await (step.type === 'logFault' ? logFault(phone) : logReplacement(phone));
    }
    this.savedRecords.push({ id, authorId, photoIds, kind: step.type });
  }

  /** As the real server does, it never rejects a record that it has stored. */
  private readonly rejectNewRecord = ({ body }, respond) => {
    if (this.phone.server.records.has(body.id)) return respond();
    this.rejectedIds.add(body.id);
    return createProblemResponse(422);
  };
}
