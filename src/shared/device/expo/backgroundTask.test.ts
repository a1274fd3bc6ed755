import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { scheduleBackgroundTask } from './backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../../utils/logError');

const runDefinedTask = () => jest.mocked(defineTask).mock.lastCall![1]({} as never);

it('registers the task that it defined', () => {
  scheduleBackgroundTask(async () => {});

  const [taskName] = jest.mocked(defineTask).mock.lastCall!;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it('reports a finished run to the OS', async () => {
  scheduleBackgroundTask(async () => {});

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
});

it('reports a failed run to the OS', async () => {
  scheduleBackgroundTask(() => Promise.reject(new Error('Database is locked')));

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});
