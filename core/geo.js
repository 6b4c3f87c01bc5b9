import {
  computeDestinationPoint,
  getDistance,
  getGreatCircleBearing,
  isPointInPolygon,
} from "geolib";

export const METRES_PER_NM = 1852;
export const KNOTS_PER_MS = 1.94384;

// geolib's sphere has the equator's radius; the mean one halves the usual error.
const MEAN_RADIUS_M = 6371008.8;
const GEOLIB_RADIUS_M = 6378137;
const MILLIMETRE = 0.001;

/** Any angle as 0 ≤ degrees < 360. */
export const wrap360 = (degrees) => ((degrees % 360) + 360) % 360;

/** Any angle as −180 ≤ degrees < 180: a longitude, or the short way round. */
export const wrap180 = (degrees) =>
  degrees >= -180 && degrees < 180 ? degrees : wrap360(degrees + 180) - 180;

/** Haversine distance in metres between two `{ lat, lon }` points. */
export const distanceM = (from, to) =>
  (getDistance(from, to, MILLIMETRE) * MEAN_RADIUS_M) / GEOLIB_RADIUS_M;

/** The distance on a flat Earth: good to 1% within 100 km, and many times quicker. */
export function roughDistanceM(from, to) {
  const radians = Math.PI / 180;
  const east = wrap180(to.lon - from.lon) * Math.cos(from.lat * radians);
  return Math.hypot(east, to.lat - from.lat) * radians * MEAN_RADIUS_M;
}

/** Initial great-circle bearing, in degrees true. */
export const bearingDeg = (from, to) => getGreatCircleBearing(from, to);

/** The point reached after `metres` on `bearing`. */
export function destination(from, metres, bearing) {
  const to = computeDestinationPoint(from, metres, bearing, MEAN_RADIUS_M);
  return { lat: to.latitude, lon: to.longitude };
}

/** Whether a point lies in a ring of `[lon, lat]` pairs. */
export const isInside = (point, ring) => isPointInPolygon(point, ring);
