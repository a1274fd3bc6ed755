import { site } from '../../../test/helpers/builders';
import { TestPhone } from '../../../test/helpers/TestPhone';

const GET_BUNDLE = `GET /sites/${site.id}/bundle`;

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
  await acceptSocket();
});

const getSocket = () => phone.device.sockets.at(-1)!;

async function acceptSocket() {
  getSocket().accept();
  await phone.clock.advance(0);
}

it('sends the access token as the first message', () => {
  expect(getSocket().sentMessages).toEqual([{ token: '100:1' }]);
});

it('reconnects with a new token after the server refuses the old one', async () => {
  phone.server.expireAccessTokens();
  getSocket().close(4401);
  await phone.clock.advance(1000);
  await acceptSocket();

  expect(getSocket().sentMessages).toEqual([{ token: '100:2' }]);
});

it('replaces a socket that has missed two heartbeats', async () => {
  const silentSocket = getSocket();
  await phone.clock.advance(50_000);

  expect(silentSocket.isClosed).toBe(true);
  expect(getSocket()).not.toBe(silentSocket);
});

it('keeps a socket that receives heartbeats', async () => {
  await phone.clock.advance(40_000);
  getSocket().deliver({ type: 'heartbeat' });
  await phone.clock.advance(40_000);

  expect(phone.device.sockets).toHaveLength(1);
});

it.each([
  { type: 'changed', entity: 'bundle', siteId: site.id, ids: [] },
  { type: 'ready' },
  { type: 'resync' },
])('downloads the bundle again after a $type message', async (message) => {
  const earlierCount = phone.server.countRequests(GET_BUNDLE);
  getSocket().deliver(message);
  await phone.clock.advance(0);

  expect(phone.server.countRequests(GET_BUNDLE)).toBe(earlierCount + 1);
});

it('closes the socket at sign-out', async () => {
  await phone.sessionManager.signOut('100');
  await phone.clock.advance(60_000);

  expect(phone.device.sockets.map((socket) => socket.isClosed)).toEqual([true]);
});
