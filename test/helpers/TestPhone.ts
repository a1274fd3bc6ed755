import { openDraft, submitDraft } from '../../src/features/inspections/drafts';
import { HttpClient } from '../../src/shared/api/HttpClient';
import type { CurrentUser, Outcome } from '../../src/shared/api/types';
import { updateDraft } from '../../src/shared/database/repositories/inspectionRepository';
import { listQueueEntries } from '../../src/shared/database/repositories/syncQueueRepository';
import { SessionManager } from '../../src/shared/session/SessionManager';
import { getIsoTime } from '../../src/shared/utils/clock';
import { useSessionStore } from '../../src/store/useSessionStore';
import { createFakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { FakeClock } from '../fakes/FakeClock';
import { FakeServer } from '../fakes/FakeServer';
import { conveyor, createTemplate, technician } from './builders';
import { flushPromises } from './flushPromises';

export const API_URL = 'https://api.example.com';

const phones: TestPhone[] = [];
afterEach(() => phones.splice(0).forEach((phone) => phone.sessionManager.suspend()));

interface DraftOptions {
  outcome?: Outcome;
  comment?: string;
  photoCount?: number;
}

/** The app's real services on fake hardware, without its screens. */
export class TestPhone {
  readonly server = new FakeServer();
  readonly clock = new FakeClock();
  readonly device = createFakeDeviceServices(this.server);
  readonly sessionManager = new SessionManager({
    device: this.device,
    clock: this.clock,
    httpClient: new HttpClient(API_URL, this.server.adapter, this.clock),
  });

  constructor() {
    phones.push(this);
  }

  static async createSignedIn(user = technician): Promise<TestPhone> {
    const phone = new TestPhone();
    await phone.signIn(user);
    return phone;
  }

  get authStatus() {
    return useSessionStore.getState().status;
  }

  get session() {
    const state = useSessionStore.getState();
    if (state.status !== 'signedIn')
      throw new Error(`Expected a session, but status is ${state.status}`);
    return state.session;
  }

  async signIn(user: CurrentUser = technician) {
    this.server.users = [user, ...this.server.users.filter(({ id }) => id !== user.id)];
    this.device.signInAs(user.id);
    await this.sessionManager.signIn();
    await flushPromises();
  }

  async relaunch() {
    this.sessionManager.suspend();
    await this.sessionManager.restoreSession();
    await flushPromises();
  }

  async setConnected(isConnected: boolean) {
    this.device.setConnected(isConnected);
    await flushPromises();
  }

  /** A draft whose one required question is answered. Resolves to its id. */
  async createDraft({ outcome = 'ok', comment = '', photoCount = 0 }: DraftOptions = {}) {
    const { database, photoStore } = this.session;
    const recordId = await database.write(async (queries) => {
      const id = await openDraft(queries, conveyor, createTemplate(), getIsoTime(this.clock));
      await updateDraft(queries, id, { answers: { q1: { choiceId: outcome, comment } } });
      return id;
    });
    for (let index = 0; index < photoCount; index += 1) {
      await photoStore.attachPhoto({ recordId, fieldKey: 'q1' }, 'cache://original.jpg');
    }
    return recordId;
  }

  async submitDraft(inspectionId: string) {
    await this.session.database.write((queries) =>
      submitDraft(queries, inspectionId, getIsoTime(this.clock)),
    );
    await flushPromises();
  }

  async submitInspection(options: DraftOptions = {}) {
    const inspectionId = await this.createDraft(options);
    await this.submitDraft(inspectionId);
    return inspectionId;
  }

  listQueueEntries() {
    return this.session.database.read(listQueueEntries);
  }
}
