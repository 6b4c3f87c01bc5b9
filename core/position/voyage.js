// The demo's simulations.
import { destination, wrap360 } from "../geo.js";
import { createMobVoyage } from "../mob/simulation.js";

// A wide circle in open water, off the Goulet de Brest.
const CIRCLE = { lat: 48.3, lon: -4.69, radiusM: 1300, speedMs: 3.1 };
// A dead engine off the wild coast of Quiberon, in a westerly.
const DRIFT = { lat: 47.485, lon: -3.155, speedMs: 0.8, courseDeg: 85 };
const AGROUND_AFTER_M = 800;

function circle(timestamp) {
  const { radiusM, speedMs } = CIRCLE;
  const radians = ((timestamp / 1000) * speedMs) / radiusM;
  const angle = wrap360((radians * 180) / Math.PI);
  const courseDeg = wrap360(angle + 90);
  return { ...destination(CIRCLE, radiusM, angle), speedMs, courseDeg };
}

function driftAshore() {
  let start = null;
  return (timestamp) => {
    start ??= timestamp;
    const runM = (DRIFT.speedMs * (timestamp - start)) / 1000;
    return {
      ...destination(DRIFT, Math.min(runM, AGROUND_AFTER_M), DRIFT.courseDeg),
      speedMs: runM < AGROUND_AFTER_M ? DRIFT.speedMs : 0,
      courseDeg: DRIFT.courseDeg,
    };
  };
}

/** Each starts a simulation, and gives the function from a time and the active man-overboard event to the boat's `{ lat, lon, speedMs, courseDeg }`. */
export const SCENARIOS = {
  voyage: () => circle,
  drift: driftAshore,
  overboard: createMobVoyage,
};

/** The reading that a phone would give on a simulated boat. */
export const toReading = ({ lat, lon, speedMs, courseDeg }, timestamp) => ({
  timestamp,
  coords: {
    latitude: lat,
    longitude: lon,
    accuracy: 5,
    speed: speedMs,
    heading: courseDeg,
  },
});
