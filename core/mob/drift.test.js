import assert from "node:assert/strict";
import { test } from "node:test";
import { KNOTS_PER_MS, destination, distanceM } from "../geo.js";
import { estimateDrift } from "./drift.js";
import { advance } from "./event.js";
import { startLying } from "./lying.js";
import { addBuoy } from "./sightings.js";
import { goToStep } from "./steps.js";
import {
  SPLASH,
  START,
  at,
  east,
  eventAt,
  fixAt,
  north,
  seenAt,
  tapAt,
  tickAt,
} from "./testing.js";
import { windFor } from "./wind.js";

const WESTERLY = { fromDeg: 270, speedMs: 10 };

const driftAt = (event, seconds) => estimateDrift(advance(event, at(seconds)));
const summary = ({ setDeg, speedMs }) => [
  setDeg === null ? null : Math.round(setDeg) % 360,
  (speedMs * KNOTS_PER_MS).toFixed(1),
];
// Pressed 30 s after the fall, at 6 knots eastward.
const pressedLate = () => eventAt(fixAt(0, { ...east(93), speedMs: 3.087 }));

test("seen 154 m east after 5 min, the casualty is estimated 309 m east at 10 min", () => {
  const event = seenAt(eventAt(), 300, east(154.33));
  const drift = driftAt(event, 600);
  assert.ok(distanceM(drift, east(309)) < 1);
  assert.deepEqual(summary(drift), [90, "1.0"]);
  assert.deepEqual({ lat: event.lat, lon: event.lon }, SPLASH);
  assert.ok(driftAt(event, 1200).radiusM > drift.radiusM);
});

for (const [reason, event] of Object.entries({
  "without a measurement": eventAt(),
  "from the wind alone": { ...eventAt(), wind: WESTERLY },
  "from a sighting in the first seconds": seenAt(eventAt(), 40, east(100)),
  "from what a late press would explain": seenAt(eventAt(), 60, east(-80)),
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

test("two sightings decide the drift, however late the press", () => {
  const event = seenAt(seenAt(pressedLate(), 120, north(75)), 240, north(135));
  const drift = driftAt(event, 840);
  assert.deepEqual(
    [summary(drift), drift.sources],
    [[0, "1.0"], ["sightings"]],
  );
  assert.ok(distanceM(drift, north(435)) < 1);
});

test("with one sighting, the circle allows for a late press", () => {
  const drift = driftAt(seenAt(pressedLate(), 120, north(75)), 720);
  assert.ok(distanceM(drift, north(375)) < drift.radiusM);
});

test("two sightings on one spot show no drift", () => {
  const event = seenAt(seenAt(pressedLate(), 120), 240);
  assert.deepEqual(summary(driftAt(event, 600)), [null, "0.0"]);
});

test("when the current turns, the latest sightings count", () => {
  const northward = seenAt(seenAt(eventAt(), 120, north(60)), 240, north(120));
  const event = seenAt(northward, 360, destination(north(120), 60, 90));
  assert.deepEqual(summary(driftAt(event, 400)), [90, "1.0"]);
});

function lieStopped(event, speedMs = 0.72) {
  let next = startLying(goToStep(advance(event, at(20)), "call"));
  for (let second = 21; second <= 100; second += 1)
    next = tickAt(next, second, { ...east(speedMs * second), speedMs });
  return next;
}

test("a stopped boat gives the drift, less what the wind gives it over a person", () => {
  const event = lieStopped({ ...eventAt(), boatType: "motor", wind: WESTERLY });
  const drift = driftAt(event, 300);
  assert.deepEqual(
    [drift.speedMs.toFixed(2), drift.sources, drift.windUsed],
    ["0.50", ["boat"], true],
  );
  assert.ok(distanceM(drift, east(150)) < 2);
});

test("a boat that sails on, or a yacht in an unknown wind, gives none", () => {
  const motor = { ...eventAt(), boatType: "motor", wind: WESTERLY };
  assert.equal(driftAt(lieStopped(motor, 2.5), 300), null);
  assert.equal(
    driftAt(lieStopped({ ...eventAt(), boatType: "sail" }), 300),
    null,
  );
});

test("a boat that creeps off after stopping is not taken for a current", () => {
  const motor = { ...eventAt(), boatType: "motor", wind: WESTERLY };
  let event = tickAt(startLying(goToStep(motor, "call")), 20, { speedMs: 0.1 });
  for (let second = 21; second <= 110; second += 1)
    event = tickAt(event, second, {
      ...north(1.3 * (second - 20)),
      speedMs: 1.3,
    });
  assert.equal(estimateDrift(event), null);
});

test("the lifebuoy gives the drift, and is not taken for the person", () => {
  const windy = advance({ ...eventAt(), wind: WESTERLY }, at(600));
  const event = addBuoy(windy, tapAt(600, fixAt(600, east(400))));
  const drift = estimateDrift(event);
  assert.deepEqual(drift.sources, ["lifebuoy"]);
  assert.ok(distanceM(drift, east(400 - 0.0154 * 10 * 600)) < 1);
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

test("the wind comes from a cached forecast of that place and hour, or is unknown", () => {
  const step = (hours, windDirDeg) => ({
    time: new Date(START + hours * 3600_000).toISOString(),
    windKn: KNOTS_PER_MS * 8,
    windDirDeg,
  });
  const here = { ...SPLASH, steps: [step(-2, 200), step(1, 230)] };
  assert.deepEqual(windFor(eventAt(), [here], START), {
    fromDeg: 230,
    speedMs: 8,
  });
  assert.equal(windFor(eventAt(), [{ ...here, lat: 50 }], START), null);
  assert.equal(windFor(eventAt(), [here], START + 86_400_000), null);
});
