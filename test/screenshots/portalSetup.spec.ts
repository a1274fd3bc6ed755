import { getDemoAccount } from '../e2e/support/demoAccounts';
import { expect } from '../e2e/support/fixtures';
import { findUrl, waitForMessage } from '../e2e/support/messages';
import { setPassword, submitCredentials } from '../e2e/support/Portal';
import { callApiAs, createTestSite } from '../e2e/support/server';
import { definePortalTour } from './portalTour';

const SITE_PAGES = ['setup', 'conveyors', 'templates', 'users', 'alert-recipients'];

definePortalTour('set-up', async ({ portal, capture }) => {
  await portal.openAs(getDemoAccount('admin'));
  const dialogButtons = {
    sites: 'New site',
    conveyors: 'Add conveyor',
    users: 'Invite user',
    'alert-recipients': 'Add recipient',
    templates: 'New template',
  };
  for (const [name, button] of Object.entries(dialogButtons)) {
    await portal.open(`/${name}`);
    await capture(name);
    await portal.click(button);
    await portal.dialog.locator('[type=submit]').click();
    await capture(`${name}-dialog`);
  }
  await portal.open('/setup');
  await capture('setup');
  await portal.open('/templates');
  await portal.follow('Weekly running inspection');
  await portal.page.getByLabel('Phone preview').getByText('Cuts or gouges').click();
  await capture('template');
  await portal.chooseFromMenu('Actions for this template', 'Copy to other conveyors');
  await capture('template-copy');
  await portal.submitDialog('Cancel');
  await portal.chooseFromMenu('Actions for this template', 'Retire');
  await capture('template-retire');
  await portal.submitDialog('Cancel');
  await portal.page.getByRole('tab', { name: /^Versions/ }).click();
  await capture('template-versions');
  await portal.click('View version 1');
  await capture('template-version');
});

definePortalTour('set-up states', async ({ portal, capture, captureLoadStates }) => {
  const site = await createTestSite();
  await portal.openAs(site.users.admin, `/templates/${site.templateId}`);
  await portal.click('Add question');
  await portal.click('Publish');
  await capture('template-incomplete');
  await portal.click('Save draft');
  await expect(portal.getText(/^Draft saved/)).toBeVisible();
  await portal.open('/alert-recipients');
  await portal.click('Send a test alert');
  await portal.submitDialog('Send test');
  await expect(portal.getText(/messages sent/)).toBeVisible();
  await capture('alert-test');

  await captureLoadStates('template', `/templates/${site.templateId}`, /^\/templates/);
  const body = { name: 'New Port', timezone: 'Australia/Perth' };
  const emptySite = await callApiAs(site.users.admin, '/sites', body);
  for (const name of SITE_PAGES) {
    await captureLoadStates(name, `/${name}`, new RegExp(`/${name}`));
    await portal.open(`/${name}?site=${emptySite.id}`);
    await capture(`${name}-empty`);
  }
});

definePortalTour('accounts', async ({ portal, capture }) => {
  const { page } = portal;
  const site = await createTestSite();
  const account = { email: `invited.${site.siteId}@example.com`, password: 'a long password' };
  await portal.openAs(site.users.admin, '/users');
  await portal.click('Invite user');
  await portal.fill({ Name: 'Invited Technician', Email: account.email });
  await portal.submitDialog('Send invitation');
  await expect(portal.getText(/^Emailed to/)).toBeVisible();
  await capture('password-link');
  await page.evaluate(() => localStorage.clear());

  await portal.open();
  await expect(portal.getButton('Sign in')).toBeVisible();
  await capture('sign-in');
  await submitCredentials(page, account);
  await capture('sign-in-refused');
  await portal.follow('Forgot your password?');
  await capture('password-forgot');
  await portal.fill({ Email: account.email });
  await portal.click('Send me a link');
  await capture('password-link-requested');

  const invitation = await waitForMessage(account.email, 'You have been added');
  const reset = await waitForMessage(account.email, 'asked to reset');
  await page.goto(findUrl(invitation.body));
  await capture('password-set');
  await portal.fill({
    'New password': account.password,
    'Repeat the password': 'another password',
  });
  await portal.click('Save password');
  await capture('password-set-refused');
  await setPassword(page, findUrl(invitation.body), account.password);
  await capture('password-saved');
  await page.goto(findUrl(invitation.body));
  await capture('password-link-invalid');
  await portal.openAs(account);
  await capture('technician');

  for (const [name, { html }] of Object.entries({ invitation, reset })) {
    await page.goto('about:blank');
    await page.setContent(html!);
    await capture(`email-${name}`);
  }
});

definePortalTour('shared user', async ({ portal, capture }) => {
  const [site, otherSite] = await Promise.all([createTestSite(), createTestSite()]);
  const user = {
    name: 'Shared Planner',
    email: `shared.${site.siteId}@example.com`,
    role: 'planner',
  };
  for (const { siteId, users } of [otherSite, site]) {
    await callApiAs(users.admin, `/sites/${siteId}/users`, user);
  }
  await portal.openAs(site.users.admin, '/users');
  await portal.chooseFromMenu('Actions for Shared Planner', 'Edit');
  await capture('users-shared');
});

definePortalTour('sites states', async ({ portal, capture, captureLoadStates }) => {
  const { page } = portal;
  const site = await createTestSite();
  await portal.openAs(site.users.admin, '/sites');
  await captureLoadStates('sites', '/sites', /^\/sites$/);
  await portal.open('/sites');
  await portal.click('Actions for Test Site');
  await capture('sites-menu');
  await page.getByRole('menuitem', { name: 'Archive' }).click();
  await page.route(/\/sites\?/, (route) => route.abort());
  await portal.submitDialog('Archive');
  await expect(portal.getText(/^This may be out of date/)).toBeVisible();
  await capture('sites-out-of-date');
  await page.unrouteAll();
  await portal.open('/conveyors');
  await capture('conveyors-site-archived');
});
