import { getDemoAccount } from '../e2e/support/demoAccounts';
import { reportTracking, searchAnswerStation, setTemplateInterval } from '../e2e/support/findings';
import { expect } from '../e2e/support/fixtures';
import { callApiAs, createTestSite } from '../e2e/support/server';
import { defineTour } from './capture';
import { definePortalTour } from './portalTour';

async function createSiteWithRepeats() {
  const site = await createTestSite();
  await reportTracking(site, [
    { outcome: 'critical', stationCode: 'R-0001', ageDays: 23 },
    { stationCode: 'C-0002', ageDays: 16 },
    { ageDays: 12 },
    { ageDays: 9 },
  ]);
  await setTemplateInterval(site, 7);
  return site;
}

defineTour('due dates and findings', async ({ phone, fontScale, capture }) => {
  const site = await createSiteWithRepeats();
  await phone.launchAs(site.users.planner, { fontScale });
  await capture('due-overdue', /^Last done/);
  await phone.openTab('Events');
  await capture('events-repeats', '3 repeats');
  await phone.tap(/3 repeats/);
  await capture('event-repeats', /Rubbing on structure/);
  await phone.tap('Close with note');
  await capture('close-event-repeats', /Rubbing on structure/);
  await phone.tap('Go back');
  await phone.tap('Go back');

  await phone.openTab('Inspect');
  await phone.setOffline(true);
  await phone.tap(/Daily walk/);
  await capture('step-open-findings', /still open/);
  await phone.choose('Drifting to one side');
  await capture('step-station-empty', 'Add a station');
  await searchAnswerStation(phone, '1');
  await capture('step-station-search', phone.page.getByRole('menuitem', { name: 'C-0001' }));
  await phone.page.getByRole('menuitem', { name: 'C-0001' }).click();
  await capture('step-station', /C-0001/);
  await phone.tap('Save and leave');
  await capture('due-draft', /^Draft/);
  await phone.tap(/Daily walk/);
  await phone.tap('Next');
  await phone.answer(['All in place', 'Working']);
  await capture('review-station', /C-0001/);
  await phone.tap('Submit inspection');
  await capture('due-done', /^Last done today/);
  await phone.tap(/Daily walk/);
  await phone.tap('Show 3 more');
  await capture('step-own-finding', /^You reported/);
});

definePortalTour('due dates and repeats', async ({ portal, capture }) => {
  const site = await createSiteWithRepeats();
  const [event] = (await callApiAs(site.users.admin, '/events')).items;
  await portal.openAs(site.users.admin, `/events/${event.id}`);
  await expect(portal.getHeading('Repeats')).toBeVisible();
  await capture('event-repeats');
  await portal.click('Close with note');
  await capture('event-close-repeats');
  await portal.open(`/templates/${site.templateId}`);
  await portal.click('Due weekly');
  await capture('template-interval');
  await portal.open('/overview');
  await portal.getText('2 days overdue').scrollIntoViewIfNeeded();
  await capture('overview-overdue');
  await reportTracking(site, [{ stationCode: 'C-0001' }]);
  await portal.getText(/^Nothing is due/).scrollIntoViewIfNeeded();
  await capture('overview-nothing-due');
  await portal.open('/inspections');
  await portal.follow('Daily walk');
  await capture('inspection-station');
});

definePortalTour('demo due dates', async ({ portal, capture }) => {
  await portal.openAs(getDemoAccount('admin'), '/overview');
  await portal.getText(/done on time$/).scrollIntoViewIfNeeded();
  await capture('overview-due');
  await portal.open('/templates');
  await capture('templates-intervals');
});
