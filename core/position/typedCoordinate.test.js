import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { COORD_FORMATS, formatLat, formatLon } from "../format/index.js";
import {
  readCoordinate,
  readPosition,
  wholePositionIn,
} from "./typedCoordinate.js";

const shown = (reading) =>
  reading.cause ??
  Object.values(reading)
    .map((n) => n.toFixed(5))
    .join(" ");

function expectAll(read, cases) {
  for (const [expected, texts] of Object.entries(cases))
    for (const text of texts) assert.equal(shown(read(text)), expected, text);
}

test("a coordinate is read as sailors write it, or refused with its cause", () => {
  expectAll((text) => readCoordinate(text, "lat"), {
    48.35833: [
      ...["48°21',500 N", "48-21.5N", "48 21.5 Nord", "N 48° 21.500'"],
      ...[
        "48º21’30’’n",
        "48 21 30 north",
        "48,35833",
        "4821.5N",
        "48°21'500 N",
      ],
      ...["Lat. : 48 deg 21,5 min N", "48°,35833", "48\u00a021,5\u202fN"],
    ],
    "-48.35833": ["48 21.5 Sud", "-48 21.5"],
    noHemisphere: ["48 21.5"],
    brackets: ["(3.2065)", " (3,2065) "],
    twoSigns: ["-48.3 N"],
    wrongAxis: ["4 47.25 W"],
    overSixty: ["48 61 N"],
    outOfRange: ["90 01 N", "4821.5"],
    unreadable: [
      "48.5 21 N",
      "Brest",
      "48.21.500 N",
      '48° 30" N',
      "21.5' N",
      "1e1",
    ],
  });
  expectAll((text) => readCoordinate(text, "lon"), {
    "-4.78750": ["4° 47,25' Ouest", "–4.7875", "004 47.250 O", "00447.25W"],
    "4.78750": ["4,7875", "4 47 15 Est"],
  });
  assert.deepEqual(readCoordinate(" ", "lat"), { value: null });
});

test("a whole position is read in either order, and never guessed", () => {
  expectAll(readPosition, {
    "48.35833 -4.78750": [
      ...["48.35833, -4.7875", "48,35833 -4,7875", "48,35833;–4,7875"],
      ...["48.35833,-4.7875", "(48.35833, -4.7875)", "geo:48.35833,-4.7875"],
      ...["48°21',500 N - 004°47',250 W", "48-21.5N 004-47.25W"],
      ...["N48 21.5 W4 47.25", "4821.5N00447.25W", "4 47.25 W / 48 21.5 N"],
      ...["48 21.5 Nord\n4 47.25 Ouest", "lon -4.7875 lat 48.35833"],
      ...[`48°21'30"N 4°47'15"W`, "L = 48°21,5' N G = 004°47,25' W"],
    ],
    "48.50000 4.50000": ["48.5,4.5", "48,5 4,5", "48.5 4.5"],
    halfMissing: ["48 21.5 N", "48,5", "48 21.5", "(3.2065)", "(3,20)"],
    noHemisphere: ["48 21.5 N 4 47.25", "48.35 N 4.78", "48 21.5, 4 47.25"],
    ambiguous: ["48.3583 - 4.7875"],
    outOfRange: ["148.5, 4.5"],
    overSixty: ["48 21.5 N 4 77.25 W"],
    unreadable: ["off Brest", "1 ".repeat(500)],
  });
});

test("a position pasted into either field fills both, and a coordinate does not", () => {
  for (const axis of ["lat", "lon"]) {
    assert.deepEqual(wholePositionIn("48.3583, -4.7875", axis), {
      lat: 48.3583,
      lon: -4.7875,
    });
    for (const text of ["48,3583", "48 21.5", "48 2", "4 47,25 W", ""])
      assert.equal(wholePositionIn(text, axis), null, text);
  }
});

test("whatever the app shows is read back", () => {
  const degrees = (limit) =>
    fc.double({ min: -limit, max: limit, noNaN: true });
  const formats = fc.record({
    coordFormat: fc.constantFrom(...COORD_FORMATS),
    language: fc.constantFrom("en", "fr"),
  });
  const property = fc.property(
    degrees(90),
    degrees(179),
    formats,
    (lat, lon, format) => {
      const read = readPosition(
        `${formatLat(lat, format)} ${formatLon(lon, format)}`,
      );
      assert.ok(
        Math.abs(read.lat - lat) < 2e-4 && Math.abs(read.lon - lon) < 2e-4,
      );
    },
  );
  fc.assert(property, { seed: 43, numRuns: 300 });
});
