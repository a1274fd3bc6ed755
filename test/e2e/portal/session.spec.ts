import { expect, test } from '../support/fixtures';
import { findUrl, waitForMessage } from '../support/messages';
import { setPassword, submitCredentials } from '../support/Portal';
import { callApiAs, submitInspection } from '../support/server';

test('the link in an alert opens its event after sign-in', async ({ portal, site }) => {
  await submitInspection(site, ['Tracking true', 'Guard missing']);
  const sms = await waitForMessage(site.users.planner.phone, 'Guard missing');
  await portal.page.goto(findUrl(sms.body));
  await portal.signIn(site.users.planner);
  await expect(portal.getHeading('Nip guards: Guard missing')).toBeVisible();
});

test('an event of another of the user’s sites opens with that site', async ({ portal, site }) => {
  const { admin } = site.users;
  await callApiAs(admin, '/sites', { name: 'A First Site', timezone: 'UTC' });
  await submitInspection(site, ['Tracking true', 'Guard missing']);
  const [event] = (await callApiAs(admin, '/events')).items;
  await portal.openAs(admin, `/events/${event.id}`);
  await expect(portal.getText('Test Site')).toBeVisible();
});

test('a forgotten password is reset from the sign-in page', async ({ portal, site }) => {
  const account = { email: site.users.planner.email, password: 'a brand new password' };
  await portal.open();
  await portal.follow('Forgot your password?');
  await portal.fill({ Email: account.email });
  await portal.click('Send me a link');
  const email = await waitForMessage(account.email, 'reset');
  await setPassword(portal.page, findUrl(email.body), account.password);
  await portal.openAs(account);
  await expect(portal.getHeading('Overview')).toBeVisible();
});

test('a technician is sent to the app', async ({ portal, site }) => {
  await portal.openAs(site.users.technician);
  await expect(portal.getHeading('Your work is in the app')).toBeVisible();
});

test('a planner has no set-up pages', async ({ portal, site }) => {
  await portal.openAs(site.users.planner, '/users');
  await expect(portal.getHeading('For administrators only')).toBeVisible();
  await expect(portal.page.getByRole('link', { name: 'Templates' })).toBeHidden();
});

test('after signing out, the portal asks for the password', async ({ portal, site }) => {
  await portal.openAs(site.users.planner);
  await portal.click('Sign out');
  await expect(portal.getField('Password')).toBeVisible();
  await portal.open('/events');
  await expect(portal.getField('Password')).toBeVisible();
});

test('an expired token is refreshed without a sign-in', async ({ portal, site }) => {
  await submitInspection(site, ['Tracking true', 'All in place']);
  await portal.openAs(site.users.planner);
  await portal.page.clock.setSystemTime(Date.now() + 3_600_000);
  const refreshPromise = portal.page.waitForResponse('**/oauth/token');
  await portal.openSection('Inspections');
  expect((await refreshPromise).ok()).toBe(true);
  await expect(portal.getRows('Daily walk')).toBeVisible();
});

test('unsaved work survives a session that ends', async ({ portal, site }) => {
  const { admin } = site.users;
  await portal.openAs(admin, `/templates/${site.templateId}`);
  await portal.fill({ 'Template name': 'Typed before the reset' });
  const link = await callApiAs(admin, `/sites/${site.siteId}/users/${admin.id}/password-links`, {});
  await setPassword(await portal.page.context().newPage(), link.url, admin.password);
  await portal.click('Save draft');

  const popupPromise = portal.page.waitForEvent('popup');
  await portal.click('Sign in again');
  await submitCredentials(await popupPromise, admin);
  await portal.click('Save draft');
  await expect(portal.getText(/^Draft saved/)).toBeVisible();
  await expect(portal.getField('Template name')).toHaveValue('Typed before the reset');
});
