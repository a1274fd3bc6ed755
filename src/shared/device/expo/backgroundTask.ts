import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { logError } from '../../utils/logError';

// The OS stores this name, so a later release must keep it.
const TASK_NAME = 'beltround-sync';
// The shortest interval that Android allows. iOS chooses its own, longer one.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at module scope: the OS may start the JavaScript for this task and mount no component. */
export function scheduleBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(logError);
}
