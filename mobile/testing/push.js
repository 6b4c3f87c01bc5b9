import { system } from "expo-background-task";
import { runTask } from "expo-task-manager";

/** Runs the app's background tasks as the system does, and answers their results. */
export const runBackgroundTasks = () =>
  Promise.all([...system.tasks.keys()].map((name) => runTask(name)));
