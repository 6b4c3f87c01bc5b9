import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { AppState, Platform } from "react-native";

import { inOrder } from "~/device/inOrder";
import reportError from "~/device/reportError";

import { WATCH_OPTIONS } from "./subscribe";

const TASK = "boat-tracking";

// Behind other apps, Android runs timers only while a run of some task is unfinished, and for
// at most ten minutes at a stretch (TaskService.java in expo-task-manager). So each run is left
// unfinished until the next reading, which keeps timers going when the GPS is lost, and one run
// in a while finishes at once, so that the next starts a new stretch.
const NEW_STRETCH_AFTER_MS = 5 * 60_000;
let stretchStartedAt = null;
let finishRun = () => {};

function endStretch() {
  finishRun();
  stretchStartedAt = null;
}

function keepTimersRunning() {
  finishRun();
  stretchStartedAt ??= Date.now();
  if (Math.abs(Date.now() - stretchStartedAt) > NEW_STRETCH_AFTER_MS)
    return endStretch();
  return new Promise((resolve) => (finishRun = resolve));
}

/**
 * Passes on each reading that arrives while the app is not in front, where the ordinary
 * watcher has stopped. Call it as the bundle loads: the system may start the app for it.
 */
export function onBackgroundReading(listener) {
  TaskManager.defineTask(TASK, async ({ data, error }) => {
    if (error) reportError("tracking in the background", error);
    if (AppState.currentState !== "active")
      for (const reading of data?.locations ?? []) listener(reading);
    if (Platform.OS === "android") await keepTimersRunning();
  });
}

// A stop must never overtake its start.
const run = inOrder("switching background tracking");

/**
 * Tracks behind other apps and with the screen off, on the foreground permission alone.
 * Resolves to false when the system refuses, as Android does unless the app is in front.
 */
export const startBackgroundTracking = ({ title, body }) =>
  run(() =>
    Location.startLocationUpdatesAsync(TASK, {
      ...WATCH_OPTIONS,
      activityType: Location.ActivityType.OtherNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    }),
  );

export const stopBackgroundTracking = () =>
  run(async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TASK))
      await Location.stopLocationUpdatesAsync(TASK);
    endStretch();
  });
