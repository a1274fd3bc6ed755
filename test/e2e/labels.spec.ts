import { expect, test } from './support/fixtures';
import { decodeLabels, getLabelLink, showCode } from './support/labels';
import { createTestSite, submitInspection } from './support/server';

test('a label printed in the portal opens its station offline', async ({ portal, phone, site }) => {
  await portal.openAs(site.users.planner, '/labels');
  await portal.select('From station', 'C-0002');
  await portal.select('To station', 'C-0003');
  await expect(portal.getText('4 labels on 1 sheet')).toBeVisible();
  const links = decodeLabels((await portal.download('Download PDF')).content);

  await phone.launchAs(site.users.technician);
  await expect(phone.getButton(/Daily walk/)).toBeVisible();
  await phone.setOffline(true);
  await phone.tap('Scan a label');
  await showCode(phone, links[1]!);
  await expect(phone.getText('C-0002 · Centre')).toBeVisible();
});

test('a conveyor’s link that arrives before sign-in opens its templates', async ({
  phone,
  site,
}) => {
  await phone.launch({ link: await getLabelLink(site) });
  await phone.signIn(site.users.technician, 'Go back');
  await expect(phone.getText('Choose an inspection')).toBeVisible();
  await expect(phone.getButton(/Daily walk/)).toBeVisible();
});

test('another site’s label is explained', async ({ phone, site }) => {
  await phone.launchAs(site.users.technician);
  await phone.tap('Scan a label');
  await showCode(phone, await getLabelLink(await createTestSite(), 'C-0001'));
  await expect(phone.getText('This label is from another site')).toBeVisible();
});

test('a station’s page downloads its label alone', async ({ portal, site }) => {
  await portal.openAs(site.users.planner, '/register');
  await portal.follow('C-0002');
  const links = decodeLabels((await portal.download('QR label')).content);
  expect(links).toEqual([await getLabelLink(site, 'C-0002')]);
});

test('the portal explains an unknown station code', async ({ portal, site }) => {
  await portal.openAs(site.users.planner, '/labels');
  await portal.fill({ 'From station': 'X-1' });
  await expect(portal.page.getByRole('alert')).toHaveText('CV-101 has no station “X-1”.');
});

test('an inspection’s page downloads its report', async ({ portal, site }) => {
  const { id } = await submitInspection(site, ['Tracking true', 'Guard missing']);
  await portal.openAs(site.users.planner, `/inspections/${id}`);
  const { name, content } = await portal.download('PDF report');
  expect(name).toMatch(/^inspection-cv-101-\d{4}-\d\d-\d\d\.pdf$/);
  expect(content.toString('latin1')).toMatch(/^%PDF-/);
});
