import { Platform } from "react-native";

export const Accuracy = {
  Balanced: 3,
  High: 4,
  Highest: 5,
  BestForNavigation: 6,
};
export const ActivityType = { Other: 1, OtherNavigation: 4 };

/** The phone's side: what the user allowed, what they will answer, and who is listening. */
export const system = {};

export function reset() {
  Object.assign(system, {
    status: "granted",
    answer: "granted",
    // Android may ask again after a first refusal, and after "Only this time" has expired.
    asksLeftAfterRefusal: 0,
    precise: true,
    switchedOn: true,
    watchers: new Set(),
    tasks: new Map(),
  });
}
reset();

/** Lets an "Only this time" (on iOS, "Allow once") grant run out. */
export function expireOneTimeGrant() {
  const android = Platform.OS === "android";
  system.status = android ? "denied" : "undetermined";
  system.asksLeftAfterRefusal = android ? 1 : 0;
}

function permission() {
  const status =
    Platform.OS === "ios" && !system.switchedOn ? "denied" : system.status;
  const granted = status === "granted";
  const details = Platform.select({
    ios: {
      scope: granted ? "whenInUse" : "none",
      accuracy: system.precise ? "full" : "reduced",
    },
    android: {
      accuracy: granted ? (system.precise ? "fine" : "coarse") : "none",
    },
  });
  return {
    status,
    granted,
    canAskAgain: status !== "denied" || system.asksLeftAfterRefusal > 0,
    expires: "never",
    [Platform.OS]: details,
  };
}

function requirePermission() {
  if (!permission().granted)
    throw new Error("Not authorized to use location services");
}

export const hasServicesEnabledAsync = async () => system.switchedOn;
export const getForegroundPermissionsAsync = async () => permission();

export const requestForegroundPermissionsAsync = jest.fn(async () => {
  const { status, canAskAgain } = permission();
  if (status !== "granted" && canAskAgain) {
    const isFirstAnswer = status === "undetermined";
    system.asksLeftAfterRefusal =
      isFirstAnswer && Platform.OS === "android" ? 1 : 0;
    system.status = system.answer;
  }
  return permission();
});

export const watchPositionAsync = jest.fn(
  async (_options, onReading, onError) => {
    requirePermission();
    const watcher = { onReading, onError };
    system.watchers.add(watcher);
    return { remove: () => system.watchers.delete(watcher) };
  },
);

export const startLocationUpdatesAsync = jest.fn(async (name, options) => {
  requirePermission();
  const { AppState } = require("react-native");
  if (
    Platform.OS === "android" &&
    options.foregroundService &&
    AppState.currentState !== "active"
  ) {
    throw new Error(
      "Foreground service cannot be started when the application is in the background",
    );
  }
  system.tasks.set(name, options);
});

export const hasStartedLocationUpdatesAsync = async (name) =>
  system.tasks.has(name);

export const stopLocationUpdatesAsync = jest.fn(async (name) => {
  if (!system.tasks.delete(name)) throw new Error(`Task '${name}' not found`);
});
