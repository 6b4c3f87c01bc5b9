import assert from "node:assert/strict";
import { test } from "node:test";
import { distanceM } from "../geo.js";
import { bestFix } from "../position/error.js";
import { phone } from "../position/testing.js";
import { trustOfMark } from "../position/trust.js";
import { radioScript } from "../rescue/script.js";
import { casualtyOf } from "./casualty.js";
import {
  advance,
  followedMark,
  markNumber,
  removeMark,
  setAnotherPerson,
  startEvent,
  steerTo,
  takeFix,
  wake,
} from "./event.js";
import { addSighting } from "./sightings.js";
import {
  SPLASH,
  START,
  at,
  east,
  eventAt,
  fixAt,
  pressedAt,
  seenAt,
  tapAt,
  tickAt,
} from "./testing.js";

const fixArrives = (event, seconds, values) =>
  takeFix(advance(event, at(seconds)), fixAt(seconds, values));
const doubtOf = (mark) =>
  ["old", "late", "rough"].find((doubt) => trustOfMark(mark)[doubt]) ?? null;

test("an event keeps its position as numbers, with the fix's age and accuracy", () => {
  const event = eventAt(
    fixAt(-2, { lat: 60.2345, lon: 14.1234, accuracyM: 8 }),
  );
  const { lat, lon, startedAt, endedAt, status } = JSON.parse(
    JSON.stringify(event),
  );
  assert.deepEqual(
    { lat, lon, startedAt, endedAt, status },
    {
      lat: 60.2345,
      lon: 14.1234,
      startedAt: "2027-01-06T14:03:22.000Z",
      endedAt: null,
      status: "active",
    },
  );
  assert.equal(event.marks[0].fixAgeMs, 2000);
  assert.equal(event.marks[0].accuracyM, 8);
  assert.equal(doubtOf(event.marks[0]), null);
});

test("a good fix beats a coarse one that came after it, until it is too old", () => {
  const coarse = fixAt(0, { accuracyM: 400 });
  assert.equal(bestFix([coarse, fixAt(-20)], 0).accuracyM, 5);
  assert.equal(bestFix([coarse, fixAt(-300)], 0), coarse);
  assert.equal(bestFix([null, null], 0), null);
});

test("a fix is old after 10 s, and no fix at all after 10 min", () => {
  assert.equal(doubtOf(eventAt(fixAt(-10)).marks[0]), null);
  assert.equal(doubtOf(eventAt(fixAt(-11)).marks[0]), "old");
  assert.equal(eventAt(fixAt(-601)).lat, null);
});

test("a fix that a fast boat has left behind is old sooner, and gives way to the next", () => {
  const event = eventAt(fixAt(-9, { speedMs: 12 }));
  const { old, errorM } = trustOfMark(event.marks[0]);
  assert.deepEqual([old, errorM], [true, 113]);
  const next = fixArrives(event, 1, { ...east(120), speedMs: 12 });
  assert.equal(followedMark(next).lon, east(120).lon);
  assert.equal(doubtOf(eventAt(fixAt(-1, { speedMs: 25 })).marks[0]), null);
});

test("with no fix the time is kept, and the first live fix is taken and labelled late", () => {
  let event = eventAt(null);
  event = takeFix(advance(event, at(1)), fixAt(-3600, east(9000)));
  assert.equal(event.lat, null);

  event = fixArrives(fixArrives(event, 8), 9, east(50));
  assert.deepEqual({ lat: event.lat, lon: event.lon }, SPLASH);
  assert.equal(Date.parse(event.startedAt), START);
  assert.equal(doubtOf(event.marks[0]), "late");
  assert.equal(event.marks[0].lateMs, 8000);
  assert.equal(event.marks.length, 1);
});

test("a much better fix is followed at once, beside the doubtful mark, which stays", () => {
  for (const doubtful of [
    fixAt(-25, { speedMs: 8 }),
    fixAt(0, { accuracyM: 2000 }),
  ]) {
    const event = fixArrives(
      fixArrives(eventAt(doubtful), 2, east(200)),
      3,
      east(203),
    );
    assert.deepEqual(
      event.marks.map(({ lon }) => lon),
      [SPLASH.lon, east(200).lon],
    );
    assert.equal(event.offeredId, null);
    assert.equal(followedMark(event), event.marks[1]);
    assert.equal(markNumber(event, event.target.markId), 1);
  }
});

test("a rough mark gives way to each much better fix, though that is rough too", () => {
  const rough = eventAt(fixAt(0, { accuracyM: 2000 }));
  const better = fixArrives(rough, 1, { ...east(900), accuracyM: 150 });
  const best = fixArrives(better, 3, east(1000));
  assert.deepEqual(
    [better, best].map((event) => followedMark(event).accuracyM),
    [150, 5],
  );
  assert.equal(markNumber(best, best.target.markId), 1);
});

test("the offer of a nervous press lapses, and that of a later one waits", () => {
  const offerAfter = (seconds) =>
    tickAt(pressedAt(eventAt(), seconds), seconds + 21).offeredId;
  assert.deepEqual([offerAfter(8), offerAfter(600)], [null, "tap-600"]);
});

test("guidance leaves a mark made from a fix minutes old for the first fresh one", () => {
  const event = fixArrives(eventAt(fixAt(-400)), 2, east(1200));
  assert.equal(event.lon, SPLASH.lon);
  assert.equal(followedMark(event).lon, east(1200).lon);
});

test("guidance follows the fix that comes as a pocketed phone is unlocked", () => {
  const event = fixArrives(eventAt(fixAt(-110)), 1, east(333));
  assert.equal(event.lon, SPLASH.lon);
  assert.equal(followedMark(event).lon, east(333).lon);
});

test("so it does when the boat was stopped as the phone was pocketed", () => {
  const stopped = eventAt(fixAt(-90, { speedMs: 0 }));
  const underWay = fixArrives(stopped, 1, { ...east(455), speedMs: 5 });
  assert.equal(followedMark(underWay).lon, east(455).lon);
  assert.equal(fixArrives(stopped, 1, { speedMs: 0 }).marks.length, 1);
});

test("where the boat stops after running on is not offered as the splash", () => {
  const event = eventAt(fixAt(-12, { speedMs: 5 }));
  const later = fixArrives(event, 60, { ...east(350), speedMs: 0 });
  assert.equal(later.marks.length, 1);
});

test("a fix long after the press is no better than an old mark", () => {
  assert.equal(fixArrives(eventAt(fixAt(-60)), 90, east(400)).marks.length, 1);
});

/** A boat makes 3 m/s eastwards. At `second` a reading is `offM` out, and `tapped(event, tap)` is applied; the next ones are `thenM` out. */
function tapAtLeap(tapped, second, offM, thenM = 0) {
  const device = phone();
  const fixOf = (seconds, outM = 0) =>
    device.at(seconds, { ...east(3 * seconds + outM), speed: 3, heading: 90 });
  const first = eventAt(fixOf(0));
  fixOf(9);
  const tap = tapAt(second, fixOf(second, offM));
  return [1, 2, 3].reduce(
    (event, later) =>
      takeFix(advance(event, at(second + later)), fixOf(second + later, thenM)),
    tapped(advance(first, at(second)), tap),
  );
}

test("a mark or a sighting made at a lone leap is corrected by the next readings", () => {
  const pressed = (_, tap) => startEvent({ ...tap, drill: false });
  const runM = (point, second) =>
    Math.round(distanceM(point, east(3 * second)));
  for (const [second, offM, expectedM] of [
    [10, 30, 3],
    [10, 60, 3],
    [10, -70, 6],
    [50, 2000, 6],
  ]) {
    const mark = followedMark(tapAtLeap(pressed, second, offM));
    assert.deepEqual([runM(mark, second), doubtOf(mark)], [expectedM, "late"]);
    const { marks, sightings } = tapAtLeap(addSighting, second, offM);
    assert.deepEqual(
      [runM(sightings[0], second), marks.length],
      [expectedM, 1],
    );
  }
  // A leap that the next readings bear out was the truth.
  assert.equal(tapAtLeap(pressed, 10, 60, 60).marks.length, 1);
});

test("frantic tapping makes one mark, and a later press a further one on offer", () => {
  let event = [0.3, 1.5, 3, 4.5].reduce(
    (next, seconds) => pressedAt(next, seconds),
    eventAt(),
  );
  assert.equal(event.marks.length, 1);

  event = pressedAt(event, 30, east(90));
  assert.equal(event.lon, SPLASH.lon);
  assert.equal(event.marks[1].at, "2027-01-06T14:03:52.000Z");
  assert.equal(event.offeredId, "tap-30");
  assert.equal(followedMark(event).id, "tap-0");

  event = steerTo(event, { markId: "tap-30", kind: "mark" });
  assert.equal(followedMark(event).lon, east(90).lon);
  assert.equal(event.offeredId, null);
});

test("elapsed time ignores the phone's clock within a run, and never goes back across a restart", () => {
  const event = advance(eventAt(), { wall: START - 3600_000, steady: 40_000 });
  assert.equal(event.elapsedMs, 40_000);
  assert.equal(
    wake(event, { wall: START - 3590_000, steady: 0 }).elapsedMs,
    50_000,
  );
  assert.equal(wake(event, { wall: 0, steady: 0 }).elapsedMs, 40_000);
});

test("a clock set forward adds no time while the phone is awake, and sleep still counts", () => {
  const awake = (seconds, steadyS) => ({
    ...at(steadyS),
    awake: seconds * 1000,
  });
  const event = advance(eventAt(), awake(10, 10));
  assert.equal(advance(event, awake(11, 3611)).elapsedMs, 11_000);
  assert.equal(advance(event, { ...at(70), awake: null }).elapsedMs, 70_000);
});

test("a sighting takes the best fix there is, with its doubt, and a double tap makes one", () => {
  const event = advance(eventAt(), at(60));
  const sightingFrom = (fix) => addSighting(event, tapAt(60, fix)).sightings[0];
  assert.equal(sightingFrom(fixAt(45)).errorM, 50);
  assert.equal(sightingFrom(fixAt(60, { accuracyM: 400 })), undefined);
  assert.equal(sightingFrom(null), undefined);
  assert.equal(seenAt(seenAt(event, 60), 61).sightings.length, 1);
});

test("rescuers are told the age and the likely error of a mark made after 9 min without GPS", () => {
  const { last } = casualtyOf(eventAt(fixAt(-540, { speedMs: 3.087 })));
  assert.deepEqual([last.trust.old, last.trust.errorM], [true, 1672]);
});

test("a mark that has waited over an hour is never given a position", () => {
  assert.equal(fixArrives(eventAt(null), 86_400).lat, null);
});

test("simulated and real fixes never place each other's marks", () => {
  const simulated = { simulated: true };
  assert.equal(fixArrives(eventAt(null), 5, simulated).lat, null);
  assert.equal(pressedAt(eventAt(), 30, simulated).marks[1].lat, null);
  assert.equal(seenAt(eventAt(), 30, simulated).sightings.length, 0);
  const demo = eventAt(fixAt(0, simulated));
  assert.ok(casualtyOf(demo).last.trust.simulated);
  assert.equal(pressedAt(demo, 30).marks[1].lat, null);
});

test("a stray mark can be removed and leaves its sightings, but the first mark cannot", () => {
  const twice = pressedAt(eventAt(), 30, east(90));
  const following = steerTo(twice, { markId: "tap-30", kind: "best" });
  const event = removeMark(seenAt(following, 90, east(20)), "tap-30");
  assert.deepEqual(
    [event.marks.length, event.target.markId, casualtyOf(event).last.lon],
    [1, "tap-0", east(20).lon],
  );
  assert.equal(removeMark(twice, "tap-0"), twice);
});

test("a second press is a second casualty only once the user says so", () => {
  const twice = pressedAt(eventAt(), 30, east(90));
  assert.equal(casualtyOf(twice).count, 1);
  const casualty = casualtyOf(setAnotherPerson(twice, "tap-30", true));
  assert.match(
    radioScript({ language: "en", casualty }).join("\n"),
    /2 persons, in position .* 005° 00.000' W.*\nAnother person in position .* 004° 59.927' W/,
  );
});
