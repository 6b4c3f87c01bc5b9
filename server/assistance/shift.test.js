import assert from "node:assert/strict";
import { test } from "node:test";

import { eventually } from "../testing/eventually.js";
import { aRequest, secondsAgo, startDesk } from "./testing.js";

const ids = (rows) => rows.map(({ id }) => id);

test("the queue runs danger, unseen, in hand, each by the longest wait, page after page", async (t) => {
  const { open, mark, asOperator, queue } = await startDesk(t);
  const waits = {
    short: 10,
    long: 500,
    taken: 900,
    pain: 5,
    treated: 800,
    closed: 999,
  };
  for (const [id, seconds] of Object.entries(waits))
    await open({
      id,
      createdAt: secondsAgo(seconds),
      reason: ["pain", "treated"].includes(id) ? "medical" : "towing",
    });
  for (const id of ["taken", "treated"]) await mark(id, "acknowledged");
  await mark("closed", "closed");

  const listed = [];
  for (let cursor = ""; cursor !== null;) {
    const { body } = await asOperator("GET", `?limit=2&cursor=${cursor}`);
    listed.push(...body.items);
    cursor = body.next;
  }
  assert.deepEqual(ids(listed), ["pain", "treated", "long", "short", "taken"]);
  assert.deepEqual(
    listed.map(({ order }) => order),
    listed.map(({ order }) => order).sort(),
  );
  assert.deepEqual(ids(await queue("?view=closed")), ["closed"]);
  assert.deepEqual(ids(await queue("?owner=me")), ["treated", "taken"]);
  assert.deepEqual(ids(await queue("?owner=none")), ["pain", "long", "short"]);
});

test("a medical need stays a danger whatever the boat says next, until an operator corrects it", async (t) => {
  const { send, asOperator, entry } = await startDesk(t);
  const { id } = await send({ reason: "medical", note: "chest pain" });
  await send({ reason: "towing" });
  const { dangers, contacts } = await entry(id);
  assert.deepEqual([dangers, contacts[0].note], [["medical"], "chest pain"]);
  assert.deepEqual(
    (await asOperator("PATCH", `/${id}/facts`, { reason: "towing" })).body
      .dangers,
    [],
  );
});

test("a case is taken over or handed on, and rings for whoever gets it", async (t) => {
  const { send, mark, asOperator, call, operator, signInOperator } =
    await startDesk(t);
  const night = await signInOperator("night@example.com");
  const { id } = await send();
  const handTo = async (owner, as) =>
    (await asOperator("PUT", `/${id}/owner`, { owner }, as)).body;
  await mark(id, "acknowledged");
  assert.equal(
    (await mark(id, "acknowledged", night)).body.owner,
    "operator@example.com",
  );

  assert.deepEqual((await handTo("night@example.com")).alerts, ["handed"]);
  assert.deepEqual((await mark(id, "acknowledged", night)).body.alerts, []);
  const back = await handTo("operator@example.com");
  assert.deepEqual([back.owner, back.alerts], ["operator@example.com", []]);
  assert.equal((await handTo("stranger@example.com")).field, "owner");
  assert.equal(
    (await call("GET", "/operator/colleagues", { as: operator })).body.items
      .length,
    2,
  );
});

test("a case by hand joins the caller's own, and nothing of either is lost", async (t) => {
  const {
    send,
    asOperator,
    asPhone,
    queue,
    entry,
    liveEvents,
    pushesFor,
    phone,
  } = await startDesk(t);
  const typed = {
    id: "typed",
    callerName: "Mme Test",
    personsOnBoard: 5,
    callbackNumber: "06 39 98 00 01",
  };
  const answers = [
    await asOperator("POST", "", typed),
    await asOperator("POST", "", typed),
  ];
  assert.deepEqual(
    answers.map(({ status, body }) => [status, body.stage, body.alerts]),
    [
      [201, "seen", []],
      [200, "seen", []],
    ],
  );
  await asOperator("POST", "/typed/dispatch", {
    provider: "A tug",
    etaAt: secondsAgo(-600),
  });
  await send({ id: "app", callbackNumber: "+33639980001" });
  await asOperator("POST", "/app/notes", { note: "Same boat?" });
  assert.deepEqual(ids((await entry("typed")).siblings), ["app"]);

  const events = liveEvents();
  for (let tries = 0; tries < 2; tries++)
    assert.equal(
      (await asOperator("POST", "/typed/join", { otherId: "app" })).status,
      200,
    );
  assert.deepEqual(ids(await queue()), ["typed"]);
  const joined = await entry("app");
  assert.deepEqual(
    [joined.personsOnBoard, joined.note, joined.position.lat, joined.alerts],
    [5, "engine dead", 48.35833, ["new"]],
  );
  assert.match(
    JSON.stringify(joined.history),
    /Same boat.*"personsOnBoard":\{"from":3,"to":5\}/,
  );
  const [push] = await pushesFor({ installationId: phone.id });
  assert.deepEqual(
    [push.requestId, push.stage, push.reference],
    ["app", "dispatched", joined.reference],
  );
  assert.equal((await asPhone("POST", "/app/cancel")).body.stage, "cancelled");
  await eventually(() =>
    events.some(
      ({ type, id, into }) =>
        type === "case.merged" && id === "app" && into === "typed",
    ),
  );
  assert.equal(
    (await asOperator("POST", "/typed/join", { otherId: "typed" })).body.field,
    "otherId",
  );
});

test("one phone's flood is one case, and its neighbour is heard", async (t) => {
  const { asPhone, open, queue, entry } = await startDesk(t, {
    env: { RATE_LIMIT_PER_MINUTE: "20" },
  });
  const answers = await Promise.all(
    Array.from({ length: 300 }, (_, n) =>
      asPhone("POST", "", aRequest({ note: `${n}` })),
    ),
  );
  assert.equal(answers.filter(({ status }) => status === 429).length, 280);
  await open({ id: "neighbour" });

  const [flood, neighbour, ...others] = await queue();
  assert.deepEqual([neighbour.id, others], ["neighbour", []]);
  assert.equal((await entry(flood.id)).contacts.length, 20);
});

test("a flood of cases buries no other, is closed together, and that can be undone", async (t) => {
  const { call, open, asOperator, paste, queue } = await startDesk(t);
  for (let n = 0; n < 40; n++)
    await call("POST", "/assistance", {
      body: aRequest({ callbackNumber: `06399800${10 + n}` }),
    });
  await open({ id: "real" });
  const [first, { source }] = await queue();
  assert.equal(first.id, "real");

  const flood = await queue(`?source=${source}`);
  assert.deepEqual([flood.length, flood.every((row) => row.flood)], [40, true]);
  await paste(
    `ASSIST medical ? ? ${secondsAgo(0)} POB 2`,
    flood[0].callbackNumber,
  );
  const cases = flood.map(({ id, revision }) => ({ id, revision }));
  const { body: closed } = await asOperator("POST", "/close", {
    cases,
    outcome: "false_alarm",
  });
  assert.deepEqual(ids(await queue()), [flood[0].id, "real"]);

  await asOperator("POST", "/reopen", closed);
  const back = await queue(`?source=${source}`);
  assert.deepEqual(ids(back), ids(flood));
  assert.ok(
    back.every(
      ({ status, owner, outcome }) => status === "sent" && !owner && !outcome,
    ),
  );
});

test("an address is limited however it names itself, and holds up no other", async (t) => {
  const { call, newInstallation } = await startDesk(t, {
    env: { RATE_LIMIT_PER_MINUTE: "2" },
  });
  const post = async (remoteAddress, forwardedFor, as) =>
    (
      await call("POST", "/assistance", {
        as,
        body: aRequest(),
        remoteAddress,
        headers: forwardedFor && { "x-forwarded-for": forwardedFor },
      })
    ).status;
  const taken = async (send) =>
    (await Promise.all(Array.from({ length: 30 }, (_, n) => send(n)))).filter(
      (status) => status === 201,
    ).length;

  // A client that is no proxy cannot choose its address, directly or through one.
  assert.equal(await taken((n) => post("192.0.2.1", `198.51.100.${n}`)), 2);
  assert.equal(
    await taken((n) => post("127.0.0.1", `198.51.100.${n}, 192.0.2.3`)),
    2,
  );
  assert.equal(
    await taken(() => post("192.0.2.2", undefined, newInstallation())),
    20,
  );
  assert.equal(await post("127.0.0.1", "192.0.2.4"), 201);
});

test("a case shows the caller's address and what the register holds", async (t) => {
  const { call, signIn, entry } = await startDesk(t);
  const as = await signIn("skipper@example.com");
  await call("POST", "/policies/link", {
    as,
    body: { policyNumber: "DEMO-0001", boatName: "Morgane" },
  });
  await call("POST", "/assistance", {
    as,
    body: aRequest({ id: "customer", boat: { name: "Morgane" } }),
  });
  await call("POST", "/assistance", {
    body: aRequest({ id: "stranger", boat: { name: "morgane" } }),
  });
  const shown = async (id) => {
    const { email, cover } = await entry(id);
    return [email, cover[0].policyNumber, cover[0].certainty];
  };
  assert.deepEqual(await shown("customer"), [
    "skipper@example.com",
    "DEMO-0001",
    "sure",
  ]);
  assert.deepEqual(await shown("stranger"), [null, "DEMO-0001", "possible"]);
});

test("joining two cases keeps in the history the position that gave way", async (t) => {
  const { open, asOperator, entry } = await startDesk(t);
  await open({ id: "later", lat: 47.2, lon: -3 });
  await open({ id: "earlier", lat: 47.1, lon: -3, createdAt: secondsAgo(60) });
  await asOperator("POST", "/later/join", { otherId: "earlier" });
  assert.deepEqual((await entry("later")).history.at(-1).detail.changes, {
    position: { from: { lat: 47.1, lon: -3 }, to: { lat: 47.2, lon: -3 } },
  });
});
