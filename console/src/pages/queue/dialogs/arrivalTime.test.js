import assert from "node:assert/strict";
import { test } from "node:test";

import { readArrival } from "./arrivalTime.js";

const at = (hours, minutes) => new Date(2027, 7, 7, hours, minutes).getTime();

test("an arrival is read as a wait or as a time of day", () => {
  for (const [typed, now, minutes] of [
    ["45", at(15, 0), 45],
    [" 45 min ", at(15, 0), 45],
    ["1h30", at(15, 0), 90],
    ["2 h", at(15, 0), 120],
    ["15:40", at(15, 0), 40],
    ["15 h 40", at(15, 0), 40],
    ["00:20", at(23, 50), 30],
  ]) {
    assert.equal(readArrival(typed, now) - now, minutes * 60_000, typed);
  }
});

test("what is past, impossible or not a time is refused", () => {
  for (const typed of [
    "",
    "0",
    "-5",
    "soon",
    "14:55",
    "25:00",
    "15:70",
    "1540",
  ])
    assert.equal(readArrival(typed, at(15, 0)), null, typed);
});
