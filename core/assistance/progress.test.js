import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { findProblems } from "../validation.js";
import { assistHeading, parseAssistText } from "./assistText.js";
import {
  newEntry,
  postedBody,
  textOf,
  withStatus,
  withTextSent,
  withUsablePosition,
} from "./entry.js";
import {
  isOpen,
  jobFor,
  msUntilText,
  progressOf,
  shouldCall,
  trimLog,
} from "./progress.js";
import { requestSchema } from "./schemas.js";

const SEEDED = { seed: 4, numRuns: 200 };
const NOW = Date.parse("2027-01-06T14:03:22Z");
const iso = (ms) => new Date(ms).toISOString();
const fixAt = (ms, lat = 48.358333) => ({
  lat,
  lon: -4.7875,
  accuracyM: 5,
  speedMs: null,
  courseDeg: null,
  timestamp: iso(ms),
});
const anEntry = (changes) =>
  newEntry({
    id: "a",
    kind: "request",
    facts: { reason: "towing", personsOnBoard: 3, note: "engine dead" },
    position: { fix: fixAt(NOW), ageMs: 0 },
    now: NOW,
    ...changes,
  });
const received = (entry) => withStatus(entry, { status: "sent" }, NOW);

test("whatever the phone's clock, the text has the fix's time and true age, and matches the post", () => {
  const errorMs = fc.integer({ min: -4e10, max: 4e10 });
  const seconds = fc.integer({ min: 0, max: 100 }).map((s) => s * 1000);
  fc.assert(
    fc.property(errorMs, seconds, seconds, (error, ageMs, laterMs) => {
      const position = { fix: fixAt(NOW - ageMs), ageMs };
      const entry = anEntry({ position, now: NOW + error });
      const body = postedBody(entry, NOW + error + laterMs);
      const text = parseAssistText(textOf(entry, NOW + error + laterMs));

      assert.deepEqual(findProblems(requestSchema, body), []);
      assert.equal(body.createdAt, iso(NOW));
      assert.equal(body.sentAt, iso(NOW + laterMs));
      assert.equal(text.oldPosition, ageMs + laterMs > 60_000);
      assert.equal(assistHeading(text), assistHeading(body));
    }),
    SEEDED,
  );
});

test("a text takes the live fix only when the request's own is missing or old", () => {
  const live = (ms) => ({ fix: fixAt(NOW + ms, 49), stale: false });
  const latitude = (entry, position) =>
    withUsablePosition(entry, position).message.lat;
  const unplaced = anEntry({ position: { fix: null } });

  assert.equal(latitude(anEntry(), live(60_000)), 48.358333);
  assert.equal(latitude(anEntry(), live(61_000)), 49);
  assert.equal(latitude(unplaced, live(1000)), 49);
  assert.equal(latitude(unplaced, { ...live(1000), stale: true }), null);
});

test("a text never carries a coarse position when a better one is at hand", () => {
  const fix = (ms, lat, accuracyM) => ({
    ...fixAt(NOW + ms, lat),
    accuracyM,
    receivedAt: ms,
  });
  const texted = (own, position) =>
    withUsablePosition(anEntry({ position: { fix: own, ageMs: 0 } }), position)
      .message.lat;
  const coarse = fix(0, 48, 2500);

  assert.equal(texted(coarse, { fix: fix(15_000, 49, 5) }), 49);
  assert.equal(texted(coarse, { fix: fix(15_000, 49, 2000) }), 48);
  assert.equal(
    texted(coarse, { fix: coarse, goodFix: fix(-20_000, 47, 5) }),
    47,
  );
  assert.equal(texted(fix(0, 48, 5), { fix: fix(70_000, 49, 2500) }), 48);
  assert.equal(texted(fix(0, 48, 5), { fix: fix(3600_000, 49, 2500) }), 49);
});

test("statuses give the same result in any order, however often repeated", () => {
  const seen = { status: "acknowledged", acknowledgedAt: iso(NOW + 1000) };
  const passed = { ...seen, passedToRescueAt: iso(NOW + 2000) };
  const closed = { ...passed, closedAt: iso(NOW + 3000) };
  const answers = [{ status: "sent" }, seen, passed, closed];
  const order = fc.array(fc.nat(3), { minLength: 1 });
  fc.assert(
    fc.property(order, (indexes) => {
      const entry = indexes.reduce(
        (soFar, index) => withStatus(soFar, answers[index], NOW),
        anEntry(),
      );
      assert.equal(
        progressOf(entry, NOW).stage,
        ["received", "seen", "passed", "closed"][Math.max(...indexes)],
      );
    }),
    SEEDED,
  );
});

test("a request is retried however late, unless it went by SMS", () => {
  const texted = withTextSent(anEntry(), NOW);

  assert.equal(jobFor(anEntry(), NOW + 30 * 86400_000), "deliver");
  assert.equal(jobFor({ ...anEntry(), text: "opened" }, NOW), "deliver");
  assert.equal(jobFor(texted, NOW), null);
  assert.deepEqual([texted.status, texted.channel], ["sent", "sms"]);
  assert.equal(isOpen(texted, NOW + 13 * 3600_000), false);
  assert.equal(withTextSent(received(anEntry()), NOW).channel, "server");
});

test("a call's notice is dropped after 3 minutes, and its position follows for 15", () => {
  const call = anEntry({ kind: "call", facts: {} });

  assert.equal(jobFor(call, NOW + 180_000), "deliver");
  assert.equal(jobFor(call, NOW + 180_001), null);
  assert.equal(jobFor(received(call), NOW + 900_000), "follow");
  assert.equal(jobFor(received(call), NOW + 900_001), null);
  assert.equal(jobFor({ ...received(call), silent: true }, NOW), null);
});

test("a clock set back does not put off the SMS or the advice to call", () => {
  assert.equal(msUntilText(anEntry(), NOW - 3600_000), 0);
  assert.equal(shouldCall(received(anEntry()), NOW - 3600_000), true);
});

test("the log keeps 100 entries, and any older one that is not over", () => {
  const closed = { ...received(anEntry()), closedAt: iso(NOW) };
  const waiting = anEntry({ id: "waiting" });
  const kept = trimLog([...Array(150).fill(closed), waiting], NOW);

  assert.equal(kept.length, 101);
  assert.equal(kept.at(-1), waiting);
});
