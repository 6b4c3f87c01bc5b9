import {
  confirmsSpeed,
  isSpeedJump,
  isWithinReach,
  wasLoneLeap,
} from "./jumps.js";
import { givenSpeed, MOTION_WINDOW_MS, readMotion } from "./motion.js";
import { timeReading } from "./timing.js";

/**
 * A cleaned position, as the whole app uses it.
 * @typedef {object} Fix
 * @property {number} lat
 * @property {number} lon
 * @property {number} accuracyM
 * @property {?number} speedMs
 * @property {?number} courseDeg
 * @property {string} timestamp    When it was taken, by the receiver's clock.
 * @property {number} receivedAt   The same moment on the steady clock.
 * @property {true} [simulated]
 * @property {string} [refutes]  The timestamp of the fix before, when this one shows it to have been a lone leap.
 *
 * A sample is the pipeline's own record of a reading: a Fix with `at`, its time in
 * milliseconds, in place of `timestamp`, and with the receiver's `givenSpeedMs`.
 */

/** A fix older than this means that the GPS is lost. */
export const STALE_AFTER_MS = 10_000;
/** Up to this accuracy a fix comes from satellites. */
export const GOOD_ACCURACY_M = 50;
// Shorter than STALE_AFTER_MS, so that holding a good fix never reads as a loss.
const HOLD_GOOD_FIX_MS = 8000;
// Stands for an accuracy that the system did not give.
const UNRATED_ACCURACY_M = 100;
const MOST_RECENT_FIXES = 64;

export const NO_POSITION = {
  fix: null,
  goodFix: null,
  reading: null,
  timing: null,
  sample: null,
  earlierSample: null,
  recent: [],
  heldPlace: null,
  heldSpeed: null,
};

/** Milliseconds since a fix was taken; `steadyNow` is a reading of the steady clock. */
export const fixAgeMs = (fix, steadyNow) =>
  Math.max(0, steadyNow - fix.receivedAt);

export const isStale = (fix, steadyNow) =>
  fixAgeMs(fix, steadyNow) > STALE_AFTER_MS;

/** After this long no error can be put on a fix: the boat may be anywhere. */
export const OBSOLETE_AFTER_MS = 3600_000;

const isOnEarth = ({ latitude, longitude, accuracy }) =>
  Number.isFinite(latitude) &&
  Math.abs(latitude) <= 90 &&
  Number.isFinite(longitude) &&
  Math.abs(longitude) <= 180 &&
  // Some Android phones report exactly 0, 0 as the signal fades.
  (latitude !== 0 || longitude !== 0) &&
  // iOS marks an invalid position with a negative accuracy.
  !(accuracy < 0);

const isRepeat = (a, b) =>
  a.timestamp === b?.timestamp &&
  a.coords.latitude === b.coords.latitude &&
  a.coords.longitude === b.coords.longitude;

/** Whether a sample is older than the fix shown, or so much vaguer that the fix is better kept a moment. */
function isWorseThan(fix, sample) {
  if (!fix) return false;
  const sinceMs = sample.receivedAt - fix.receivedAt;
  if (sinceMs < 0) return true;
  return (
    sinceMs < HOLD_GOOD_FIX_MS &&
    sample.accuracyM > Math.max(GOOD_ACCURACY_M, 2 * fix.accuracyM)
  );
}

function sampleOf({ coords }, timing, now) {
  const isRated = coords.accuracy > 0 && coords.accuracy < Infinity;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: isRated ? coords.accuracy : UNRATED_ACCURACY_M,
    receivedAt: now.steady - timing.lagMs,
    // The receiver's own time is exact between fixes, also within a batch.
    at: timing.stuck ? now.wall : timing.time,
    givenSpeedMs: givenSpeed(coords, now.platform),
    speedMs: null,
    courseDeg: null,
  };
}

/** Whether a sample's speed must wait for the next reading to agree with it. */
const mustHoldSpeed = ({ sample, heldSpeed }, next) =>
  isSpeedJump(sample, next) && !(heldSpeed && confirmsSpeed(heldSpeed, next));

/**
 * The one function that cleans positions. It takes the state so far, a reading
 * as expo-location gives it, and `{ wall, steady, platform }`, and returns the
 * next state: `fix` is the position to show, `goodFix` the last precise one.
 */
export function acceptReading(state, reading, now) {
  const { coords } = reading;
  if (!isOnEarth(coords) || isRepeat(reading, state.reading)) return state;

  const timing = timeReading(state.timing, reading.timestamp, now);
  const place = sampleOf(reading, timing, now);
  if (isWorseThan(state.fix, place)) return { ...state, reading, timing };

  const jumped = state.sample && !isWithinReach(state.sample, place);
  if (jumped && !(state.heldPlace && isWithinReach(state.heldPlace, place))) {
    const heldPlace = { ...place, speedMs: place.givenSpeedMs };
    return { ...state, reading, timing, heldPlace };
  }

  const good = place.accuracyM <= GOOD_ACCURACY_M;
  // No motion is derived across a jump.
  const recent = (jumped ? [] : state.recent).filter(
    ({ at }) => at < place.at && place.at - at <= MOTION_WINDOW_MS,
  );
  const measured = {
    ...place,
    ...readMotion(coords, now.platform, place, good ? recent : []),
  };
  const before = jumped ? { sample: state.heldPlace } : state;
  const holdsSpeed = mustHoldSpeed(before, measured);
  const { speedMs = null, courseDeg = null } = holdsSpeed
    ? (before.sample ?? {})
    : measured;
  const sample = { ...measured, speedMs, courseDeg };
  const refutes =
    state.earlierSample &&
    wasLoneLeap(state.earlierSample, state.sample, place);
  const fix = {
    lat: sample.lat,
    lon: sample.lon,
    accuracyM: sample.accuracyM,
    speedMs,
    courseDeg,
    timestamp: new Date(sample.at).toISOString(),
    receivedAt: sample.receivedAt,
    ...(reading.simulated && { simulated: true }),
    ...(refutes && { refutes: state.fix.timestamp }),
  };
  return {
    fix,
    goodFix: good ? fix : state.goodFix,
    reading,
    timing,
    sample,
    earlierSample: refutes ? state.earlierSample : state.sample,
    recent:
      good && !holdsSpeed
        ? [...recent.slice(1 - MOST_RECENT_FIXES), sample]
        : recent,
    heldPlace: null,
    heldSpeed: holdsSpeed ? measured : null,
  };
}

/** A fix kept from an earlier run, placed on this run's steady clock. It is never live. */
export function reviveFix({ fix, savedAt }, now) {
  // With the clock set back since, it may be of any age.
  const oldMs = now.wall < savedAt ? OBSOLETE_AFTER_MS : STALE_AFTER_MS;
  const ageMs = Math.max(now.wall - savedAt, oldMs + 1);
  return { ...fix, receivedAt: now.steady - ageMs };
}
