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
  async function captureText(text: string | RegExp, name: string) {
    await phone
      .getText(text)
      .first()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await capture(name);
  }

  const site = await createSiteWithRepeats();
  await phone.launchAs(site.users.planner, { fontScale });
  await captureText(/^Last done/, 'due-overdue');
  await phone.openTab('Events');
  await captureText('3 repeats', 'events-repeats');
  await phone.tap(/3 repeats/);
  await captureText(/Rubbing on structure/, 'event-repeats');
  await phone.tap('Close with note');
  await captureText(/Rubbing on structure/, 'close-event-repeats');
  await phone.tap('Go back');
  await phone.tap('Go back');

  await phone.openTab('Inspect');
  await phone.setOffline(true);
  await phone.tap(/Daily walk/);
  await captureText(/still open/, 'step-open-findings');
  await phone.choose('Drifting to one side');
  await captureText('Add a station', 'step-station-empty');
  await searchAnswerStation(phone, '1');
  await capture('step-station-search');
  await phone.page.getByRole('menuitem', { name: 'C-0001' }).click();
  await captureText(/C-0001/, 'step-station');
  await phone.tap('Save and leave');
  await captureText(/^Draft/, 'due-draft');
  await phone.tap(/Daily walk/);
  await phone.tap('Next');
  await phone.answer(['All in place', 'Working']);
  await captureText(/C-0001/, 'review-station');
  await phone.tap('Submit inspection');
  await phone.waitForToast();
  await captureText(/^Last done today/, 'due-done');
  await phone.tap(/Daily walk/);
  await phone.tap('Show 3 more');
  await captureText(/^You reported/, 'step-own-finding');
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
