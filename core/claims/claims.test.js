import assert from "node:assert/strict";
import { test } from "node:test";
import insurer from "../insurer/demo.json" with { type: "json" };
import { declarationDeadline } from "./deadline.js";
import { claimFromDraft, draftProblems } from "./draft.js";
import { nextStatuses } from "./rules.js";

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
  assert.deepEqual(faults({ lat: "near Brest" }), ["lat unreadable"]);
  assert.deepEqual(faults({ lon: "" }), ["lon pair"]);
});

test("a claim moves forward, and a closed one can be reopened", () => {
  assert.deepEqual(nextStatuses("received"), ["in_review", "closed"]);
  assert.deepEqual(nextStatuses("closed"), ["in_review"]);
});

test("a whole position may stand in either field", () => {
  const { lat, lon } = claimFromDraft({
    ...draft,
    lat: "",
    lon: "48.3583, -4.7875",
  });
  assert.deepEqual([lat, lon], [48.3583, -4.7875]);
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
