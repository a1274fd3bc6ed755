import { createProblemResponse } from '../../../test/fakes/responses';
import { TestPhone } from '../../../test/helpers/TestPhone';
import { listDrafts } from '../database/repositories/inspectionRepository';
import { discardRecord, reopenRecord } from './recordActions';

async function submitFailingInspection(status: number) {
  const phone = await TestPhone.createSignedIn();
  phone.server.intercept('POST /inspections', () => createProblemResponse(status));
  const id = await phone.submitInspection({ comment: 'Worn edge', photoCount: 1 });
  await phone.clock.advance(60 * 60_000);
  return { phone, id };
}

it('reopens a rejected inspection as a draft with its answers', async () => {
  const { phone, id } = await submitFailingInspection(409);
  await reopenRecord(phone.session, id);

  expect(await phone.listQueueEntries()).toEqual([]);
  expect(await phone.session.database.read(listDrafts)).toMatchObject([
    { id, answers: { q1: { comment: 'Worn edge' } } },
  ]);
});

it('refuses to reopen a record that may be on the server', async () => {
  const { phone, id } = await submitFailingInspection(500);

  await expect(reopenRecord(phone.session, id)).rejects.toThrow('its state is exhausted');
});

it('discards a rejected record with its photo files', async () => {
  const { phone, id } = await submitFailingInspection(409);
  await discardRecord(phone.session, 'inspection', id);

  expect(await phone.listQueueEntries()).toEqual([]);
  expect(phone.device.filePaths.size).toBe(0);
});

it('refuses to discard a record that may be on the server', async () => {
  const { phone, id } = await submitFailingInspection(500);

  await expect(discardRecord(phone.session, 'inspection', id)).rejects.toThrow('must be rejected');
});
