import { Accuracy, watchPositionAsync } from "expo-location";

// Any lower setting filters by 25 to 100 m, which at anchor looks like a lost GPS.
export const WATCH_OPTIONS = {
  accuracy: Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

/** Subscribes to the system's positions. `onEnd` means that no more will come. */
export function subscribe(onReading, onEnd) {
  const subscribing = watchPositionAsync(WATCH_OPTIONS, onReading, onEnd).catch(
    onEnd,
  );
  return () => subscribing.then((subscription) => subscription?.remove());
}
