import { expect, test } from '../support/fixtures';
import { postLog } from '../support/idlers';
import { postReplacement } from '../support/registers';
import type { TestSite } from '../support/server';

const getRollerPath = (site: TestSite) => `/register/rollers/${site.rollerIds['C-0001 centre']}`;
const postFault = (site: TestSite) =>
  postLog(site, site.users.technician, '/faults', { type: 'seized', severity: 'needs_repair' });

test('generates a range of stations', async ({ portal, site }) => {
  await portal.openAs(site.users.admin, `/register?conveyorId=${site.conveyorId}&search=2600`);
  await portal.chooseFromMenu('Add', 'A range of stations');
  await portal.fill({ 'First code': 'C-0005', 'Last code': 'C-2600', 'First chainage (m)': '6' });
  await portal.select('Part', 'RS-152-530');
  await expect(portal.dialog).toContainText('Adds 2,596 stations with 7,788 rollers');
  expect(await portal.findAccessibilityViolations()).toEqual([]);
  await portal.submitDialog('Add stations');

  await expect(portal.getRows('C-2600')).toContainText('3,120.0 m');
});

test('adds a station', async ({ portal, site }) => {
  await portal.openAs(site.users.admin, `/register?conveyorId=${site.conveyorId}`);
  await portal.chooseFromMenu('Add', 'One station');
  await portal.fill({ Code: 'C-0002A', 'Chainage (m)': '2.9' });
  await portal.select('Part', 'RS-152-530');
  await portal.submitDialog('Add station');

  await expect(portal.getRows('C-0002A')).toContainText('2.9 m');
});

test('edits a station', async ({ portal, site }) => {
  await portal.openAs(site.users.admin, '/register');
  await portal.chooseFromMenu('Actions for C-0002', 'Edit');
  await portal.fill({ 'Chainage (m)': '3.1' });
  await portal.submitDialog('Save');

  await expect(portal.getRows('C-0002')).toContainText('3.1 m');
});

test('archives a station', async ({ portal, site }) => {
  await portal.openAs(site.users.admin, '/register');
  await portal.chooseFromMenu('Actions for C-0002', 'Archive');
  await portal.submitDialog('Archive');

  await expect(portal.getRows('C-0002')).toBeHidden();
});

test('adds a roller to a station', async ({ portal, site }) => {
  await portal.openAs(site.users.admin, '/register');
  await portal.follow('C-0001');
  await portal.click('Add roller');
  await portal.submitDialog('Save');

  await expect(portal.getRows('Inner left')).toBeVisible();
});

test('corrects a roller’s install date', async ({ portal, site }) => {
  await portal.openAs(site.users.admin, '/register');
  await portal.follow('C-0001');
  await portal.chooseFromMenu('Actions for Centre roller', 'Edit');
  await portal.fill({ 'Install date': '2024-05-06' });
  await portal.submitDialog('Save');

  await expect(portal.getRows('Centre')).toContainText('6 May 2024');
});

test('a planner reads the register but is offered no change to it', async ({ portal, site }) => {
  await portal.openAs(site.users.planner, '/register');

  await expect(portal.getRows()).toHaveCount(7);
  await expect(portal.getButton(/^(Add|Actions for)/)).toHaveCount(0);
});

test('a planner clears a fault', async ({ portal, site }) => {
  await postFault(site);
  await portal.openAs(site.users.planner, getRollerPath(site));
  await portal.click('Clear fault');
  await portal.fill({ 'What was done': 'Dug out the spillage' });
  await portal.submitDialog('Clear fault');

  await expect(portal.getText('Dug out the spillage')).toBeVisible();
  await expect(portal.getText('OK')).toBeVisible();
});

test('voiding a recorded replacement reopens its fault', async ({ portal, site }) => {
  await postFault(site);
  await portal.openAs(site.users.planner, getRollerPath(site));
  await portal.click('Record replacement');
  await portal.submitDialog('Save replacement');
  await expect(portal.getText('0 days in service')).toBeVisible();

  await portal.click('Void');
  await portal.submitDialog('Void replacement');

  await expect(portal.getText('300 days in service')).toBeVisible();
  await expect(portal.getText('Faulty')).toBeVisible();
});

test('a planner finds and confirms a conflicting replacement', async ({ portal, site }) => {
  await postReplacement(site);
  await postReplacement(site, { newPartNumber: 'PX-152-530-6305' });
  await portal.openAs(site.users.planner, '/register');
  await portal.follow('Review');
  await portal.click('Confirm');
  await portal.submitDialog('Confirm replacement');

  await expect(portal.page.getByRole('region', { name: 'Fitted now' })).toContainText('PX-152');
});

test('an administrator adopts an unknown part', async ({ portal, site }) => {
  await postReplacement(site, { newPartNumber: 'HD-159-530' });
  await portal.openAs(site.users.admin, '/catalogue');
  await portal.click('Add to catalogue');
  await portal.fill({ 'Rated life (days)': '1400' });
  expect(await portal.findAccessibilityViolations()).toEqual([]);
  await portal.submitDialog('Save');

  await expect(portal.getRows('HD-159-530')).toContainText('1,400 days');
  await expect(portal.getButton('Add to catalogue')).toBeHidden();
});

test('an administrator corrects a mistyped part number', async ({ portal, site }) => {
  await postReplacement(site, { newPartNumber: 'px152' });
  await portal.openAs(site.users.admin, '/catalogue');
  await portal.click('Correct a typing mistake');
  await portal.select('Part', 'PX-152');
  await portal.submitDialog('Correct');

  await expect(portal.page.getByRole('link', { name: '1 roller with PX-152' })).toBeVisible();
});
