import { expect, test } from '../support/fixtures';
import { logFault } from '../support/rollerLogs';
import { submitInspection } from '../support/server';

const TWO_FINDINGS = ['Drifting to one side', 'Guard missing'];

test('a new event appears without a reload', async ({ portal, site }) => {
  await portal.openAs(site.users.planner, '/events');
  await expect(portal.getText('Live')).toBeVisible();
  await expect(portal.getHeading('Nothing needs attention')).toBeVisible();
  await submitInspection(site, TWO_FINDINGS);
  await expect(portal.getRows('Guard missing')).toContainText('Alerted');
});

test('the list catches up after a lost connection', async ({ portal, site }) => {
  await portal.openAs(site.users.planner, '/events');
  await expect(portal.getText('Live')).toBeVisible();
  await portal.page.context().setOffline(true);
  await submitInspection(site, TWO_FINDINGS);
  await portal.page.context().setOffline(false);
  await expect(portal.getRows()).toHaveCount(2);
});

test('a planner acknowledges an event', async ({ portal, site }) => {
  await submitInspection(site, TWO_FINDINGS);
  await portal.openAs(site.users.planner, '/events');
  await portal.follow('Nip guards: Guard missing');
  await portal.click('Acknowledge');
  await expect(portal.getText('Acknowledged by Test Planner')).toBeVisible();
});

test('a planner closes an event with a note', async ({ portal, site }) => {
  await submitInspection(site, TWO_FINDINGS);
  await portal.openAs(site.users.planner, '/events');
  await portal.follow('Nip guards: Guard missing');
  await portal.click('Close with note');
  await portal.fill({ 'Closing note': 'Guard refitted' });
  await portal.submitDialog('Close event');
  await expect(portal.getText('Guard refitted')).toBeVisible();
});

test('selected events close together', async ({ portal, site }) => {
  await submitInspection(site, TWO_FINDINGS);
  await portal.openAs(site.users.planner, '/events');
  await portal.page.getByLabel('Select all on this page').check();
  await portal.click('Close with note');
  await portal.fill({ 'Closing note': 'Done in the shutdown' });
  await portal.submitDialog('Close 2 events');
  await expect(portal.getHeading('Nothing needs attention')).toBeVisible();
});

test('a failed save keeps the note', async ({ portal, site }) => {
  await submitInspection(site, TWO_FINDINGS);
  await portal.openAs(site.users.planner, '/events');
  await portal.follow('Nip guards: Guard missing');
  await portal.click('Close with note');
  await portal.fill({ 'Closing note': 'Guard refitted' });
  await portal.page.route('**/events/bulk-close', (route) => route.abort());
  await portal.click('Close event');
  await expect(portal.dialog.getByRole('alert')).toContainText('can’t be reached');
  await expect(portal.getField('Closing note')).toHaveValue('Guard refitted');
});

test.describe('a fault’s event', () => {
  test.beforeEach(async ({ portal, site }) => {
    await logFault(site, 'C-0001 centre');
    await portal.openAs(site.users.planner, '/events');
    await portal.follow('Centre roller seized');
  });

  test('names its station', async ({ portal }) => {
    await expect(portal.page.getByRole('region', { name: 'Details' })).toContainText('C-0001');
  });

  test('warns that closing it leaves the roller faulty', async ({ portal }) => {
    await portal.click('Close with note');
    await expect(portal.dialog).toContainText('leaves its roller faulty');
  });
});

test('filters survive a reload and a visit to an event', async ({ portal, site }) => {
  await submitInspection(site, TWO_FINDINGS);
  await portal.openAs(site.users.planner, '/events');
  await portal.chooseFromMenu(/^Priority:/, 'Critical');
  await portal.page.reload();
  await portal.follow('Nip guards: Guard missing');
  await portal.follow('Events');
  await expect(portal.getButton('Priority: Critical')).toBeVisible();
  await expect(portal.getRows()).toHaveCount(1);
});

test('users’ text stays text on the page and in the export', async ({ portal, site }) => {
  const comment = '=1+1 <img src=x alt=injected>';
  await submitInspection(site, ['Tracking true', 'Guard missing'], comment);
  await portal.openAs(site.users.planner, '/events');
  const file = await portal.download('Export CSV');
  expect(file.name).toMatch(/^events-[\d-]+\.csv$/);
  expect(file.content.toString()).toContain(`"'${comment}"`);
  await portal.follow('Nip guards: Guard missing');
  await expect(portal.getText(comment)).toBeVisible();
});
