import type { Portal } from '../e2e/support/Portal';
import { logFault, logReplacement } from '../e2e/support/rollerLogs';
import {
  callApi,
  callApiAs,
  createTestSite,
  getAccessToken,
  submitInspection,
} from '../e2e/support/server';
import { definePortalTour } from './portalTour';

const NAME = `Overland-transfer-${'W'.repeat(30)} to the northern stockyard reclaim tunnel`;
const CODE = NAME.slice(0, 40);

/** Signs in to a site whose names and codes are all long. */
async function openLongTextSite(portal: Portal) {
  const site = await createTestSite();
  const { admin, technician } = site.users;
  const sitePath = `/sites/${site.siteId}`;
  const token = await getAccessToken(admin);
  const putJson = (path: string, body: object) => callApi(path, { method: 'PUT', body, token });

  await putJson(sitePath, { name: NAME, timezone: 'Australia/Perth' });
  await putJson(`/conveyors/${site.conveyorId}`, { code: CODE, name: NAME });
  const roller = await callApiAs(admin, `/rollers/${site.rollerIds['C-0001 centre']}`);
  await putJson(`/stations/${roller.station.id}`, { code: CODE, chainage: 0, position: 'carry' });
  const { items: parts } = await callApiAs(admin, `${sitePath}/parts`);
  const { id, diameterMm, lengthMm, ratedLifeDays } = parts.find(
    ({ partNumber }) => partNumber === roller.partNumber,
  );
  const codes = { partNumber: CODE, itemNumber: CODE, bearing: CODE };
  await putJson(`/parts/${id}`, { ...codes, diameterMm, lengthMm, ratedLifeDays });

  const templatePath = `/templates/${site.templateId}`;
  const { content, editCount } = await callApiAs(admin, templatePath);
  content.name = content.questions[0].text = content.questions[0].choices[2].label = NAME;
  await callApiAs(admin, `${templatePath}/versions`, { content, editCount });
  const email = `${'long.'.repeat(8)}${admin.email}`;
  await callApiAs(admin, `${sitePath}/alert-recipients`, { name: NAME, email });

  await submitInspection(site, [NAME, 'Guard missing'], NAME.repeat(9));
  await logFault(site, 'C-0001 centre', 'other', NAME.repeat(3));
  await logReplacement(site, 'C-0001 left', 'failed');
  await logReplacement(site, 'C-0002 centre', 'failed');
  await portal.openAs(admin);
  for (const [user, role] of [
    [technician, 'technician'],
    [admin, 'admin'],
  ] as const) {
    const details = { name: NAME, email: `${'long.'.repeat(8)}${user.email}`, role };
    await putJson(`${sitePath}/users/${user.id}`, { details, siteIds: [site.siteId] });
  }
  return site;
}

const SECTIONS_BY_TOUR = {
  work: ['overview', 'events', 'inspections', 'labels'],
  idlers: [
    'idler-health',
    'idler-health/replacements',
    'idler-health/faults',
    'part-life',
    'change-out',
    'register',
  ],
  'set-up': ['templates', 'catalogue', 'users', 'alert-recipients', 'conveyors', 'sites', 'setup'],
};
const SECTIONS_WITH_RECORDS = ['events', 'inspections', 'change-out', 'register', 'templates'];

for (const [title, sections] of Object.entries(SECTIONS_BY_TOUR)) {
  definePortalTour(`long text in ${title}`, async ({ portal, capture }) => {
    await openLongTextSite(portal);
    for (const section of sections) {
      const name = `long-${section.replace('/', '-')}`;
      await portal.open(`/${section}`);
      await capture(name);
      if (!SECTIONS_WITH_RECORDS.includes(section)) continue;
      const recordLink = portal.page.locator('[data-row-link]', { hasText: 'Overland' }).first();
      await portal.page.goto(await recordLink.evaluate((link: HTMLAnchorElement) => link.href));
      await capture(`${name}-record`);
    }
  });
}

definePortalTour('long text in a template version', async ({ portal, capture }) => {
  const site = await openLongTextSite(portal);
  await portal.open(`/templates/${site.templateId}`);
  await portal.page.getByRole('tab', { name: /^Versions/ }).click();
  await capture('long-template-versions');
  await portal.click('View version 2');
  await capture('long-template-version');
});
