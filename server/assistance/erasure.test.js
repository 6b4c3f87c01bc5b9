import assert from "node:assert/strict";
import { test } from "node:test";

import { assistText } from "#core/assistance/assistText.js";

import { eraseContactDetails } from "./erasure.js";
import { secondsAgo, startDesk } from "./testing.js";

/** The ids of the cases of which any table still holds `pattern`. */
async function holding(db, pattern) {
  const ids = new Set();
  for (const table of ["cases", "caseContacts", "casePositions", "auditTrail"])
    for (const row of await db.selectFrom(table).selectAll().execute())
      if (pattern.test(JSON.stringify(row)))
        ids.add(row.caseId ?? row.subject?.split(":")[1] ?? row.id);
  return [...ids].sort();
}

test("positions of calls and closed cases are erased in time, and no others", async (t) => {
  const { app, db, open, asOperator, mark } = await startDesk(t);
  for (const [id, path] of [["open"], ["closed"], ["call", "/calls"]]) {
    await open({ id, createdAt: secondsAgo(60) }, path);
    await asOperator("PATCH", `/${id}/facts`, {
      position: { lat: 48.35899, lon: -4.8 },
    });
  }
  await mark("closed", "closed");
  async function locatedAfter(days) {
    const kept = app.config.positionRetentionDays;
    await app.housekeeping.run(
      new Date(Date.now() + (kept + days) * 86_400_000),
    );
    return holding(db, /48\.358/);
  }
  assert.deepEqual(await locatedAfter(-0.1), ["call", "closed", "open"]);
  assert.deepEqual(await locatedAfter(0.1), ["open"]);
});

test("a person's numbers go from closed cases at once, and from an open one when it closes", async (t) => {
  const {
    app,
    db,
    send,
    open,
    paste,
    asOperator,
    mark,
    signIn,
    newInstallation,
  } = await startDesk(t);
  const erase = (who) =>
    db.transaction().execute((trx) => eraseContactDetails(trx, who));
  const customer = await signIn();
  const request = await send(
    { id: "customer", callbackNumber: "0639980001" },
    "",
    [customer, newInstallation()],
  );
  await paste(assistText(request), "+33639980001");
  await asOperator("PATCH", "/customer/facts", {
    callbackNumber: "0639980002",
  });
  await mark("customer", "closed");
  await open({ id: "waiting", callbackNumber: "+33639980003" });
  await open({ id: "other", callbackNumber: "0639980004" });
  await mark("other", "closed");

  assert.deepEqual(await erase({ userId: customer.user.id }), {
    closed: 1,
    open: 0,
  });
  assert.deepEqual(await erase({ phoneNumber: "06 39 98 00 03" }), {
    closed: 0,
    open: 1,
  });
  await app.housekeeping.run();
  assert.deepEqual(await holding(db, /63998000/), ["other", "waiting"]);
  await mark("waiting", "closed");
  await app.housekeeping.run();
  assert.deepEqual(await holding(db, /63998000/), ["other"]);
});

test("a boat that calls again keeps its position, however old its open case", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const { app, db, send } = await startDesk(t);
  await send({ id: "spring" }, "/calls");
  t.mock.timers.tick(90 * 86_400_000);
  await send({ id: "summer" }, "/calls");
  await app.housekeeping.run(new Date());
  assert.deepEqual(await holding(db, /48\.358/), ["spring"]);
});

test("an erasure that waits for a closing outlives a join", async (t) => {
  const { app, db, open, asOperator, mark } = await startDesk(t);
  await open({ id: "kept" });
  await open({ id: "joined", callbackNumber: "+33639980001" });
  await db
    .transaction()
    .execute((trx) => eraseContactDetails(trx, { phoneNumber: "0639980001" }));
  await asOperator("POST", "/kept/join", { otherId: "joined" });
  await mark("kept", "closed");
  await app.housekeeping.run(new Date());
  assert.deepEqual(await holding(db, /639980001/), []);
});
