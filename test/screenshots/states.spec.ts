import { API_URL } from '../e2e/support/environment';
import { openStation } from '../e2e/support/idlers';
import { callApiAs, createTestSite, submitInspection } from '../e2e/support/server';
import { defineTour } from './capture';

const SERVER_ERROR = {
  status: 500,
  contentType: 'application/problem+json',
  body: JSON.stringify({ status: 500, code: 'internal_error' }),
};

defineTour('account states', async ({ phone, fontScale, capture }) => {
  const { siteId, users } = await createTestSite();
  await phone.launchAs(users.technician, { fontScale });
  await callApiAs(users.admin, `/sites/${siteId}/archive`, {});
  await phone.launch({ fontScale });
  await capture('no-site', /not assigned to a site/);
  await callApiAs(users.admin, `/sites/${siteId}/restore`, {});
  await callApiAs(users.admin, `/sites/${siteId}/users/${users.technician.id}/deactivate`, {});
  await phone.launch({ fontScale });
  await capture('sign-in-expired', /^Your session has ended/);
  await phone.page.evaluate(() => localStorage.setItem('activeUser', 'not JSON'));
  await phone.launch({ fontScale });
  await capture('restore-failed', /could not open its data/);
});

defineTour('load states', async ({ phone, fontScale, capture }) => {
  const { page } = phone;

  /** Captures the screen that `open` leads to while `url` loads and once it fails, then retries. */
  async function captureLoadStates(name: string, url: string, open: () => Promise<unknown>) {
    const failRequests = await phone.holdRequests(url);
    await open();
    await capture(`${name}-loading`, phone.getLoadingIndicator());
    failRequests();
    await capture(`${name}-error`, phone.getButton('Try again'));
    await page.unroute(url);
    await phone.tap('Try again');
  }

  const site = await createTestSite();
  await submitInspection(site, ['Tracking true', 'Guard missing']);
  await captureLoadStates('inspect', `${API_URL}/sites/*/bundle*`, () =>
    phone.launchAs(site.users.technician, { fontScale }),
  );
  await captureLoadStates('history', `${API_URL}/me/inspections?*`, () => phone.openTab('History'));
  await captureLoadStates('inspection-detail', `${API_URL}/inspections/*`, () =>
    phone.tap(/Daily walk/),
  );
  await captureLoadStates('event-detail', `${API_URL}/events/*`, () => phone.tap('View event'));
  await capture('event-detail-technician', phone.getButton('Share'));

  await page.route(/\/(bundle|history)/, (route) => route.fulfill(SERVER_ERROR));
  await phone.launch({ fontScale });
  await capture('inspect-not-refreshed', /^This may be out of date/);
  await openStation(phone, 'C-0001');
  await capture('roller-history-error', /^Older history could not/);
});
