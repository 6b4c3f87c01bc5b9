import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { test } from "node:test";

import fc from "fast-check";

import { formatSpeed } from "../format/index.js";
import { destination, distanceM } from "../geo.js";
import { isStale } from "./pipeline.js";
import { east, HERE, phone, readRmc, RECORDED_TRACKS } from "./testing.js";

const TRACKS = new URL("../../../shared/tracks/", import.meta.url);
const NULL_ISLAND = { lat: 0, lon: 0 };
const underWay = (second) => ({ ...east(second * 3), speed: 3, heading: 90 });

test("0, 0 is never a position, whether first, lone or repeated", () => {
  const device = phone({ platform: "android" });
  assert.equal(device.at(0, NULL_ISLAND), null);
  const good = device.at(1, HERE);
  assert.equal(device.at(2, NULL_ISLAND), good);
  for (let second = 3; second < 23; second++)
    device.at(second, { ...NULL_ISLAND, accuracy: null });
  assert.equal(device.state.goodFix, good);
  assert.ok(isStale(device.state.fix, 22_000));
});

test("a lone jump is held back, and the same jump twice running is believed", () => {
  const { at } = phone();
  const far = { ...east(2500), accuracy: 12 };
  const first = at(0, HERE);
  assert.equal(at(1, far), first);
  const second = at(2, HERE);
  assert.equal(at(3, far), second);
  const believed = at(4, far);
  assert.deepEqual([believed.lon, believed.speedMs], [far.lon, null]);
});

test("two wild readings that disagree are both held back", () => {
  const { at } = phone();
  const first = at(0, HERE);
  assert.equal(at(1, east(2500)), first);
  assert.equal(at(2, east(-4000)), first);
});

test("a lone 253 kn is not shown, and a speed that is given twice is", () => {
  const { at } = phone();
  const shown = [3, 130, 3, 20, 20].map((speed, second) =>
    formatSpeed(at(second, { ...underWay(second), speed }).speedMs),
  );
  assert.deepEqual(shown, ["5.8 kn", "5.8 kn", "5.8 kn", "5.8 kn", "38.9 kn"]);
  assert.equal(phone().at(0, { ...HERE, speed: 130 }).speedMs, null);
});

test("with no speed from the receiver, a lone 50 m leap gives no speed", () => {
  const { at } = phone();
  for (let second = 0; second < 60; second++) {
    const fix = at(second, east(second === 20 ? 50 : 0));
    if (second >= 10) assert.equal(fix.speedMs, 0);
  }
});

const synthetic = fc
  .record({
    lat: fc.integer({ min: -70, max: 70 }),
    lon: fc.integer({ min: -180, max: 179 }),
    speed: fc.integer({ min: 0, max: 25 }),
    turn: fc.integer({ min: -3, max: 3 }),
  })
  .map(({ lat, lon, speed, turn }) => {
    let place = { lat: lat + 0.5, lon };
    return Array.from({ length: 120 }, (_, second) => {
      const heading = (720 + turn * second) % 360;
      place = destination(place, speed, heading);
      return { second, ...place, speed, heading };
    });
  });

function readTrack(name) {
  const fixes = readRmc(readFileSync(new URL(`${name}.nmea`, TRACKS), "utf8"));
  let second = 0;
  return fixes.map(({ timestamp, lat, lon, speed, course }, index) => ({
    // A receiver's time may step back; the phone's does not.
    second: (second += Math.max(
      1,
      (timestamp - fixes.at(index - 1).timestamp) / 1000,
    )),
    lat,
    lon,
    speed,
    heading: course ?? -1,
  }));
}

function recorded(name) {
  const track = readTrack(name);
  return fc
    .nat(track.length - 120)
    .map((from) => track.slice(from, from + 120));
}

const spoilers = fc.oneof(
  fc.constant(() => NULL_ISLAND),
  fc.integer({ min: 61, max: 400 }).map((speed) => () => ({ speed })),
  fc
    .tuple(fc.integer({ min: 2000, max: 5e6 }), fc.nat(359), fc.nat(60))
    .map(([metres, bearing, accuracy]) => (point) => ({
      ...destination(point, metres, bearing),
      accuracy,
    })),
);

/** Spoils lone readings among the first hundred, then moves the boat 5 km for good. */
function checkTracks(tracks) {
  const faults = fc.dictionary(
    fc.integer({ min: 1, max: 49 }).map((half) => String(half * 2)),
    spoilers,
    { minKeys: 5 },
  );
  fc.assert(
    fc.property(tracks, faults, (track, spoilerAt) => {
      const device = phone();
      const fastest = Math.max(...track.map(({ speed }) => speed));
      track.slice(0, 110).forEach((point, index) => {
        const spoiled = spoilerAt[index]?.(point);
        const fix = device.at(point.second, { ...point, ...spoiled });
        const truth = spoiled && "lat" in spoiled ? track[index - 1] : point;
        // A mark and a request take `fix` or `goodFix`.
        for (const shown of [fix, device.state.goodFix]) {
          assert.deepEqual([shown.lat, shown.lon], [truth.lat, truth.lon]);
          assert.ok(shown.speedMs <= fastest);
        }
      });
      const [, moved] = track.slice(110, 112).map((point) => {
        const place = destination(point, 5000, 0);
        return distanceM(
          device.at(point.second, { ...point, ...place }),
          place,
        );
      });
      assert.equal(moved, 0);
    }),
    { seed: 13, numRuns: 60 },
  );
}

test("in synthetic tracks no lone bad reading is shown, and a true jump is by its second reading", () =>
  checkTracks(synthetic));

for (const name of RECORDED_TRACKS)
  test(
    `the same holds in the recorded track ${name}, of which no true reading is held back`,
    { skip: !existsSync(TRACKS) && "../shared is absent" },
    () => {
      checkTracks(recorded(name));
      const { at } = phone();
      for (const point of readTrack(name)) {
        const fix = at(point.second, point);
        assert.deepEqual([distanceM(fix, point), fix.refutes], [0, undefined]);
      }
    },
  );
