import { test } from '../support/emptyServer';
import { expect } from '../support/fixtures';
import { findUrl, waitForMessage } from '../support/messages';
import { setPassword } from '../support/Portal';

const ADMIN = { email: 'first.admin@example.com', password: 'first admin password' };
const TECHNICIAN = { email: 'new.technician@example.com', password: 'technician password' };

test('an empty database becomes a site whose critical inspection shows live and alerts', async ({
  emptyServer,
  portal,
  phone,
}) => {
  test.slow();

  await test.step('the command creates the first administrator', async () => {
    const options = ['--name', 'First Admin', '--email', ADMIN.email];
    const output = await emptyServer.runCli('create-admin', ...options);
    await setPassword(portal.page, findUrl(output), ADMIN.password);
    await portal.follow('Go to the portal');
    await portal.signIn(ADMIN);
    await expect(portal.getHeading('Welcome to Beltround')).toBeVisible();
    expect(await portal.findAccessibilityViolations()).toEqual([]);
  });

  await test.step('the guide leads to a site and a conveyor', async () => {
    await portal.click('Create a site');
    await portal.fill({ Name: 'North Quarry' });
    await portal.select('Timezone', 'Perth');
    await portal.submitDialog('Create site');
    await portal.follow('Add conveyors');
    await portal.click('Add conveyor');
    await portal.fill({ Code: 'CV-1', Name: 'Crusher feed' });
    await portal.submitDialog('Save');
  });

  await test.step('a template is published', async () => {
    await portal.follow('Build a template');
    await portal.click('New template');
    await portal.fill({ Name: 'Guard check' });
    await portal.page.getByRole('radio', { name: 'A blank template' }).click();
    await portal.submitDialog('Create draft');
    await portal.fill({ Question: 'Is the guard on?', 'Choice 1': 'Yes', 'Choice 2': 'Missing' });
    await portal.chooseFromMenu(/^Outcome of choice 2/, 'Critical');
    await portal.click('Publish');
    await portal.submitDialog('Publish');
  });

  await test.step('a technician and a recipient are added', async () => {
    await portal.follow('Invite people');
    await portal.click('Invite user');
    await portal.fill({ Name: 'New Technician', Email: TECHNICIAN.email });
    await portal.submitDialog('Send invitation');
    await portal.submitDialog('Done');
    await portal.follow('Add recipients');
    await portal.click('Add recipient');
    await portal.fill({ Name: 'Control Room', Mobile: '0491 570 159', Email: 'room@example.com' });
    await portal.submitDialog('Save');
    await portal.openSection('Set-up guide');
    await expect(portal.getHeading('North Quarry is ready')).toBeVisible();
    await portal.openSection('Inspections');
    await expect(portal.getHeading('No inspections yet')).toBeVisible();
  });

  await test.step('the technician sets a password and inspects', async () => {
    const invitation = await waitForMessage(TECHNICIAN.email, 'North Quarry', emptyServer.url);
    await setPassword(phone.page, findUrl(invitation.body), TECHNICIAN.password);
    await phone.launchAs(TECHNICIAN, { apiUrl: emptyServer.url });
    await phone.tap(/Guard check/);
    await phone.answer(['Missing']);
    await phone.tap('Submit inspection');
  });

  await test.step('the open portal shows it, and the alerts are recorded', async () => {
    await expect(portal.getRows('New Technician')).toContainText('1 critical');
    await waitForMessage('+61491570159', 'Missing', emptyServer.url);
    const email = await waitForMessage('room@example.com', 'Missing', emptyServer.url);
    await portal.page.goto(findUrl(email.body));
    await expect(portal.getHeading('Is the guard on? Missing')).toBeVisible();
    await expect(portal.getText('Sent')).toHaveCount(2);
  });
});
