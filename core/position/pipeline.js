import { distanceM } from "../geo.js";
import {
  FASTEST_BOAT_MS,
  givenSpeed,
  MOTION_WINDOW_MS,
  readMotion,
} from "./motion.js";
import { timeReading } from "./timing.js";

/** A fix older than this means that the GPS is lost. */
export const STALE_AFTER_MS = 10_000;
/** Up to this accuracy a fix comes from satellites, and is always believed. */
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
  recent: [],
};

/** Milliseconds since a fix was taken; `steadyNow` is a reading of the steady clock. */
export const fixAgeMs = (fix, steadyNow) =>
  Math.max(0, steadyNow - fix.receivedAt);

export const isStale = (fix, steadyNow) =>
  fixAgeMs(fix, steadyNow) > STALE_AFTER_MS;

/** After this long a fix says nothing of where the boat is, nor of whom to call. */
export const OBSOLETE_AFTER_MS = 3600_000;

const isOnEarth = ({ latitude, longitude, accuracy }) =>
  Number.isFinite(latitude) &&
  Math.abs(latitude) <= 90 &&
  Number.isFinite(longitude) &&
  Math.abs(longitude) <= 180 &&
  // iOS marks an invalid position with a negative accuracy.
  !(accuracy < 0);

const isRepeat = (a, b) =>
  a.timestamp === b?.timestamp &&
  a.coords.latitude === b.coords.latitude &&
  a.coords.longitude === b.coords.longitude;

function isWorseThan(current, next) {
  if (!current) return false;
  const sinceMs = next.receivedAt - current.receivedAt;
  if (sinceMs < 0) return true;
  if (next.accuracyM <= GOOD_ACCURACY_M || sinceMs >= HOLD_GOOD_FIX_MS)
    return false;
  const reachM =
    (FASTEST_BOAT_MS * sinceMs) / 1000 + current.accuracyM + next.accuracyM;
  return (
    next.accuracyM > 2 * current.accuracyM || distanceM(current, next) > reachM
  );
}

/**
 * The one function that cleans positions. It takes the state so far, a reading
 * as expo-location gives it, and `{ wall, steady, platform }`, and returns the
 * next state: `fix` is the position to show, `goodFix` the last precise one.
 * A fix's `receivedAt` is on the steady clock, set back if it came late.
 */
export function acceptReading(state, reading, now) {
  const { coords } = reading;
  if (!isOnEarth(coords) || isRepeat(reading, state.reading)) return state;

  const timing = timeReading(state.timing, reading.timestamp, now);
  const place = {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM:
      coords.accuracy > 0 && coords.accuracy < Infinity
        ? coords.accuracy
        : UNRATED_ACCURACY_M,
    receivedAt: now.steady - timing.lagMs,
  };
  if (isWorseThan(state.fix, place)) return { ...state, reading, timing };

  // The receiver's own time is exact between fixes, also within a batch.
  const at = timing.stuck ? now.wall : timing.time;
  const good = place.accuracyM <= GOOD_ACCURACY_M;
  const recent = state.recent.filter(
    (earlier) => earlier.at < at && at - earlier.at <= MOTION_WINDOW_MS,
  );
  const sample = {
    ...place,
    at,
    givenSpeedMs: givenSpeed(coords, now.platform),
  };
  const fix = {
    ...place,
    ...readMotion(coords, now.platform, sample, good ? recent : []),
    timestamp: new Date(at).toISOString(),
    ...(reading.simulated && { simulated: true }),
  };
  return {
    fix,
    goodFix: good ? fix : state.goodFix,
    reading,
    timing,
    recent: good ? [...recent.slice(1 - MOST_RECENT_FIXES), sample] : recent,
  };
}

/** A fix kept from an earlier run, placed on this run's steady clock. It is never live. */
export function reviveFix({ fix, savedAt }, now) {
  // With the clock set back since, it may be of any age.
  const oldMs = now.wall < savedAt ? OBSOLETE_AFTER_MS : STALE_AFTER_MS;
  const ageMs = Math.max(now.wall - savedAt, oldMs + 1);
  return { ...fix, receivedAt: now.steady - ageMs };
}
