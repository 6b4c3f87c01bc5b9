import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { destination, distanceM } from "../geo.js";
import { decodeShore, encodeShore } from "./cell.js";
import { clipRing, ringHolds } from "./clip.js";
import { firstHazardAhead, isOnLand, nearestHazard } from "./hazards.js";
import { inPaintingOrder } from "./outline.js";
import { makeShore } from "./testing.js";

const SEEDED = { seed: 17, numRuns: 200 };
const centre = { lat: 47.4, lon: -3.1 };
const at = (east, north) =>
  destination(destination(centre, east, 90), north, 0);
const near = (actual, expected, within = 6) =>
  assert.ok(
    Math.abs(actual - expected) <= within,
    `${actual} is not ${expected}`,
  );

const ring = (max) =>
  fc
    .array(fc.tuple(fc.integer({ min: 0, max }), fc.integer({ min: 0, max })), {
      minLength: 3,
      maxLength: 12,
    })
    .map((points) => points.flat());

test("a cell comes back as it was written, and any damage is noticed", () => {
  fc.assert(
    fc.property(fc.array(ring(4096)), fc.nat(), (rings, spot) => {
      const bytes = encodeShore(rings);
      assert.deepEqual(
        decodeShore(bytes).map(({ points }) => [...points]),
        rings,
      );
      if (rings.length > 0)
        assert.equal(decodeShore(bytes.subarray(0, -1)), null);
      bytes[spot % bytes.length] ^= 4;
      assert.equal(decodeShore(bytes), null);
    }),
    SEEDED,
  );
  assert.equal(decodeShore(new Uint8Array(0)), null);
});

test("clipping a ring changes nothing within the box", () => {
  const box = { left: 30, top: 20, right: 70, bottom: 90 };
  const inside = fc.tuple(
    fc.integer({ min: 30, max: 69 }),
    fc.integer({ min: 20, max: 89 }),
  );
  fc.assert(
    fc.property(ring(100), inside, (points, [column, row]) => {
      const [x, y] = [column + Math.SQRT1_2, row + Math.LN2];
      assert.equal(
        ringHolds(clipRing(points, box), x, y),
        ringHolds(points, x, y),
      );
    }),
    SEEDED,
  );
});

test("a lake is painted after its land, and an island after its lake", () => {
  const square = (from, to) => [from, from, to, from, to, to, from, to];
  const diamond = (reach) => [
    50,
    50 - reach,
    50 + reach,
    50,
    50,
    50 + reach,
    50 - reach,
    50,
  ];
  const order = inPaintingOrder([diamond(5), square(0, 100), diamond(30)]);
  assert.deepEqual(
    order.map(({ isLand }) => isLand),
    [true, false, true],
  );
  assert.deepEqual(order[1].ring, diamond(30));
});

const shore = makeShore({
  centre,
  radiusM: 5000,
  land: [[at(2000, -3000), at(4000, -3000), at(4000, 3000), at(2000, 3000)]],
  beacons: [{ name: "Le Cochon", ...at(100, 1000) }],
});

test("the nearest hazard is the coast or a beacon, and land is told from water", () => {
  const beacon = nearestHazard(shore, centre);
  assert.deepEqual([beacon.kind, beacon.name], ["beacon", "Le Cochon"]);
  near(beacon.distanceM, 1005);
  const coast = nearestHazard(shore, at(1500, -500));
  assert.deepEqual([coast.kind, coast.name], ["shore", null]);
  near(coast.distanceM, 500);
  near(distanceM(coast, at(2000, -500)), 0);
  assert.deepEqual(
    [centre, at(3000, 0)].map((point) => isOnLand(shore, point)),
    [false, true],
  );
  assert.equal(
    nearestHazard(makeShore({ centre, radiusM: 5000 }), centre),
    null,
  );
});

test("the run to a hazard ends at its margin, and what lies behind or beyond reach is ignored", () => {
  const ahead = (from, bearingDeg, options) =>
    firstHazardAhead(shore, from, {
      bearingDeg,
      reachM: 3000,
      marginM: 300,
      ...options,
    });
  near(ahead(centre, 90).distanceM, 1700);
  near(ahead(centre, 135).distanceM, 1700 * Math.SQRT2);
  near(ahead(centre, 0).distanceM, 1000 - Math.sqrt(300 ** 2 - 100 ** 2));
  assert.equal(ahead(centre, 0, { beaconMarginM: 50 }), null);
  assert.equal(ahead(centre, 90, { reachM: 1600 }), null);
  assert.equal(ahead(centre, 270), null);
  assert.equal(ahead(at(1900, 0), 100).distanceM, 0);
  assert.equal(ahead(at(1900, 0), 260), null);
});

test("the run agrees with sailing it in small steps", () => {
  const marginM = 250;
  const start = fc.tuple(
    fc.integer({ min: -1000, max: 1500 }),
    fc.integer({ min: -4500, max: 500 }),
  );
  fc.assert(
    fc.property(
      start,
      fc.integer({ min: 0, max: 359 }),
      ([east, north], bearingDeg) => {
        const from = at(east, north);
        const gapAfter = (run) =>
          nearestHazard(shore, destination(from, run, bearingDeg)).distanceM;
        const hazard = firstHazardAhead(shore, from, {
          bearingDeg,
          reachM: 3000,
          marginM,
        });
        if (hazard) near(gapAfter(hazard.distanceM), marginM);
        for (let run = 0; run < (hazard?.distanceM ?? 3000); run += 100)
          assert.ok(gapAfter(run) > marginM - 6);
      },
    ),
    SEEDED,
  );
});
