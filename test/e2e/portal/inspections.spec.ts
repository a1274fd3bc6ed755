import { getDemoAccount } from '../support/demoAccounts';
import { expect, test } from '../support/fixtures';
import { submitInspection } from '../support/server';

test('an inspection from the phone appears live, with its photo', async ({
  portal,
  phone,
  site,
}) => {
  await portal.openAs(site.users.planner, '/inspections');
  await phone.launchAs(site.users.technician);
  await phone.tap(/Daily walk/);
  await phone.addPhoto(await phone.createPhoto());
  await expect(phone.getText('1 of 5')).toBeVisible();
  await phone.answer(['Tracking true', 'All in place', 'Working']);
  await phone.tap('Submit inspection');

  await portal.follow('Daily walk');
  await portal.click('Open photo 1 of 1');
  await expect(portal.dialog.getByAltText('Photo 1 of 1')).toHaveJSProperty('naturalWidth', 1600);
});

test('the detail page shows findings, skipped questions and the location', async ({
  portal,
  site,
}) => {
  const { id } = await submitInspection(site, ['Tracking true', 'Guard missing']);
  await portal.openAs(site.users.planner, `/inspections/${id}`);
  await expect(portal.page.getByRole('region', { name: 'Findings' })).toContainText(
    'Guard missing',
  );
  await expect(portal.getText('Not answered (optional)')).toBeVisible();
  await expect(portal.getText('-22.69412, 117.79305')).toBeVisible();
});

test('the export holds the rows that the search shows', async ({ portal, site }) => {
  await submitInspection(site, ['Tracking true', 'All in place']);
  await portal.openAs(site.users.planner, '/inspections');
  expect((await portal.download('Export CSV')).content.toString()).toContain('Daily walk');
  await portal.fill({ 'Search inspections': 'weekly' });
  await expect(portal.getHeading('Nothing matches')).toBeVisible();
  expect((await portal.download('Export CSV')).content.toString()).not.toContain('Daily walk');
});

test('Back returns to the same page of a sorted list', async ({ portal }) => {
  await portal.openAs(getDemoAccount('planner'), '/inspections');
  await portal.click('Conveyor');
  await expect(portal.getRows('CV-101')).toHaveCount(25);
  await portal.click('Next page');
  await expect(portal.getText(/^26–50 of/)).toBeVisible();
  await portal.getRows().first().getByText('Demo Technician', { exact: true }).click();
  await expect(portal.getHeading('All answers')).toBeVisible();
  await portal.page.goBack();
  await expect(portal.getText(/^26–50 of/)).toBeVisible();
});

test('switching the site shows that site’s list', async ({ portal }) => {
  await portal.openAs(getDemoAccount('planner'), '/inspections');
  await portal.chooseFromMenu('Site: Red Gorge Mine', 'Saltbush Quarry');
  await expect(portal.getHeading('No inspections yet')).toBeVisible();
  await portal.openSection('Events');
  await expect(portal.getButton('Site: Saltbush Quarry')).toBeVisible();
});
