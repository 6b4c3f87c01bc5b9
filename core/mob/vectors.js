// Flat geometry for the few miles of a search. A vector is `{ east, north }`, in metres or metres a second.
import { METRES_PER_NM, wrap180, wrap360 } from "../geo.js";

const RADIANS = Math.PI / 180;
// A minute of latitude on the sphere that geo.js measures on.
const METRES_PER_DEGREE = 60 * METRES_PER_NM * 1.000675;

export const ZERO = { east: 0, north: 0 };

export const towards = (degrees, length = 1) => ({
  east: length * Math.sin(degrees * RADIANS),
  north: length * Math.cos(degrees * RADIANS),
});

export const lengthOf = ({ east, north }) => Math.hypot(east, north);

export const directionOf = ({ east, north }) =>
  wrap360(Math.atan2(east, north) / RADIANS);

export const scaled = ({ east, north }, factor) => ({
  east: east * factor,
  north: north * factor,
});

export const plus = (a, b) => ({
  east: a.east + b.east,
  north: a.north + b.north,
});

export const minus = (a, b) => plus(a, scaled(b, -1));

export const meanOf = (vectors) =>
  scaled(vectors.reduce(plus), 1 / vectors.length);

/** How much of a vector lies along a direction. */
export const along = ({ east, north }, degrees) =>
  east * Math.sin(degrees * RADIANS) + north * Math.cos(degrees * RADIANS);

const eastScale = (lat) => METRES_PER_DEGREE * Math.cos(lat * RADIANS);

/** The vector from one `{ lat, lon }` to another. */
export const between = (from, to) => ({
  east: wrap180(to.lon - from.lon) * eastScale(from.lat),
  north: (to.lat - from.lat) * METRES_PER_DEGREE,
});

export const moved = ({ lat, lon }, { east, north }) => ({
  lat: Math.max(-90, Math.min(90, lat + north / METRES_PER_DEGREE)),
  lon: wrap180(lon + east / eastScale(lat)),
});

/** Where a point with an `elapsedMs` is at another time, if it moves at `velocity`. */
export const carried = (point, velocity, elapsedMs) =>
  moved(point, scaled(velocity, (elapsedMs - point.elapsedMs) / 1000));

/** The steady velocity between two points with an `elapsedMs`. */
export const velocityOf = (from, to) =>
  scaled(between(from, to), 1000 / (to.elapsedMs - from.elapsedMs));
