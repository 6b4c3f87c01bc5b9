// What the man-overboard tests share.
import { expect } from "@playwright/test";

import { destination } from "#core/geo.js";

import { OFF_BREST } from "./phone.js";

/** A fix `metres` east of the splash, heading east. */
export const east = (metres, values) => ({
  ...destination(OFF_BREST, metres, 90),
  speed: 3,
  course: 90,
  ...values,
});

/** Opens the map, and waits for the boat's position. */
export async function setSail(phone, options) {
  await phone.open("", options);
  await expect(phone.page.getByTestId("map-lat")).toHaveText(/\d/);
}

export async function holdEnd(page) {
  await page.getByTestId("mob-end").hover();
  await page.mouse.down();
  await expect(page.getByTestId("mob-summary")).toBeVisible();
  await page.mouse.up();
}

export const storedEvents = (page) =>
  page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith("marine-assistance/mob/"))
      .map((key) => JSON.parse(localStorage.getItem(key))),
  );
