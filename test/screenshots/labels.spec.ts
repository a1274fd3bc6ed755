import { getDemoAccount } from '../e2e/support/demoAccounts';
import { expect } from '../e2e/support/fixtures';
import { getLabelLink, showCode } from '../e2e/support/labels';
import { callApiAs, createTestSite, submitInspection } from '../e2e/support/server';
import { defineTour } from './capture';
import { definePortalTour } from './portalTour';

defineTour('labels', async ({ phone, fontScale, capture }) => {
  const site = await createTestSite();
  const unknownLink = `beltround://sites/${site.siteId}/stations/1`;
  async function captureScan(name: string, text: string, expectedText: string | RegExp) {
    await showCode(phone, text);
    await phone.getText(expectedText).scrollIntoViewIfNeeded();
    await capture(name);
  }

  await phone.launchAs(site.users.technician, { fontScale });
  await expect(phone.getButton(/Daily walk/)).toBeVisible();
  await phone.getButton('Scan a label').scrollIntoViewIfNeeded();
  await capture('scan-button-inspect');
  await phone.openTab('Idlers');
  await phone.getButton('Scan a label').scrollIntoViewIfNeeded();
  await capture('scan-button-idlers');
  await phone.tap('Scan a label');
  await capture('scanner');
  await captureScan('scanner-other-code', 'https://example.com', /not a Beltround label/);
  await captureScan('scanner-failed', 'error', 'The camera did not start');
  await phone.tap('Try again');
  await captureScan('label-unknown', unknownLink, /no longer in use/);
  await phone.tap('Scan another label');
  await captureScan('label-other-site', 'beltround://sites/1/stations/1', /from another site/);
  await phone.tap('Scan another label');
  await captureScan('label-unreadable', 'beltround://sites/1/pulleys/1', /can’t be read/);
  await phone.tap('Scan another label');
  await phone.page.route(/\/bundle/, () => {});
  await captureScan('label-loading', unknownLink, 'Opening label');
  await phone.setOffline(true);
  await phone.getText(/not on this phone yet/).scrollIntoViewIfNeeded();
  await capture('label-offline');
  await phone.tap('Scan another label');
  await captureScan('conveyor', await getLabelLink(site), 'Daily walk');

  await phone.setOffline(false);
  await phone.page.unrouteAll();
  await phone.launch({ fontScale, camera: 'denied' });
  await phone.tap('Scan a label');
  await capture('scanner-denied');
});

definePortalTour('labels', async ({ portal, capture, captureLoadStates }) => {
  await portal.openAs(getDemoAccount('admin'), '/labels');
  await capture('labels');
  await portal.fill({ 'From station': 'C-001' });
  await expect(portal.page.getByRole('alert')).toBeVisible();
  await capture('labels-unknown-station');
  await captureLoadStates('labels', '/labels', /station-labels/);
});

definePortalTour('report and empty labels', async ({ portal, capture }) => {
  const site = await createTestSite();
  const { id } = await submitInspection(site, ['Tracking true', 'Guard missing']);
  await portal.openAs(site.users.planner, `/inspections/${id}`);
  await capture('labels-report-button');
  await callApiAs(site.users.admin, `/conveyors/${site.conveyorId}/archive`, {});
  await portal.open('/labels');
  await expect(portal.getHeading('Nothing to label yet')).toBeVisible();
  await capture('labels-empty');
});
