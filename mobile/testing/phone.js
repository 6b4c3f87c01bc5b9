// The whole app on a pretend phone, on fake timers. Importing this file sets each test up and tears it down.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { runTask } from "expo-task-manager";
import { AppState, Linking, Platform } from "react-native";

import App from "~/app";
import startWiring from "~/app/wiring";
import { STORAGE_KEYS } from "~/storage/keys";

import { setConnected } from "./netInfo";
import { server } from "./server";

export { screen, server };

export const NOW = Date.parse("2027-01-06T14:03:22Z");
export const OFF_BREST = { lat: 48.358333, lon: -4.7875 };

const stateListeners = new Set();
let running = null;

/** Lets time pass, and everything that was waiting for it happen. */
export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(testID) {
  fireEvent.press(screen.getByTestId(testID));
  await wait();
}

/** A finger that bounces: it presses `first`, then `second` at the same spot 100 ms later. */
export async function doubleTap(first, second = first) {
  for (const testID of [first, second]) {
    fireEvent.press(screen.getByTestId(testID), {
      nativeEvent: { pageX: 1, pageY: 1, timestamp: performance.now() },
    });
    await wait(100);
  }
}

export async function type(testID, text) {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await wait();
}

/** Starts the app, at a deep link's `path` if given. `settings` are stored first; `firstRun` stores none. */
export async function launch({ path, settings, firstRun } = {}) {
  if (
    !firstRun &&
    (settings || !(await AsyncStorage.getItem(STORAGE_KEYS.settings)))
  ) {
    await AsyncStorage.setItem(
      STORAGE_KEYS.settings,
      JSON.stringify({ version: 1, state: { onboarded: true, ...settings } }),
    );
  }
  Linking.getInitialURL.mockResolvedValue(
    path ? `marineassistance://${path}` : null,
  );
  AppState.currentState = "active";
  running = { stopWiring: startWiring(), view: render(<App />) };
  await wait();
}

/** Ends the process: every module's memory and every timer go, and only what was already on disk stays. */
export async function kill() {
  const disk = { ...AsyncStorage.__INTERNAL_MOCK_STORAGE__ };
  running?.view.unmount();
  running?.stopWiring();
  running = null;
  await wait();
  jest.clearAllTimers();
  server.dropSockets();
  stateListeners.clear();
  global.forgetAppModules();
  AsyncStorage.__INTERNAL_MOCK_STORAGE__ = disk;
}

/** Moves the app to the `background`, or back to `active`. */
export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () =>
    [...stateListeners].forEach((listener) => listener(state)),
  );
  await wait();
}

export async function setOnline(online) {
  await act(async () => setConnected(online));
  await wait();
}

/** A position as this platform delivers it: what is unknown is −1 on iOS and 0 on Android. */
export function reading({
  lat,
  lon,
  speed,
  course,
  accuracy = 5,
  timestamp = Date.now(),
}) {
  const unknown = Platform.OS === "ios" ? -1 : 0;
  return {
    timestamp,
    coords: {
      latitude: lat,
      longitude: lon,
      accuracy,
      speed: speed ?? unknown,
      heading: course ?? unknown,
    },
  };
}

/** Delivers a fix: to watchers only while the app is in front, to background tasks always. */
export async function gpsFix(fix) {
  const location = reading(fix);
  await act(async () => {
    if (AppState.currentState === "active")
      [...Location.system.watchers].forEach(({ onReading }) =>
        onReading(location),
      );
    for (const name of Location.system.tasks.keys())
      await runTask(name, { data: { locations: [location] } });
  });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  AppState.addEventListener = (_event, listener) => {
    stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  };
  setConnected(true);
  await kill();
  AsyncStorage.__INTERNAL_MOCK_STORAGE__ = {};
});

afterEach(kill);
