import { setImmediate as letOthersRun } from "node:timers/promises";
import { recordAudit } from "../audit/trail.js";
import { renameClaims } from "../claims/queries.js";
import { httpError } from "../web/errors.js";
import { matchingRows } from "./cover.js";
import { withKeys } from "./matching.js";
import { toPolicy, verifyLinks, vouchedFor } from "./queries.js";

// The desk's own pushes wait for a transaction that holds any.
const ANNOUNCED_AT_ONCE = 50;

async function announce(app, link, trx) {
  await app.push.send(
    { userId: link.userId },
    { type: "policy.status", policy: await toPolicy(trx, link) },
    trx,
  );
  await app.live.send({ type: "policy.changed", id: link.id }, trx);
}

/** Verifies the waiting links that the register now vouches for, tells their owners and counts them. */
export async function announceNewMatches(app) {
  const { db } = app;
  const matches = await vouchedFor(db, db.selectFrom("policies"))
    .select("id")
    .execute();
  let count = 0;
  while (matches.length) {
    const ids = matches.splice(-ANNOUNCED_AT_ONCE).map(({ id }) => id);
    count += await db.transaction().execute(async (trx) => {
      const links = await verifyLinks(trx)
        .where("id", "in", ids)
        .returningAll()
        .execute();
      for (const link of links) await announce(app, link, trx);
      return links.length;
    });
    await letOthersRun();
  }
  return count;
}

const conflict = (code, message) => httpError(409, message, { code });

const isSameBoat = (a, b) =>
  a.numberKey === b.numberKey && a.boatKey === b.boatKey;

/** The entry that an approval ties a link to: the one that was `named`, or else the only one that fits. */
async function entryFor(trx, link, named) {
  // The operator says that the register lacks this policy.
  if (named === null) return link;
  const wanted = named ? withKeys(named) : link;
  const rows = await matchingRows(trx, { ...wanted, email: link.email });
  const exact = rows.find((row) => isSameBoat(row, wanted));
  if (exact) return exact;
  if (named) throw conflict("entry_gone", "entry is not in the register");
  const fitting = rows.filter(
    ({ agrees }) => agrees.includes("number") || agrees.length > 1,
  );
  if (fitting.some((row) => !isSameBoat(row, fitting[0])))
    throw conflict(
      "entry_needed",
      "entry must say which of the register's policies this is",
    );
  return fitting[0] ?? link;
}

const otherLinks = (query, link, { numberKey, boatKey }) =>
  query
    .where("userId", "=", link.userId)
    .where("numberKey", "=", numberKey)
    .where("boatKey", "=", boatKey)
    .where("id", "!=", link.id);

async function tieToEntry(trx, link, named) {
  const entry = withKeys(await entryFor(trx, link, named));
  if (
    await otherLinks(trx.selectFrom("policies"), link, entry)
      .select("id")
      .executeTakeFirst()
  )
    throw conflict(
      "already_linked",
      "This customer has another link to that policy",
    );
  // An earlier approval, of a typo or of the wrong entry, may have left claims under it.
  await renameClaims(trx, link, entry);
  return {
    ...entry,
    typedNumber: link.typedNumber ?? link.policyNumber,
    typedBoat: link.typedBoat ?? link.boatName,
  };
}

async function untie(trx, link) {
  if (!link.typedNumber) return {};
  const typed = withKeys({
    policyNumber: link.typedNumber,
    boatName: link.typedBoat,
  });
  await otherLinks(trx.deleteFrom("policies"), link, typed).execute();
  return { ...typed, typedNumber: null, typedBoat: null };
}

function noteRefusal(trx, email, { numberKey, boatKey, status }) {
  const refusal = { email, numberKey, boatKey };
  return status === "refused"
    ? trx
        .insertInto("policyRefusals")
        .values(refusal)
        .onConflict((row) => row.doNothing())
        .execute()
    : trx
        .deleteFrom("policyRefusals")
        .where((is) => is.and(refusal))
        .execute();
}

/**
 * An operator's verdict on a link. "verified" ties it to the register's `entry`, and "pending"
 * undoes an approval or lifts a refusal. Giving the same verdict again changes nothing. With `from`,
 * it applies only to the status that the operator saw.
 */
export const decideLink = (app, id, { status, from, entry }, actor) =>
  app.db.transaction().execute(async (trx) => {
    const thisLink = trx
      .updateTable("policies")
      .where("id", "=", id)
      .returningAll();
    // Writing to the row locks it, so two verdicts take turns on PostgreSQL.
    const before = await thisLink
      .set({ id })
      .executeTakeFirstOrThrow(() => httpError(404, "No such policy link"));
    if (from && ![from, status].includes(before.status))
      throw conflict(
        "link_changed",
        `status is now ${before.status}, and was not changed to ${status}`,
      );
    const { email } = await trx
      .selectFrom("users")
      .select("email")
      .where("id", "=", before.userId)
      .executeTakeFirstOrThrow();

    let changes = {};
    if (status === "verified")
      changes = await tieToEntry(trx, { ...before, email }, entry);
    if (status === "pending") changes = await untie(trx, before);
    if (
      status === before.status &&
      isSameBoat(before, { ...before, ...changes })
    )
      return toPolicy(trx, before);

    const link = await thisLink.set({ ...changes, status }).executeTakeFirst();
    for (const keys of [before, link])
      await noteRefusal(trx, email, { ...keys, status });
    await recordAudit(trx, {
      actor,
      action: `policy.${status}`,
      subject: `policy:${id}`,
      detail: { policyNumber: link.policyNumber },
    });
    await announce(app, link, trx);
    return toPolicy(trx, link);
  });
