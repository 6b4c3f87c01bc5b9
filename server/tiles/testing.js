import fc from "fast-check";
import { METRES_PER_NM } from "#core/geo.js";
import { isOnLand, nearestHazard } from "#core/shore/hazards.js";
import { shoreNear } from "./geography.js";

const REACH_M = 12 * METRES_PER_NM;
// South, west, north, east: the waters of mainland France and Corsica.
const WATERS = [
  [49.8, 0.3, 51.25, 2.55],
  [48.5, -1.95, 49.95, 0.3],
  [48.4, -5.5, 49.1, -1.95],
  [47, -5.3, 48.4, -2],
  [43.4, -2.7, 47, -1],
  [42.45, 3, 43.8, 7.5],
  [41.3, 8.25, 43.25, 9.85],
];

/** The same `count` positions each time, at sea within 12 NM of mainland France or Corsica. */
export function pointsOffFrance(count) {
  const share = fc.noBias(fc.integer({ min: 0, max: 1e6 })).map((n) => n / 1e6);
  const candidates = fc.sample(fc.tuple(share, share), {
    seed: 17,
    numRuns: 5 * count,
  });
  const points = [];
  for (const [index, [up, across]] of candidates.entries()) {
    const [south, west, north, east] = WATERS[index % WATERS.length];
    const point = {
      lat: south + up * (north - south),
      lon: west + across * (east - west),
    };
    const coast = { ...shoreNear(point, REACH_M), beacons: [] };
    if (
      !isOnLand(coast, point) &&
      nearestHazard(coast, point)?.distanceM <= REACH_M
    )
      points.push(point);
    if (points.length === count) break;
  }
  return points;
}
