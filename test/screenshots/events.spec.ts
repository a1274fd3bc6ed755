import { getDemoAccount } from '../e2e/support/demoAccounts';
import { API_URL } from '../e2e/support/environment';
import { expect } from '../e2e/support/fixtures';
import { callApiAs, createTestSite, submitInspection } from '../e2e/support/server';
import { defineTour } from './capture';

defineTour('demo events', async ({ phone, fontScale, capture }) => {
  await phone.launchAs(getDemoAccount('planner'), { fontScale });
  await phone.openTab('Events');
  await capture('events');
  await phone.selectOption(/^Priority/, 'Critical');
  await phone.tap(/^Status/);
  await capture('events-filter');
  await phone.page.getByRole('menuitem', { name: 'All' }).click();
  await phone.tap(/^Critical/);
  await capture('event-detail');
});

defineTour('event states', async ({ phone, fontScale, capture }) => {
  const site = await createTestSite();
  await phone.launchAs(site.users.planner, { fontScale });
  const eventsUrl = `${API_URL}/events?**`;
  await phone.page.route(eventsUrl, () => {});
  await phone.openTab('Events');
  await capture('events-loading');
  await phone.page.route(eventsUrl, (route) => route.abort());
  await phone.selectOption(/^Priority/, 'Critical');
  await capture('events-error');
  await phone.page.unrouteAll();
  await phone.tap('Try again');
  await capture('events-no-match');
  await phone.launch({ fontScale });
  await phone.openTab('Events');
  await capture('events-empty');

  await submitInspection(site, ['Tracking true', 'Guard missing'], 'Control room told by radio.');
  await phone.tap(/Guard missing/);
  await expect(phone.getText(/Sent to \d people/)).toBeVisible();
  await phone.setOffline(true);
  await capture('event-detail-offline');
  await phone.setOffline(false);
  await phone.tap('Close with note');
  await phone.tap('Close event');
  await capture('close-event');
  const { secondPlanner } = site.users;
  const [event] = (await callApiAs(secondPlanner, `/events?siteId=${site.siteId}`)).items;
  await callApiAs(secondPlanner, `/events/${event.id}/close`, {
    note: 'Guard refitted and bolted.',
  });
  await expect(phone.getText(/has already closed this event/)).toBeVisible();
  await capture('close-event-conflict');
  await phone.tap('Go back');
  await phone.getText(/^Closed by/).scrollIntoViewIfNeeded();
  await capture('event-detail-closed');
});
