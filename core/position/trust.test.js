import assert from "node:assert/strict";
import { test } from "node:test";

import { trustOf, trustOfMark, trustOfReport } from "./trust.js";
import { trustWords } from "./trustWords.js";

const FIX = { lat: 48.3, lon: -4.9, accuracyM: 5, speedMs: 3.087 };
const MINUTE = 60_000;
const caution = (trust, language) => trustWords(trust, { language }).caution;

test("a live, precise fix is sure, and carries only the receiver's error", () => {
  const trust = trustOf(FIX, { ageMs: 10_000 });
  assert.equal(trust.sure, true);
  assert.deepEqual(trustWords(trust), {
    title: "Position",
    doubt: null,
    caution: null,
    error: "±5 m",
  });
});

test("nine minutes without GPS at 6 kn is 1.7 km of doubt", () => {
  const trust = trustOf(FIX, { ageMs: 9 * MINUTE });
  assert.deepEqual(trustWords(trust), {
    title: "Last known position",
    doubt: "9 min old, may be 1.7 km out",
    caution: "Last known position, 9 min old, may be 1.7 km out",
    error: "±1.7 km",
  });
  assert.equal(
    caution(trust, "fr"),
    "Dernière position connue, il y a 9 min, à 1,7 km près",
  );
});

test("a rough, a late, a simulated and a missing position each say so", () => {
  assert.equal(
    caution(trustOf({ ...FIX, accuracyM: 3000 })),
    "Approximate position, may be 3.0 km out",
  );
  assert.equal(
    caution(trustOfMark({ ...FIX, lateMs: 20 * MINUTE, errorM: 3709 })),
    "Approximate position, taken 20 min late, may be 3.7 km out",
  );
  const simulated = trustWords(trustOf({ ...FIX, simulated: true }));
  assert.equal(simulated.caution, "Simulated position");
  assert.equal(simulated.doubt, "simulated");
  for (const missing of [null, { lat: null, lon: null }])
    assert.equal(caution(trustOfMark(missing)), "No position");
});

test("after an hour a position keeps its age, but no figure is put on its error", () => {
  const words = trustWords(trustOf(FIX, { ageMs: 65 * MINUTE }));
  assert.equal(words.doubt, "65 min old, may be far out");
  assert.equal(words.error, "—");
});

test("a report to the desk is old after two minutes, and may be unrated", () => {
  const report = { lat: 48.3, lon: -4.9, accuracyM: null, speedMs: null };
  assert.equal(trustOfReport(report, 2 * MINUTE).sure, true);
  assert.equal(trustWords(trustOfReport(report, 0)).error, "—");
  assert.equal(
    trustWords(trustOfReport(report, 5 * MINUTE)).doubt,
    "5 min old, may be 900 m out",
  );
});
