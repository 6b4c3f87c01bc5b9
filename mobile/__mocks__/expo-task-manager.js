const tasks = new Map();

export const defineTask = (name, executor) => void tasks.set(name, executor);

export const isTaskDefined = (name) => tasks.has(name);

/** Runs a task as the system does, with `data` or an `error`. */
export const runTask = (taskName, { data = null, error = null } = {}) =>
  tasks.get(taskName)({ data, error, executionInfo: { taskName } });
