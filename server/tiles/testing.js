import { iso1A2Code } from "@rapideditor/country-coder";
import fc from "fast-check";
import { METRES_PER_NM } from "#core/geo.js";
import { isOnLand, nearestHazard } from "#core/shore/hazards.js";
import { shoreNear } from "./geography.js";

const REACH_M = 12 * METRES_PER_NM;
// South, west, north, east: boxes that hold the waters of mainland France and Corsica.
const WATERS = [
  [49.95, 0.3, 51.3, 2.6],
  [48.4, -5.5, 49.95, 0.3],
  [47, -5.5, 48.4, -2],
  [43.35, -2.8, 47, -0.9],
  [42.4, 2.95, 43.8, 7.8],
  [41.15, 8.25, 43.25, 9.85],
];
const AREAS = WATERS.map(
  ([south, west, north, east]) => (north - south) * (east - west),
);

function isOffFrance(point) {
  const coast = { ...shoreNear(point, REACH_M), beacons: [] };
  const nearest = nearestHazard(coast, point);
  return (
    nearest?.distanceM <= REACH_M &&
    !isOnLand(coast, point) &&
    iso1A2Code([nearest.lon, nearest.lat]) === "FR"
  );
}

/** The same `count` positions each time, spread evenly over the sea within 12 NM of mainland France and Corsica. */
export function pointsOffFrance(count) {
  const between = (least, most) =>
    fc
      .integer({ min: 0, max: 1e6 })
      .map((n) => least + (n / 1e6) * (most - least));
  const anywhere = fc.oneof(
    ...WATERS.map(([south, west, north, east], box) => ({
      weight: Math.round(10 * AREAS[box]),
      arbitrary: fc.record({
        lat: between(south, north),
        lon: between(west, east),
      }),
    })),
  );
  return fc.sample(anywhere.filter(isOffFrance), {
    seed: 17,
    numRuns: count,
    unbiased: true,
  });
}
