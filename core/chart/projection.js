// Web Mercator on a unit square: x grows eastwards from 180° W, y southwards from 85° N.

const MAX_LAT = 85.0511287798;
const EQUATOR_M = 40075016.686;
const RAD = Math.PI / 180;

/** The width of a tile on screen, in points. The world is one tile wide at zoom 0. */
export const TILE_POINTS = 256;

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** The width of the world at a zoom, in points. */
export const worldPoints = (zoom) => TILE_POINTS * 2 ** zoom;

/** The shortest way round from one x to another, from -0.5 to 0.5. */
export const eastOf = (fromX, toX) => toX - fromX - Math.round(toX - fromX);

export function project({ lat, lon }) {
  const phi = clamp(lat, -MAX_LAT, MAX_LAT) * RAD;
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(phi)) / (2 * Math.PI),
  };
}

/** The position of a point of the square. Any x is brought back within ±180°. */
export function unproject({ x, y }) {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * clamp(y, 0, 1)))) / RAD,
    lon: (x - Math.floor(x)) * 360 - 180,
  };
}

export const metresPerPoint = (lat, zoom) =>
  (EQUATOR_M * Math.cos(clamp(lat, -MAX_LAT, MAX_LAT) * RAD)) /
  worldPoints(zoom);
