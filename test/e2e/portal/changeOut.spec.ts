import { expect, test } from '../support/fixtures';
import type { Portal } from '../support/Portal';
import { logFault, logReplacement } from '../support/rollerLogs';
import { callApiAs } from '../support/server';

const FIRST_ROLLER = 'CV-101 C-0001 Carry Centre';

const getRollerRows = (portal: Portal) => portal.getRows(/C-000/);

test.beforeEach(async ({ portal, site }) => {
  await logFault(site, 'C-0002 left');
  await logFault(site, 'C-0001 centre');
  await portal.openAs(site.users.planner, '/change-out');
});

test('lists faulty rollers in walking order, with totals for the store', async ({ portal }) => {
  await expect(getRollerRows(portal)).toHaveText([/C-0001.*Seized.*00418830/, /C-0002/]);
  const totals = portal.page.getByRole('table', { name: 'Parts for the store' });
  await expect(totals.getByRole('row').last()).toHaveText('RS-152-530-6306004188302');
});

test('shows what the technician wrote about a fault', async ({ portal, site }) => {
  await logFault(site, 'C-0001 left', 'other', 'End cap missing');
  await portal.open('/change-out');
  await expect(getRollerRows(portal).first()).toContainText('End cap missing');
});

test('records only the ticked rollers as replaced', async ({ portal, site }) => {
  await portal.getField(FIRST_ROLLER).check();
  await portal.click('Record as replaced');
  await portal.submitDialog('Record');
  await expect(getRollerRows(portal)).toHaveText([/C-0002/]);
  const { items } = await callApiAs(site.users.planner, '/events?status=closed');
  expect(items.map((event) => event.station.code)).toEqual(['C-0001']);
});

test('lists a roller unticked once its change-out is voided', async ({ portal, site }) => {
  await portal.getField(FIRST_ROLLER).check();
  await portal.click('Record as replaced');
  await portal.submitDialog('Record');
  await portal.open(`/register/rollers/${site.rollerIds['C-0001 centre']}`);
  await portal.click('Void');
  await portal.submitDialog('Void replacement');
  await portal.openSection('Change-out list');
  await expect(portal.getField(FIRST_ROLLER)).not.toBeChecked();
});

test('shows the next user of the tab none of the ticks', async ({ portal, site }) => {
  await portal.getField(FIRST_ROLLER).check();
  await portal.click('Sign out');
  await portal.signIn(site.users.secondPlanner);
  await portal.openSection('Change-out list');
  await expect(portal.getField(FIRST_ROLLER)).not.toBeChecked();
});

test('stores nothing twice when a response is lost', async ({ portal, site }) => {
  await portal.page.route(
    '**/change-outs',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await portal.getField(FIRST_ROLLER).check();
  await portal.click('Record as replaced');
  await portal.click('Record');
  await expect(portal.dialog.getByRole('alert')).toBeVisible();
  await portal.submitDialog('Record');
  const historyPath = `/rollers/${site.rollerIds['C-0001 centre']}/history`;
  const { items } = await callApiAs(site.users.planner, historyPath);
  expect(items.filter((log) => log.kind === 'replacement')).toHaveLength(1);
});

test('names the roller whose install date is after the given date', async ({ portal }) => {
  await portal.getField(FIRST_ROLLER).check();
  await portal.click('Record as replaced');
  await portal.fill({ 'Replaced on': '2020-01-01' });
  await portal.click('Record');
  await expect(portal.dialog).toContainText('Date is before install date: CV-101 C-0001 centre');
});

test('keeps ticks across a reload', async ({ portal }) => {
  await portal.getField(FIRST_ROLLER).check();
  await portal.page.reload();
  await expect(portal.getField(FIRST_ROLLER)).toBeChecked();
});

test('drops the tick of a roller that a technician replaces', async ({ portal, site }) => {
  await portal.getField('Tick all of CV-101').check();
  await logReplacement(site, 'C-0001 centre', 'failed');
  await expect(portal.getText('1 selected')).toBeVisible();
});

test('leaves open a fault that is logged after its roller was ticked', async ({ portal, site }) => {
  await portal.getField(FIRST_ROLLER).check();
  await logFault(site, 'C-0001 centre', 'noisy');
  await expect(portal.getRows('Noisy')).toHaveCount(1);
  await portal.click('Record as replaced');
  await portal.submitDialog('Record');
  await expect(portal.getRows('C-0001')).toHaveText([/CentreNoisy · needs repairRS/]);
});

test('exports a workbook', async ({ portal }) => {
  const { name, content } = await portal.download('Export XLSX');
  expect(name).toMatch(/^change-out-list-.*\.xlsx$/);
  expect(content.subarray(0, 2).toString()).toBe('PK');
});

test('prints the list with signature lines and without controls', async ({ portal }) => {
  await portal.getField(FIRST_ROLLER).check();
  await portal.page.emulateMedia({ media: 'print' });
  await expect(portal.getText('Changed by')).toBeVisible();
  await expect(
    portal.page.locator('button, input, nav, a[href^="#"]').filter({ visible: true }),
  ).toHaveCount(0);
});
