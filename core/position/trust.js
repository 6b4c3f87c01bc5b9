// How far a position can be trusted. Screens, scripts, texts and plots all ask here,
// and take their words from trustWords.js.
import { errorM } from "./error.js";
import {
  GOOD_ACCURACY_M,
  OBSOLETE_AFTER_MS,
  STALE_AFTER_MS,
} from "./pipeline.js";

// A phone reports to the desk about twice a minute, so a report is old later than a fix is.
const REPORT_OLD_AFTER_MS = 120_000;

/**
 * @typedef {object} Trust
 * @property {boolean} known      There is a position at all.
 * @property {boolean} sure       It is known, and none of the four doubts below applies.
 * @property {boolean} old        Its fix was taken well before the moment that it stands for.
 * @property {boolean} late       Its fix was taken after that moment.
 * @property {boolean} rough      The receiver itself was vague.
 * @property {boolean} simulated  It comes from the demo's simulation.
 * @property {boolean} obsolete   It is so old or late that no error can be put on it.
 * @property {number} ageMs
 * @property {number} lateMs
 * @property {?number} errorM     The likely error: the receiver's, plus the boat's run in the gap.
 */

const UNKNOWN_TRUST = {
  known: false,
  sure: false,
  old: false,
  late: false,
  rough: false,
  simulated: false,
  obsolete: false,
  ageMs: 0,
  lateMs: 0,
  errorM: null,
};

/**
 * The trust in `point`, which has `lat` and may have `accuracyM`, `speedMs`, `simulated` and
 * an `errorM` worked out earlier. `ageMs` and `lateMs` say how long before or after the
 * moment of interest its fix was taken: now for a boat, the press for a mark.
 */
export function trustOf(
  point,
  { ageMs = 0, lateMs = 0, oldAfterMs = STALE_AFTER_MS } = {},
) {
  if (point?.lat == null) return UNKNOWN_TRUST;
  const old = ageMs > oldAfterMs;
  const late = lateMs > 0;
  const rough = point.accuracyM > GOOD_ACCURACY_M;
  const simulated = point.simulated === true;
  const gapMs = Math.max(ageMs, lateMs);
  const likelyErrorM =
    old || late
      ? (point.errorM ??
        errorM({ ...point, accuracyM: point.accuracyM ?? 0 }, gapMs))
      : (point.accuracyM ?? null);
  return {
    known: true,
    sure: !old && !late && !rough && !simulated,
    old,
    late,
    rough,
    simulated,
    obsolete: gapMs > OBSOLETE_AFTER_MS,
    ageMs,
    lateMs,
    errorM: likelyErrorM,
  };
}

/** The trust in a man-overboard mark or a sighting, as the place of what happened at its time. */
export function trustOfMark(mark) {
  // A fast boat leaves a fix far behind before the GPS counts as lost.
  const hasRunOn = mark?.errorM - mark?.accuracyM > GOOD_ACCURACY_M;
  return trustOf(mark, {
    ageMs: mark?.fixAgeMs,
    lateMs: mark?.lateMs,
    oldAfterMs: hasRunOn ? 0 : STALE_AFTER_MS,
  });
}

/** The trust in a position that a phone reported to the desk, whose fix is now `ageMs` old. */
export const trustOfReport = (report, ageMs) =>
  trustOf(report, { ageMs, oldAfterMs: REPORT_OLD_AFTER_MS });
