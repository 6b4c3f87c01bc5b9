import assert from "node:assert/strict";
import { test } from "node:test";
import { findProblems } from "../../validation.js";
import { textReference } from "../assistText.js";
import { callNoticeSchema, requestSchema } from "../schemas.js";
import * as changes from "./changes.js";
import * as exchange from "./exchange.js";
import { logOfEntries } from "./migrate.js";
import * as progress from "./progress.js";

const NOW = Date.parse("2027-01-06T14:03:22Z");
const iso = (ms) => new Date(ms).toISOString();
const fixAt = (ms, fields) => ({
  lat: 48.358333,
  lon: -4.7875,
  accuracyM: 5,
  timestamp: iso(ms),
  receivedAt: ms,
  ...fields,
});
const live = (ms, fields) => ({ fix: fixAt(ms, fields), ageMs: 0 });
const FORM = { reason: "towing", personsOnBoard: 3, note: "engine dead" };

const add = (log, id, kind, details) =>
  changes.addContact(
    log,
    { id, kind },
    {
      facts: kind === "request" ? FORM : {},
      ...live(NOW),
      now: NOW,
      ...details,
    },
  );
const requested = (details) => add(changes.EMPTY_LOG, "a", "request", details);
const stage = (log) => progress.stageOf(log.cases[0]);
const posted = (log) => exchange.postOf(exchange.nextOwed(log), NOW);
const view = (log, fields) => ({
  reference: "111 111",
  stage: "received",
  revision: 1,
  seq: log.cases[0].seq,
  messages: [],
  ...fields,
});
const answered = (log, fields) =>
  exchange.takeAnswer(log, log.cases[0], view(log, fields));
const pushed = (log, fields) =>
  exchange.takePush(log, { requestId: "a", ...view(log, fields) });

test("a call and a request are one case, whose posts the server's schemas accept", () => {
  const called = add(changes.EMPTY_LOG, "a", "call");
  assert.equal(posted(called).url, "/assistance/calls");
  assert.deepEqual(findProblems(callNoticeSchema, posted(called).data), []);
  let log = add(add(called, "b", "request"), "b", "request");
  assert.equal(log.cases[0].contacts.length, 2);
  for (let n = 0; n < 600; n += 1) {
    log = add(log, `call-${n}`, "call");
    log = changes.addMessage(log, { id: `${n}`, quick: "yes" }, NOW);
    log = changes.addText(log, live(NOW + n * 61_000), NOW);
  }
  const { url, data } = posted(log);
  assert.deepEqual([log.cases.length, url, data.id], [1, "/assistance", "a"]);
  assert.deepEqual(findProblems(requestSchema, data), []);
});

test("a wrong phone clock puts no false time in a post or a text", () => {
  const now = NOW + 5 * 3600_000;
  const log = changes.addText(requested({ now }), {}, now + 15_000);
  assert.equal(exchange.postOf(log.cases[0], now).data.createdAt, iso(NOW));
  assert.deepEqual(log.cases[0].texts, [
    "ASSIST towing 48.35833 -4.78750 2027-01-06T14:03:22Z POB 3 engine dead",
  ]);
});

test("a text takes a better fix or says OLD POS, and the desk hears of every text", () => {
  const later = NOW + 90_000;
  let log = changes.addText(requested(), { stale: true }, later);
  log = changes.addText(log, live(later, { lat: 48.36 }), later);
  const { texts } = posted(log).data;
  assert.match(texts[0], /14:03:22Z POB 3 OLD POS engine dead$/);
  assert.match(texts[1], /48.36000 -4.78750 2027-01-06T14:04:52Z POB 3 engine/);

  assert.equal(progress.knownReference(log.cases[0]), null);
  const [texted] = changes.answerText(log, true, later).cases;
  assert.equal(progress.knownReference(texted), textReference(texts[1]));
});

test("a cancellation is not called done until the desk has answered it", () => {
  const log = changes.cancelCase(changes.addText(requested(), {}, NOW), NOW);
  assert.equal(stage(log), "cancelling");
  assert.equal(changes.withoutFinished(log).cases.length, 1);
  const told = answered(log, { stage: "cancelled" });
  assert.equal(stage(told), "cancelled");
  assert.equal(changes.withoutFinished(told).cases.length, 0);
});

test("a new request does not hide behind an old case's progress", () => {
  const old = answered(requested(), { stage: "dispatched" });
  assert.equal(stage(add(old, "b", "call")), "dispatched");
  const again = add(old, "b", "request");
  assert.equal(stage(again), "unsent");
  assert.ok(progress.needsText(again.cases[0]));
  assert.equal(
    stage(pushed(again, { stage: "closed", revision: 2, seq: 1 })),
    "unsent",
  );
});

const DAY_MS = 24 * 3600_000;

test("tomorrow's call starts with tomorrow's facts, and no promise of help", () => {
  const tomorrow = { ...live(NOW + DAY_MS), now: NOW + DAY_MS, known: {} };
  const old = answered(requested(), { stage: "dispatched" });
  const log = add(changes.setFollowing(old, false), "b", "call", tomorrow);
  assert.deepEqual(log.cases.map(progress.stageOf), ["unsent", "lapsed"]);
  assert.deepEqual([log.cases[0].facts, log.cases[0].following], [{}, true]);

  const underTowAt = iso(NOW + DAY_MS - 3600_000);
  const longTow = answered(requested(), { stage: "under_tow", underTowAt });
  for (const unfinished of [longTow, requested()])
    assert.equal(add(unfinished, "b", "call", tomorrow).cases.length, 1);
});

test("a private call sends no position, and a desk that had the call is told when it stops", () => {
  const called = answered(add(changes.EMPTY_LOG, "a", "call"));
  const elsewhere = { ...live(NOW, { lat: 47 }), silent: true };
  const { data } = posted(
    add(changes.silenceCalls(called), "b", "call", elsewhere),
  );
  assert.deepEqual([data.following, data.lat], [false, 48.358333]);
});

test("after a restore the phone shows what the desk now sees, and resends what it lost", () => {
  let log = changes.addMessage(requested(), { id: "m", text: "Hello" }, NOW);
  const messages = [{ id: "m", from: "boat", text: "Hello", order: 1 }];
  log = answered(log, { stage: "passed", revision: 5, messages });
  assert.equal(exchange.takeReceipt(log, { revision: 5 }), log);

  log = answered(exchange.takeReceipt(log, { revision: 1 }));
  assert.equal(stage(log), "received");
  assert.deepEqual(
    posted(log).data.messages.map(({ id }) => id),
    ["m"],
  );
  assert.equal(exchange.nextOwed(answered(log, { messages })), undefined);
});

test("an answer that a push overtook undoes nothing", () => {
  const log = requested();
  const seen = pushed(log, { stage: "seen", revision: 2 });
  assert.equal(
    stage(exchange.takeAnswer(seen, log.cases[0], view(log))),
    "seen",
  );
});

test("a phone whose storage was wiped counts on from the desk's number", () => {
  assert.equal(posted(answered(requested(), { seq: 40 })).data.seq, 41);
});

test("a yes names the question that it answers, and the desk is told what arrived", () => {
  const messages = [{ id: "q", from: "desk", text: "Hurt?", order: 1 }];
  let log = pushed(answered(requested()), { revision: 2, messages });
  log = changes.addMessage(log, { id: "m", quick: "no" }, NOW);
  const { data } = posted(log);
  assert.deepEqual([data.messages[0].answers, data.received], ["q", ["q"]]);
});

test("stored calls and requests become cases, and only what was unfinished is sent", () => {
  const entry = (id, kind, minutesAgo, fields) => ({
    id,
    kind,
    madeAt: NOW - minutesAgo * 60_000,
    clockLeadMs: 0,
    status: "sent",
    message: {
      id,
      ...FORM,
      lat: 48,
      lon: -5,
      fixAt: iso(NOW),
      createdAt: iso(NOW),
    },
    ...fields,
  });
  const damaged = [];
  const log = logOfEntries(
    [
      entry("call", "call", 20, { deliveredAt: 1 }),
      entry("seen", "request", 30, { deliveredAt: 1, status: "acknowledged" }),
      { id: "no message" },
      entry("withdrawn", "request", 40, { deliveredAt: 1, withdrawnAt: 1 }),
      entry("closed", "request", 50, { deliveredAt: 1, closedAt: iso(NOW) }),
      entry("texted", "request", 800, { text: "sent", textedAt: 1 }),
    ],
    NOW,
    (error) => damaged.push(error),
  );
  assert.equal(damaged.length, 1);
  assert.deepEqual(
    log.cases.map((one) => [
      one.id,
      progress.stageOf(one),
      progress.isOwed(one),
    ]),
    [
      ["seen", "seen", true],
      ["call", "lapsed", false],
      ["withdrawn", "cancelling", true],
      ["closed", "closed", false],
      ["texted", "lapsed", false],
    ],
  );
  assert.deepEqual(log.cases[0].facts, FORM);
  assert.deepEqual(findProblems(requestSchema, posted(log).data), []);
});
