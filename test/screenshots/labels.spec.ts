import { getDemoAccount } from '../e2e/support/demoAccounts';
import { expect } from '../e2e/support/fixtures';
import { getLabelLink, showCode } from '../e2e/support/labels';
import { callApiAs, createTestSite, submitInspection } from '../e2e/support/server';
import { defineTour } from './capture';
import { definePortalTour } from './portalTour';

defineTour('labels', async ({ phone, fontScale, capture }) => {
  const site = await createTestSite();
  const unknownLink = `beltround://sites/${site.siteId}/stations/1`;
  await phone.launchAs(site.users.technician, { fontScale });
  await expect(phone.getButton(/Daily walk/)).toBeVisible();
  await phone.tap('Scan a label');
  await capture('scanner', /^Point at the label/);
  await showCode(phone, 'https://example.com');
  await capture('scanner-other-code', /not a Beltround label/);
  await showCode(phone, 'error');
  await capture('scanner-failed', 'The camera did not start');
  await phone.tap('Try again');
  await showCode(phone, unknownLink);
  await capture('label-unknown', /no longer in use/);
  await phone.tap('Scan another label');
  await showCode(phone, 'beltround://sites/1/stations/1');
  await capture('label-other-site', /from another site/);
  await phone.tap('Scan another label');
  await showCode(phone, 'beltround://sites/1/pulleys/1');
  await capture('label-unreadable', /can’t be read/);
  await phone.tap('Scan another label');
  await phone.page.route(/\/bundle/, () => {});
  await showCode(phone, unknownLink);
  await capture('label-loading', phone.getLoadingIndicator());
  await phone.setOffline(true);
  await capture('label-offline', /not on this phone yet/);
  await phone.tap('Scan another label');
  await showCode(phone, await getLabelLink(site));
  await capture('conveyor', 'Daily walk');

  await phone.setOffline(false);
  await phone.page.unrouteAll();
  await phone.launch({ fontScale, camera: 'denied' });
  await phone.tap('Scan a label');
  await capture('scanner-denied', 'Camera access is off');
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
