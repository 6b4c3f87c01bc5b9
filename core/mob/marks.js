import {
  GOOD_ACCURACY_M,
  STALE_AFTER_MS,
  fixAgeMs,
} from "../position/pipeline.js";

// An older fix, such as yesterday's berth, says nothing of where the boat is.
const RECENT_MS = 600_000;
// A smaller error is not worth troubling the helm with another mark.
const TOLERABLE_ERROR_M = 100;
// What we allow for the boat's movement when its speed is unknown, or was nil.
const USUAL_SPEED_MS = 3;
const LEAST_SPEED_MS = 1;

/** How far from the truth a fix may be, `gapMs` before or after it was taken. */
function errorM(fix, gapMs) {
  const speed = Math.max(fix.speedMs ?? USUAL_SPEED_MS, LEAST_SPEED_MS);
  return fix.accuracyM + (speed * Math.abs(gapMs)) / 1000;
}

/** The fix that is likely nearest to the boat now, so a coarse one never hides a good one. */
export function bestFix(fixes, steady) {
  const score = (fix) => errorM(fix, fixAgeMs(fix, steady));
  return fixes
    .filter(Boolean)
    .reduce(
      (best, fix) => (best && score(best) <= score(fix) ? best : fix),
      null,
    );
}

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

/** Whether a later fix is a much better guess at the splash than a doubtful mark. */
export function improves(fix, mark, gapMs) {
  return (
    markDoubt(mark) !== null &&
    fix.accuracyM <= GOOD_ACCURACY_M &&
    mark.errorM > TOLERABLE_ERROR_M &&
    errorM(fix, gapMs) < mark.errorM / 2
  );
}
