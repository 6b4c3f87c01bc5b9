import assert from "node:assert/strict";
import { test } from "node:test";
import { KNOTS_PER_MS, destination, distanceM } from "../geo.js";
import { estimateDrift } from "./drift.js";
import { advance, pressAgain, steerTo } from "./event.js";
import { SPLASH, at, east, eventAt, fixAt, seenAt, tapAt } from "./testing.js";

const driftAt = (event, seconds) =>
  estimateDrift(advance(event, at(seconds)), event.target.markId);

test("seen 154 m east after 5 min, the casualty is estimated 309 m east at 10 min", () => {
  const event = seenAt(eventAt(), 300, east(154.33));
  const drift = driftAt(event, 600);
  assert.ok(distanceM(drift, east(309)) < 1);
  assert.equal(Math.round(drift.setDeg), 90);
  assert.equal((drift.speedMs * KNOTS_PER_MS).toFixed(1), "1.0");
  assert.deepEqual({ lat: event.lat, lon: event.lon }, SPLASH);
  assert.ok(driftAt(event, 1200).radiusM > drift.radiusM);
});

for (const [reason, event] of Object.entries({
  "without a sighting": eventAt(),
  "from a sighting within a minute": seenAt(eventAt(), 50, east(100)),
  "from a movement within the GPS error": seenAt(eventAt(), 300, east(25)),
  "from a coarse sighting": seenAt(eventAt(), 300, {
    ...east(154),
    accuracyM: 200,
  }),
  "from a mark whose fix was old": seenAt(eventAt(fixAt(-90)), 300, east(154)),
  "faster than any tide": seenAt(eventAt(), 100, east(900)),
})) {
  test(`no drift is estimated ${reason}`, () =>
    assert.equal(driftAt(event, 600), null));
}

test("two good sightings make up for a poor mark", () => {
  const poor = eventAt(fixAt(0, { accuracyM: 900 }));
  const event = seenAt(seenAt(poor, 100, east(500)), 300, east(400));
  const drift = driftAt(event, 500);
  assert.equal(Math.round(drift.setDeg), 270);
  assert.ok(distanceM(drift, east(300)) < 1);
});

test("each casualty drifts by its own sightings", () => {
  const second = pressAgain(
    advance(eventAt(), at(60)),
    tapAt(60, fixAt(60, east(500))),
  );
  const following = steerTo(second, { markId: "tap-60", kind: "mark" });
  const event = seenAt(following, 260, east(600));
  assert.equal(estimateDrift(event, "tap-0"), null);
  assert.equal(estimateDrift(event, "tap-60").speedMs.toFixed(2), "0.50");
});

test("the estimate crosses the 180° meridian", () => {
  const origin = { lat: -16.8, lon: 179.998 };
  const event = seenAt(
    eventAt(fixAt(0, origin)),
    300,
    destination(origin, 154, 90),
  );
  const drift = driftAt(event, 600);
  assert.ok(drift.lon < -179.99);
  assert.ok(distanceM(drift, destination(origin, 308, 90)) < 1);
});
