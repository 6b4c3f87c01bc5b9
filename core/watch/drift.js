// Set and drift, from a trail of the last few minutes.
import { METRES_PER_NM, wrap180, wrap360 } from "../geo.js";

const STEP_MS = 4500;
const SHORTEST_SPAN_MS = 30_000;
// The shorter window follows a change sooner; the longer one shows a drift of 0.2 kn.
const WINDOWS_MS = [120_000, 300_000];
const LATEST_POINTS = 4;
const SLOWEST_DRIFT_MS = 0.075;
// A boat in its berth seems to wander this far, or 1.5 times its accuracy.
const WANDER_M = 15;
// Less will do when the receiver's own speed bears the drift out, and is more than its noise.
const CONFIRMED_FROM_MS = 0.13;
const CONFIRMED_RUN_M = 4;
// The receiver of a boat in its berth never gives this speed for long.
const PLAINLY_MOVING_MS = 0.25;
const METRES_PER_DEGREE = 60 * METRES_PER_NM;

/** `fixes` are the last three; `points` are `{ lat, lon, at, accuracyM, speedMs }`, about 5 s apart. */
export const NO_TRAIL = { fixes: [], points: [] };

const median = (a, b, c) =>
  Math.max(Math.min(a, b), Math.min(Math.max(a, b), c));

/** The trail with one more fix. Each point is the median of three fixes, so that no lone one counts. */
export function extendTrail(trail, fix) {
  const fixes = [...trail.fixes.slice(-2), fix];
  const [first, middle, last] = fixes;
  const previous = trail.points.at(-1);
  if (!last || middle.receivedAt - previous?.at < STEP_MS)
    return { fixes, points: trail.points };

  const eastOfMiddle = ({ lon }) => wrap180(lon - middle.lon);
  const point = {
    lat: median(first.lat, middle.lat, last.lat),
    lon: middle.lon + median(eastOfMiddle(first), 0, eastOfMiddle(last)),
    at: middle.receivedAt,
    accuracyM: middle.accuracyM,
    speedMs: middle.speedMs ?? 0,
  };
  const kept = trail.points.filter(({ at }) => point.at - at <= WINDOWS_MS[1]);
  return { fixes, points: [...kept, point] };
}

/** The mean of some points, with its place in metres east and north of `origin`. */
function centreOf(points, origin) {
  const mean = (read) =>
    points.reduce((sum, point) => sum + read(point), 0) / points.length;
  const eastScale = METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return {
    x: mean(({ lon }) => wrap180(lon - origin.lon)) * eastScale,
    y: mean(({ lat }) => lat - origin.lat) * METRES_PER_DEGREE,
    at: mean(({ at }) => at),
    accuracyM: mean(({ accuracyM }) => accuracyM),
    speedMs: mean(({ speedMs }) => speedMs),
  };
}

function velocity(from, to) {
  const seconds = (to.at - from.at) / 1000;
  const [east, north] = [(to.x - from.x) / seconds, (to.y - from.y) / seconds];
  return { east, north, speedMs: Math.hypot(east, north) };
}

/** The drift over some points, or null when it is lost in the GPS's wander or has not kept up. */
function steadyDrift(points) {
  const third = Math.floor(points.length / 3);
  const [start, middle, end] = [
    points.slice(0, third),
    points.slice(third, -third),
    points.slice(-third),
  ].map((part) => centreOf(part, points[0]));
  const { east, north, speedMs } = velocity(start, end);
  const runM = (speedMs * (points.at(-1).at - points[0].at)) / 1000;
  const isConfirmed =
    speedMs > CONFIRMED_FROM_MS &&
    Math.abs(middle.speedMs - speedMs) < speedMs / 2;
  const leastRunM = isConfirmed
    ? CONFIRMED_RUN_M
    : Math.max(WANDER_M, 1.5 * middle.accuracyM);
  if (speedMs < SLOWEST_DRIFT_MS || runM < leastRunM) return null;

  const lately = velocity(middle, end);
  const latelyMs = (lately.east * east + lately.north * north) / speedMs;
  if (latelyMs < speedMs / 2) return null;
  const setDeg = wrap360((Math.atan2(east, north) * 180) / Math.PI);
  return { setDeg, driftMs: speedMs };
}

/** The trail without what came before its latest points, for a boat that has been under way. */
export const restartTrail = (trail) => ({
  ...trail,
  points: trail.points.slice(-LATEST_POINTS),
});

/** What the speed of the latest fixes says, while the trail is too short for an average. */
function firstImpression(fixes, fastestDriftMs) {
  const speedMs = Math.min(...fixes.map((fix) => fix.speedMs ?? 0));
  const isDrift = speedMs >= PLAINLY_MOVING_MS && speedMs <= fastestDriftMs;
  return { state: isDrift ? "drifting" : "measuring" };
}

/**
 * What a trail shows: `{ state }`, which is "measuring", "underWay" (faster than `fastestDriftMs`),
 * "still" or "drifting". A drift has its `setDeg` and `driftMs` as soon as they can be averaged.
 */
export function measureDrift({ fixes, points }, fastestDriftMs) {
  if (points.length < LATEST_POINTS)
    return firstImpression(fixes, fastestDriftMs);
  const [from, to] = [points.at(-LATEST_POINTS), points.at(-1)];
  const latest = velocity(centreOf([from], from), centreOf([to], from));
  if (latest.speedMs > fastestDriftMs) return { state: "underWay" };

  const spanMs = to.at - points[0].at;
  for (const windowMs of spanMs < SHORTEST_SPAN_MS ? [] : WINDOWS_MS) {
    const within = points.filter(({ at }) => to.at - at <= windowMs);
    const drift = within.length >= LATEST_POINTS && steadyDrift(within);
    if (drift) return { state: "drifting", ...drift };
  }
  return spanMs < WINDOWS_MS[0]
    ? firstImpression(fixes, fastestDriftMs)
    : { state: "still" };
}
