import assert from "node:assert/strict";
import { test } from "node:test";
import { cycleName, FIELDS, rangesFor, recentCycles } from "./gfs.js";
import { needsRecordings, recording } from "./testing/recordings.js";

const entries = (product) =>
  FIELDS.filter((field) => field.product === product).map(
    (field) => field.entry,
  );

test("a cycle is looked for from three and a half hours after its start", () => {
  const at = (time) => recentCycles(Date.parse(time)).map(cycleName);
  assert.deepEqual(at("2027-01-01T03:29:00Z"), [
    "2026123118",
    "2026123112",
    "2026123106",
    "2026123100",
  ]);
  assert.equal(at("2027-01-01T03:30:00Z")[0], "2027010100");
});

test("ranges match whole levels, join neighbours and leave the last one open", () => {
  const index = [
    "1:0:d=1:UGRD:10 mb:anl:",
    "2:50:d=1:UGRD:10 m:anl:",
    "3:70:d=1:VGRD:10 m:anl:",
    "4:95:d=1:TMP:2 m:anl:",
    "5:120:d=1:GUST:surface:anl:",
  ].join("\n");
  assert.deepEqual(
    rangesFor(index, ["GUST:surface", "UGRD:10 m", "VGRD:10 m"]),
    [
      { start: 50, end: 94 },
      { start: 120, end: undefined },
    ],
  );
  assert.throws(
    () => rangesFor("<html></html>", ["GUST:surface"]),
    /does not list GUST/,
  );
});

test("finds the fields in NOAA's recorded indexes", needsRecordings, () => {
  const ranges = (name, product) =>
    rangesFor(String(recording(`gfs/${name}.idx`)), entries(product));
  const starts = (name) => ranges(name, "atmos").map((range) => range.start);
  assert.deepEqual(starts("gfs-0p25-2023110400-f021"), [0, 6435708, 428651621]);
  assert.deepEqual(starts("gfs-0p25-2026072300-f000"), [0, 6448868, 421292528]);
  assert.deepEqual(ranges("gfswave-global-0p25-2026093000-f024", "wave"), [
    { start: 3085809, end: 3520678 },
  ]);
  assert.deepEqual(ranges("gfswave-atlocn-0p16-2023082318-f001", "wave"), [
    { start: 184546, end: 184546 + 28830 - 1 },
  ]);
});
