import { distanceM } from "../geo.js";
import { errorM } from "../position/error.js";
import {
  GOOD_ACCURACY_M,
  STALE_AFTER_MS,
  fixAgeMs,
} from "../position/pipeline.js";

// An older fix, such as yesterday's berth, says nothing of where the boat is.
const RECENT_MS = 600_000;
// A smaller error is not worth troubling the helm with another mark.
const TOLERABLE_ERROR_M = 100;

/**
 * Gives a mark its position. `gapMs` is the time from the press to the fix:
 * negative for a fix that came before it, positive for a late one.
 */
export function place(mark, fix, gapMs) {
  return {
    ...mark,
    lat: fix.lat,
    lon: fix.lon,
    accuracyM: fix.accuracyM,
    fixAgeMs: Math.max(0, Math.round(-gapMs)),
    lateMs: Math.max(0, Math.round(gapMs)),
    errorM: Math.round(errorM(fix, gapMs)),
  };
}

/** A mark at the boat's position, or with only its time when there is no recent fix. */
export function createMark({ id, now, fix, elapsedMs }) {
  const mark = { id, at: new Date(now.wall).toISOString(), elapsedMs };
  return fix && fixAgeMs(fix, now.steady) <= RECENT_MS
    ? place(mark, fix, -fixAgeMs(fix, now.steady))
    : { ...mark, lat: null, lon: null };
}

export const isPlaced = (mark) => mark.lat !== null;

/** Why a mark may be far from the splash: "waiting", "late", "old", "coarse", or null. */
export function markDoubt(mark) {
  if (!isPlaced(mark)) return "waiting";
  if (mark.lateMs > 0) return "late";
  if (mark.fixAgeMs > STALE_AFTER_MS) return "old";
  return mark.accuracyM > GOOD_ACCURACY_M ? "coarse" : null;
}

const isMuchBetter = (fixErrorM, markErrorM) =>
  markErrorM > TOLERABLE_ERROR_M && fixErrorM < markErrorM / 2;

/** Whether a later fix is a much better guess at the splash than a doubtful mark. */
export function improves(fix, mark, gapMs) {
  if (markDoubt(mark) === null || fix.accuracyM > GOOD_ACCURACY_M) return false;
  if (isMuchBetter(errorM(fix, gapMs), mark.errorM)) return true;
  // The boat may have gathered way since the mark's fix: the run between the two tells.
  const runM = distanceM(mark, fix) - mark.accuracyM - fix.accuracyM;
  const beforePressM = (runM * mark.fixAgeMs) / (mark.fixAgeMs + gapMs);
  const sincePressM = fix.accuracyM + runM - beforePressM;
  return isMuchBetter(Math.max(errorM(fix, gapMs), sincePressM), beforePressM);
}
