// The watch's rule. It only ever warns: no state of it says that the boat is clear.
import { KNOTS_PER_MS } from "../geo.js";
import { GOOD_ACCURACY_M, STALE_AFTER_MS } from "../position/pipeline.js";
import { followSwing, isDragging, NO_SWING } from "./anchor.js";
import { extendTrail, measureDrift, NO_TRAIL, restartTrail } from "./drift.js";
import { shoreWarning } from "./shoreWarning.js";

// A faster boat is taken to be under power or tow, unless its crew have said that it is adrift.
const FASTEST_DRIFT_MS = 4 / KNOTS_PER_MS;
const FASTEST_DECLARED_DRIFT_MS = 7 / KNOTS_PER_MS;

/** A watch that begins at `now`, on the steady clock. `fixAt` is the time of its last usable fix. */
export const startWatch = (now) => ({
  fixAt: now,
  trail: NO_TRAIL,
  drift: { state: "measuring" },
  warning: null,
  swing: NO_SWING,
});

/**
 * The watch after one more fix. A rough one tells it nothing. The `setting` is
 * `{ anchor, shore, underTow, adrift }`, each optional: with an anchor, the shore is not looked at.
 */
export function watchFix(watch, fix, { anchor, shore, underTow, adrift }) {
  if (fix.accuracyM > GOOD_ACCURACY_M) return watch;
  const fixAt = fix.receivedAt;
  if (anchor)
    return {
      ...startWatch(fixAt),
      swing: followSwing(watch.swing, anchor, fix),
    };
  if (underTow) return { ...startWatch(fixAt), drift: { state: "underWay" } };

  const trail = extendTrail(watch.trail, fix);
  if (trail.points === watch.trail.points) return { ...watch, fixAt, trail };
  const drift = measureDrift(
    trail,
    adrift ? FASTEST_DECLARED_DRIFT_MS : FASTEST_DRIFT_MS,
  );
  const canWarn = shore && drift.driftMs > 0;
  return {
    fixAt,
    trail: drift.state === "underWay" ? restartTrail(trail) : trail,
    drift,
    warning: canWarn
      ? shoreWarning(shore, trail.points.at(-1), drift, watch.warning)
      : null,
    swing: NO_SWING,
  };
}

function anchorReport({ swing }, { radiusM }, isLost, hasDragged) {
  if (isLost || swing.anchorM === null) {
    if (hasDragged) return { state: "dragging" };
    return { state: isLost ? "gpsLost" : "waiting" };
  }
  return {
    state: hasDragged || isDragging(swing) ? "dragging" : "holding",
    anchorM: Math.round(swing.anchorM),
    radiusM,
  };
}

/** What the watch says at `now` (see report.js). `hasDragged` keeps it "dragging" while that alarm is unanswered. */
export function reportOf(watch, now, { anchor, hasDragged }) {
  const isLost = now - watch.fixAt > STALE_AFTER_MS;
  if (anchor) return anchorReport(watch, anchor, isLost, hasDragged);
  if (isLost) return { state: "gpsLost" };
  const { drift, warning } = watch;
  if (!drift.driftMs) return drift;
  return {
    state: warning ? "goingAshore" : "drifting",
    setDeg: Math.round(drift.setDeg),
    driftMs: Number(drift.driftMs.toFixed(2)),
    ...warning,
  };
}
