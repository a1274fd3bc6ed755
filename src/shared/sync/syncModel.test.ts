// Random schedules of capture, kills and faults. SYNC_SCHEDULE_COUNT and SYNC_SEED widen the search.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { scheduleArbitrary, ScheduleRunner, USERS } from '../../../test/helpers/syncSchedules';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 200);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS_PER_SCHEDULE = 3000;

async function checkSchedule(schedule: object[]) {
  await AsyncStorage.clear();
  const runner = new ScheduleRunner();
  const { records, photoIds: uploadedPhotoIds } = runner.phone.server;
  await runner.start();
  for (const step of schedule) await runner.runStep(step);
  const remainingEntries = [];
  for (const user of USERS) remainingEntries.push(...(await runner.recoverAs(user)));
  runner.phone.dispose();

  expect(runner.errors).toEqual([]);
  for (const { recordId, state } of remainingEntries) {
    expect([state, runner.rejectedIds.has(recordId), records.has(recordId)]).toEqual([
      'rejected',
      true,
      false,
    ]);
  }

  const failedIds = remainingEntries.map((entry) => entry.recordId);
  const sentRecords = runner.savedRecords.filter(({ id }) => !failedIds.includes(id));
  for (const { id, authorId, photoIds } of sentRecords) {
    expect(records.get(id)).toMatchObject({ authorId });
    expect(records.get(id).answers?.[0].photoIds ?? []).toEqual(photoIds);
    expect(photoIds.filter((photoId) => !uploadedPhotoIds.has(photoId))).toEqual([]);
  }

  for (const user of USERS) {
    const stored = [...records.values()].filter(({ authorId }) => authorId === user.id);
    const attempts = runner.attemptAuthorIds.filter((authorId) => authorId === user.id);
    expect(stored.length).toBeLessThanOrEqual(attempts.length);

    // A replacement arrives after the earlier logs of its roller, and all logs are of one roller.
    const logs = sentRecords.filter(
      ({ id, authorId, kind }) =>
        authorId === user.id && kind !== 'inspect' && !runner.rejectedIds.has(id),
    );
    const arrivalIndexes = logs.map((log) => stored.findIndex(({ id }) => id === log.id));
    for (const [index, log] of logs.entries()) {
      if (log.kind !== 'logReplacement') continue;
      expect(arrivalIndexes[index]).toBe(Math.max(...arrivalIndexes.slice(0, index + 1)));
    }
  }
}

it(
  'delivers every saved record once, with its photos and author, or shows it as failed',
  () =>
    fc.assert(fc.asyncProperty(scheduleArbitrary, checkSchedule), {
      numRuns: SCHEDULE_COUNT,
      seed: SEED,
    }),
  SCHEDULE_COUNT * TIMEOUT_MS_PER_SCHEDULE,
);
