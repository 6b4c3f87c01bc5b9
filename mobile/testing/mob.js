// What the man-overboard tests share.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent } from "@testing-library/react-native";
import { voice } from "expo-speech";

import { destination } from "#core/geo.js";
import { STORAGE_KEYS } from "~/storage/keys";

import { gpsFix, launch, OFF_BREST, press, screen, wait } from "./phone";

export const shown = (testID) => screen.getByTestId(testID);
export const isShown = (testID) => screen.queryByTestId(testID) !== null;

/** A second later the boat is `metres` east of the splash, heading east. */
export async function sailTo(metres, values) {
  await wait(1000);
  await gpsFix({
    ...destination(OFF_BREST, metres, 90),
    speed: 3,
    course: 90,
    ...values,
  });
}

/** Moves the wall clock alone, as sleep does, or somebody who sets it. No timer fires. */
export const sleep = (ms) => jest.setSystemTime(Date.now() + ms);

/** The boat proves to be somewhere else: a jump is believed once a second reading agrees. */
export async function jumpTo(metres, values) {
  await sailTo(metres, values);
  await sailTo(metres, values);
}

/** Lets time pass on both clocks without firing the timers on the way, which is quick. */
export function skip(ms) {
  const now = performance.now.bind(performance);
  performance.now = () => now() + ms;
  sleep(ms);
}

/** Launches the app and presses MOB off Brest. */
export async function fallOverboard(options) {
  await launch(options);
  await gpsFix({ ...OFF_BREST, speed: 3, course: 90 });
  await press("mob-button");
}

export async function holdEnd(ms = 2000) {
  const button = shown("mob-end");
  fireEvent(button, "pressIn");
  await wait(ms);
  if (isShown("mob-end")) fireEvent(button, "pressOut");
  await wait();
}

export const sentences = () => voice.spoken.map(({ text }) => text);

export const storedEvents = () =>
  Object.entries(AsyncStorage.__INTERNAL_MOCK_STORAGE__)
    .filter(([key]) => key.startsWith(`${STORAGE_KEYS.mob}/`))
    .map(([, text]) => JSON.parse(text));
