import { destination, roughDistanceM } from "../geo.js";
import waters from "./waters.json" with { type: "json" };

const BEARINGS = Array.from({ length: 16 }, (_, step) => step * 22.5);

// No phone reaches a town further off than this.
const TOWN_REACH_M = 72_000;
// A foreign town counts as the nearer one unless it is this much further.
const TOWN_DOUBT_M = 1500;

/** Points are stored as longitudes and latitudes in turn, in hundredths of a degree. */
const numbersIn = (text) => text.split(" ").map(Number);

const OUTLINES = Object.entries(waters.outlines).flatMap(([country, rings]) =>
  rings.map((text) => {
    const ring = numbersIn(text);
    const lats = ring.filter((_, index) => index % 2);
    return {
      country,
      ring,
      south: Math.min(...lats),
      north: Math.max(...lats),
    };
  }),
);

const BORDER_TOWNS = Object.entries(waters.towns).flatMap(([country, text]) =>
  numbersIn(text).flatMap((value, index, all) =>
    index % 2 ? [] : { country, lon: value / 100, lat: all[index + 1] / 100 },
  ),
);

function holds({ ring, south, north }, x, y) {
  if (y < south || y > north) return false;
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
  OUTLINES.find((outline) => holds(outline, lon * 100, lat * 100))?.country ??
  null;

/**
 * The countries whose land or waters lie at a point and on a circle round it, as ISO codes. Null stands
 * for the high seas, or a country without an outline. French overseas departments are "FR".
 */
export const countriesAround = (point, radiusM) => [
  countryAt(point),
  ...BEARINGS.map((bearing) => countryAt(destination(point, radiusM, bearing))),
];

/** Whether a foreign town may be nearer to a point than any of `country`: its masts then serve those waters too. */
export function isNearerAbroad(point, country, errorM) {
  let [ownM, foreignM] = [Infinity, Infinity];
  for (const town of BORDER_TOWNS) {
    if (Math.abs(town.lat - point.lat) > 1) continue;
    const metres = roughDistanceM(point, town);
    if (town.country === country) ownM = Math.min(ownM, metres);
    else foreignM = Math.min(foreignM, metres);
  }
  return foreignM < Math.min(TOWN_REACH_M, ownM + TOWN_DOUBT_M + errorM);
}
