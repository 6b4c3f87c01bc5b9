import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import geodesic from "geographiclib-geodesic";
import { METRES_PER_NM, wrap180 } from "../geo.js";
import { advance, steerTo, takeFix } from "./event.js";
import { guidanceFor, guide, helmOrder } from "./guidance.js";
import { removeSighting } from "./sightings.js";
import { goToStep } from "./steps.js";
import {
  SPLASH,
  at,
  east,
  eventAt,
  fixAt,
  pressedAt,
  seenAt,
  tickAt,
} from "./testing.js";

const from = (metres, values, steady = 0) =>
  guide(SPLASH, fixAt(0, { ...east(metres), ...values }), steady);

test("bearing and distance agree with GeographicLib within 1° and 0.7%, from 10 m to 50 NM", (t) => {
  const between = (min, max) =>
    fc
      .integer({ min: 0, max: 1e6 })
      .map((step) => min + ((max - min) * step) / 1e6);
  const worst = { degrees: 0, share: 0 };
  fc.assert(
    fc.property(
      fc.oneof(between(-89.9, 89.9), between(70, 89.9), between(-89.9, -70)),
      fc.oneof(
        between(-180, 180),
        between(179.999, 180),
        between(-180, -179.999),
      ),
      between(0, 360),
      between(Math.log(10), Math.log(50 * METRES_PER_NM)).map(Math.exp),
      (lat, lon, azimuth, metres) => {
        const { lat2, lon2 } = geodesic.Geodesic.WGS84.Direct(
          lat,
          lon,
          azimuth,
          metres,
        );
        const way = guide({ lat: lat2, lon: lon2 }, fixAt(0, { lat, lon }), 0);
        worst.degrees = Math.max(
          worst.degrees,
          Math.abs(wrap180(way.bearingDeg - azimuth)),
        );
        worst.share = Math.max(
          worst.share,
          Math.abs(way.distanceM / metres - 1),
        );
        return worst.degrees <= 1 && worst.share <= 0.007;
      },
    ),
    { seed: 3, numRuns: 20_000 },
  );
  t.diagnostic(
    `worst: ${worst.degrees.toFixed(2)}°, ${(worst.share * 100).toFixed(2)}%`,
  );
});

test("without speed or course there is a bearing and a range, but no turn", () => {
  const way = from(100, { speedMs: null, courseDeg: null });
  assert.equal(Math.round(way.bearingDeg), 270);
  assert.equal(Math.round(way.distanceM), 100);
  assert.equal(way.turnDeg, null);
  assert.equal(from(100, { speedMs: 0.04 }).turnDeg, null);
});

test("the turn is the short way round", () => {
  const order = (courseDeg) => helmOrder(from(100, { courseDeg }).turnDeg);
  assert.deepEqual(order(230), { side: "right", degrees: 40 });
  assert.deepEqual(order(10), { side: "left", degrees: 100 });
  assert.deepEqual(order(274), { side: "ahead", degrees: 0 });
});

test("a fix 11 s old gives old figures and no turn", () => {
  assert.equal(from(100, {}, 10_000).old, false);
  const { old, turnDeg, ageMs } = from(100, {}, 11_000);
  assert.deepEqual(
    { old, turnDeg, ageMs },
    { old: true, turnDeg: null, ageMs: 11_000 },
  );
});

test("a coarse fix gives no turn and is never alongside, unless the mark is far beyond its error", () => {
  const coarse = { accuracyM: 300 };
  const { vague, alongside, turnDeg } = from(8, coarse);
  assert.deepEqual([vague, alongside, turnDeg], [true, false, null]);
  assert.equal(from(600, coarse).turnDeg, null);
  assert.notEqual(from(2000, coarse).turnDeg, null);
});

test("on the mark itself there is no direction", () => {
  const { bearingDeg, turnDeg, alongside } = from(0);
  assert.deepEqual([bearingDeg, turnDeg, alongside], [null, null, true]);
  assert.equal(guide(SPLASH, null, 0), null);
  assert.equal(guide(eventAt(null).marks[0], fixAt(0), 0), null);
});

test("a turn of nearly 180° is a turn round", () => {
  assert.equal(helmOrder(-178).side, "round");
  assert.equal(helmOrder(150).side, "right");
});

test("guidance steers to the best-known position unless the helm chooses another", () => {
  const kindOf = (event) => guidanceFor(event, null).kind;
  const seen = seenAt(eventAt(), 300, east(154));
  assert.equal(kindOf(seen), "sighting");
  const later = advance(seen, at(400));
  assert.equal(kindOf(later), "estimate");
  assert.equal(
    kindOf(steerTo(later, { markId: seen.id, kind: "mark" })),
    "mark",
  );
  assert.equal(kindOf(removeSighting(later, "tap-300")), "mark");
});

test("the sightings stay on offer while another mark is followed", () => {
  const twice = pressedAt(seenAt(eventAt(), 300, east(154)), 320, east(400));
  const { places, kind } = guidanceFor(
    steerTo(twice, { markId: "tap-320", kind: "best" }),
    null,
  );
  assert.deepEqual([kind, places.sighting.id], ["mark", "tap-300"]);
  assert.equal(Math.round(places.estimate.setDeg), 90);
});

test("the person may be close only beside a fresh and sure position", () => {
  const stepAt = (event, seconds, values) =>
    guidanceFor(
      advance(goToStep(event, "return"), at(seconds)),
      fixAt(seconds, { speedMs: 1, ...values }),
    ).step;
  assert.equal(stepAt(eventAt(), 90, east(10)), "near");
  assert.equal(stepAt(eventAt(), 90, east(200)), "return");
  assert.equal(stepAt(eventAt(), 5, { ...east(20), speedMs: 3 }), "return");
  assert.equal(stepAt(eventAt(), 1200, east(10)), "look");
  assert.equal(stepAt(eventAt(fixAt(-540)), 10, east(10)), "look");
  const late = takeFix(advance(eventAt(null), at(1200)), fixAt(1200));
  assert.equal(stepAt(late, 1201), "look");
});

test("recovery lasts from a sighting, even an unrecorded one, until the boat leaves", () => {
  const stepOf = (event) => guidanceFor(event, null).step;
  const seen = seenAt(eventAt(), 300, east(154));
  const slow = { ...east(250), speedMs: 0.5 };
  assert.equal(stepOf(tickAt(seen, 400, slow)), "recover");
  assert.equal(stepOf(tickAt(seen, 400, { ...slow, speedMs: 3 })), "return");
  assert.equal(stepOf(tickAt(seen, 320, slow)), "return");
  assert.equal(stepOf(removeSighting(seen, "tap-300")), "return");
  const unrecorded = seenAt(eventAt(), 300, { accuracyM: 900 });
  assert.equal(stepOf(tickAt(unrecorded, 320, slow)), "recover");
});
