import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { AppState } from "react-native";

import { inOrder } from "~/device/inOrder";

import { WATCH_OPTIONS } from "./subscribe";

const TASK = "man-overboard-tracking";

const run = inOrder();

/**
 * Passes on each reading that arrives while the app is not in front, where the ordinary
 * watcher has stopped. Call it as the bundle loads: the system may start the app for it.
 */
export function onBackgroundReading(listener) {
  TaskManager.defineTask(TASK, async ({ data }) => {
    if (AppState.currentState === "active") return;
    for (const reading of data?.locations ?? []) listener(reading);
  });
}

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
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  });
