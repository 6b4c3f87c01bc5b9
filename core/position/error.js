import { fixAgeMs } from "./pipeline.js";

// What we allow for the boat's movement when its speed is unknown, or was nil.
const USUAL_SPEED_MS = 3;
const LEAST_SPEED_MS = 1;

/** How far from the truth a fix may be, `gapMs` before or after it was taken. */
export function errorM(fix, gapMs) {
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
