import { getDemoAccount } from '../e2e/support/demoAccounts';
import { expect } from '../e2e/support/fixtures';
import { logFault, logReplacement } from '../e2e/support/rollerLogs';
import { callApiAs, createTestSite } from '../e2e/support/server';
import { definePortalTour } from './portalTour';

const API_PATTERNS = {
  overview: /\/overview$/,
  'idler-health': /\/idler-health/,
  'part-life': /\/part-life$/,
  'change-out': /\/change-out-list$/,
};

definePortalTour('dashboards', async ({ portal, capture }) => {
  await portal.openAs(getDemoAccount('admin'));
  for (const name of Object.keys(API_PATTERNS)) {
    await portal.open(`/${name}`);
    await capture(name);
    await portal.page.evaluate(() => window.scrollTo(0, document.body.scrollHeight));
    await capture(`${name}-end`);
  }
  await portal.open('/idler-health');
  await portal.click(/^Definitions: Rollers in service/);
  await capture('idler-health-definitions');
  for (const name of ['replacements', 'faults', 'stations']) {
    await portal.open(`/idler-health/${name}`);
    await capture(`idler-health-${name}`);
  }
  await portal.open('/part-life');
  await portal.follow('RS-152-530-6306');
  await capture('part-life-ordinary');
  await portal.click('Change start of records');
  await capture('part-life-start');
});

definePortalTour('change-out list', async ({ portal, capture }) => {
  const { page } = portal;
  const directory = `screenshots/portal-${page.viewportSize()!.width}`;

  async function print(name: string) {
    const path = `${directory}/${name}.pdf`;
    await page.pdf({ path, format: 'A4', preferCSSPageSize: true });
  }

  await portal.openAs(getDemoAccount('planner'), '/change-out');
  await portal.getField('Tick all of CV-204').check();
  await capture('change-out-ticked');
  await print('change-out');
  await portal.click('Record as replaced');
  await capture('change-out-record');
  await portal.submitDialog('Cancel');
  await portal.click('Clear');
  await portal.click(/^Conveyors:/);
  await portal.getField(/^CV-101 ·/).click();
  await capture('change-out-conveyors');
  await page.keyboard.press('Escape');
  await page.getByRole('switch').click();
  await expect(portal.getButton('Show more')).toBeVisible();
  // Not `capture`: axe takes minutes on 1,000 rows.
  await page.screenshot({ path: `${directory}/change-out-past-rated-life.png` });
  await print('change-out-past-rated-life');
});

definePortalTour('dashboard states', async ({ portal, capture, captureLoadStates }) => {
  const site = await createTestSite();
  const body = { name: 'New Port', timezone: 'Australia/Perth' };
  const emptySite = await callApiAs(site.users.admin, '/sites', body);
  await portal.openAs(site.users.admin);
  for (const [name, apiPattern] of Object.entries(API_PATTERNS)) {
    await portal.open(`/${name}?site=${emptySite.id}`);
    await capture(`${name}-empty`);
    await portal.open(`/${name}?site=${site.siteId}`);
    await capture(`${name}-no-logs`);
    await captureLoadStates(name, `/${name}`, apiPattern);
  }
  await logFault(site, 'C-0002 left', 'other', 'End cap missing');
  await logReplacement(site, 'C-0001 centre', 'failed');
  for (const name of ['overview', 'idler-health']) {
    await portal.open(`/${name}`);
    await capture(`${name}-few-logs`);
  }
});

definePortalTour('dashboard detail states', async ({ portal, capture, captureLoadStates }) => {
  const site = await createTestSite();
  await logFault(site, 'C-0002 left');
  await portal.openAs(site.users.planner, '/overview/faults?status=open');
  await capture('overview-faults');
  await captureLoadStates('overview-due', '/overview', /\/schedule$/);
  for (const name of ['replacements', 'faults', 'stations']) {
    const path = `/idler-health/${name}`;
    await captureLoadStates(`idler-health-${name}`, path, new RegExp(`${name}$`));
    await portal.open(`${path}?type=noisy`);
    await capture(`idler-health-${name}-empty`);
  }
});
