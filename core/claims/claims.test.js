import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { COORD_FORMATS, formatLat, formatLon } from "../format/index.js";
import insurer from "../insurer/demo.json" with { type: "json" };
import { declarationDeadline } from "./deadline.js";
import { claimFromDraft, draftProblems } from "./draft.js";
import { nextStatuses } from "./rules.js";
import { parseCoordinate } from "../position/typedCoordinate.js";

const NOW = Date.parse("2027-01-06T12:00:00Z");
const draft = {
  id: "c1",
  policyId: "p1",
  occurredAt: "2027-01-05T16:00:00.000Z",
  type: "storm",
  lat: "48° 21.500' N",
  lon: "004° 47.250' W",
  description: "The mooring line parted in the gale.",
  thirdParty: false,
  thirdPartyInfo: "Typed, then answered no",
};
const faults = (changes) =>
  draftProblems({ ...draft, ...changes }, NOW).map(
    ({ field, keyword }) => `${field} ${keyword}`,
  );

test("a complete draft becomes a claim", () => {
  assert.deepEqual(faults({}), []);
  assert.deepEqual(faults({ lat: "", lon: " " }), []);
  const claim = claimFromDraft(draft);
  assert.equal(claim.lon, -4.7875);
  assert.equal(claim.thirdPartyInfo, null);
});

test("a description has 20 to 2000 characters, without its padding", () => {
  const of = (description) => faults({ description });
  assert.deepEqual(of("x".repeat(19).padEnd(30)), ["description minLength"]);
  assert.deepEqual(of("x".repeat(20)), []);
  assert.deepEqual(of("⛵🌊".repeat(1000)), []);
  assert.deepEqual(of("x".repeat(2001)), ["description maxLength"]);
});

test("an event is neither in the future nor over five years old", () => {
  const at = (occurredAt) => faults({ occurredAt });
  assert.deepEqual(at("2027-01-06T12:00:00Z"), []);
  assert.deepEqual(at("2027-01-06T12:00:01Z"), ["occurredAt future"]);
  assert.deepEqual(at("2022-01-06T12:00:00Z"), []);
  assert.deepEqual(at("2022-01-06T11:59:59Z"), ["occurredAt tooOld"]);
});

test("each missing or unreadable field is named", () => {
  assert.deepEqual(faults({ policyId: null, type: null }), [
    "policyId required",
    "type required",
  ]);
  assert.deepEqual(faults({ lat: "near Brest" }), ["lat type"]);
  assert.deepEqual(faults({ lon: "" }), ["lon pair"]);
});

test("a claim moves forward, and a closed one can be reopened", () => {
  assert.deepEqual(nextStatuses("received"), ["in_review", "closed"]);
  assert.deepEqual(nextStatuses("closed"), ["in_review"]);
});

test("coordinates are read as people type them", () => {
  for (const typed of ["-4,7875", "4 47.25 w", "O 4°47’15”", "−4 47,25"]) {
    assert.ok(Math.abs(parseCoordinate(typed, "lon") + 4.7875) < 1e-9, typed);
  }
  for (const typed of ["4 47.25", "4 61 W", "181", "4.5 30 W", "4 N", "-4 W"]) {
    assert.equal(parseCoordinate(typed, "lon"), NaN, typed);
  }
});

test("every coordinate that the app prints is read back", () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const options = fc.record({
    language: fc.constantFrom("en", "fr"),
    coordFormat: fc.constantFrom(...COORD_FORMATS),
  });
  const close = (a, b) => Math.abs(((a - b + 540) % 360) - 180) < 1e-4;
  fc.assert(
    fc.property(
      degrees(90),
      degrees(180),
      options,
      (lat, lon, format) =>
        close(parseCoordinate(formatLat(lat, format), "lat"), lat) &&
        close(parseCoordinate(formatLon(lon, format), "lon"), lon),
    ),
    { seed: 7 },
  );
});

test("the deadline skips weekends and public holidays, in the insurer's zone", () => {
  const last = (occurredAt, type) =>
    declarationDeadline({ occurredAt, type }, insurer, NOW).date;
  assert.equal(last("2027-01-06T12:00:00Z", "storm"), "2027-01-13");
  assert.equal(last("2027-01-08T12:00:00Z", "theft"), "2027-01-12");
  // Ascension Day is Thursday 6 May.
  assert.equal(last("2027-05-04T12:00:00Z", "theft"), "2027-05-07");
  // Already Tuesday in Paris.
  assert.equal(last("2027-01-04T23:30:00Z", "theft"), "2027-01-07");
});

test("the deadline has passed only once its day is over", () => {
  const theft = { occurredAt: "2027-01-04T12:00:00Z", type: "theft" };
  const passed = (now) =>
    declarationDeadline(theft, insurer, Date.parse(now)).passed;
  assert.equal(passed("2027-01-06T22:59:00Z"), false);
  assert.equal(passed("2027-01-06T23:00:00Z"), true);
});
