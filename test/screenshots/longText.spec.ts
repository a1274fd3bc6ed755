import { callApi, createTestSite, getAccessToken } from '../e2e/support/server';
import { defineTour } from './capture';

const SITE_NAME = 'Kalgoorlie Consolidated Northern Extension and Port Transshipment Operations';
const CONVEYOR = {
  code: 'CV-2040-OVERLAND-NORTH-B',
  name: 'Secondary crusher discharge to the northern stockyard, through transfer tower seven',
};
const TEMPLATE_NAME =
  'Fortnightly structural, mechanical and housekeeping inspection while running';
const QUESTION =
  'Are the counterweight, its guide rails and the gravity take-up carriage free to move over their whole travel, with nothing built up underneath?';
const CHOICE = 'The carriage is jammed, or the counterweight rests on spilled material';
const COMMENT =
  'Spillage has packed hard under the counterweight since the rain. Control room told by radio, and the area is barricaded. Needs the loader at the next shutdown.';

async function createSiteWithLongNames() {
  const site = await createTestSite();
  const token = await getAccessToken(site.users.admin);
  const putJson = (path: string, body: object) => callApi(path, { method: 'PUT', body, token });
  await putJson(`/sites/${site.siteId}`, { name: SITE_NAME, timezone: 'Australia/Perth' });
  await putJson(`/conveyors/${site.conveyorId}`, CONVEYOR);
  const question = {
    id: 'q1',
    text: QUESTION,
    section: 'Take-up, counterweight and surrounding structure',
    required: true,
    allowPhoto: true,
    choices: [
      { id: 'free', label: 'Everything moves freely over its whole travel', outcome: 'ok' },
      { id: 'jammed', label: CHOICE, outcome: 'critical' },
    ],
  };
  const content = { name: TEMPLATE_NAME, questions: [question] };
  const body = { conveyorId: site.conveyorId, content };
  const { id, editCount } = await callApi('/templates', { token, body });
  await callApi(`/templates/${id}/versions`, { token, body: { content, editCount } });
  return site;
}

defineTour('long text', async ({ phone, fontScale, capture }) => {
  const site = await createSiteWithLongNames();
  await phone.launchAs(site.users.planner, { fontScale });
  await capture('long-inspect', TEMPLATE_NAME);
  await phone.tap(new RegExp(TEMPLATE_NAME));
  await phone.choose(CHOICE);
  await phone.page.getByLabel('Comment').fill(COMMENT);
  await phone.addPhoto(await phone.createPhoto());
  await capture('long-step', phone.getButton('View photo 1 of 1'));
  await phone.tap('Review');
  await capture('long-review', `“${COMMENT}”`);
  await phone.tap('Submit inspection');
  await phone.openTab('Events');
  await capture('long-events', /carriage is jammed/);
  await phone.tap(/carriage is jammed/);
  await capture('long-event-detail', COMMENT);
  await phone.tap(/^Inspection/);
  await capture('long-inspection-detail', 'Version 1');
  await phone.launch({ fontScale });
  await phone.openTab('Idlers');
  await capture('long-idlers', 'Tail 0 m');
  await phone.tap(/^C-0001/);
  await capture('long-roller', 'Facing belt travel');
});
