import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { type Account, callApi, callApiAs, submitInspection } from './support/server';

async function openEvents(phone: Phone, planner: Account) {
  await phone.launchAs(planner);
  await phone.openTab('Events');
}

test('3. Corrective event', async ({ phone, secondPhone, site }) => {
  await openEvents(secondPhone, site.users.planner);
  await expect(secondPhone.getText('Nothing needs attention')).toBeVisible();

  await phone.launchAs(site.users.technician);
  await phone.submitDailyWalk(['Drifting to one side', 'All in place', 'Working']);

  await expect(secondPhone.getButton(/Daily walk/)).toHaveCount(1);
  await expect(secondPhone.getButton(/^Corrective Open .*Drifting to one side/)).toBeVisible();
});

test('4. Critical alert', async ({ phone, site }) => {
  const recipients = [...site.recipients, site.users.planner, site.users.secondPlanner];
  const expectedMessages = recipients.flatMap(({ phone: number, email }) => [
    `sms ${number}`,
    `email ${email}`,
  ]);
  await phone.launchAs(site.users.technician);

  await phone.submitDailyWalk(['Tracking true', 'Guard missing', 'Working']);

  const listSiteMessages = async () =>
    (await callApi('/dev/messages'))
      .map(({ channel, to }) => `${channel} ${to}`)
      .filter((message) => expectedMessages.includes(message))
      .sort();
  await expect.poll(listSiteMessages, { timeout: 60_000 }).toEqual(expectedMessages.toSorted());
});

test('sharing an event from an inspection gives its title, conveyor and priority', async ({
  phone,
  site,
}) => {
  await submitInspection(site, ['Tracking true', 'Guard missing']);
  await openEvents(phone, site.users.planner);
  await phone.tap(/Guard missing/);

  const sharedText = await phone.readSystemSheet(() => phone.tap('Share'));

  expect(sharedText).toContain('Nip guards: Guard missing');
  expect(sharedText).toContain('Conveyor: CV-101');
  expect(sharedText).toContain('Priority: Critical');
});

test('a second planner sees who acknowledged and closed an event', async ({
  phone,
  secondPhone,
  site,
}) => {
  const { planner, secondPlanner } = site.users;
  await submitInspection(site, ['Drifting to one side', 'All in place']);
  await openEvents(phone, planner);
  await openEvents(secondPhone, secondPlanner);
  await phone.tap(/Drifting/);
  await secondPhone.tap(/Drifting/);

  await phone.tap('Acknowledge');
  await expect(secondPhone.getText(`Acknowledged by ${planner.name}`)).toBeVisible();

  await phone.tap('Close with note');
  await phone.page.getByLabel('Closing note').fill('Tracking adjusted');
  await phone.tap('Close event');
  await expect(phone.getText('Event closed')).toBeVisible();
  await expect(secondPhone.getText(`Closed by ${planner.name}`)).toBeVisible();
  await expect(secondPhone.getButton('Close with note')).toBeHidden();
});

test('the priority filter hides other events', async ({ phone, site }) => {
  await submitInspection(site, ['Drifting to one side', 'Guard missing']);
  await openEvents(phone, site.users.planner);
  await expect(phone.getButton(/Drifting/)).toBeVisible();

  await phone.selectOption(/^Priority/, 'Critical');

  await expect(phone.getButton(/Guard missing/)).toBeVisible();
  await expect(phone.getButton(/Drifting/)).toBeHidden();
});

test('a technician follows the status of an event that they raised', async ({ phone, site }) => {
  const { technician, planner } = site.users;
  await submitInspection(site, ['Drifting to one side', 'All in place']);
  await phone.launchAs(technician);
  await phone.openTab('History');
  await phone.choose('Events I raised');
  await expect(phone.getText('Open')).toBeVisible();

  const [event] = (await callApiAs(planner, `/events?siteId=${site.siteId}`)).items;
  await callApiAs(planner, `/events/${event.id}/acknowledge`, {});

  await expect(phone.getText('Acknowledged')).toBeVisible();
});

test('a filter’s menu lies within the screen', async ({ phone, site }) => {
  await openEvents(phone, site.users.planner);
  await phone.tap(/^Status/);

  await expect(phone.page.getByRole('menu')).toBeInViewport({ ratio: 1 });
});
