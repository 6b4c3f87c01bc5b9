import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { KNOTS_PER_MS } from "../geo.js";
import {
  formatAccuracy,
  formatAge,
  formatBearing,
  formatCourse,
  formatDistance,
  formatElapsed,
  formatLat,
  formatLon,
  formatSpeed,
  spokenPosition,
} from "./index.js";

const french = { language: "fr" };

test("coordinates round first, then carry", () => {
  assert.equal(
    formatLon(8.999999999, { coordFormat: "dms" }),
    `009° 00' 00.0" E`,
  );
  assert.equal(formatLat(31.011306), "31° 00.678' N");
  assert.equal(formatLat(31.011306, { coordFormat: "dms" }), `31° 00' 40.7" N`);
  assert.equal(formatLat(32.9999999), "33° 00.000' N");
  assert.equal(formatLon(-118.671788), "118° 40.307' W");
  assert.equal(formatLon(-4.999999, { coordFormat: "dd" }), "005.00000° W");
  assert.equal(formatLat(-0.0000001), "00° 00.000' N");
  assert.equal(formatLon(-4.7875, french), "004° 47,250' O");
  assert.equal(formatLat(null), "—");
});

test("any written longitude reads back to within its last digit", () => {
  const longitudes = fc.double({ min: -180, max: 180, noNaN: true });
  fc.assert(
    fc.property(
      longitudes,
      fc.constantFrom("ddm", "dms", "dd"),
      (lon, coordFormat) => {
        const text = formatLon(lon, { coordFormat });
        const [degrees, minutes = 0, seconds = 0] = text
          .match(/[\d.]+/g)
          .map(Number);
        const read =
          (degrees + minutes / 60 + seconds / 3600) *
          (text.endsWith("W") ? -1 : 1);
        return (
          minutes < 60 &&
          seconds < 60 &&
          Math.abs(read - lon) <= 0.05 / 3600 + 1e-9
        );
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test("bearings have three digits, from 000 to 359", () => {
  assert.deepEqual([359.6, 359.4, 5 - 15, 17, 720, null].map(formatBearing), [
    "000°",
    "359°",
    "350°",
    "017°",
    "000°",
    "—",
  ]);
});

test("below 0.3 kn the speed is 0.0 and there is no course", () => {
  const at = (knots) => ({ speedMs: knots / KNOTS_PER_MS, courseDeg: 251 });
  assert.deepEqual(
    [0.08, 0.299, 0.301].map((knots) => [
      formatSpeed(at(knots).speedMs),
      formatCourse(at(knots)),
    ]),
    [
      ["0.0 kn", "—"],
      ["0.0 kn", "—"],
      ["0.3 kn", "251°"],
    ],
  );
  assert.equal(formatSpeed(null), "—");
  assert.equal(formatSpeed(5, french), "9,7 nd");
  assert.equal(formatSpeed(5, { speedUnit: "kmh" }), "18.0 km/h");
});

test("distances have two decimals under 10 NM, after rounding", () => {
  assert.deepEqual(
    [1000, 9.994 * 1852, 9.996 * 1852, 22_780].map((metres) =>
      formatDistance(metres),
    ),
    ["0.54 NM", "9.99 NM", "10.0 NM", "12.3 NM"],
  );
  assert.deepEqual(
    [0.2, 65, 2400].map((metres) => formatAccuracy(metres)),
    ["±1 m", "±65 m", "±2.4 km"],
  );
});

test("durations", () => {
  assert.deepEqual([-5, 247_900, 3_847_000].map(formatElapsed), [
    "00:00",
    "04:07",
    "1:04:07",
  ]);
  assert.deepEqual(
    [11_900, 300_000, 3 * 3_600_000, 3 * 86_400_000].map((ms) => formatAge(ms)),
    ["11 s", "5 min", "3 h", "3 d"],
  );
});

test("a position is spoken digit by digit", () => {
  const point = { lat: 48.358333, lon: -4.7875 };
  assert.equal(
    spokenPosition(point).lat,
    "four eight degrees, two one decimal five zero zero minutes north",
  );
  assert.equal(
    spokenPosition(point, "fr").lon,
    "zéro zéro quatre degrés, quatre sept décimale deux cinq zéro minutes ouest",
  );
});
