// As TaskService.java does on Android: the first unfinished run starts a headless task, which keeps
// timers going behind other apps until every run has finished, or for ten minutes.
const HEADLESS_LIMIT_MS = 600_000;

const tasks = new Map();
const unfinished = new Set();
let headlessSince = null;

export function reset() {
  unfinished.clear();
}

export const defineTask = (name, executor) => void tasks.set(name, executor);

export const isTaskDefined = (name) => tasks.has(name);

/** Whether Android would run the app's timers now, with the app out of sight. */
export const keepsTimersRunning = () =>
  unfinished.size > 0 && Date.now() - headlessSince < HEADLESS_LIMIT_MS;

/** Runs a task as the system does. It waits for a periodic task's result, but not for one that is handed `data` or an `error`. */
export async function runTask(taskName, { data = null, error = null } = {}) {
  const run = {};
  if (unfinished.size === 0) headlessSince = Date.now();
  unfinished.add(run);
  const result = Promise.resolve(
    tasks.get(taskName)({ data, error, executionInfo: { taskName } }),
  ).finally(() => unfinished.delete(run));
  return data || error ? undefined : result;
}
