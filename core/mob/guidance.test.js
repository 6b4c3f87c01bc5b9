import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import geodesic from "geographiclib-geodesic";
import { METRES_PER_NM, wrap180 } from "../geo.js";
import { removeSighting, steerTo } from "./event.js";
import { guidanceFor, guide, helmOrder } from "./guidance.js";
import { SPLASH, east, eventAt, fixAt, seenAt } from "./testing.js";
import { isSpeechDue, situation, spokenMetres } from "./voice.js";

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

test("guidance falls back when its sighting is taken back", () => {
  const seen = seenAt(eventAt(), 300, east(154));
  const kindOf = (event) => guidanceFor(event, null).kind;
  assert.equal(kindOf(seen), "mark");
  const event = steerTo(seen, { markId: seen.id, kind: "estimate" });
  assert.equal(kindOf(event), "estimate");
  assert.equal(kindOf(removeSighting(event, "tap-300")), "mark");
});

test("the voice speaks more often as the boat closes", () => {
  const secondsBetween = (metres) => {
    const last = { steady: 0, situation: "steer" };
    let seconds = 0;
    while (!isSpeechDue(from(metres), last, seconds * 1000)) seconds += 1;
    return seconds;
  };
  assert.deepEqual([2000, 600, 200, 50].map(secondsBetween), [30, 20, 10, 7]);
});

test("the voice tells of a lost GPS without waiting for its turn", () => {
  const lost = from(2000, {}, 11_000);
  assert.equal(situation(lost), "old");
  assert.ok(isSpeechDue(lost, { steady: 5000, situation: "steer" }, 11_000));
  assert.ok(!isSpeechDue(lost, { steady: 5000, situation: "old" }, 11_000));
});

test("spoken distances are round", () => {
  assert.deepEqual([33, 98, 154].map(spokenMetres), [35, 100, 150]);
});
