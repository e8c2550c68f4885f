import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'rescan-library';
const MINUTES_BETWEEN_RUNS = 12 * 60;

/**
 * Call it at the top level of the entry file: the system may start the app for the task alone,
 * with nothing mounted.
 */
export async function scheduleBackgroundRescan(rescan: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    try {
      await rescan();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });

  try {
    await registerTaskAsync(TASK_NAME, { minimumInterval: MINUTES_BETWEEN_RUNS });
  } catch {
    // The task is only a head start: every foreground rescans too.
  }
}
