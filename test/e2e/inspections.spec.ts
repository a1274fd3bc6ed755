import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { findClippedTexts, findUnreachableControls } from './support/layout';
import {
  callApi,
  callApiAs,
  createTestSite,
  getAccessToken,
  listServerInspections,
} from './support/server';

test('1. Offline submit', async ({ phone, site }) => {
  await phone.launchAs(site.users.technician);
  await expect(phone.getButton(/Daily walk/)).toBeVisible();
  await phone.setOffline(true);
  await phone.submitDailyWalk();
  await phone.openTab('History');
  await expect(phone.getText('Queued')).toBeVisible();

  await phone.setOffline(false);

  await expect(phone.getText('Synced')).toBeVisible({ timeout: 30_000 });
  expect(await listServerInspections(site)).toHaveLength(1);
});

test('2. Required questions', async ({ phone, site }) => {
  await phone.launchAs(site.users.technician);
  await phone.tap(/Daily walk/);
  await phone.page.getByLabel('Comment').fill('A comment is not an answer');

  await expect(phone.getButton('Next')).toBeDisabled();
  await phone.choose('Tracking true');
  await expect(phone.getButton('Next')).toBeEnabled();
});

test('5. Camera denied', async ({ phone, site }) => {
  await phone.launchAs(site.users.technician, { camera: 'denied' });
  await phone.tap(/Daily walk/);
  await phone.tap('Add photo');
  await phone.tap('Take a photo');

  await expect(phone.getText('Camera access is off')).toBeVisible();
  expect(await phone.readSystemSheet(() => phone.tap('Open settings'))).toContain('settings');

  await phone.answer(['Tracking true', 'All in place', 'Working']);
  await phone.tap('Submit inspection');
  await expect.poll(() => listServerInspections(site)).toHaveLength(1);
});

test('9. Duplicate upload', async ({ phone, site }) => {
  await phone.launchAs(site.users.technician);
  // The request reaches the server, and its response never reaches the app.
  await phone.page.route(`${API_URL}/inspections`, (route) => route.fetch(), { times: 1 });
  await phone.submitDailyWalk(['Drifting to one side', 'All in place', 'Working']);
  await expect.poll(() => listServerInspections(site)).toHaveLength(1);
  await expect(phone.getButton('1 item waiting to upload')).toBeVisible();

  const resendPromise = phone.page.waitForResponse(`${API_URL}/inspections`);
  await phone.launch();

  expect((await resendPromise).status()).toBe(200);
  await expect(phone.getButton('Everything is synced')).toBeVisible();
  expect(await listServerInspections(site)).toHaveLength(1);
  expect((await callApiAs(site.users.planner, `/events?siteId=${site.siteId}`)).items).toHaveLength(
    1,
  );
});

test('10. Large font', async ({ phone }) => {
  const site = await createTestSite({ template: 'weekly' });
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.launchAs(site.users.technician, { fontScale: 3.1 });
  await phone.tap(/Weekly/);

  for (let number = 1; number <= 22; number += 1) {
    await expect(phone.getText(`${number}/22`)).toBeVisible();
    await phone.page.getByRole('radio').last().click();
    expect(await findClippedTexts(phone.page)).toEqual([]);
    expect(await findUnreachableControls(phone.page)).toEqual([]);
    await phone.tap(/^(Next|Review)$/);
  }
  await expect(phone.getButton('Submit inspection')).toBeEnabled();
});

test('a photo, comment and location taken offline reach the server', async ({ phone, site }) => {
  await phone.page.context().grantPermissions(['geolocation']);
  await phone.page.context().setGeolocation({ latitude: -22.5, longitude: 117.5 });
  await phone.launchAs(site.users.technician);
  await phone.tap(/Daily walk/);
  await phone.setOffline(true);
  await phone.page.getByLabel('Comment').fill('Running left <b>50 mm</b> & “noisy”');
  await phone.addPhoto(await phone.createPhoto(3000, 4000));
  await phone.answer(['Drifting to one side', 'All in place', 'Working']);
  await phone.tap('Submit inspection');
  await phone.setOffline(false);
  await expect.poll(() => listServerInspections(site)).toHaveLength(1);

  const token = await getAccessToken(site.users.technician);
  const [{ id }] = await listServerInspections(site);
  const inspection = await callApi(`/inspections/${id}`, { token });
  const [answer] = inspection.answers;
  expect(inspection).toMatchObject({ lat: -22.5, lng: 117.5 });
  expect(answer.comment).toBe('Running left <b>50 mm</b> & “noisy”');
  const photoSize = await phone.page.evaluate(
    async ([url, accessToken]) => {
      const response = await fetch(url, { headers: { Authorization: `Bearer ${accessToken}` } });
      const { width, height } = await createImageBitmap(await response.blob());
      return { width, height };
    },
    [`${API_URL}/photos/${answer.photoIds[0]}`, token],
  );
  expect(photoSize).toEqual({ width: 1200, height: 1600 });
});

test('three quick taps on Next move one step', async ({ phone, site }) => {
  await phone.launchAs(site.users.technician);
  await phone.tap(/Daily walk/);
  await phone.answer(['Tracking true']);
  await phone.choose('All in place');
  await phone.getButton('Next').click({ clickCount: 3 });

  await expect(phone.getButton('Review')).toBeEnabled();
  await expect(phone.getText('3/3')).toBeVisible();
});

test('an inspection of a retired template syncs once it is restored', async ({ phone, site }) => {
  await phone.launchAs(site.users.technician);
  await phone.tap(/Daily walk/);
  await phone.answer(['Tracking true', 'All in place', 'Working']);
  await callApi(`/dev/templates/${site.templateId}/retire`, { body: {} });
  await phone.tap('Submit inspection');
  await phone.tap('See why');
  await expect(phone.getText(/^This template was retired on/)).toBeVisible();

  await callApi(`/dev/templates/${site.templateId}/restore`, { body: {} });
  await phone.tap('Retry');

  await expect(phone.getText('Nothing is waiting to upload.')).toBeVisible();
  expect(await listServerInspections(site)).toHaveLength(1);
});
