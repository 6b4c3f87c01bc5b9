import assert from "node:assert/strict";
import { test } from "node:test";
import { distanceM } from "../geo.js";
import { estimateDrift } from "./drift.js";
import { advance, wake } from "./event.js";
import { guidanceFor } from "./guidance.js";
import { helmOverlays } from "./overlays.js";
import { boatIn, progress } from "./progress.js";
import { legOf, setSeeing, startSearch } from "./search.js";
import { createMobVoyage } from "./simulation.js";
import {
  SPLASH,
  at,
  east,
  eventAt,
  fixAt,
  north,
  seenAt,
  tickAt,
} from "./testing.js";
import { runTrial } from "./trial.js";

const AT_5_KNOTS = { speedMs: 2.5 };

function lostAt(event, seconds, values) {
  const later = advance(event, at(seconds));
  return startSearch(
    later,
    boatIn(later, fixAt(seconds, { ...AT_5_KNOTS, ...values })),
  );
}

/** Runs the clock with the same fix each second, and answers the event and the `[second, heading]` of each turn. */
function runTo(start, seconds, values = AT_5_KNOTS) {
  let event = start;
  const turns = [];
  for (
    let second = event.elapsedMs / 1000 + 1;
    second <= seconds;
    second += 1
  ) {
    const before = legOf(event).number;
    event = tickAt(event, second, values);
    if (legOf(event).number > before)
      turns.push([second, legOf(event).headingDeg]);
  }
  return { event, turns };
}

test("the search leads to the best-known position first", () => {
  const event = lostAt(eventAt(), 300, east(400));
  assert.equal(guidanceFor(event, null).step, "start");
  assert.equal(guidanceFor(tickAt(event, 450, east(20)), null).step, "leg");
});

test("with no drift known, legs of 1, 1, 2, 2, 3 spacings go by the clock, with or without GPS", () => {
  const event = lostAt(eventAt(), 300);
  assert.deepEqual([legOf(event).headingDeg, legOf(event).byGps], [90, false]);
  for (const values of [AT_5_KNOTS, null])
    assert.deepEqual(runTo(event, 600, values).turns, [
      [332, 180],
      [364, 270],
      [428, 0],
      [492, 90],
      [588, 180],
    ]);
});

test("legs that were not steered as asked teach no drift", () => {
  let event = lostAt(eventAt(), 300);
  for (let second = 301; second <= 600; second += 1)
    event = tickAt(event, second, {
      ...east(2.5 * (second - 300)),
      ...AT_5_KNOTS,
    });
  assert.ok(event.legs.length >= 4);
  assert.equal(estimateDrift(event), null);
});

test("the spacing follows how far one can see", () => {
  const event = tickAt(setSeeing(lostAt(eventAt(), 300), 20), 301, AT_5_KNOTS);
  assert.equal(Math.round(legOf(event).secondsLeft), 16);
});

test("the clock waits for a boat that stops", () => {
  const { event } = runTo(lostAt(eventAt(), 300), 310);
  const stopped = runTo(event, 500, { speedMs: 0.1 });
  assert.deepEqual([stopped.turns, legOf(stopped.event).waiting], [[], true]);
});

test("a restart resumes the leg, and never skips one", () => {
  const { event } = runTo(lostAt(eventAt(), 300), 340);
  const restarted = (seconds) =>
    legOf(
      progress(
        wake(JSON.parse(JSON.stringify(event)), { ...at(seconds), steady: 0 }),
        null,
      ),
    );
  assert.deepEqual(
    [restarted(350).headingDeg, Math.round(restarted(350).secondsLeft)],
    [180, 14],
  );
  assert.equal(restarted(900).headingDeg, 270);
});

test("with a good drift the square is carried along, and GPS steers it", () => {
  const seen = seenAt(seenAt(eventAt(), 120, north(60)), 300, north(150));
  const event = lostAt(seen, 340, north(170));
  assert.deepEqual([legOf(event).headingDeg, legOf(event).byGps], [90, true]);
  // A boat that holds its place on the ground is left behind by the pattern.
  assert.equal(legOf(tickAt(event, 400, north(170))).headingDeg, 75);
});

test("a sighting ends the search, even with no GPS to record it", () => {
  const event = lostAt(eventAt(), 300);
  assert.equal(seenAt(event, 320).search, null);
  assert.equal(seenAt(event, 320, { accuracyM: 900 }).search, null);
});

test("in the demo's current, the search learns the drift and draws what it has swept", () => {
  const voyage = createMobVoyage();
  const fixOf = (second, event) =>
    fixAt(second, { ...voyage(second * 1000, event), simulated: true });
  let fix = fixOf(0, null);
  let event = eventAt(fix);
  for (let second = 1; second <= 330; second += 1) {
    fix = fixOf(second, event);
    event = progress(advance(event, at(second)), fix);
    if (second === 20) event = startSearch(event, boatIn(event, fix));
  }
  const { setDeg, speedMs, sources } = estimateDrift(event);
  assert.deepEqual(sources, ["pattern"]);
  assert.ok(
    Math.abs(setDeg - 20) < 10 && Math.abs(speedMs - 1.13) < 0.15,
    `${setDeg}°, ${speedMs} m/s`,
  );
  const { lines, circles } = helmOverlays(
    event,
    guidanceFor(event, fix),
    fix,
    "",
  );
  assert.deepEqual(
    lines.map(({ kind }) => kind),
    ["swept", "plan", "leg", "drift"],
  );
  assert.ok(distanceM(lines[0].points[0], circles[0]) < circles[0].radiusM);
});

test("with nothing measured, the circle of doubt grows round the mark", () => {
  const circleAt = (seconds) => {
    const event = advance(eventAt(), at(seconds));
    return helmOverlays(event, guidanceFor(event, null), null, "").circles[0];
  };
  assert.equal(distanceM(circleAt(600), SPLASH), 0);
  assert.ok(circleAt(600).radiusM > 620 && circleAt(1200).radiusM > 1240);
});

test("in a short trial, guidance finds most people and its circle holds them", () => {
  const { found, inside } = runTrial({ cases: 80, seed: 7 });
  assert.ok(found >= 0.6, `found ${found}`);
  assert.ok(inside >= 0.9, `inside ${inside}`);
});
