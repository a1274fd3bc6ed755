import { createBundle, createTemplate, site } from '../../../test/helpers/builders';
import { TestPhone } from '../../../test/helpers/TestPhone';
import { listTemplates } from './repositories/bundleRepository';
import { findInspection, updateDraft } from './repositories/inspectionRepository';

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

it('keeps an answer that is saved during a transaction that rolls back', async () => {
  const { database } = phone.session;
  const id = await phone.createDraft();
  const answers = { q1: { choiceId: 'critical', comment: '' } };
  let autosave;
  const failingWrite = database.write(async (queries) => {
    autosave = database.write((autosaveQueries) => updateDraft(autosaveQueries, id, { answers }));
    await listTemplates(queries, site.id);
    throw new Error('Bundle is invalid');
  });
  await expect(failingWrite).rejects.toThrow('Bundle is invalid');
  await autosave;

  expect(await database.read((queries) => findInspection(queries, id))).toMatchObject({ answers });
});

it('keeps the earlier bundle when the disk fills during a refresh', async () => {
  phone.server.bundle = createBundle({ revision: 2, templates: [createTemplate({ version: 2 })] });
  phone.device.sqlite.setDiskFull(true);
  await phone.session.refresh();

  const templates = await phone.session.database.read((queries) => listTemplates(queries, site.id));
  expect(templates).toMatchObject([{ version: 1 }]);
  expect(phone.session.bundleSync.statuses.getState()[site.id]).toMatchObject({ phase: 'failed' });
});

it('reports the tables that a transaction wrote to', async () => {
  const id = await phone.createDraft();
  const listener = jest.fn();
  phone.session.database.tablesChanged.subscribe(listener);
  await phone.session.database.write((queries) => updateDraft(queries, id, { questionIndex: 1 }));

  expect(listener.mock.calls).toEqual([[new Set(['inspections'])]]);
});
