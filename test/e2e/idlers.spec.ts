import { expect, test } from './support/fixtures';
import {
  getPastDate,
  listServerLogs,
  logFault,
  openStation,
  pickDate,
  postLog,
  searchStation,
  startReplacement,
  tapBeltStrip,
} from './support/idlers';
import { callApiAs, createTestSite } from './support/server';

test('6. Premature flag', async ({ phone, site }) => {
  await phone.launchAs(site.users.technician);
  await openStation(phone, 'C-0001');
  await startReplacement(phone, 'Failed');
  await expect(phone.getText('300 days in service')).toBeVisible();
  await phone.tap('Save replacement');

  await expect(phone.getText(/300 days · Failed/)).toBeVisible();
  await expect(phone.getText('Premature')).toBeVisible();
  await expect
    .poll(() => listServerLogs(site))
    .toMatchObject([{ serviceDays: 300, premature: true }]);
});

test('7. Replacement date validation', async ({ phone, site }) => {
  await phone.launchAs(site.users.technician);
  await openStation(phone, 'C-0001');
  await startReplacement(phone, 'Worn');
  await pickDate(phone, getPastDate(301));

  await expect(phone.getText('Date is before install date')).toBeVisible();
  await expect(phone.getButton('Save replacement')).toBeDisabled();
});

test('8. Share event, with a station', async ({ phone, site }) => {
  await postLog(site, site.users.technician, '/faults', { type: 'seized', severity: 'critical' });
  await phone.launchAs(site.users.planner);
  await phone.openTab('Events');
  await phone.tap(/Centre roller seized.*CV-101 · C-0001 · 1\.2 m/);

  const text = await phone.readSystemSheet(() => phone.tap('Share'));

  expect(text).toContain('Centre roller seized');
  expect(text).toContain('Conveyor: CV-101');
  expect(text).toContain('Station: C-0001 · Carry · 1.2 m');
  expect(text).toContain('Priority: Critical');
});

test('11. Part number autocomplete', async ({ phone, site }) => {
  await phone.launchAs(site.users.technician);
  await openStation(phone, 'C-0001');
  await phone.tap('Log replacement');
  const input = phone.page.getByLabel('New part number');

  await input.fill('RI-');
  await phone.tap('Use “RI-159-380-6308”');

  await expect(input).toHaveValue('RI-159-380-6308');
});

test('a fault takes six taps from the list, and appears in the technician’s History', async ({
  phone,
  site,
}) => {
  await phone.launchAs(site.users.technician);
  await phone.openTab('Idlers');

  await phone.tap(/^C-0004/);
  await phone.choose(/^Inner left/);
  await logFault(phone, 'Noisy', 'Needs repair');

  await phone.tap('Go back');
  await expect(phone.getButton(/^C-0004.*Noisy.*inner left/)).toBeVisible();
  await phone.openTab('Inspect');
  await phone.openTab('History');
  await phone.choose(/^Events/);
  await expect(phone.getText('Inner left roller noisy')).toBeVisible();
});

test('a replacement linked to a queued fault closes its event and keeps its photo', async ({
  phone,
  site,
}) => {
  await phone.launchAs(site.users.technician);
  await openStation(phone, 'C-0001');
  await phone.setOffline(true);
  await phone.tap('Log fault');
  await phone.addPhoto(await phone.createPhoto());
  await phone.choose('Seized');
  await phone.choose('Critical');
  await phone.tap('Save fault');
  await phone.tap('Log replacement');
  await phone.tap('Save replacement');
  await expect(phone.getText('Queued')).toHaveCount(2);

  await phone.setOffline(false);

  await expect(phone.getText(/Synced$/)).toHaveCount(2);
  const [replacement, fault] = await listServerLogs(site);
  expect(replacement.faultId).toBe(fault.id);
  expect(fault.photoIds).toHaveLength(1);
  const events = await callApiAs(site.users.planner, `/events?siteId=${site.siteId}`);
  expect(events.items).toMatchObject([{ priority: 'critical', status: 'closed' }]);
});

test('the second of two phones that replace a roller offline gets a conflict', async ({
  phone,
  secondPhone,
  site,
}) => {
  await phone.launchAs(site.users.technician);
  await secondPhone.launchAs(site.users.secondTechnician);
  for (const [ageDays, offlinePhone] of [phone, secondPhone].entries()) {
    await openStation(offlinePhone, 'C-0001');
    await offlinePhone.setOffline(true);
    await startReplacement(offlinePhone, 'Worn');
    await pickDate(offlinePhone, getPastDate(ageDays + 5));
    await offlinePhone.tap('Save replacement');
  }

  await phone.setOffline(false);
  await expect(phone.getText(/Synced$/)).toBeVisible();
  await secondPhone.setOffline(false);

  await expect(secondPhone.getText('Conflict')).toBeVisible();
  await expect(secondPhone.getText('5')).toBeVisible();
  await expect(phone.getText('Conflict')).toBeVisible();
});

test('a fault from another phone appears live, and clearing it closes its event', async ({
  phone,
  site,
}) => {
  await phone.launchAs(site.users.technician);
  await openStation(phone, 'C-0001');
  const fault = { type: 'misaligned', severity: 'needs_repair' };
  await postLog(site, site.users.secondTechnician, '/faults', fault);

  await phone.tap('Clear fault');
  await phone.page.getByLabel('What was done').fill('Realigned the frame');
  await phone.tap('Clear fault');

  await expect(phone.getText('Resolved')).toBeVisible();
  await expect
    .poll(async () => (await callApiAs(site.users.planner, `/events?siteId=${site.siteId}`)).items)
    .toMatchObject([{ closedNote: 'Fault cleared: Realigned the frame' }]);
});

test('the belt strip and the search reach any station of a long conveyor offline', async ({
  phone,
}) => {
  const site = await createTestSite({ extraStationCount: 2996 });
  await phone.launchAs(site.users.technician);
  await phone.openTab('Idlers');
  await expect(phone.getButton(/^C-0001/)).toBeVisible();
  await phone.setOffline(true);

  await tapBeltStrip(phone, 1);
  await expect(phone.getButton(/^C-3000/)).toBeInViewport();

  await searchStation(phone, '932');
  await phone.page.getByRole('menuitem', { name: /^C-0932/ }).click();
  await logFault(phone, 'Seized', 'Minor');
  await phone.tap('Go back');
  await expect(phone.getButton(/^C-0932.*Seized/)).toBeInViewport();

  await phone.tap('Back to the top');
  await expect(phone.getButton('Back to the top')).toBeHidden();
  await tapBeltStrip(phone, 0.33);
  await expect(phone.getButton(/^C-0932/)).toBeInViewport();
});
