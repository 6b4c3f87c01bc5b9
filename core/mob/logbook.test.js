import assert from "node:assert/strict";
import { test } from "node:test";
import {
  EMPTY_LOGBOOK,
  end,
  eventsOf,
  isEvent,
  press,
  restore,
  resume,
  startDrill,
  storageChanges,
} from "./logbook.js";
import { SPLASH, at, east, eventAt, fixAt, tapAt } from "./testing.js";

const LOADED = restore(EMPTY_LOGBOOK, [], at(0));
const stored = (book) => JSON.parse(JSON.stringify(eventsOf(book)));

test("a tap before storage has loaded joins the stored event as a further mark", () => {
  const before = press(LOADED, tapAt(0));
  const early = press(EMPTY_LOGBOOK, tapAt(600, fixAt(600, east(900))));
  const onDisk = [...stored(early), ...stored(before)];

  for (const book of [early, EMPTY_LOGBOOK]) {
    const restored = restore(book, onDisk, at(601));
    const { id, lon, marks, offeredId, elapsedMs } = restored.active;
    assert.deepEqual(
      [id, lon, offeredId, elapsedMs],
      ["tap-0", SPLASH.lon, "tap-600", 601_000],
    );
    assert.deepEqual(
      marks.map((mark) => mark.elapsedMs),
      [0, 600_000],
    );
    assert.deepEqual(storageChanges(onDisk, eventsOf(restored)), {
      save: [restored.active],
      remove: ["tap-600"],
    });
  }
});

test("a merge that was cut short does not repeat the mark, nor revive an ended event", () => {
  const early = stored(press(EMPTY_LOGBOOK, tapAt(600)));
  const merged = restore(
    EMPTY_LOGBOOK,
    [...early, ...stored(press(LOADED, tapAt(0)))],
    at(601),
  );
  assert.equal(
    restore(EMPTY_LOGBOOK, [...early, ...stored(merged)], at(602)).active.marks
      .length,
    2,
  );
  const ended = stored(end(merged, at(700)));
  assert.equal(
    restore(EMPTY_LOGBOOK, [...early, ...ended], at(800)).active,
    null,
  );
});

test("an ended event resumes with its start, its mark and the time that has passed", () => {
  const ended = end(press(LOADED, tapAt(0)), at(60));
  assert.equal(ended.past[0].endedAt, "2027-01-06T14:04:22.000Z");
  const { active, past } = resume(ended, "tap-0", at(90));
  assert.deepEqual(
    [active.status, active.startedAt, active.endedAt, active.elapsedMs, past],
    ["active", "2027-01-06T14:03:22.000Z", null, 90_000, []],
  );
  const busy = press(ended, tapAt(70));
  assert.equal(resume(busy, "tap-0", at(90)), busy);
});

test("a real press or a restart ends a drill, and a drill never displaces a real event", () => {
  const drill = startDrill(LOADED, tapAt(0));
  const real = press(drill, tapAt(1));
  assert.deepEqual([real.active.drill, real.active.id], [false, "tap-1"]);
  assert.equal(real.past[0].status, "ended");
  assert.equal(startDrill(real, tapAt(9)), real);

  const restarted = restore(EMPTY_LOGBOOK, stored(drill), at(50));
  assert.deepEqual(
    [restarted.active, restarted.past[0].status],
    [null, "ended"],
  );
  assert.equal(resume(restarted, "tap-0", at(51)), restarted);

  const hasty = restore(
    startDrill(EMPTY_LOGBOOK, tapAt(5)),
    [real.active],
    at(6),
  );
  assert.deepEqual([hasty.active.id, hasty.past[0].id], ["tap-1", "tap-5"]);
});

test("damaged and newer records are not taken for events", () => {
  const event = eventAt();
  assert.ok(isEvent(event));
  for (const record of [
    null,
    7,
    {},
    { ...event, version: 2 },
    { ...event, marks: [] },
    { ...event, marks: [null] },
    { ...event, clock: null },
  ]) {
    assert.equal(isEvent(record), false);
  }
});

test("a press long after a forgotten event, or far from it, is a new event", () => {
  const running = press(LOADED, tapAt(0));
  const pressed = (seconds, metres) =>
    press(running, tapAt(seconds, fixAt(seconds, east(metres))));
  for (const [seconds, metres] of [
    [5 * 3600, 21 * 1852],
    [5 * 3600, 0],
    [2400, 7400],
  ]) {
    const { active, past } = pressed(seconds, metres);
    assert.deepEqual(
      [active.id, active.elapsedMs, past[0].id, past[0].status],
      [`tap-${seconds}`, 0, "tap-0", "ended"],
    );
  }
  assert.equal(pressed(1200, 1500).active.id, "tap-0");
});

test("so is one that comes before storage has loaded", () => {
  const early = press(EMPTY_LOGBOOK, tapAt(86_400));
  const { active, past } = restore(
    early,
    stored(press(LOADED, tapAt(0))),
    at(86_401),
  );
  assert.deepEqual([active.id, past[0].id], ["tap-86400", "tap-0"]);
});

test("yesterday's event cannot be resumed, so its record stays as it was", () => {
  const ended = end(press(LOADED, tapAt(0, null)), at(60));
  assert.equal(resume(ended, "tap-0", at(86_400)), ended);
});
