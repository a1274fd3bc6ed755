import { getDemoAccount } from '../support/demoAccounts';
import { expect, test } from '../support/fixtures';
import { logFault, logReplacement } from '../support/rollerLogs';
import { submitInspection } from '../support/server';

const POOR_PART = 'PX-152-530-6305';

test('starts on the overview, which follows new records live', async ({ portal, site }) => {
  await portal.openAs(site.users.planner);
  await expect(portal.getHeading('No records from this site yet')).toBeVisible();
  await submitInspection(site, ['Tracking true', 'Guard missing']);
  await expect(portal.getButton(/^Critical events 1 /)).toBeVisible();
  await expect(portal.getRows('Daily walk')).toHaveCount(1);
});

test('an age band of the overview opens its events', async ({ portal, site }) => {
  await logFault(site, 'C-0001 centre');
  await portal.openAs(site.users.planner, '/overview');
  await portal.follow(/^Today 1/);
  await expect(portal.getRows('Centre roller seized')).toHaveCount(1);
});

test('idler health shows no zero before anything is replaced', async ({ portal, site }) => {
  await portal.openAs(site.users.planner, '/idler-health');
  await expect(portal.getButton('Early failures – no replacements')).toBeVisible();
  await expect(portal.getButton(/^High rate of change – /)).toBeVisible();
});

test('the early failure share opens its rows and their rollers', async ({ portal, site }) => {
  await logReplacement(site, 'C-0001 centre', 'failed');
  await logReplacement(site, 'C-0002 left', 'preventive');
  await portal.openAs(site.users.planner, '/idler-health');
  await portal.click('Early failures 50% 1 of 2 replacements');
  await expect(portal.getRows()).toHaveText([/CV-101 · C-0001.*300 d/]);
  await portal.follow('CV-101 · C-0001');
  await expect(portal.page.getByRole('heading', { level: 1 })).toContainText('C-0001');
});

test('the heat strip opens a section by keyboard', async ({ portal, site }) => {
  await logReplacement(site, 'I-0001 left', 'failed');
  await portal.openAs(site.users.planner, '/idler-health');
  await portal.page.getByRole('toolbar', { name: 'CV-101' }).getByRole('link').first().focus();
  for (const key of ['ArrowRight', 'ArrowRight', 'Enter']) await portal.page.keyboard.press(key);
  await expect(portal.getRows()).toHaveText([/I-0001/]);
});

test('a figure says how it is defined', async ({ portal, site }) => {
  await portal.openAs(site.users.planner, '/idler-health');
  await portal.click('Definitions: High rate of change');
  await expect(portal.dialog).toContainText('changed on one day are one change');
});

test('the conveyor and period filters survive a visit to the rows', async ({ portal }) => {
  await portal.openAs(getDemoAccount('planner'), '/idler-health');
  await portal.chooseFromMenu(/^Conveyor:/, 'CV-204');
  await portal.chooseFromMenu(/^Period:/, 'Last 90 days');
  await expect(portal.getText('on 1 conveyor')).toBeVisible();
  await portal.click(/^Early failures/);
  await expect(portal.getRows('CV-204').first()).toBeVisible();
  await portal.follow('Idler health');
  await expect(portal.getButton('Conveyor: CV-204')).toBeVisible();
  await expect(portal.getButton('Period: Last 90 days')).toBeVisible();
});

test('idler health exports its replacements', async ({ portal, site }) => {
  await logReplacement(site, 'C-0002 left', 'failed');
  await portal.openAs(site.users.planner, '/idler-health');
  expect((await portal.download('Export')).content.toString()).toContain('C-0002');
});

test('part life opens on the poor part of the demo data', async ({ portal }) => {
  await portal.openAs(getDemoAccount('planner'), '/part-life');
  const detail = portal.page.getByRole('region', { name: POOR_PART });
  await expect(detail).toContainText(/1 in 10 fails within \d+ days/);
  await expect(portal.getRows('Fails early')).toHaveText([new RegExp(POOR_PART)]);
});

test('part life says when there is too little data', async ({ portal, site }) => {
  await logReplacement(site, 'C-0001 centre', 'failed');
  await portal.openAs(site.users.planner, '/part-life');
  await expect(portal.getText(/needs 5 failures.*has 1 so far/)).toBeVisible();
});

test('an admin changes the start of records', async ({ portal, site }) => {
  await portal.openAs(site.users.admin, '/part-life');
  await portal.click('Change start of records');
  await portal.fill({ 'Start of records': '2024-03-05' });
  await portal.submitDialog('Save');
  await expect(portal.getText(/logged since 5 Mar 2024/)).toBeVisible();
});

test('an admin lowers the threshold for a high rate of change', async ({ portal, site }) => {
  await logReplacement(site, 'C-0001 centre', 'failed');
  await portal.openAs(site.users.admin, '/sites');
  await portal.chooseFromMenu('Actions for Test Site', 'Edit');
  await portal.fill({ 'High rate of change': '1' });
  await portal.submitDialog('Save');
  await portal.openSection('Idler health');
  await expect(portal.getRows('CV-101 · C-0001')).toHaveCount(1);
});
