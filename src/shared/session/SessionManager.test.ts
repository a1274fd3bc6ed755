import AsyncStorage from '@react-native-async-storage/async-storage';

import { createLoginPageResponse, createProblemResponse } from '../../../test/fakes/responses';
import { secondTechnician, site, technician } from '../../../test/helpers/builders';
import { TestPhone } from '../../../test/helpers/TestPhone';

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

describe('the session', () => {
  it('opens offline after a relaunch', async () => {
    await phone.setConnected(false);
    await phone.relaunch();

    expect(phone.authStatus).toBe('signedIn');
  });

  it.each([
    ['a server error', () => createProblemResponse(503)],
    ['a Wi-Fi login page', () => createLoginPageResponse(403)],
  ])('survives %s during a token refresh', async (_cause, respond) => {
    phone.server.expireAccessTokens();
    phone.server.intercept('POST /oauth/token', respond);
    await phone.session.refresh();

    expect(phone.authStatus).toBe('signedIn');
  });

  it('survives a keychain that cannot be read while the phone is locked', async () => {
    phone.device.secureStorage.getItem.mockRejectedValue(new Error('Interaction not allowed'));
    await phone.relaunch();

    expect(phone.authStatus).toBe('signedIn');
  });

  it('is not restored from tokens that outlived a reinstall', async () => {
    await AsyncStorage.clear();
    await phone.relaunch();

    expect(phone.authStatus).toBe('signedOut');
  });

  it('refreshes once for requests that are refused together', async () => {
    const earlierCount = phone.server.countRequests('POST /oauth/token');
    phone.server.expireAccessTokens();
    await Promise.all([1, 2, 3].map(() => phone.session.api.request({ url: '/me' })));

    expect(phone.server.countRequests('POST /oauth/token')).toBe(earlierCount + 1);
  });

  it('keeps each secure value under 2 KB for a user with 200 sites', async () => {
    const sites = Array.from({ length: 200 }, (_, index) => ({ ...site, id: String(index) }));
    await phone.signIn({ ...secondTechnician, sites, siteIds: sites.map(({ id }) => id) });

    const lengths = [...phone.device.secureValues.values()].map((value) => value.length);
    expect(Math.max(...lengths)).toBeLessThan(2048);
  });
});

describe('when the refresh token is refused', () => {
  let inspectionId: string;
  beforeEach(async () => {
    phone.server.expireAccessTokens();
    phone.server.acceptsRefreshTokens = false;
    inspectionId = await phone.submitInspection();
  });

  it('ends the session', () => {
    expect(phone.authStatus).toBe('signedOut');
  });

  it('resumes the queue after the next sign-in', async () => {
    await phone.signIn();

    expect(phone.server.records.has(inspectionId)).toBe(true);
  });
});

describe('sign-out', () => {
  it('removes the tokens and revokes them', async () => {
    await phone.sessionManager.signOut(technician.id);
    await phone.clock.advance(0);

    expect(phone.device.secureValues.size).toBe(0);
    expect(phone.server.countRequests('POST /oauth/revoke')).toBe(1);
  });
});

describe('on a shared phone', () => {
  let inspectionId: string;
  beforeEach(async () => {
    await phone.setConnected(false);
    inspectionId = await phone.submitInspection();
    await phone.sessionManager.signOut(technician.id);
    await phone.setConnected(true);
    await phone.signIn(secondTechnician);
  });

  it('neither shows nor uploads the previous user’s records', async () => {
    await phone.clock.advance(60_000);

    expect(await phone.listQueueEntries()).toEqual([]);
    expect(phone.server.records.size).toBe(0);
  });

  it('uploads them as their author when that user returns', async () => {
    await phone.sessionManager.signOut(secondTechnician.id);
    await phone.signIn(technician);

    expect(phone.server.records.get(inspectionId).authorId).toBe(technician.id);
  });

  it('opens each database file once', async () => {
    await phone.relaunch();
    await phone.sessionManager.signOut(secondTechnician.id);
    await phone.signIn(technician);

    expect(phone.device.sqlite.openedFileNames).toEqual(['beltround-100.db', 'beltround-101.db']);
  });
});
