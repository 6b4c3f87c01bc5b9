import assert from "node:assert/strict";
import { test } from "node:test";
import { aClaim } from "../claims/testing.js";
import { HEADER, start } from "./testing.js";

const IROISE = `${HEADER}PL-0043,Iroise,yann@example.com\n`;

for (const email of ["yann@example.com", "stranger@example.com"])
  test(`a refusal of ${email} stands until an operator lifts it`, async (t) => {
    const { call, desk, signIn, link, importFile } = await start(t);
    await importFile(IROISE);
    let as = await signIn(email);
    const relink = async (boat = "Iroise") =>
      (await link(as, "pl 0043", boat)).body;
    const { id } = await relink();
    await desk("PATCH", `policies/${id}`, { status: "refused" });

    await call("DELETE", `/policies/${id}`, { as });
    assert.equal((await relink()).status, "refused");
    await call("DELETE", "/account", { as });
    as = await signIn(email);
    const again = await relink();
    assert.equal(again.status, "refused");

    await importFile(`${IROISE}PL-0043,Annexe,${email}\n`);
    assert.equal((await relink("Annexe")).status, "pending");
    const { items } = (await desk("GET", "policies?status=pending")).body;
    assert.deepEqual(
      items.map((one) => one.refusedBefore),
      [true],
    );

    await desk("PATCH", `policies/${again.id}`, { status: "pending" });
    await call("DELETE", `/policies/${again.id}`, { as });
    assert.equal(
      (await relink()).status,
      email.startsWith("yann") ? "verified" : "pending",
    );
  });

test("approving a typo ties the link to the register's entry, and can be undone", async (t) => {
  const { call, desk, signIn, link, importFile } = await start(t);
  await importFile(IROISE);
  const as = await signIn("partner@example.com");
  const { id } = (await link(as, "pl43", "iroize")).body;
  const decide = async (body) => {
    const { policyNumber, boatName, status, code } = (
      await desk("PATCH", `policies/${id}`, body)
    ).body;
    return code ?? `${policyNumber} ${boatName} ${status}`;
  };

  assert.equal(await decide({ status: "verified" }), "PL-0043 Iroise verified");
  await call("POST", "/claims", { as, body: aClaim({ id }) });
  assert.equal((await desk("GET", "claims?q=PL-0043")).body.items.length, 1);
  assert.equal(await decide({ status: "pending" }), "pl43 iroize pending");

  await importFile(`${IROISE}PL-0043,Annexe,\n`);
  assert.equal(await decide({ status: "verified" }), "entry_needed");
  const entry = { policyNumber: "PL-0043", boatName: "Gone" };
  assert.equal(await decide({ status: "verified", entry }), "entry_gone");
  entry.boatName = "Annexe";
  assert.equal(
    await decide({ status: "verified", entry }),
    "PL-0043 Annexe verified",
  );
  assert.equal((await desk("GET", "claims")).body.items[0].boatName, "Annexe");
  assert.equal((await desk("GET", "policies")).body.items[0].claimCount, 1);
});

test("a refusal is not lost to a colleague's older page, nor to another spelling of the number", async (t) => {
  const { desk, signIn, link, importFile } = await start(t);
  await importFile(IROISE);
  const as = await signIn("stranger@example.com");
  const { id } = (await link(as, "PL-0043", "Iroise")).body;
  const decide = (status) =>
    desk("PATCH", `policies/${id}`, { status, from: "pending" });
  await decide("refused");
  assert.equal((await decide("refused")).status, 200);
  assert.equal((await decide("verified")).body.code, "link_changed");

  await link(as, "PL-43", "Iroise");
  const [again] = (await desk("GET", "policies?status=pending")).body.items;
  assert.equal(again.refusedBefore, true);
});

test("a typo that was approved as it stood can be tied later, with its claims", async (t) => {
  const { call, desk, signIn, link, importFile } = await start(t);
  const as = await signIn("partner@example.com");
  const { id } = (await link(as, "pl43", "iroize")).body;
  await desk("PATCH", `policies/${id}`, { status: "verified" });
  await call("POST", "/claims", { as, body: aClaim({ id }) });

  await importFile(IROISE);
  await desk("PATCH", `policies/${id}`, { status: "verified" });
  const { items } = (await desk("GET", "claims?q=PL-0043")).body;
  assert.deepEqual(
    items.map((claim) => claim.boatName),
    ["Iroise"],
  );
});

test("operators see that a policy has left the register, and it can still be claimed on", async (t) => {
  const { call, desk, signIn, link, importFile } = await start(t);
  const as = await signIn("skipper@example.com");
  const policy = (await link(as, "DEMO-0001", "Morgane")).body;
  assert.equal(policy.inRegister, true);
  await importFile(IROISE);

  const [shown] = (await desk("GET", "policies")).body.items;
  assert.deepEqual([shown.status, shown.inRegister], ["verified", false]);
  const claim = (await call("POST", "/claims", { as, body: aClaim(policy) }))
    .body;
  assert.deepEqual((await desk("GET", `claims/${claim.id}`)).body.register, []);
});
