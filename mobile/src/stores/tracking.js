import { create } from "zustand";

import { steadyNow } from "~/device/clock";
import createSignal from "~/device/createSignal";
import { every } from "~/device/timers";

import { refreshAge, usePosition } from "./position";

// The notification carries the words of the first of these that holds the GPS.
const HOLDERS = ["mob", "watch", "case"];
const TICK_MS = 1000;

/**
 * Who needs the GPS with the screen off: `holds` has each holder's `{ title, body }` for Android's
 * notification. `foregroundOnly` is true when the system refused, as a browser always does.
 */
export const useTracking = create(() => ({ holds: {}, foregroundOnly: false }));

/** The notification's words, or undefined when nobody holds the GPS. */
export const selectTrackingWords = ({ holds }) =>
  HOLDERS.map((holder) => holds[holder]).find(Boolean);

const setHold = (holder, words) =>
  useTracking.setState(({ holds }) => ({
    holds: { ...holds, [holder]: words },
  }));

/** Keeps positions coming behind other apps and with the screen off, until the returned function is called. */
export function holdTracking(holder, words) {
  setHold(holder, words);
  return () => setHold(holder, undefined);
}

/** Emitted each time that the system has started tracking, or refused to. */
export const trackingAnswers = createSignal();

/**
 * Acts about once a second, with the position's age up to date, until the returned function is called.
 * While tracking is held it goes on with the screen off, and a fix stands in for a timer that did not fire.
 */
export function everySecond(action) {
  let lastAt = steadyNow();
  function tick() {
    lastAt = steadyNow();
    refreshAge();
    action();
  }
  const stopTimer = every(TICK_MS, tick);
  const stopFixes = usePosition.subscribe(({ fix }, before) => {
    if (fix !== before.fix && steadyNow() - lastAt > 1.5 * TICK_MS) tick();
  });
  return () => {
    stopTimer();
    stopFixes();
  };
}
