import { createProblemResponse } from '../../../../test/fakes/responses';
import { conveyor, createTemplate, site, technician } from '../../../../test/helpers/builders';
import { TestPhone } from '../../../../test/helpers/TestPhone';
import { migrateDatabase } from '../migrate';
import { readInspectionStatus } from '../repositories/inspectionStatusRepository';
import { migrations } from '.';
import { createInspectionStatusTables } from './003_inspection_status';

const TIME = '2027-01-09T02:00:00.000Z';
const EARLIER_ANSWERS = '{"q1":{"choiceId":"corrective","comment":"Frayed edge"}}';
const EXPECTED_ANSWERS = [
  {
    questionId: 'q1',
    choiceId: 'corrective',
    comment: 'Frayed edge',
    photoIds: [],
    stationId: null,
  },
];

let phone: TestPhone;
beforeEach(async () => {
  phone = new TestPhone();
  const file = await phone.device.sqlite.openConnection(`beltround-${technician.id}.db`);
  await migrateDatabase(
    file,
    migrations.slice(0, migrations.indexOf(createInspectionStatusTables)),
  );
  for (const [id, submittedAt] of Object.entries({ queued: TIME, draft: null })) {
    await file.query('insert into inspections values (?, ?, ?, ?, ?, 0, ?, ?, null, null)', [
      id,
      site.id,
      JSON.stringify(conveyor),
      JSON.stringify(createTemplate()),
      EARLIER_ANSWERS,
      TIME,
      submittedAt,
    ]);
  }
  await file.query(
    "insert into sync_queue values (1, 'queued', 'inspection', ?, 'Walk', 0, null, 0, 'queued', 0, null)",
    [site.id],
  );
});

it('uploads an inspection that was queued before it', async () => {
  await phone.signIn();

  expect(phone.server.records.get('queued').answers).toEqual(EXPECTED_ANSWERS);
});

it('counts that inspection while it waits', async () => {
  phone.server.intercept('POST /inspections', () => createProblemResponse(503));
  await phone.signIn();
  const stored = await phone.session.database.read((queries) =>
    readInspectionStatus(queries, site.id),
  );

  expect(stored.pending).toMatchObject([{ id: 'queued', submittedAt: TIME }]);
});

it('submits a draft that was started before it', async () => {
  await phone.signIn();
  await phone.submitDraft('draft');

  expect(phone.server.records.get('draft').answers).toEqual(EXPECTED_ANSWERS);
});
