// What the man-overboard tests share.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent } from "@testing-library/react-native";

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

/** Skips time as a sleeping phone does: no timer fires. */
export const sleep = (ms) => jest.setSystemTime(Date.now() + ms);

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

export const storedEvents = () =>
  Object.entries(AsyncStorage.__INTERNAL_MOCK_STORAGE__)
    .filter(([key]) => key.startsWith(`${STORAGE_KEYS.mob}/`))
    .map(([, text]) => JSON.parse(text));
