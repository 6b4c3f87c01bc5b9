import { AppState, Platform } from "react-native";

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

const MOST_PENDING = 64;
const requests = new Map();
const listeners = new Set();
let lastResponse = null;
let handler = null;

const isDue = ({ trigger }) => !trigger?.date || trigger.date <= Date.now();

/** The system's side. Each notification is `{ identifier, content, trigger, banner }`. */
export const tray = {
  shown: () => [...requests.values()].filter(isDue),
  pending: () => [...requests.values()].filter((request) => !isDue(request)),
  tap(identifier) {
    lastResponse = { notification: { request: requests.get(identifier) } };
    requests.delete(identifier);
    listeners.forEach((listener) => listener(lastResponse));
  },
};

// Follows ExpoNotificationBuilder.kt: Android shows no banner for a notification that makes no sound.
async function showsBanner(request) {
  const behaviour =
    AppState.currentState === "active"
      ? await handler?.handleNotification({ request })
      : { shouldShowBanner: true, shouldPlaySound: true };
  if (!behaviour?.shouldShowBanner) return false;
  if (Platform.OS === "ios")
    return request.content.interruptionLevel !== "passive";
  return behaviour.shouldPlaySound && request.content.sound !== false;
}

export const setNotificationHandler = (given) => void (handler = given);
export const setNotificationChannelAsync = jest.fn(async () => null);
export const requestPermissionsAsync = jest.fn(async () => ({
  granted: true,
  status: "granted",
}));

export const getPermissionsAsync = jest.fn(async () => ({
  granted: true,
  status: "granted",
}));

export const scheduleNotificationAsync = jest.fn(
  async ({ identifier = `n${requests.size}`, ...request }) => {
    const banner = await showsBanner(request);
    if (isDue(request) || tray.pending().length < MOST_PENDING)
      requests.set(identifier, { identifier, ...request, banner });
    return identifier;
  },
);

const removeIf = (due) => async (identifier) => {
  if (requests.has(identifier) && isDue(requests.get(identifier)) === due)
    requests.delete(identifier);
};
export const cancelScheduledNotificationAsync = removeIf(false);
export const dismissNotificationAsync = removeIf(true);

export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => void (lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function reset() {
  requests.clear();
  lastResponse = null;
}
