import assert from "node:assert/strict";
import { test } from "node:test";

import { shortReference } from "#core/assistance/reference.js";

import { startDesk } from "./testing.js";

const ids = (entries) => entries.map(({ id }) => id);

test("every route of the desk is for operators only", async (t) => {
  const { app, call, signIn, send, phone } = await startDesk(t);
  const { id } = await send();
  const boater = await signIn();
  const routes = app.routes.filter(({ url }) =>
    url.startsWith("/operator/assistance"),
  );
  assert.ok(routes.length >= 5);
  for (const { method, url } of routes) {
    for (const [as, refusal] of [
      [[], 401],
      [phone, 401],
      [boater, 403],
    ]) {
      assert.equal(
        (await call(method, url.replace(":id", id), { as })).status,
        refusal,
        url,
      );
    }
  }
});

test("two operators cannot both take one, and the phone hears once", async (t) => {
  const {
    send,
    mark,
    signInOperator,
    operator,
    entry,
    pushesFor,
    phone,
    asPhone,
  } = await startDesk(t);
  const { id } = await send();
  const rivals = [operator, await signInOperator("second@example.com")];
  const answers = await Promise.all(
    rivals.map((as) => mark(id, "acknowledged", as)),
  );

  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  const winner = rivals[answers.findIndex(({ status }) => status === 200)];
  assert.ok(
    answers.every(({ body }) => body.acknowledgedBy === winner.user.email),
  );
  assert.equal((await mark(id, "acknowledged", winner)).status, 200);

  const { acknowledgedAt, history } = await entry(id);
  assert.equal(history.length, 1);
  const pushes = await pushesFor({ installationId: phone.id });
  const { body: view } = await asPhone("GET", `/${id}`);
  assert.deepEqual([view.stage, view.acknowledgedAt], ["seen", acknowledgedAt]);
  const { id: messageId, sentAt } = pushes[0];
  assert.deepEqual(pushes, [
    {
      ...view,
      type: "assistance.status",
      requestId: id,
      kind: "request",
      id: messageId,
      sentAt,
    },
  ]);
});

test("every action is in the audit trail, and notes stay off the phone", async (t) => {
  const { send, mark, asOperator, asPhone, entry, pushesFor, phone } =
    await startDesk(t);
  const { id } = await send();
  await mark(id, "acknowledged");
  await asOperator("POST", `/${id}/notes`, { note: "<b>private</b>" });
  await mark(id, "passed_to_rescue");
  await asOperator("PATCH", `/${id}`, { status: "closed", note: "Towed in" });

  assert.deepEqual(
    (await entry(id)).history.map(({ actor, action, detail }) => [
      actor,
      action,
      detail?.note,
    ]),
    [
      ["operator@example.com", "assistance.acknowledged", undefined],
      ["operator@example.com", "assistance.noted", "<b>private</b>"],
      ["operator@example.com", "assistance.passed_to_rescue", undefined],
      ["operator@example.com", "assistance.closed", "Towed in"],
    ],
  );
  const told = JSON.stringify([
    await pushesFor({ installationId: phone.id }),
    (await asPhone("GET", `/${id}`)).body,
  ]);
  assert.match(told, /passedToRescueAt.*closedAt/);
  assert.doesNotMatch(told, /private|Towed|example\.com/);
});

test("impossible actions are refused with their cause", async (t) => {
  const { send, mark, asOperator } = await startDesk(t);
  const { id } = await send();
  assert.equal((await mark(id, "closed")).body.status, "acknowledged");
  assert.equal((await mark(id, "passed_to_rescue")).body.code, "closed");
  assert.equal((await mark(id, "sent")).body.field, "status");
  assert.equal((await mark("unknown", "closed")).status, 404);
  assert.equal(
    (await asOperator("POST", `/${id}/notes`, { note: " " })).body.field,
    "note",
  );
});

test("search finds a reference, a boat or a number however it is typed", async (t) => {
  const { open: send, queue } = await startDesk(t);
  await send({ id: "other", boat: { name: "Cœur de Lion" } });
  await send({ id: "national", callbackNumber: "06 39 98 55 44" });
  await send({
    id: "wanted",
    boat: { name: "L’Étoile du Nord", mmsi: "227 000 111" },
    callbackNumber: "+33 6 39 98 12 34",
    policyNumber: "AB-7788",
  });
  const search = async (q) => ids(await queue(`?q=${encodeURIComponent(q)}`));

  const reference = shortReference("wanted");
  const queries = [
    reference,
    reference.replace(" ", "-"),
    "l'etoile",
    "NORD",
    "227000111",
    "ab 7788",
    "06.39.98.12.34",
    "06 39 98 12",
    "0033 (0)6 39 98 12 34",
  ];
  for (const q of queries) assert.deepEqual(await search(q), ["wanted"], q);
  for (const q of ["+33639985544", "+33 6 39 98 55"])
    assert.deepEqual(await search(q), ["national"], q);
  for (const q of ["coeur", "CŒUR"])
    assert.deepEqual(await search(q), ["other"]);
  for (const q of ["%", "_", "' or 1=1 --"])
    assert.deepEqual(await search(q), []);
});

test("a case names the nearest centre, and the one in charge when that differs", async (t) => {
  const { open: send, entry } = await startDesk(t);
  const centres = async (where) =>
    (await entry((await send(where)).id)).centres.map(({ name }) => name);
  assert.deepEqual(await centres(), ["CROSS Corsen"]);
  const offSaintMalo = await centres({ lat: 48.7, lon: -2.1 });
  assert.match(offSaintMalo.join(), /^.*Jersey.*,CROSS Corsen$/);
});
