import { isTaskDefined } from "expo-task-manager";

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

/** The tasks that the system would run, with their options. */
export const system = { tasks: new Map() };

export async function registerTaskAsync(name, options = {}) {
  if (!isTaskDefined(name)) throw new Error(`Task '${name}' is not defined.`);
  if (!system.tasks.has(name)) system.tasks.set(name, options);
}

export const reset = () => system.tasks.clear();
