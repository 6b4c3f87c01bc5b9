// A receiver sometimes gives one reading that no boat could have produced. The pipeline holds
// such a reading back, and believes it as soon as the next one agrees with it.
// These tests compare samples, whose shape is given in pipeline.js.
import { distanceM, wrap180 } from "../geo.js";
import { FASTEST_BOAT_MS } from "./motion.js";

// In metres per second, each second: more than a racing powerboat gains.
const HARDEST_ACCELERATION = 6;

/** The time between two samples by either clock, since a batch arrives all at once. It is never under a second. */
const secondsBetween = (from, to) =>
  Math.max(1000, to.receivedAt - from.receivedAt, to.at - from.at) / 1000;

/** Whether a boat could have gone from one sample's place to the other's. */
export function isWithinReach(from, to) {
  const speedMs = Math.max(FASTEST_BOAT_MS, 1.2 * from.speedMs);
  const errorsM = from.accuracyM + to.accuracyM;
  return distanceM(from, to) <= speedMs * secondsBetween(from, to) + errorsM;
}

/** Whether a sample lies further off the way from `before` to `after` than a boat could have gone and come back. */
export function wasLoneLeap(before, sample, after) {
  const viaM = distanceM(before, sample) + distanceM(sample, after);
  const offM = (viaM - distanceM(before, after)) / 2;
  const swerveM =
    (HARDEST_ACCELERATION / 2) *
    secondsBetween(before, sample) *
    secondsBetween(sample, after);
  const errorsM =
    sample.accuracyM + Math.max(before.accuracyM, after.accuracyM);
  return offM > swerveM + errorsM;
}

/** Whether a sample's speed is more than a boat could have reached since `from`, which may be null. */
export function isSpeedJump(from, to) {
  if (from?.speedMs == null) return to.speedMs > FASTEST_BOAT_MS;
  if (to.speedMs > FASTEST_BOAT_MS && from.speedMs <= FASTEST_BOAT_MS)
    return true;
  return (
    to.speedMs - from.speedMs > HARDEST_ACCELERATION * secondsBetween(from, to)
  );
}

/** Whether a sample bears out the speed of the one that was held back before it. */
export function confirmsSpeed(held, next) {
  const turnDeg = wrap180((next.courseDeg ?? 0) - (held.courseDeg ?? 0));
  // A leap out and back is fast twice, but in opposite directions.
  const turnedBack =
    held.courseDeg != null && next.courseDeg != null && Math.abs(turnDeg) > 90;
  const changeMs = Math.abs(next.speedMs - held.speedMs);
  return (
    !turnedBack && changeMs <= HARDEST_ACCELERATION * secondsBetween(held, next)
  );
}
