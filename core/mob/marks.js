import { distanceM } from "../geo.js";
import { errorM } from "../position/error.js";
import { GOOD_ACCURACY_M, fixAgeMs } from "../position/pipeline.js";
import { trustOfMark } from "../position/trust.js";

/**
 * @typedef {object} Mark  Where the boat was at a press. All but the first three fields wait for a fix.
 * @property {string} id
 * @property {string} at         The time of the press.
 * @property {number} elapsedMs
 * @property {?number} lat
 * @property {?number} lon
 * @property {number} accuracyM  The receiver's own figure.
 * @property {string} [fixAt]    The fix's timestamp.
 * @property {number} fixAgeMs   How long before the press the fix was taken.
 * @property {number} lateMs     How long after it.
 * @property {number} errorM     The accuracy, plus the boat's run in that gap.
 * @property {?number} speedMs
 * @property {boolean} [simulated]
 * @property {string} [betterFor]       The id of the doubtful mark that this one replaces.
 * @property {boolean} [anotherPerson]  The user has said that somebody else fell in here.
 */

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
    fixAt: fix.timestamp,
    fixAgeMs: Math.max(0, Math.round(-gapMs)),
    lateMs: Math.max(0, Math.round(gapMs)),
    errorM: Math.round(errorM(fix, gapMs)),
    speedMs: fix.speedMs,
    ...(fix.simulated && { simulated: true }),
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

/** Whether a mark may be so far from the splash that being beside it means nothing. */
export const isFarOut = (mark) => trustOfMark(mark).errorM > GOOD_ACCURACY_M;

/** Whether a fix shows that a mark was placed by a lone leap of the GPS. */
export const isRefuted = (mark, fix) =>
  Boolean(fix.refutes) && fix.refutes === mark.fixAt;

const isMuchBetter = (fixErrorM, markErrorM) =>
  markErrorM > TOLERABLE_ERROR_M && fixErrorM < markErrorM / 2;

/** Whether a later fix is a much better guess at the splash than a doubtful mark. */
export function improves(fix, mark, gapMs) {
  if (isRefuted(mark, fix)) return true;
  const { old, late, rough } = trustOfMark(mark);
  if (!(old || late || rough)) return false;
  if (isMuchBetter(errorM(fix, gapMs), mark.errorM)) return true;
  if (fix.accuracyM > GOOD_ACCURACY_M) return false;
  // The boat may have gathered way since the mark's fix: the run between the two tells.
  const runM = distanceM(mark, fix) - mark.accuracyM - fix.accuracyM;
  const beforePressM = (runM * mark.fixAgeMs) / (mark.fixAgeMs + gapMs);
  const sincePressM = fix.accuracyM + runM - beforePressM;
  return isMuchBetter(Math.max(errorM(fix, gapMs), sincePressM), beforePressM);
}
