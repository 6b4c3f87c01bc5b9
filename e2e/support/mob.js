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

// Runs in the page: notes what is played and said, holds the screen lock, and can skip time as sleep does.
export function watchDevice() {
  const device = (window.device = {
    played: [],
    said: [],
    locks: 0,
    skippedMs: 0,
  });
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    device.player = this;
    return play.call(this).then(() => device.played.push(this.duration));
  };
  speechSynthesis.speak = ({ text }) => device.said.push(text);
  navigator.wakeLock.request = async () => {
    device.locks += 1;
    return { release: () => (device.locks -= 1) };
  };
  const now = performance.now.bind(performance);
  performance.now = () => now() + device.skippedMs;
}

export const device = (page, name) =>
  page.evaluate((key) => window.device[key], name);
export const skip = (page, ms) =>
  page.evaluate((more) => (window.device.skippedMs += more), ms);
