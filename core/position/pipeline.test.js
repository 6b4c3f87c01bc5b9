import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { formatCourse, formatSpeed } from "../format/index.js";
import { destination } from "../geo.js";
import { createSteadyClock } from "./clock.js";
import { fixAgeMs, isStale, OBSOLETE_AFTER_MS, reviveFix } from "./pipeline.js";
import { east, HERE, phone, START, UNKNOWN } from "./testing.js";
import { extendTrack } from "./track.js";

const shown = (fix) => [formatSpeed(fix.speedMs), formatCourse(fix)];

for (const platform of Object.keys(UNKNOWN)) {
  test(`${platform}: unknown speed and course are dashes until good fixes give them`, () => {
    const { at } = phone({ platform });
    assert.deepEqual(shown(at(0, HERE)), ["—", "—"]);
    assert.deepEqual(shown(at(1, east(5))), ["—", "—"]);
    assert.deepEqual(shown(at(3, east(15))), ["9.7 kn", "090°"]);
  });

  test(`${platform}: Wi-Fi fixes never give a speed`, () => {
    const { at } = phone({ platform });
    for (let second = 0; second < 40; second++) {
      assert.deepEqual(
        shown(at(second, { ...east(second * 20), accuracy: 65 })),
        ["—", "—"],
      );
    }
  });

  test(`${platform}: with no speed from the receiver, a stop shows within 3 s`, () => {
    const { at } = phone({ platform });
    for (let second = 0; second <= 42; second++)
      at(second, east(Math.min(second, 40) * 3));
    for (let second = 43; second < 90; second++)
      assert.deepEqual(shown(at(second, east(120))), ["0.0 kn", "—"]);
  });

  test(`${platform}: good fixes that stay put mean a stopped boat`, () => {
    const { at } = phone({ platform });
    const fixes = Array.from({ length: 12 }, (_, second) =>
      at(second, east(second % 2)),
    );
    assert.deepEqual(shown(fixes.at(-1)), ["0.0 kn", "—"]);
  });
}

test("Android's course 0 is north only when the track agrees", () => {
  for (const [bearing, expected] of [
    [0, "000°"],
    [135, "135°"],
  ]) {
    const { at } = phone({ platform: "android" });
    assert.equal(formatCourse(at(0, { ...HERE, speed: 5 })), "—");
    assert.equal(
      formatCourse(at(3, { ...destination(HERE, 15, bearing), speed: 5 })),
      expected,
    );
  }
});

test("on Android, a boat that slows to a stop reads stopped at once, until it moves", () => {
  const { at } = phone({ platform: "android" });
  let metres = 0;
  [...Array(30).fill(3), 2.5, 2, 1.5, 1, 0.5].forEach((speed, second) =>
    at(second, { ...east((metres += speed)), speed, heading: 90 }),
  );
  for (let second = 35; second < 100; second++)
    assert.deepEqual(shown(at(second, east(metres))), ["0.0 kn", "—"]);
  assert.equal(formatCourse(at(104, east(metres + 20))), "090°");
});

test("a coarse or jumping fix does not displace a fresh one, until that one ages", () => {
  const { at } = phone();
  const good = at(0, HERE);
  assert.equal(at(1, { ...east(900), accuracy: 1500 }), good);
  assert.equal(at(9, { ...east(950), accuracy: 1500 }).accuracyM, 1500);
  const coarse = at(10, { ...east(10), accuracy: 80 });
  assert.equal(at(11, { ...east(5000), accuracy: 80 }), coarse);
});

test("a repeated fix keeps ageing, and is lost after exactly 10 s", () => {
  const { at } = phone();
  at(0, HERE);
  const fix = at(30, { ...HERE, timestamp: START });
  assert.equal(fixAgeMs(fix, 30_000), 30_000);
  assert.deepEqual([isStale(fix, 10_000), isStale(fix, 10_001)], [false, true]);
});

test("new positions under a stuck timestamp are live, and carry the phone's time", () => {
  const { at } = phone();
  const fixes = Array.from({ length: 20 }, (_, second) =>
    at(second, { ...east(second * 5), timestamp: START }),
  );
  assert.equal(fixAgeMs(fixes[19], 19_000), 0);
  assert.equal(Date.parse(fixes[19].timestamp), START + 19_000);
});

test("a fix cached by the system is old, and never replaces a newer one", () => {
  const { at } = phone();
  const cached = { ...east(3000), timestamp: START - 3_600_000 };
  assert.equal(fixAgeMs(at(0, cached), 0), 3_600_000);
  const live = at(1, HERE);
  assert.equal(fixAgeMs(live, 1000), 0);
  assert.equal(at(2, cached), live);
});

test("a fix from an earlier run is of no use if the clock was set back", () => {
  const revived = reviveFix(
    { fix: HERE, savedAt: START + 60_000 },
    { wall: START, steady: 0 },
  );
  assert.ok(fixAgeMs(revived, 0) > OBSOLETE_AFTER_MS);
});

test("a week rollover is undone", () => {
  const fix = phone().at(0, {
    ...HERE,
    timestamp: Date.parse("2004-04-15T16:59:55Z"),
  });
  assert.deepEqual(
    [fixAgeMs(fix, 0), fix.timestamp],
    [0, "2023-11-30T16:59:55.000Z"],
  );
});

test("a wrong phone clock is told from a lost GPS by the second fix", () => {
  for (const fastMs of [300_000, -300_000]) {
    const device = phone({ fastMs });
    device.at(0, HERE);
    assert.equal(fixAgeMs(device.at(1, east(5)), 1000), 0);
    assert.equal(device.state.timing.skewMs, fastMs);
    device.fastMs += 3_600_000;
    assert.equal(fixAgeMs(device.at(2, east(10)), 2000), 0);
  }
});

test("a batch delivered after a sleep keeps each fix's own age", () => {
  const { at } = phone();
  at(0, HERE);
  const ages = [20, 21, 60].map((second) =>
    fixAgeMs(
      at(60, { ...east(second * 5), timestamp: START + second * 1000 }),
      60_000,
    ),
  );
  assert.deepEqual(ages, [40_000, 39_000, 0]);
});

test("the 180° meridian breaks neither track nor course", () => {
  const { at } = phone();
  const fixes = [
    at(0, { lat: -16.8, lon: 179.999 }),
    at(25, { lat: -16.8, lon: -179.999 }),
  ];
  assert.equal(formatCourse(fixes[1]), "090°");
  assert.equal(
    fixes.reduce((track, fix) => extendTrack(track, fix), []).length,
    2,
  );
});

test("whatever arrives, the fix is a real place with sane figures, and memory is bounded", () => {
  const odd = fc.constantFrom(NaN, null, -1, 0, Infinity);
  const number = (min, max) =>
    fc.oneof(
      { weight: 4, arbitrary: fc.double({ min, max, noNaN: true }) },
      odd,
    );
  const readings = fc.array(
    fc.record({
      lat: number(-95, 95),
      lon: number(-185, 185),
      accuracy: number(0, 200),
      speed: number(0, 40),
      heading: number(0, 360),
      timestamp: fc.oneof(number(START - 1e6, START + 1e6), number(0, 1e17)),
    }),
    { maxLength: 100, size: "max" },
  );
  fc.assert(
    fc.property(
      readings,
      fc.constantFrom(...Object.keys(UNKNOWN)),
      (list, platform) => {
        const device = phone({ platform });
        list.forEach((reading, second) => {
          const before = device.state.fix;
          const fix = device.at(second, reading);
          if (!fix) return;
          assert.ok(
            Math.abs(fix.lat) <= 90 &&
              Math.abs(fix.lon) <= 180 &&
              fix.accuracyM > 0 &&
              Number.isFinite(fix.accuracyM),
          );
          assert.ok(
            fix.speedMs === null ||
              (fix.speedMs >= 0 && Number.isFinite(fix.speedMs)),
          );
          assert.ok(
            fix.courseDeg === null ||
              (fix.courseDeg >= 0 && fix.courseDeg < 360),
          );
          assert.ok(
            fix.receivedAt <= second * 1000 &&
              !(fix.receivedAt < before?.receivedAt),
          );
          assert.match(fix.timestamp, /^\d{4}-/);
          assert.ok(device.state.recent.length <= 64);
        });
      },
    ),
    { seed: 2, numRuns: 300 },
  );
});

test("the steady clock counts sleep and ignores a clock set back", () => {
  const clocks = { wall: START, monotonic: 0 };
  const read = createSteadyClock(
    () => clocks.wall,
    () => clocks.monotonic,
  );
  const after = (wall, monotonic) => {
    clocks.wall += wall;
    clocks.monotonic += monotonic;
    return read();
  };
  assert.deepEqual(
    [
      after(1000, 1000),
      after(60_000, 0),
      after(-3_600_000, 1000),
      after(1001, 1000),
    ],
    [1000, 61_000, 62_000, 63_000],
  );
});

test("two cached fixes in quick succession are not taken for a wrong clock", () => {
  const { at } = phone();
  at(0, { ...HERE, timestamp: START - 600_000 });
  assert.ok(isStale(at(0.3, { ...east(5), timestamp: START - 599_000 }), 300));
});
