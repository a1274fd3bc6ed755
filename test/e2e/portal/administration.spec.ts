import { expect, test } from '../support/fixtures';
import { waitForMessage } from '../support/messages';
import { callApiAs, createTestSite } from '../support/server';

test('a duplicate conveyor code is refused beside its field', async ({ portal, site }) => {
  await portal.openAs(site.users.admin, '/conveyors');
  await portal.click('Add conveyor');
  await portal.fill({ Code: 'cv-101', Name: 'Second' });
  await portal.click('Save');
  await expect(portal.getField('Code')).toHaveAccessibleDescription(/already the code/);
});

test('a dialog asks before typed text is discarded', async ({ portal, site }) => {
  await portal.openAs(site.users.admin, '/conveyors');
  await portal.click('Add conveyor');
  await portal.fill({ Code: 'CV-9' });
  await portal.page.keyboard.press('Escape');
  await expect(portal.getField('Code')).toHaveValue('CV-9');
  await portal.submitDialog('Discard');
  await expect(portal.getButton('Add conveyor')).toBeFocused();
});

test('an archived conveyor leaves an open phone until restored', async ({
  portal,
  phone,
  site,
}) => {
  await phone.launchAs(site.users.technician);
  await expect(phone.getButton(/Daily walk/)).toBeVisible();
  await portal.openAs(site.users.admin, '/conveyors');
  await portal.chooseFromMenu('Actions for CV-101', 'Archive');
  await portal.submitDialog('Archive');
  await expect(phone.getButton(/Daily walk/)).toBeHidden();
  await portal.chooseFromMenu('Actions for CV-101', 'Restore');
  await expect(phone.getButton(/Daily walk/)).toBeVisible();
});

test('a site is renamed and moved to another timezone', async ({ portal, site }) => {
  await portal.openAs(site.users.admin, '/sites');
  await portal.chooseFromMenu('Actions for Test Site', 'Edit');
  await portal.fill({ Name: 'Andes Mine' });
  await portal.select('Timezone', 'Santiago');
  await portal.submitDialog('Save');
  await expect(portal.getRows('Andes Mine')).toContainText('Santiago');
});

test('a user’s role and locally typed phone are saved', async ({ portal, site }) => {
  await portal.openAs(site.users.admin, '/users');
  await portal.chooseFromMenu('Actions for Test Technician', 'Edit');
  await portal.fill({ 'Mobile (optional)': '(0491) 570-156' });
  await portal.page.getByRole('radio', { name: /^Planner/ }).click();
  await portal.submitDialog('Save');
  await portal.openSection('Alert recipients');
  await expect(portal.getRows('Test Technician')).toContainText('+61 491 570 156');
});

test('a user of two sites is given a mobile number for this one', async ({ portal, site }) => {
  const user = {
    name: 'Shared Planner',
    email: `shared.${site.siteId}@example.com`,
    role: 'planner',
  };
  for (const { siteId, users } of [await createTestSite(), site]) {
    await callApiAs(users.admin, `/sites/${siteId}/users`, user);
  }
  await portal.openAs(site.users.admin, '/users');
  await portal.chooseFromMenu('Actions for Shared Planner', 'Edit');
  await portal.fill({ 'Mobile (optional)': '0491 570 156' });
  await portal.submitDialog('Save');
  await expect(portal.getRows('Shared Planner')).toContainText('+61 491 570 156');
});

test('a user is deactivated and reactivated', async ({ portal, site }) => {
  await portal.openAs(site.users.admin, '/users');
  await portal.chooseFromMenu('Actions for Test Technician', 'Deactivate');
  await portal.submitDialog('Deactivate');
  await expect(portal.getRows('Test Technician')).toContainText('Deactivated');
  await portal.chooseFromMenu('Actions for Test Technician', 'Reactivate');
  await expect(portal.getRows('Test Technician')).toContainText('Active');
});

test('the last administrator is told why they cannot leave', async ({ portal, site }) => {
  await portal.openAs(site.users.admin, '/users');
  await portal.chooseFromMenu('Actions for Test Admin', 'Remove from this site');
  await portal.click('Remove');
  await expect(portal.dialog.getByRole('alert')).toContainText('would have no administrator');
});

test('a password reset shows the link that was emailed', async ({ portal, site }) => {
  await portal.openAs(site.users.admin, '/users');
  await portal.chooseFromMenu('Actions for Test Planner', 'Reset password');
  await portal.submitDialog('Send link');
  const linkUrl = await portal.getField('Or pass the link on yourself').inputValue();
  await waitForMessage(site.users.planner.email, linkUrl);
  await expect(portal.getText(/^Emailed to/)).toBeVisible();
});

test('a test alert reports its result', async ({ portal, site }) => {
  await portal.openAs(site.users.admin, '/alert-recipients');
  await portal.chooseFromMenu('Actions for Control Room', 'Send a test alert');
  await portal.submitDialog('Send test');
  await expect(portal.dialog).toContainText('2 messages sent');
  await waitForMessage(site.recipients[0]!.phone, 'TEST');
});
