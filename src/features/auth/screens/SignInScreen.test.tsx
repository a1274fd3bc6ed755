import { screen } from '@testing-library/react-native';

import { findEnabledButton, renderApp, tap } from '../../../../test/helpers/renderApp';
import { TestPhone } from '../../../../test/helpers/TestPhone';

const SIGN_IN = 'Sign in with your organisation';

let phone: TestPhone;
beforeEach(() => {
  phone = new TestPhone();
});

it('opens Home after sign-in', async () => {
  await renderApp(phone);
  await tap(SIGN_IN);

  expect(await screen.findByText('Daily walk')).toBeVisible();
});

it('shows the error when the server is unreachable, and signs in on a retry', async () => {
  phone.server.isReachable = false;
  await renderApp(phone);
  await tap(SIGN_IN);
  await screen.findByText(/^The server can’t be reached/);
  phone.server.isReachable = true;
  await tap('Try again');

  expect(await screen.findByText('Daily walk')).toBeVisible();
});

it('shows no error when the user closes the sign-in page', async () => {
  phone.device.authorizationBrowser.requestGrant.mockResolvedValue(null);
  await renderApp(phone);
  await tap(SIGN_IN);

  expect(await findEnabledButton(SIGN_IN)).toBeVisible();
});

it('says that the work is safe when the session has expired', async () => {
  await phone.signIn();
  phone.server.expireAccessTokens();
  phone.server.acceptsRefreshTokens = false;
  await renderApp(phone);

  expect(await screen.findByText(/^Your session has ended/)).toBeVisible();
});
