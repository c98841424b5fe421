import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'sync';
const MINIMUM_INTERVAL_MIN = 15;

/** Call it while the entry module loads: the system can start the task without showing the app. */
export function registerBackgroundSync(runSync: () => Promise<void>): Promise<void> {
  TaskManager.defineTask(TASK_NAME, async () => {
    await runSync();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN });
}
