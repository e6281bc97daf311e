import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'upload-pending-photos';
const INTERVAL_MINUTES = 15;

/**
 * Asks the system to run `drain` now and then while the app is closed. Call it
 * as the bundle loads: a launch for the task alone renders nothing.
 */
export const scheduleBackgroundUploads = (drain: () => Promise<void>) => {
  defineTask(TASK, () =>
    drain().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // The system may refuse, and then photos upload when the app is next opened.
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(
    () => {},
  );
};
