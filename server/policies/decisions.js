import { recordAudit } from "../audit/trail.js";
import { httpError } from "../web/errors.js";
import { toPolicy, verifyMatchingLinks } from "./queries.js";

async function announce(app, link, trx) {
  await app.push.send(
    { userId: link.userId },
    { type: "policy.status", policy: toPolicy(link) },
    trx,
  );
  await app.live.send({ type: "policy.changed", id: link.id }, trx);
}

/** Verifies the waiting links that the register now vouches for, tells their owners and counts them. */
export const announceNewMatches = (app) =>
  app.db.transaction().execute(async (trx) => {
    const links = await verifyMatchingLinks(trx);
    for (const link of links) await announce(app, link, trx);
    return links.length;
  });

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
