import { API_URL } from '../e2e/support/environment';
import { expect } from '../e2e/support/fixtures';
import {
  getPastDate,
  logFault,
  pickDate,
  postLog,
  searchStation,
  tapBeltStrip,
} from '../e2e/support/idlers';
import type { Phone } from '../e2e/support/Phone';
import { callApiAs, createTestSite } from '../e2e/support/server';
import { defineTour } from './capture';
import { signInToDemoSite } from './demoSite';

async function openBySearch(phone: Phone, code: string) {
  await searchStation(phone, code);
  await phone.page.getByRole('menuitem', { name: code }).click();
}

defineTour('demo idlers and events', async ({ phone, fontScale, capture }) => {
  await phone.launch({ fontScale });
  await signInToDemoSite(phone, 'planner');
  await phone.openTab('Idlers');
  await phone.tap(/^Conveyor CV-101/);
  await capture('idlers-conveyors', phone.page.getByRole('menuitem', { name: 'CV-204' }));
  await phone.page.getByRole('menuitem', { name: 'CV-204' }).click();
  await capture('idlers', phone.getButton(/^I-0001/));
  await phone.choose(/^Faulty/);
  await capture('idlers-faulty', phone.getButton(/^C-0486/));
  await phone.choose('All');
  await expect(phone.getButton(/^I-0001/)).toBeAttached();
  await tapBeltStrip(phone, 0.358);
  await expect(phone.getButton(/^C-0932/)).toBeInViewport();
  await capture('idlers-jump', phone.getButton('Back to the top'));
  await searchStation(phone, '93');
  await capture('idlers-search', phone.page.getByRole('menuitem', { name: 'C-0093' }));
  await phone.page.getByRole('menuitem', { name: 'C-0932' }).click();
  await capture('roller', 'Facing belt travel');
  await capture('roller-history', phone.getButton('Clear fault'));
  await phone.tap('Log fault');
  await phone.choose('Noisy');
  await phone.choose('Needs repair');
  await capture('log-fault', 'Raises a corrective event');
  await phone.tap('Discard draft');
  await phone.tap('Discard');
  await phone.tap('Clear fault');
  await capture('clear-fault', 'What was done');
  await phone.tap('Go back');
  await phone.tap('Log replacement');
  await capture('log-replacement', 'Reason');
  await phone.tap('Go back');
  await phone.tap('Go back');
  await openBySearch(phone, 'C-1410');
  await capture('roller-long-history', phone.getText('Replaced').last());

  await phone.launch({ fontScale });
  await phone.openTab('Events');
  await capture('events', phone.getButton(/^(Critical|Corrective)/));
  await phone.selectOption(/^Priority/, 'Critical');
  await phone.tap(/^Status/);
  await capture('events-filter', phone.page.getByRole('menuitem', { name: 'All' }));
  await phone.page.getByRole('menuitem', { name: 'All' }).click();
  await phone.tap(/Guard missing/);
  await capture('event-detail', 'Location');
  await phone.setOffline(true);
  await phone.tap(/^View photo 1/);
  await capture('photo-viewer-offline', 'This photo loads when you have signal.');
  await phone.setOffline(false);
  await phone.tap('Close');
  await phone.tap('Go back');
  await phone.tap(/Centre roller seized/);
  await capture('fault-event', 'Location');
  await phone.tap('Close with note');
  await capture('fault-event-close', /leaves the roller faulty/);
  await phone.tap('Go back');
  await phone.tap('Go back');
  await phone.selectOption(/Red Gorge Mine/, 'Saltbush Quarry');
  await phone.openTab('Idlers');
  await capture('idlers-empty', /^No idlers mapped/);
});

defineTour('idlers states', async ({ phone, fontScale, capture }) => {
  const site = await createTestSite();
  const bundleUrl = `${API_URL}/sites/*/bundle*`;
  const failRequests = await phone.holdRequests(bundleUrl);
  await phone.launchAs(site.users.technician, { fontScale });
  await phone.openTab('Idlers');
  await capture('idlers-loading', phone.getLoadingIndicator());
  failRequests();
  await capture('idlers-error', 'No connection');
  await phone.page.unrouteAll();
  await phone.tap('Try again');
  await phone.choose(/^Faulty/);
  await capture('idlers-no-faults', 'No open faults');
  await phone.choose('All');
  await searchStation(phone, '777');
  await capture('idlers-search-no-match', /^No station on/);
  await phone.page.getByRole('textbox').fill('R-0001');
  await phone.page.getByRole('menuitem', { name: 'R-0001' }).click();
  await capture('roller-flat', 'R-0001 · Single');
  await phone.tap(/^Next station/);
  await capture('roller-unknown-age', 'Age unknown');
  await phone.tap(/^Next station, C-0004/);
  await phone.choose(/^Inner left/);
  await phone.setOffline(true);
  await logFault(phone, 'Noisy', 'Minor');
  await phone.tap('Log fault');
  await phone.choose('Bearing failure');
  await phone.choose('Critical');
  await phone.addPhoto(await phone.createPhoto());
  await capture('log-fault-critical', phone.getButton('View photo 1 of 1'));
  await phone.tap('Go back');
  await phone.tap('Go back');
  await expect(phone.getButton(/^C-0004/)).toBeInViewport();
  await capture('idlers-draft', /not saved yet/);
  await phone.tap(/Resume/);
  await phone.tap('Save fault');
  await openBySearch(phone, 'C-0004');
  await capture('roller-five', 'Facing belt travel');
  await capture('roller-queued', 'Queued');

  await phone.tap('Log replacement');
  await pickDate(phone, getPastDate(400));
  await capture('log-replacement-date', 'Date is before install date');
  await pickDate(phone, getPastDate(0));
  await phone.page.getByLabel('New part number').fill('RS-');
  await capture('log-replacement-suggestions', phone.getButton(/^Use /).last());
  await phone.page.getByLabel('New part number').fill('ZX-'.padEnd(40, '1234567890'));
  await phone.page.getByRole('checkbox', { name: 'Replace the whole set' }).click();
  await capture('log-replacement-set', 'Left roller');
  await phone.tap('Save 5 replacements');
  await capture('log-replacement-unknown-part', phone.getButton('Use it anyway'));
  await phone.tap('Use it anyway');
  await capture('roller-replaced', 'Not in the catalogue');
  await phone.tap(/^Next station, R-0002/);
  await capture('roller-vee', /^R-0002 · /);
});

defineTour('idlers refusals', async ({ phone, fontScale, capture }) => {
  const site = await createTestSite();
  const replacement = {
    reason: 'worn',
    newPartNumber: 'RS-152-530-6306',
    replacedAt: getPastDate(1),
    previousInstalledAt: getPastDate(300),
  };
  await postLog(site, site.users.secondTechnician, '/replacements', replacement);
  await postLog(site, site.users.technician, '/replacements', replacement);
  await phone.launchAs(site.users.technician, { fontScale });
  await phone.page.route(`${API_URL}/faults`, (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), rollerId: '999999999' } }),
  );
  await phone.openTab('Idlers');
  await openBySearch(phone, 'C-0001');
  await logFault(phone, 'Other', 'Minor');
  await expect(phone.getText('Failed')).toBeVisible();
  await capture('roller-conflict', 'Conflict');
  await phone.tap('See why');
  await capture('settings-rejected-log', phone.getButton('Correct'));
  await phone.tap('Go back');
  const { stations } = await callApiAs(site.users.admin, `/sites/${site.siteId}/bundle`);
  const station = stations.find(({ code }) => code === 'C-0001');
  await callApiAs(site.users.admin, `/stations/${station.id}/archive`, {});
  await capture('roller-missing', 'This roller is not on this phone');
});
