import { createProblemResponse } from '../../../../test/fakes/responses';
import {
  createIdlerPhone,
  logFault,
  logReplacement,
  readRoller,
} from '../../../../test/helpers/idlerActions';
import { INSTALLED_AT } from '../../../../test/helpers/idlerBuilders';
import { discardRecord } from '../recordActions';

it('a replacement waits for the queued fault that it is linked to', async () => {
  const phone = await createIdlerPhone();
  phone.server.intercept('POST /faults', () => createProblemResponse(503), 1);
  const faultId = await logFault(phone);
  const replacementId = await logReplacement(phone, {});
  expect(phone.server.records.size).toBe(0);

  await phone.clock.advance(5_000);

  expect([...phone.server.records.keys()]).toEqual([faultId, replacementId]);
  expect(phone.server.records.get(replacementId)).toMatchObject({ reason: 'fault', faultId });
});

it('a fault does not wait for an earlier replacement of its roller', async () => {
  const phone = await createIdlerPhone();
  phone.server.intercept('POST /replacements', () => createProblemResponse(503));
  await logReplacement(phone);
  const faultId = await logFault(phone);
  expect([...phone.server.records.keys()]).toEqual([faultId]);
});

it('a rejected fault does not block the replacement that is linked to it', async () => {
  const phone = await createIdlerPhone();
  phone.server.intercept('POST /faults', () => createProblemResponse(422));
  await phone.setConnected(false);
  await logFault(phone);
  const replacementId = await logReplacement(phone, {});
  await phone.setConnected(true);
  expect([...phone.server.records.keys()]).toEqual([replacementId]);
});

it('rejected logs do not change the roller', async () => {
  const phone = await createIdlerPhone();
  phone.server.intercept('POST /faults', () => createProblemResponse(422));
  phone.server.intercept('POST /replacements', () => createProblemResponse(422));
  await logReplacement(phone);
  await logFault(phone);
  expect(await readRoller(phone)).toMatchObject({ installedAt: INSTALLED_AT, openFaults: [] });
});

it('a discarded log leaves nothing behind', async () => {
  const phone = await createIdlerPhone();
  phone.server.intercept('POST /faults', () => createProblemResponse(422));
  await discardRecord(phone.session, 'fault', await logFault(phone));
  expect(await phone.listQueueEntries()).toEqual([]);
  expect((await readRoller(phone)).openFaults).toEqual([]);
});

it('a second offline replacement carries the install date of the first', async () => {
  const phone = await createIdlerPhone();
  await phone.setConnected(false);
  await logReplacement(phone);
  await logReplacement(phone);
  await phone.setConnected(true);
  const [first, second] = phone.server.records.values();
  expect(second.previousInstalledAt).toBe(first.replacedAt);
});
