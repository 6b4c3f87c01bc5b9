import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import reportError from "~/device/reportError";

// Phones remember a task by its name.
const TASK = "push-poll";
// The shortest that Android allows. Both systems take it as a hint.
const INTERVAL_MINUTES = 15;

const jobs = new Set();

async function runJobs() {
  const results = await Promise.allSettled([...jobs].map((job) => job()));
  const failures = results.filter(({ status }) => status === "rejected");
  for (const { reason } of failures)
    if (reason?.code !== "unreachable")
      reportError("taking a background turn", reason);
  return failures.length > 0
    ? BackgroundTaskResult.Failed
    : BackgroundTaskResult.Success;
}

/**
 * Has the system run the async `job` now and then while the app is put away, when there is a
 * network. Call it as the bundle loads. Returns the function that removes the job.
 */
export function onBackgroundTurn(job) {
  if (jobs.size === 0) {
    defineTask(TASK, runJobs);
    // If the system refuses, the work waits until the app is opened.
    registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(
      (error) => reportError("asking for background turns", error),
    );
  }
  jobs.add(job);
  return () => void jobs.delete(job);
}
