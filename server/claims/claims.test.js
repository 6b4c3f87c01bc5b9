import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestApp } from "../testing/testApp.js";
import { aClaim, insuredSkipper } from "./testing.js";

const service = await startTestApp();
after(service.close);
const { call, pushesFor } = service;
const skipper = await insuredSkipper(service);
const stranger = await service.signIn("stranger@example.com");
const operator = await service.signInOperator();

const submit = (changes, as = skipper) =>
  call("POST", "/claims", { as, body: aClaim(skipper.policy, changes) });
const move = (id, status, as = operator) =>
  call("PATCH", `/operator/claims/${id}`, { as, body: { status } });
const idsAt = async (url, as) =>
  (await call("GET", url, { as })).body.items.map(({ id }) => id);

test("a claim is stored once, whatever is sent again, and its sender sets no status", async () => {
  const answers = await Promise.all([
    submit({ id: "once", status: "closed", userId: stranger.user.id }),
    submit({ id: "once" }),
  ]);
  const again = await submit({ id: "once", type: "fire" });
  for (const { status, body } of [...answers, again]) {
    assert.equal(status, 200);
    assert.deepEqual(
      [body.status, body.type, body.userId, body.boatName, body.photoIds],
      ["submitted", "collision", skipper.user.id, "Morgane", []],
    );
  }
  assert.deepEqual(await idsAt("/claims", skipper), ["once"]);
});

test("an invalid claim gets a 400 that names the field", async () => {
  const inDays = (days) => new Date(Date.now() + days * 864e5).toISOString();
  for (const [field, value] of [
    ["description", "Fifteen letters"],
    ["description", "Short".padEnd(40)],
    ["description", "x".repeat(2001)],
    ["occurredAt", inDays(1)],
    ["occurredAt", inDays(-5 * 366)],
    ["occurredAt", "2026-12-31T23:59:60Z"],
    ["type", "kraken"],
    ["lat", 91],
    ["lon", null],
  ]) {
    const { status, body } = await submit({ [field]: value });
    assert.deepEqual([status, body.field], [400, field]);
    assert.match(body.message, new RegExp(field));
  }
});

test("submitting needs a verified policy of one's own", async () => {
  const { body: waiting } = await call("POST", "/policies/link", {
    as: stranger,
    body: { policyNumber: "DEMO-0001", boatName: "Morgane" },
  });
  for (const policyId of [waiting.id, skipper.policy.id]) {
    const { status, body } = await submit({ policyId }, stranger);
    assert.deepEqual([status, body.code], [403, "policy_not_verified"]);
  }
  assert.equal((await submit({}, [])).status, 401);
});

test("nobody else reads, overwrites or moves a claim", async () => {
  const { id } = (await submit()).body;
  const read = await call("GET", `/claims/${id}`, { as: stranger });
  assert.equal(read.status, 404);
  assert.deepEqual(await idsAt("/claims", stranger), []);
  const overwrite = await submit({ id }, stranger);
  assert.deepEqual([overwrite.status, overwrite.body.email], [409, undefined]);
  assert.equal((await move(id, "closed", skipper)).status, 403);
  assert.equal((await move(id, "closed", [])).status, 401);
});

test("each move reaches the owner alone, once, and is audited", async () => {
  const { id } = (await submit()).body;
  for (const status of ["received", "received", "in_review", "closed"]) {
    assert.equal((await move(id, status)).body.status, status);
  }
  assert.equal((await move(id, "received")).status, 409);
  assert.equal((await move("unknown", "received")).status, 404);

  const pushes = await pushesFor({ userId: skipper.user.id });
  assert.deepEqual(
    pushes.filter((push) => push.claimId === id).map((push) => push.status),
    ["received", "in_review", "closed"],
  );
  assert.deepEqual(await pushesFor({ userId: stranger.user.id }), []);
  const { body } = await call("GET", `/operator/claims/${id}`, {
    as: operator,
  });
  assert.equal(body.history.length, 3);
  assert.equal(body.history[0].actor, "operator@example.com");
  assert.equal((await move(id, "in_review")).body.status, "in_review");
});

test("a click on a page that is out of date does not reopen a claim", async () => {
  const { id } = (await submit()).body;
  await move(id, "closed");
  const review = (from) =>
    call("PATCH", `/operator/claims/${id}`, {
      as: operator,
      body: { status: "in_review", from },
    });

  const { status, body } = await review("submitted");
  assert.deepEqual([status, body.code], [409, "status_moved_on"]);
  assert.equal((await review("closed")).body.status, "in_review");
});

test("operators filter and page the claims", async () => {
  const { id, reference } = (await submit({ type: "theft" })).body;
  const find = (query) => idsAt(`/operator/claims?${query}`, operator);
  assert.deepEqual(await find("type=theft&status=submitted"), [id]);
  assert.deepEqual(await find("type=theft&status=closed"), []);
  assert.deepEqual(await find(`q=${encodeURIComponent(reference)}`), [id]);
  assert.deepEqual(await find("type=theft&q=MORGANE"), [id]);
  assert.deepEqual(await find("q=pen-duick"), []);

  const first = await call("GET", "/operator/claims?limit=1", { as: operator });
  assert.deepEqual(
    [first.body.items[0].id, ...(await find(`cursor=${first.body.next}`))],
    await find(""),
  );
});

test("a period's claims export for a French spreadsheet, with text as text", async () => {
  const occurredAt = `${new Date().getFullYear() - 1}-01-06T15:34:00Z`;
  const description = "=HYPERLINK(1); the pulpit is bent";
  const { body: claim } = await submit({
    occurredAt,
    utcOffsetMinutes: -240,
    description,
  });
  const exported = async (query) =>
    (
      await call("GET", `/operator/claims.csv${query}`, { as: operator })
    ).body.split("\r\n");

  const [header, ...rows] = await exported("");
  assert.match(header, /^\ufeffRéférence;/);
  assert.match(
    rows.find((row) => row.startsWith(claim.reference)),
    /;DEMO-0001;Morgane;.*-01-06 16:34;.*-01-06 11:34;"?48,35833"?;"?-4,7875"?;Non;;0;"'=HYPERLINK/,
  );
  assert.deepEqual((await exported("?to=2020-01-01&language=en")).slice(1), [
    "",
  ]);
});

test("deleting an account ends its sessions and links; the insurer keeps its claims", async () => {
  const { id } = (await submit()).body;
  assert.equal((await call("DELETE", "/account", { as: skipper })).status, 200);
  assert.equal((await call("GET", "/claims", { as: skipper })).status, 401);
  assert.deepEqual(await pushesFor({ userId: skipper.user.id }), []);

  const { body } = await move(id, "received");
  assert.deepEqual([body.userId, body.policyNumber], [null, "DEMO-0001"]);
  const returning = await service.signIn("skipper@example.com");
  assert.deepEqual(await idsAt("/claims", returning), []);
  assert.deepEqual(await idsAt("/policies", returning), []);
});
