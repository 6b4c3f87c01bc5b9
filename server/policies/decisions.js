import { setImmediate as letOthersRun } from "node:timers/promises";
import { recordAudit } from "../audit/trail.js";
import { httpError } from "../web/errors.js";
import { toPolicy, verifyLinks, vouchedFor } from "./queries.js";

// The desk's own pushes wait for a transaction that holds any.
const ANNOUNCED_AT_ONCE = 50;

async function announce(app, link, trx) {
  await app.push.send(
    { userId: link.userId },
    { type: "policy.status", policy: toPolicy(link) },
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

/** An operator's verdict on a link. Giving the same one again changes nothing. */
export const decideLink = (app, id, status, actor) =>
  app.db.transaction().execute(async (trx) => {
    const changed = await trx
      .updateTable("policies")
      .set({ status })
      .where("id", "=", id)
      .where("status", "!=", status)
      .returningAll()
      .executeTakeFirst();
    if (changed) {
      await recordAudit(trx, {
        actor,
        action: `policy.${status}`,
        subject: `policy:${id}`,
        detail: { policyNumber: changed.policyNumber },
      });
      await announce(app, changed, trx);
    }
    const link = await trx
      .selectFrom("policies")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirstOrThrow(() => httpError(404, "No such policy link"));
    return toPolicy(link);
  });
