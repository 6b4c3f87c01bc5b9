// How the wind moves things through the water. `downwind` and `sideways` are shares of the
// wind's speed, and `scatterMs` is the spread between one such thing and the next. The person
// and the stopped boats are from US Coast Guard trials, as listed in OpenDrift's OBJECTPROP.DAT.
import { towards, ZERO } from "./vectors.js";

const YACHT = { downwind: 0.045, sideways: 0.039, scatterMs: 0.2 };

export const PERSON = { downwind: 0.0096, sideways: 0.0054, scatterMs: 0.15 };
// These two are our own assumptions, and so are given a wide doubt.
export const LIFEBUOY = { downwind: 0.025, sideways: 0.015, scatterMs: 0.05 };
export const BOAT_UNDER_WAY = { downwind: 0.02, sideways: 0.01, scatterMs: 0 };

const STOPPED_BOATS = {
  motor: { downwind: 0.0315, sideways: 0.0129, scatterMs: 0.02 },
  inflatable: { downwind: 0.0654, sideways: 0.0219, scatterMs: 0.03 },
};

/** A boat of unknown type is taken for a yacht, whose leeway is the least certain. */
export const stoppedBoat = (boatType) => STOPPED_BOATS[boatType] ?? YACHT;

// A forecast that is 20% and 20° out misses this share of the wind.
const FORECAST_ERROR = 0.4;
const USUAL_WIND_MS = 8;

/** How much faster than the person `thing` goes downwind. `wind` is `{ fromDeg, speedMs }` or null. */
export const gainOnPerson = (thing, wind) =>
  wind
    ? towards(
        wind.fromDeg + 180,
        (thing.downwind - PERSON.downwind) * wind.speedMs,
      )
    : ZERO;

/** The likely error of `gainOnPerson`, in metres a second. */
export function gainErrorMs(thing, wind) {
  const windMs = wind?.speedMs ?? USUAL_WIND_MS;
  const gainMs = (thing.downwind - PERSON.downwind) * windMs;
  return Math.hypot(
    gainMs * (wind ? FORECAST_ERROR : 1),
    thing.sideways * windMs,
    thing.scatterMs,
  );
}
