import { milliseconds } from 'date-fns';

import { conveyor, createTemplate } from '../../../test/helpers/builders';
import { TestPhone } from '../../../test/helpers/TestPhone';
import { listDrafts } from '../../shared/database/repositories/inspectionRepository';
import { getAbandonedDayCount, openDraft } from './drafts';

const STARTED_AT = '2027-01-01T00:00:00Z';

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
  await phone.setConnected(false);
});

function openVersion(version: number) {
  return phone.session.database.write((queries) =>
    openDraft(queries, conveyor, createTemplate({ version }), STARTED_AT),
  );
}

const readDrafts = () => phone.session.database.read(listDrafts);

describe('openDraft', () => {
  it('resumes a started draft in its own version', async () => {
    const id = await phone.createDraft();

    expect(await openVersion(2)).toBe(id);
    expect(await readDrafts()).toMatchObject([{ template: { version: 1 } }]);
  });

  it('replaces a blank draft with one in the current version', async () => {
    await openVersion(1);
    await openVersion(2);

    expect(await readDrafts()).toMatchObject([{ template: { version: 2 } }]);
  });

  it('keeps a draft that has only a photo', async () => {
    const recordId = await openVersion(1);
    await phone.session.photoStore.attachPhoto({ recordId, fieldKey: 'q1' }, 'cache://photo.jpg');

    expect(await openVersion(2)).toBe(recordId);
  });
});

describe('submitDraft', () => {
  it('queues one record for three calls', async () => {
    const id = await phone.createDraft();
    await Promise.all([1, 2, 3].map(() => phone.submitDraft(id)));

    expect(await phone.listQueueEntries()).toHaveLength(1);
  });

  it('refuses a draft that lacks a required answer', async () => {
    await expect(phone.submitDraft(await openVersion(1))).rejects.toThrow('lacks 1 required');
  });

  it.each([
    'update "inspections"',
    'insert into "sync_queue"',
    'insert into "suggestions"',
    'commit',
  ])('leaves an intact draft when the app stops at %s', async (statement) => {
    const id = await phone.createDraft({ comment: 'Worn edge' });
    phone.device.sqlite.shouldFail = (sql) => sql.startsWith(statement);
    await expect(phone.submitDraft(id)).rejects.toThrow();

    expect(await readDrafts()).toMatchObject([{ id, answers: { q1: { comment: 'Worn edge' } } }]);
    expect(await phone.listQueueEntries()).toEqual([]);
  });
});

it.each([
  [30, null],
  [31, 31],
])('getAbandonedDayCount after %i days is %p', (days, expectedDayCount) => {
  const now = Date.parse(STARTED_AT) + milliseconds({ days });

  expect(getAbandonedDayCount(STARTED_AT, now)).toBe(expectedDayCount);
});
