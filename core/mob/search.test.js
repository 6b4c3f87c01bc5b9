import assert from "node:assert/strict";
import { test } from "node:test";
import { distanceM } from "../geo.js";
import { estimateDrift } from "./drift.js";
import { advance, wake } from "./event.js";
import { guidanceFor } from "./guidance.js";
import { startLying } from "./lying.js";
import { helmOverlays } from "./overlays.js";
import { progress } from "./progress.js";
import { legOf, setSeeing, startSearch } from "./search.js";
import { createMobVoyage } from "./simulation.js";
import { measureLegs } from "./square.js";
import { goToStep } from "./steps.js";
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
import {
  directionOf,
  lengthOf,
  moved,
  plus,
  towards,
  ZERO,
} from "./vectors.js";

const AT_5_KNOTS = { speedMs: 2.5 };

const lostAt = (event, seconds, values) =>
  tickAt(startSearch(advance(event, at(seconds))), seconds, {
    ...AT_5_KNOTS,
    ...values,
  });

/** Searches from the mark in a current. `wayAt(second, leg)` is the boat's way through the water. It stops early if the square is left. */
function sail(seconds, current, wayAt) {
  let place = SPLASH;
  let event = lostAt(eventAt(), 0);
  for (let second = 1; second <= seconds && event.search.square; second += 1) {
    const velocity = plus(wayAt(second, legOf(event)), current);
    place = moved(place, velocity);
    event = tickAt(event, second, {
      ...place,
      speedMs: lengthOf(velocity),
      courseDeg: directionOf(velocity),
    });
  }
  return event;
}

const obey = (leg) => towards(leg.headingDeg, AT_5_KNOTS.speedMs);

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

test("a rough fix still leads to the start, and a lost one allows the time to get there", () => {
  const startsAt = (fixOf) => {
    let event = lostAt(eventAt(), 0, east(500));
    let second = 0;
    while (!event.search.square && second < 400)
      event = progress(advance(event, at((second += 1))), fixOf(second));
    return event.search.square && second;
  };
  assert.equal(
    startsAt((second) => fixAt(second, { ...east(500), accuracyM: 60 })),
    null,
  );
  assert.equal(Math.round(startsAt(() => fixAt(0, east(500))) / 10), 20);
});

test("a boat that runs on through a turn is led back to the start, and teaches no drift", () => {
  const event = sail(300, ZERO, () => towards(90, 2.5));
  assert.deepEqual(
    [event.elapsedMs, event.search.square, event.legs],
    [64_000, null, []],
  );
});

test("the square begins again for a boat that was slow to get under way", () => {
  const stopped = { speedMs: 0.6 };
  const { event } = runTo(lostAt(eventAt(), 300, stopped), 350, stopped);
  const leg = legOf(tickAt(event, 351, AT_5_KNOTS));
  assert.deepEqual(
    [leg.number, leg.headingDeg, Math.round(leg.secondsLeft)],
    [1, 180, 32],
  );
});

test("a boat that stops in a current is not taken to be searching", () => {
  const stopping = (fromS, toS) => (second, leg) =>
    second > fromS && second <= toS ? ZERO : obey(leg);
  const current = towards(20, 0.7);
  const late = legOf(sail(600, current, stopping(220, 600)));
  assert.deepEqual([late.number, late.waiting], [5, true]);
  assert.equal(legOf(sail(305, current, stopping(32, 300))).number, 1);
});

test("a helm that turns 8 s late does not make the boat seem slower", () => {
  let way = towards(90, 2.5);
  const event = sail(200, ZERO, (_, leg) =>
    leg.secondsRun < 8 ? way : (way = obey(leg)),
  );
  assert.equal(measureLegs(event.legs).speedMs.toFixed(1), "2.5");
});

test("the spacing follows how far one can see, and the first leg goes on", () => {
  const { event } = runTo(lostAt(eventAt(), 300), 310);
  assert.equal(Math.round(legOf(setSeeing(event, 20)).secondsLeft), 6);
  assert.equal(setSeeing(runTo(event, 340).event, 20).search.square, null);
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

test("after 20 minutes unfollowed, a boat that has gone away is led back, and one that drifted goes on", () => {
  const { event } = runTo(lostAt(eventAt(), 300), 340);
  const stepAt = (metres) => {
    const waiting = progress(wake(event, at(1540)), null);
    return guidanceFor(tickAt(waiting, 1545, east(metres)), null).step;
  };
  assert.deepEqual([stepAt(3000), stepAt(900)], ["start", "leg"]);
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

/** Runs the demo from the press, with the user's `act` at 5 s. */
function runDemo(seconds, act) {
  const voyage = createMobVoyage();
  const fixOf = (second, event) =>
    fixAt(second, { ...voyage(second * 1000, event), simulated: true });
  let fix = fixOf(0, null);
  let event = eventAt(fix);
  for (let second = 1; second <= seconds; second += 1) {
    fix = fixOf(second, event);
    event = progress(advance(event, at(second)), fix);
    if (second === 5) event = act(event);
  }
  return { event, fix };
}

test("in the demo, the stopped boat shows the current within a minute", () => {
  const { event } = runDemo(60, (each) => startLying(goToStep(each, "call")));
  assert.equal(Math.round(estimateDrift(event).setDeg), 20);
});

test("in the demo's current, the search learns the drift and draws what it has swept", () => {
  const { event, fix } = runDemo(330, startSearch);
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
  const { found, inside } = runTrial({ cases: 40, seed: 7 });
  assert.ok(found >= 0.6, `found ${found}`);
  assert.ok(inside >= 0.9, `inside ${inside}`);
});
