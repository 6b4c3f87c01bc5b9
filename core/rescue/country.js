import { destination } from "../geo.js";
import waters from "./waters.json" with { type: "json" };

const BEARINGS = Array.from({ length: 16 }, (_, step) => step * 22.5);

/** Each outline is stored as longitudes and latitudes in turn, in hundredths of a degree. */
const OUTLINES = Object.entries(waters).flatMap(([country, rings]) =>
  rings.map((ring) => ({ country, ring: ring.split(" ").map(Number) })),
);

function holds(ring, x, y) {
  let inside = false;
  for (let index = 2; index < ring.length; index += 2) {
    const [y1, y2] = [ring[index - 1], ring[index + 1]];
    if (y1 > y === y2 > y) continue;
    const [x1, x2] = [ring[index - 2], ring[index]];
    if (x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1)) inside = !inside;
  }
  return inside;
}

const countryAt = ({ lat, lon }) =>
  OUTLINES.find(({ ring }) => holds(ring, lon * 100, lat * 100))?.country ??
  null;

/**
 * The countries whose land or waters lie at a point and on a circle round it, as ISO codes. Null stands
 * for the high seas, or a country without an outline. French overseas departments are "FR".
 */
export const countriesAround = (point, radiusM) => [
  countryAt(point),
  ...BEARINGS.map((bearing) => countryAt(destination(point, radiusM, bearing))),
];
