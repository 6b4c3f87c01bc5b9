import assert from "node:assert/strict";
import { test } from "node:test";

import { shortReference } from "#core/assistance/reference.js";

import { aRequest, secondsAgo, startDesk } from "./testing.js";

const inAnHour = () => secondsAgo(-3600);

/** A desk, and a phone whose case began with the call "first". `post` changes that case and sends all of it. */
async function start(t) {
  const desk = await startDesk(t);
  const { lat, lon, createdAt } = aRequest();
  const held = {
    id: "first",
    seq: 0,
    lat,
    lon,
    createdAt,
    personsOnBoard: 4,
    contacts: [{ id: "first", kind: "call", createdAt }],
  };
  const again = async (body) =>
    (await desk.asPhone("POST", body.reason ? "" : "/calls", body)).body;
  const post = (changes) =>
    again(Object.assign(held, { seq: held.seq + 1 }, changes));
  const contact = (id, kind, changes) =>
    post({
      ...changes,
      contacts: [...held.contacts, { id, kind, createdAt: secondsAgo(0) }],
    });
  await post();
  return { ...desk, held, again, post, contact };
}

test("a call and then a request are one case, which alerts the desk again", async (t) => {
  const { contact, mark, queue, entry } = await start(t);
  await mark("first", "acknowledged");
  const view = await contact("second", "request", { reason: "towing" });

  assert.deepEqual(
    [view.reference, view.stage],
    [shortReference("first"), "received"],
  );
  const [row, ...others] = await queue();
  assert.deepEqual(
    [row.id, row.kind, row.reason, row.status, others],
    ["first", "request", "towing", "sent", []],
  );
  assert.equal((await mark("second", "acknowledged")).body.id, "first");
  const { alerts, contacts } = await entry("second");
  assert.deepEqual(
    [alerts, contacts.map(({ kind }) => kind)],
    [[], ["call", "request"]],
  );
});

test("a phone that knows nothing of cases still has one, until it cancels", async (t) => {
  const { send, asPhone, queue } = await startDesk(t);
  await send({ id: "written" });
  await send({ id: "called", personsOnBoard: 5 }, "/calls");
  const [row, ...others] = await queue(`?q=${shortReference("called")}`);
  assert.deepEqual(
    [row.id, row.note, row.personsOnBoard, others],
    ["written", "engine dead", 5, []],
  );

  await asPhone("POST", "/called/cancel");
  await send({ id: "new-trouble" });
  assert.deepEqual(
    (await queue()).map(({ id, stage }) => [id, stage]),
    [
      ["written", "cancelled"],
      ["new-trouble", "received"],
    ],
  );
});

test("facts follow, a late post undoes nothing, and a correction stands", async (t) => {
  const { held, post, again, mark, asOperator, entry } = await start(t);
  const early = { ...held };
  await mark("first", "acknowledged");
  await post({
    personsOnBoard: 6,
    boat: { name: "Morgan" },
    callbackNumber: "06 39 98 00 01",
  });
  await again(early);
  const told = await entry("first");
  assert.deepEqual(
    [told.personsOnBoard, told.alerts, told.status],
    [6, ["facts"], "acknowledged"],
  );

  await asOperator("PATCH", "/first/facts", {
    boat: { name: "Morgane" },
    position: { lat: 47.5, lon: -3 },
  });
  await post({ callbackNumber: null });
  const { boat, callbackNumber, position, history } = await entry("first");
  assert.deepEqual(
    [boat, callbackNumber, position.lat],
    [{ name: "Morgane" }, null, 47.5],
  );
  assert.deepEqual(history.at(-2).detail.changes, {
    "boat.name": { from: "Morgan", to: "Morgane" },
    position: {
      from: { lat: held.lat, lon: held.lon },
      to: { lat: 47.5, lon: -3 },
    },
  });
});

test("messages go both ways, once and in order, and say whether they arrived", async (t) => {
  const { post, asOperator, entry, pushesFor, phone } = await start(t);
  const write = () =>
    asOperator("POST", "/first/messages", {
      id: "question",
      text: "Anyone hurt?",
    });
  await Promise.all([write(), write()]);
  const pushes = await pushesFor({ installationId: phone.id });
  assert.deepEqual(
    pushes.map(({ stage, messages }) => [stage, messages[0].text]),
    [["seen", "Anyone hurt?"]],
  );
  const {
    messages: [sent],
    history,
  } = await entry("first");
  assert.deepEqual(
    [sent.by, sent.deliveredAt, history.map(({ action }) => action)],
    ["operator@example.com", undefined, ["assistance.acknowledged"]],
  );

  const messages = [
    { id: "z", quick: "no", answers: "question" },
    { id: "a", text: "Only cold" },
  ];
  await post({ messages, received: ["question"] });
  const view = await post();
  assert.deepEqual(
    view.messages.map(({ id }) => id),
    ["question", "z", "a"],
  );
  assert.doesNotMatch(JSON.stringify([view, pushes]), /example\.com/);
  const detail = await entry("first");
  assert.deepEqual(
    [detail.alerts, detail.messages[1].answers],
    [["reply"], "question"],
  );
  assert.ok(detail.messages[0].deliveredAt);
});

test("the boater is told each stage, also when help is called off", async (t) => {
  const { asOperator, mark, pushesFor, phone } = await start(t);
  const help = { provider: "Remorquage du Ponant", etaAt: inAnHour() };
  await asOperator("POST", "/first/dispatch", help);
  await asOperator("POST", "/first/dispatch", help);
  await asOperator("DELETE", "/first/dispatch");
  await asOperator("POST", "/first/dispatch", help);
  await mark("first", "under_tow");
  await mark("first", "closed");

  const pushes = await pushesFor({ installationId: phone.id });
  assert.deepEqual(
    pushes.map(({ stage }) => stage),
    ["dispatched", "seen", "dispatched", "under_tow", "closed"],
  );
  assert.deepEqual({ ...pushes[0].dispatch, at: null }, { ...help, at: null });
  assert.equal(
    (await asOperator("POST", "/first/messages", { id: "late", text: "Hello" }))
      .body.code,
    "closed",
  );
});

test("the desk keeps the name of a provider that the boater is not told", async (t) => {
  const { post, asOperator, entry, pushesFor, phone } = await start(t);
  const help = { provider: "A towing company", etaAt: inAnHour() };
  const send = (deskName) =>
    asOperator("POST", "/first/dispatch", { ...help, deskName });
  await send("Secret Tug");
  await send("Secret Launch");
  const { dispatch, history } = await entry("first");
  assert.deepEqual(
    [dispatch.deskName, history.at(-1).detail.deskName],
    ["Secret Launch", "Secret Launch"],
  );
  const told = [await post(), await pushesFor({ installationId: phone.id })];
  assert.equal(told[0].dispatch.provider, "A towing company");
  assert.doesNotMatch(JSON.stringify(told), /Secret/);

  await send();
  assert.equal((await entry("first")).dispatch.deskName, undefined);
});

test("something new reopens a closed case with nothing promised, and a repeat does not", async (t) => {
  const { post, asOperator, mark, entry } = await start(t);
  await asOperator("POST", "/first/dispatch", {
    provider: "A tug",
    etaAt: inAnHour(),
  });
  await mark("first", "closed");
  assert.equal((await post()).stage, "closed");

  const view = await post({ messages: [{ id: "again", quick: "worse" }] });
  assert.deepEqual([view.stage, view.dispatch], ["received", undefined]);
  const { alerts, dangers, owner } = await entry("first");
  assert.deepEqual(
    [alerts, dangers, owner],
    [["reopened", "worse"], ["worse"], null],
  );
});

test("a call keeps today's promise of help, and not yesterday's", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const { contact, asOperator } = await start(t);
  await asOperator("POST", "/first/dispatch", {
    provider: "A tug",
    etaAt: inAnHour(),
  });
  assert.equal((await contact("soon", "call")).stage, "dispatched");
  t.mock.timers.tick(24 * 3600_000);
  assert.equal((await contact("tomorrow", "call")).stage, "received");
});

test("the cancellation of an earlier trouble, coming late, leaves the new one alone", async (t) => {
  const { held, again, queue } = await start(t);
  await again(aRequest({ id: "next", seq: 5 }));
  await again({ ...held, seq: 4, cancelled: true });
  assert.deepEqual(
    (await queue()).map(({ stage, note }) => [stage, note]),
    [["received", "engine dead"]],
  );
});

test("a phone's post gives a restored server back its whole side of the case", async (t) => {
  const { db, held, post, again, contact, mark, entry } = await start(t);
  await contact("second", "request", { reason: "towing" });
  await mark("first", "passed_to_rescue");
  await post({ messages: [{ id: "said", text: "Two children aboard" }] });
  await db.deleteFrom("cases").execute();

  assert.equal((await again(held)).stage, "received");
  const { id, reason, messages } = await entry("second");
  assert.deepEqual([id, reason, messages.length], ["first", "towing", 1]);
});

test("no phone can add to, or read, another's case by listing its id", async (t) => {
  const { call, held, newInstallation, entry } = await start(t);
  const before = await entry("first");
  const as = newInstallation();
  const posing = await call("POST", "/assistance/calls", {
    as,
    body: { ...held, seq: 99, cancelled: true },
  });
  assert.deepEqual(posing.body, { id: "first", status: "sent" });
  const listing = await call("POST", "/assistance", {
    as,
    body: aRequest({ id: "other", contacts: held.contacts }),
  });
  assert.equal(listing.body.caseId, "other");
  assert.deepEqual(await entry("first"), before);
});

test("an action clears only what the operator could have seen", async (t) => {
  const { post, asOperator, entry } = await start(t);
  const { revision } = await entry("first");
  await post({ messages: [{ id: "unread", quick: "worse" }] });

  const closing = await asOperator("PATCH", "/first", {
    status: "closed",
    revision,
  });
  assert.deepEqual([closing.status, closing.body.code], [409, "changed"]);
  const { body } = await asOperator("PATCH", "/first", {
    status: "acknowledged",
    revision,
  });
  assert.deepEqual([body.status, body.alerts], ["acknowledged", ["worse"]]);
});

test("a thread has an end, and what is past it does not hold up a cancellation", async (t) => {
  const { post } = await start(t);
  for (let posts = 0; posts < 11; posts++)
    await post({
      messages: Array.from({ length: 50 }, (_, n) => ({
        id: `${posts}.${n}`,
        quick: "yes",
      })),
    });
  const { messages, stage } = await post({ cancelled: true });
  assert.deepEqual([messages.length, stage], [500, "cancelled"]);
});

test("a note that is sent again is stored once", async (t) => {
  const { asOperator, entry } = await start(t);
  for (const id of ["one", "one", "two"])
    await asOperator("POST", "/first/notes", { id, note: "No answer" });
  assert.equal((await entry("first")).history.length, 2);
});

test("a closing that is sent again stores its note once", async (t) => {
  const { asOperator, entry } = await start(t);
  for (const note of ["Safe in port", "Safe in port", "Invoice to come"])
    await asOperator("PATCH", "/first", { status: "closed", note });
  assert.deepEqual(
    (await entry("first")).history.map(({ detail }) => detail.note),
    ["Safe in port", "Invoice to come"],
  );
});

test("a call on the next day does not pass off yesterday's trouble as today's", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const { send, mark, entry } = await startDesk(t);
  await send({ id: "old", situation: "anchored", createdAt: secondsAgo(600) });
  await mark("old", "acknowledged");
  t.mock.timers.tick(24 * 3600_000);
  await send({ id: "new" }, "/calls");

  const { reason, note, situation, late, history } = await entry("new");
  assert.deepEqual([reason, note, situation, late], [null, "", null, false]);
  assert.match(JSON.stringify(history), /engine dead/);
});

test("the same trouble on the next day keeps its reason", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const { contact, mark, entry } = await start(t);
  await contact("today", "request", { reason: "towing" });
  await mark("first", "acknowledged");
  t.mock.timers.tick(24 * 3600_000);
  await contact("tomorrow", "request");
  assert.equal((await entry("first")).reason, "towing");
});

test("a boat that keeps writing does not put off the time when every console rings", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const { post, mark, entry } = await start(t);
  await mark("first", "acknowledged");
  for (const id of ["one", "two"]) {
    t.mock.timers.tick(50_000);
    await post({ messages: [{ id, quick: "worse" }] });
  }
  assert.equal((await entry("first")).alertedAt, secondsAgo(50));
});

test("words after a cancellation, and a cancellation taken back, alert the desk", async (t) => {
  const { post, mark, entry } = await start(t);
  await post({ cancelled: true });
  for (const change of [
    { messages: [{ id: "wait", text: "The engine has stopped again" }] },
    { cancelled: false },
  ]) {
    await mark("first", "acknowledged");
    await post(change);
    assert.equal((await entry("first")).alerts.length, 1);
  }
});
