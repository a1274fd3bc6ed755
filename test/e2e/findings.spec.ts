import { reportTracking, searchAnswerStation, setTemplateInterval } from './support/findings';
import { expect, test } from './support/fixtures';
import { callApiAs, type TestSite } from './support/server';

const REPEATED_REPORTS = [{ stationCode: 'C-0002' }, {}, {}];

async function listActiveEvents(site: TestSite) {
  return (await callApiAs(site.users.planner, `/events?siteId=${site.siteId}&status=open`)).items;
}

test('an interval set in the portal makes the template overdue on a phone', async ({
  site,
  phone,
  portal,
}) => {
  await reportTracking(site, [{ outcome: 'ok', ageDays: 9 }]);
  await phone.launchAs(site.users.technician);
  await portal.openAs(site.users.admin, `/templates/${site.templateId}`);
  await portal.click('Set interval');
  await portal.click('Weekly');
  await portal.submitDialog('Save interval');

  await expect(portal.getButton('Due weekly')).toBeVisible();
  await expect(phone.getButton(/Last done 9 days ago.*Overdue/)).toBeVisible();
});

test('the portal refuses an interval that is not a whole number', async ({ site, portal }) => {
  await portal.openAs(site.users.admin, `/templates/${site.templateId}`);
  await portal.click('Set interval');
  await portal.fill({ 'Interval in days': '1.5' });
  await portal.click('Save interval');

  await expect(portal.getText('Enter a whole number from 1 to 1825.')).toBeVisible();
});

test('an offline inspection counts at once, and reaches the Overview', async ({
  site,
  phone,
  portal,
}) => {
  await reportTracking(site, [{ outcome: 'ok', ageDays: 7 }]);
  await setTemplateInterval(site, 7);
  await portal.openAs(site.users.planner, '/overview');
  await phone.launchAs(site.users.technician);
  await expect(phone.getButton(/Due today/)).toBeVisible();
  await phone.setOffline(true);
  await phone.submitDailyWalk();
  await expect(phone.getButton(/Last done today.*Done/)).toBeVisible();
  await expect(portal.getText('Due today')).toBeVisible();

  await phone.setOffline(false);
  await expect(portal.getText('100% done on time')).toBeVisible();
  await expect(portal.getText(/^Nothing is due/)).toBeVisible();
});

test('the Overview lists an overdue template', async ({ site, portal }) => {
  await reportTracking(site, [{ outcome: 'ok', ageDays: 9 }]);
  await setTemplateInterval(site, 7);
  await portal.openAs(site.users.planner, '/overview');

  await expect(portal.getText('2 days overdue')).toBeVisible();
});

test('a step shows a colleague’s finding until a planner closes it', async ({ site, phone }) => {
  await phone.launchAs(site.users.technician);
  await phone.tap(/Daily walk/);
  await reportTracking(site, [{}]);
  await expect(phone.getText('Reported today, still open')).toBeVisible();

  const [event] = await listActiveEvents(site);
  await callApiAs(site.users.planner, `/events/${event.id}/close`, { note: 'Tracked' });
  await expect(phone.getText('Reported today, still open')).toBeHidden();
});

test('a station named offline reaches the event and its shared summary', async ({
  site,
  phone,
}) => {
  await phone.launchAs(site.users.planner);
  await phone.tap(/Daily walk/);
  await phone.setOffline(true);
  await phone.choose('Drifting to one side');
  await searchAnswerStation(phone, '3');
  await phone.page.getByRole('menuitem', { name: 'C-0003' }).click();
  await phone.tap('Next');
  await phone.answer(['All in place', 'Working']);
  await phone.tap('Submit inspection');
  await phone.setOffline(false);
  await phone.openTab('Events');
  await phone.tap(/Drifting to one side/);

  expect(await phone.readSystemSheet(() => phone.tap('Share'))).toContain('Station: C-0003');
});

test('a planner closes repeats together in the app', async ({ site, phone }) => {
  await reportTracking(site, REPEATED_REPORTS);
  await phone.launchAs(site.users.planner);
  await phone.openTab('Events');
  await phone.tap(/2 repeats/);
  await phone.tap('Close with note');
  await phone.page.getByLabel('Closing note').fill('Tracked');
  await phone.tap('Close 2 events');
  await expect(phone.getText('2 events closed')).toBeVisible();

  expect(await listActiveEvents(site)).toMatchObject([{ station: { code: 'C-0002' } }]);
});

test('a planner closes repeats together in the portal', async ({ site, portal }) => {
  await reportTracking(site, REPEATED_REPORTS);
  await portal.openAs(site.users.planner, '/events');
  await portal.getRows('2 repeats').first().getByRole('link').click();
  await expect(portal.getHeading('Repeats')).toBeVisible();
  await portal.click('Close with note');
  await portal.dialog.getByRole('checkbox', { name: /C-0002/ }).check();
  await portal.fill({ 'Closing note': 'Tracked' });
  await portal.submitDialog('Close 3 events');

  expect(await listActiveEvents(site)).toEqual([]);
});
