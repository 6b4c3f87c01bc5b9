import { isUnderWay } from "../format/units.js";
import { bearingDeg, distanceM, wrap180, wrap360 } from "../geo.js";

export const FASTEST_BOAT_MS = 60;
export const MOTION_WINDOW_MS = 30_000;
const SHORTEST_LEG_MS = 900;
const SHORTEST_STOP_MS = 1900;
const STOPPED_AFTER_MS = 10_000;
const CRAWL_SPEED_MS = 1;
const STOPPED = { speedMs: 0, courseDeg: null };
const NORTHERLY_DEG = 30;
const UNKNOWN = { speedMs: null, courseDeg: null };

const speedBetween = (from, to) =>
  (distanceM(from, to) / (to.at - from.at)) * 1000;

/**
 * A stopped boat stays beyond the GPS error of fixes from before its stop, so a leg alone would
 * show way on for half a minute. When the leg's second half has next to none of its run,
 * this gives the motion to show in its place; otherwise null.
 */
function afterSuddenStop(from, fix, recent) {
  const halfway = recent.find(({ at }) => at >= (from.at + fix.at) / 2);
  const ms = halfway ? fix.at - halfway.at : 0;
  if (ms < SHORTEST_STOP_MS) return null;
  const speedMs = speedBetween(halfway, fix);
  if (speedMs > speedBetween(from, fix) / 3) return null;
  return isUnderWay(speedMs) ? UNKNOWN : STOPPED;
}

/** Motion from the newest earlier fix that is further away than the GPS error. */
function derive(fix, recent) {
  for (let index = recent.length - 1; index >= 0; index--) {
    const from = recent[index];
    const ms = fix.at - from.at;
    const metres = distanceM(from, fix);
    const speedMs = (metres / ms) * 1000;
    if (ms >= SHORTEST_LEG_MS && metres >= from.accuracyM + fix.accuracyM) {
      if (speedMs > FASTEST_BOAT_MS) return UNKNOWN;
      return (
        afterSuddenStop(from, fix, recent) ?? {
          speedMs,
          courseDeg: bearingDeg(from, fix),
        }
      );
    }
    if (index === 0 && ms >= STOPPED_AFTER_MS)
      return isUnderWay(speedMs)
        ? (afterSuddenStop(from, fix, recent) ?? UNKNOWN)
        : STOPPED;
  }
  return UNKNOWN;
}

const given = (value) => (Number.isFinite(value) && value >= 0 ? value : null);

const isBlank = ({ speed, heading }, platform) =>
  platform === "android" && heading === 0 && speed === 0;

/** The speed that the receiver gave, or null. */
export const givenSpeed = (coords, platform) =>
  isBlank(coords, platform) ? null : given(coords.speed);

/** Whether the receiver's last speed was low, and the boat has stayed within the GPS error since. */
function hasStopped(fix, recent) {
  const last = recent
    .filter(({ givenSpeedMs }) => givenSpeedMs !== null)
    .at(-1);
  return (
    last?.givenSpeedMs <= CRAWL_SPEED_MS &&
    distanceM(last, fix) < last.accuracyM + fix.accuracyM
  );
}

/**
 * Speed and course of a reading. "Unknown" is −1 on iOS, null in browsers and
 * 0 on Android, where it looks like due north; what is unknown is derived from
 * `recent` good fixes, or stays null. They and `fix` are the pipeline's samples.
 */
export function readMotion(coords, platform, fix, recent) {
  // Android gives a stop as it gives "unknown", and the last 30 s would still show way on.
  if (isBlank(coords, platform) && hasStopped(fix, recent)) return STOPPED;

  const { speed, heading } = coords;
  const zeroHeading = platform === "android" && heading === 0;
  const speedMs = fix.givenSpeedMs;
  const courseDeg = zeroHeading ? null : given(heading);
  if (speedMs != null && courseDeg != null)
    return {
      speedMs,
      courseDeg: courseDeg < 360 ? courseDeg : wrap360(courseDeg),
    };

  const derived = derive(fix, recent);
  const reallyNorth =
    zeroHeading &&
    speed > 0 &&
    derived.courseDeg != null &&
    Math.abs(wrap180(derived.courseDeg)) < NORTHERLY_DEG;
  return {
    speedMs: speedMs ?? derived.speedMs,
    courseDeg: reallyNorth ? 0 : (courseDeg ?? derived.courseDeg),
  };
}
