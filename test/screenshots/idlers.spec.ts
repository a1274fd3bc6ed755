import { getDemoAccount } from '../e2e/support/demoAccounts';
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
import { createTestSite } from '../e2e/support/server';
import { defineTour } from './capture';

const SETTLE_MS = 300;

async function openBySearch(phone: Phone, code: string) {
  await searchStation(phone, code);
  await phone.page.getByRole('menuitem', { name: code }).click();
}

function scrollTo(phone: Phone, text: string | RegExp) {
  return phone
    .getText(text)
    .last()
    .evaluate((element) => element.scrollIntoView());
}

/** Each capture waits until nothing is loading and no toast covers the screen. */
const defineIdlerTour: typeof defineTour = (title, tour) =>
  defineTour(title, ({ capture, ...context }) => {
    const { page } = context.phone;
    async function captureSettled(name: string) {
      await page.waitForTimeout(SETTLE_MS);
      await expect(page.getByRole('progressbar').or(page.getByRole('status'))).toHaveCount(0);
      await capture(name);
    }
    return tour({ ...context, capture: captureSettled });
  });

defineIdlerTour('demo idlers', async ({ phone, fontScale, capture }) => {
  await phone.launchAs(getDemoAccount('planner'), { fontScale });
  await phone.openTab('Idlers');
  await phone.tap(/^Conveyor CV-101/);
  await capture('idlers-conveyors');
  await phone.page.getByRole('menuitem', { name: 'CV-204' }).click();
  await capture('idlers');
  await phone.choose(/^Faulty/);
  await expect(phone.getButton(/^C-0486/)).toBeAttached();
  await capture('idlers-faulty');
  await phone.choose('All');
  await expect(phone.getButton(/^I-0001/)).toBeAttached();
  await tapBeltStrip(phone, 0.358);
  await expect(phone.getButton(/^C-0932/)).toBeInViewport();
  await capture('idlers-jump');
  await searchStation(phone, '93');
  await capture('idlers-search');
  await phone.page.getByRole('textbox').fill('932');
  await phone.page.getByRole('menuitem', { name: 'C-0932' }).click();
  await capture('roller');
  await scrollTo(phone, /days rated life/);
  await capture('roller-specification');
  await scrollTo(phone, 'History');
  await capture('roller-history');
  await phone.tap('Log fault');
  await phone.choose('Noisy');
  await phone.choose('Needs repair');
  await scrollTo(phone, 'Log fault');
  await capture('log-fault');
  await phone.tap('Discard draft');
  await phone.tap('Discard');
  await phone.tap('Clear fault');
  await capture('clear-fault');
  await phone.tap('Go back');
  await phone.tap('Log replacement');
  await capture('log-replacement');
  await phone.tap('Go back');
  await phone.tap('Go back');
  await openBySearch(phone, 'C-1410');
  await scrollTo(phone, 'History');
  await capture('roller-long-history');

  await phone.launch({ fontScale });
  await phone.openTab('Events');
  await phone.selectOption(/^Priority/, 'Critical');
  await phone.tap(/Centre roller seized/);
  await capture('fault-event');
  await phone.tap('Close with note');
  await capture('fault-event-close');
  await phone.launch({ fontScale });
  await phone.selectOption(/Red Gorge Mine/, 'Saltbush Quarry');
  await phone.openTab('Idlers');
  await capture('idlers-empty');
});

defineIdlerTour('idlers states', async ({ phone, fontScale, capture }) => {
  const site = await createTestSite();
  const bundleUrl = `${API_URL}/sites/*/bundle*`;
  await phone.page.route(bundleUrl, (route) => route.abort());
  await phone.launchAs(site.users.technician, { fontScale });
  await phone.openTab('Idlers');
  await capture('idlers-error');
  await phone.page.unrouteAll();
  await phone.tap('Try again');
  await phone.choose(/^Faulty/);
  await capture('idlers-no-faults');
  await phone.choose('All');
  await searchStation(phone, '777');
  await capture('idlers-search-no-match');
  await phone.page.getByRole('textbox').fill('R-0001');
  await phone.page.getByRole('menuitem', { name: 'R-0001' }).click();
  await capture('roller-flat');
  await phone.tap(/^Next station/);
  await capture('roller-unknown-age');
  await phone.tap(/^Next station, C-0004/);
  await phone.choose(/^Inner left/);
  await phone.setOffline(true);
  await logFault(phone, 'Noisy', 'Minor');
  await phone.tap('Log fault');
  await phone.choose('Bearing failure');
  await phone.choose('Critical');
  await phone.addPhoto(await phone.createPhoto());
  await expect(phone.getButton('View photo 1 of 1')).toBeVisible();
  await capture('log-fault-critical');
  await phone.tap('Go back');
  await phone.tap('Go back');
  await expect(phone.getButton(/^C-0004/)).toBeInViewport();
  await scrollTo(phone, /not saved yet/);
  await capture('idlers-draft');
  await phone.tap(/Resume/);
  await phone.tap('Save fault');
  await openBySearch(phone, 'C-0004');
  await capture('roller-five');
  await scrollTo(phone, 'History');
  await capture('roller-queued');

  await phone.tap('Log replacement');
  await pickDate(phone, getPastDate(400));
  await capture('log-replacement-date');
  await pickDate(phone, getPastDate(0));
  await phone.page.getByLabel('New part number').fill('RS-');
  await scrollTo(phone, 'Reason');
  await capture('log-replacement-suggestions');
  await phone.page.getByLabel('New part number').fill('ZX-'.padEnd(40, '1234567890'));
  await phone.page.getByRole('checkbox', { name: 'Replace the whole set' }).click();
  await scrollTo(phone, 'Left roller');
  await capture('log-replacement-set');
  await phone.tap('Save 5 replacements');
  await capture('log-replacement-unknown-part');
  await phone.tap('Use it anyway');
  await scrollTo(phone, /days rated life/);
  await capture('roller-replaced');
  await phone.tap(/^Next station, R-0002/);
  await scrollTo(phone, 'Facing belt travel');
  await capture('roller-vee');
});

defineIdlerTour('idlers refusals', async ({ phone, fontScale, capture }) => {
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
  await scrollTo(phone, 'History');
  await capture('roller-conflict');
  await phone.tap('See why');
  await scrollTo(phone, /^Fault · C-0001/);
  await capture('settings-rejected-log');
});
