import { CLAIM_STATUSES, nextStatuses } from "#core/claims/rules.js";
import { recordAudit } from "../audit/trail.js";
import { httpError } from "../web/errors.js";
import { getClaim, reviseClaim } from "./queries.js";

/**
 * Moves a claim and tells its owner. Its present status again changes nothing.
 * With `from`, it moves only from the status that the operator saw.
 */
export const moveClaim = (app, id, { status, from }, actor) =>
  app.db.transaction().execute(async (trx) => {
    const origins = CLAIM_STATUSES.filter((origin) =>
      nextStatuses(origin).includes(status),
    );
    const { numUpdatedRows } = await reviseClaim(trx, id, { status })
      .where("status", "in", origins)
      .$if(Boolean(from), (claims) => claims.where("status", "=", from))
      .executeTakeFirst();
    const claim = await getClaim(trx, id);
    if (claim.status !== status) {
      throw httpError(
        409,
        `status is now ${claim.status}, and was not changed to ${status}`,
        { code: "status_moved_on" },
      );
    }
    if (!numUpdatedRows) return claim;

    await recordAudit(trx, {
      actor,
      action: `claim.${status}`,
      subject: `claim:${id}`,
    });
    if (claim.userId) {
      const { userId, revision, boatName } = claim;
      await app.push.send(
        { userId },
        { type: "claim.status", claimId: id, status, revision, boatName },
        trx,
      );
    }
    await app.live.send({ type: "claim.changed", id }, trx);
    return claim;
  });
