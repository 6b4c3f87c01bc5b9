import { isUnderWay } from "../format/units.js";
import { bearingDeg, distanceM, wrap180, wrap360 } from "../geo.js";

export const FASTEST_BOAT_MS = 60;
export const MOTION_WINDOW_MS = 30_000;
const SHORTEST_LEG_MS = 900;
const STOPPED_AFTER_MS = 10_000;
const NORTHERLY_DEG = 30;
const UNKNOWN = { speedMs: null, courseDeg: null };

/** Motion from the newest earlier fix that is further away than the GPS error. */
function derive(fix, recent) {
  for (let index = recent.length - 1; index >= 0; index--) {
    const from = recent[index];
    const ms = fix.at - from.at;
    const metres = distanceM(from, fix);
    const speedMs = (metres / ms) * 1000;
    if (ms >= SHORTEST_LEG_MS && metres >= from.accuracyM + fix.accuracyM) {
      return speedMs > FASTEST_BOAT_MS
        ? UNKNOWN
        : { speedMs, courseDeg: bearingDeg(from, fix) };
    }
    if (index === 0 && ms >= STOPPED_AFTER_MS && !isUnderWay(speedMs)) {
      return { speedMs: 0, courseDeg: null };
    }
  }
  return UNKNOWN;
}

const given = (value) => (Number.isFinite(value) && value >= 0 ? value : null);

/**
 * Speed and course of a reading. "Unknown" is −1 on iOS, null in browsers and
 * 0 on Android, where it looks like due north; what is unknown is derived from
 * `recent` good fixes (`{ lat, lon, accuracyM, at }`), or stays null.
 */
export function readMotion({ speed, heading }, platform, fix, recent) {
  const zeroHeading = platform === "android" && heading === 0;
  const speedMs = zeroHeading && speed === 0 ? null : given(speed);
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
