import { API_URL } from '../e2e/support/environment';
import { expect } from '../e2e/support/fixtures';
import { callApiAs, createTestSite, submitInspection } from '../e2e/support/server';
import { defineTour } from './capture';

defineTour('event states', async ({ phone, fontScale, capture }) => {
  const site = await createTestSite();
  await phone.launchAs(site.users.planner, { fontScale });
  const eventsUrl = `${API_URL}/events?**`;
  await phone.page.route(eventsUrl, () => {});
  await phone.openTab('Events');
  await capture('events-loading', phone.getLoadingIndicator());
  await phone.page.route(eventsUrl, (route) => route.abort());
  await phone.selectOption(/^Priority/, 'Critical');
  await capture('events-error', 'No connection');
  await phone.page.unrouteAll();
  await phone.tap('Try again');
  await capture('events-no-match', 'No events match');
  await phone.launch({ fontScale });
  await phone.openTab('Events');
  await capture('events-empty', 'Nothing needs attention');

  await submitInspection(site, ['Tracking true', 'Guard missing'], 'Control room told by radio.');
  await phone.tap(/Guard missing/);
  await expect(phone.getText(/Sent to \d people/)).toBeVisible();
  await phone.setOffline(true);
  await capture('event-detail-offline', /^You need a connection/);
  await phone.setOffline(false);
  await phone.tap('Close with note');
  await phone.tap('Close event');
  await capture('close-event', 'Write a short note first.');
  const { secondPlanner } = site.users;
  const [event] = (await callApiAs(secondPlanner, `/events?siteId=${site.siteId}`)).items;
  await callApiAs(secondPlanner, `/events/${event.id}/close`, {
    note: 'Guard refitted and bolted.',
  });
  await capture('close-event-conflict', /has already closed this event/);
  await phone.tap('Go back');
  await capture('event-detail-closed', /^Closed by/);
});
