import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "push-poll";
// The shortest that Android allows. Both systems take it as a hint.
const INTERVAL_MINUTES = 15;

/** Has the system run `poll` now and then while the app is closed. Call it as the bundle loads. */
export function pollInBackground(poll) {
  defineTask(TASK, () =>
    poll().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // If the system refuses, messages wait until the app is opened.
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(
    () => {},
  );
}
