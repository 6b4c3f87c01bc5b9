// What the tests of this folder share.
import { destination } from "../geo.js";
import { advance, pressAgain, startEvent } from "./event.js";
import { progress } from "./progress.js";
import { addSighting } from "./sightings.js";

export const SPLASH = { lat: 48, lon: -5 };
export const START = Date.parse("2027-01-06T14:03:22Z");

/** Both clocks, `seconds` after the splash. */
export const at = (seconds) => ({
  wall: START + seconds * 1000,
  steady: seconds * 1000,
});

export const east = (metres) => destination(SPLASH, metres, 90);

export const north = (metres) => destination(SPLASH, metres, 0);

export const fixAt = (seconds, values) => ({
  ...SPLASH,
  speedMs: 3,
  courseDeg: 90,
  accuracyM: 5,
  receivedAt: seconds * 1000,
  ...values,
});

export const tapAt = (seconds, fix = fixAt(seconds)) => ({
  id: `tap-${seconds}`,
  now: at(seconds),
  fix,
});

export const eventAt = (fix) => startEvent({ ...tapAt(0, fix), drill: false });

export const seenAt = (event, seconds, values) =>
  addSighting(
    advance(event, at(seconds)),
    tapAt(seconds, fixAt(seconds, values)),
  );

export const pressedAt = (event, seconds, values) =>
  pressAgain(
    advance(event, at(seconds)),
    tapAt(seconds, fixAt(seconds, values)),
  );

/** The event at a later second, with the boat's fix. `values` of null stands for a lost GPS. */
export const tickAt = (event, seconds, values) =>
  progress(
    advance(event, at(seconds)),
    values === null ? null : fixAt(seconds, values),
  );
