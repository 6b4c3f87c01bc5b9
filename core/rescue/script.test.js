import assert from "node:assert/strict";
import { test } from "node:test";

import { trustOf, trustOfMark } from "../position/trust.js";
import { radioScript } from "./script.js";

const fix = {
  lat: 48.358333,
  lon: -4.7875,
  accuracyM: 5,
  speedMs: 3.087,
  timestamp: "2027-01-06T14:03:22Z",
};
const WRITTEN = "48° 21.500' N 004° 47.250' W";
const position = { fix, trust: trustOf(fix) };
const boat = { name: "Morgane", mmsi: "227000000", persons: 3 };

function overboard(mark, rest) {
  const at = "2027-01-06T14:12:22Z";
  const last = { ...mark, at, trust: trustOfMark(mark) };
  const casualty = { at, count: 1, last, ...rest };
  return radioScript({ language: "en", position, casualty }).slice(3, -3);
}

test("the MAYDAY has the MMSI after THIS IS, and brackets what it does not know", () => {
  const place = "1.5 nautical miles west of Quiberon";
  assert.deepEqual(radioScript({ language: "en", position, boat, place }), [
    "MAYDAY, MAYDAY, MAYDAY",
    "THIS IS Morgane, Morgane, Morgane, MMSI 227000000",
    "MAYDAY Morgane, MMSI 227000000",
    `My position is ${WRITTEN} at 14:03 UTC`,
    place,
    "We are [sinking, on fire, aground…]",
    "I require immediate assistance",
    "3 persons on board",
    "OVER",
  ]);
  assert.match(
    radioScript({ language: "fr" }).join("\n"),
    /ICI \[nom du bateau].*position est \[.*À VOUS$/s,
  );
});

test("the PAN-PAN calls all stations and says what is wrong", () => {
  const trouble = { kind: "panpan", reason: "towing", situation: "drifting" };
  assert.deepEqual(
    radioScript({ language: "en", position, boat, ...trouble }),
    [
      "PAN-PAN, PAN-PAN, PAN-PAN",
      "ALL STATIONS, ALL STATIONS, ALL STATIONS",
      "THIS IS Morgane, Morgane, Morgane, MMSI 227000000",
      `My position is ${WRITTEN} at 14:03 UTC`,
      "We are unable to make way",
      "We are drifting",
      "I require a tow",
      "3 persons on board",
      "OVER",
    ],
  );
});

test("a mark from an old or a late fix has that fix's time, and its doubt", () => {
  assert.deepEqual(overboard(fix), [
    `MAN OVERBOARD in position ${WRITTEN} at 14:12 UTC`,
  ]);
  assert.deepEqual(overboard({ ...fix, fixAgeMs: 540_000 }), [
    `MAN OVERBOARD at 14:12 UTC, near our last known position ${WRITTEN} at 14:03 UTC, 9 min old, may be 1.7 km out`,
  ]);
  assert.deepEqual(overboard({ ...fix, lateMs: 1200_000 }), [
    `MAN OVERBOARD at 14:12 UTC, in approximate position ${WRITTEN} at 14:32 UTC, taken 20 min late, may be 3.7 km out`,
  ]);
});

test("a mark with no position falls back on the boat's, and an estimate follows the last known one", () => {
  assert.deepEqual(overboard({ lat: null, lon: null }), [
    "MAN OVERBOARD at 14:12 UTC",
    `My position is ${WRITTEN} at 14:03 UTC`,
  ]);
  const estimate = {
    lat: 48,
    lon: -5,
    at: "2027-01-06T14:20:00Z",
    radiusM: 183,
    setDeg: 90,
    driftMs: 0.1,
  };
  assert.equal(
    overboard(fix, { estimate })[1],
    "Estimated position 48° 00.000' N 005° 00.000' W at 14:20 UTC, within 180 m, drifting 090° at 0.2 kn",
  );
});
