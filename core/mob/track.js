// A track is stored as one line a point, `elapsedMs,lat,lon;`, and only appended to.
// The semicolon tells a whole line from one that a kill cut short.
import { distanceM } from "../geo.js";
import {
  GOOD_ACCURACY_M,
  STALE_AFTER_MS,
  fixAgeMs,
} from "../position/pipeline.js";

const LEAST_MOVE_M = 2;
const LONGEST_GAP_MS = 30_000;
const TRAIL_POINTS = 240;
const LINE = /^(\d+),(-?\d+\.\d+),(-?\d+\.\d+);$/gm;

/** The point that a fix adds to the event's track after `last`, or null when it adds nothing. */
export function trackPoint(event, last, fix) {
  const elapsedMs = Math.round(
    event.elapsedMs - fixAgeMs(fix, event.clock.steady),
  );
  if (fix.accuracyM > GOOD_ACCURACY_M || elapsedMs < -STALE_AFTER_MS)
    return null;
  const point = {
    elapsedMs: Math.max(0, elapsedMs),
    lat: fix.lat,
    lon: fix.lon,
  };
  if (!last) return point;
  const gapMs = point.elapsedMs - last.elapsedMs;
  const moved = distanceM(last, point) >= LEAST_MOVE_M;
  return gapMs >= LONGEST_GAP_MS || (moved && gapMs >= 0) ? point : null;
}

export const trackLine = ({ elapsedMs, lat, lon }) =>
  `\n${elapsedMs},${lat.toFixed(6)},${lon.toFixed(6)};`;

export const parseTrack = (text) =>
  Array.from(text.matchAll(LINE), ([, elapsedMs, lat, lon]) => ({
    elapsedMs: Number(elapsedMs),
    lat: Number(lat),
    lon: Number(lon),
  }));

/** The end of a track, which is what the helm's plot draws: its cost does not grow with the event. */
export const recentTrail = (points) => points.slice(-TRAIL_POINTS);

/** A whole track with few enough points to draw, ends included. */
export function outline(points) {
  const step = Math.ceil(points.length / (TRAIL_POINTS * 4));
  return points.filter(
    (_, index) => index % step === 0 || index === points.length - 1,
  );
}
