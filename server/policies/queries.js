import { randomUUID } from "node:crypto";
import { httpError } from "../web/errors.js";
import { withKeys } from "./matching.js";

const MAX_LINKS = 50;

/** A link as its owner sees it. */
export const toPolicy = ({ id, userId, policyNumber, boatName, status }) => ({
  id,
  userId,
  policyNumber,
  boatName,
  verified: status === "verified",
  status,
});

/** The policies that a user has linked, oldest first. */
export async function policiesOf(db, userId) {
  const rows = await db
    .selectFrom("policies")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
  return rows.map(toPolicy);
}

/** The register's entries that are in force, as `entry`. */
export const currentEntries = (db) =>
  db
    .selectFrom("registerEntries as entry")
    .where("entry.editionId", "=", (query) =>
      query
        .selectFrom("registerEditions")
        .select("id")
        .where("state", "=", "current")
        .orderBy("importedAt", "desc")
        .limit(1),
    );

/**
 * Verifies the waiting links, of one user or of all, whose number, boat and
 * address are all in the register. Returns them.
 */
export function verifyMatchingLinks(db, userId) {
  // Starting from the links keeps the cost apart from the register's size.
  const registered = (column) =>
    currentEntries(db)
      .select(`entry.${column}`)
      .whereRef("entry.numberKey", "=", "policies.numberKey")
      .whereRef("entry.boatKey", "=", "policies.boatKey")
      .where("entry.holderEmail", "=", (query) =>
        query
          .selectFrom("users")
          .select("email")
          .whereRef("users.id", "=", "policies.userId"),
      )
      .limit(1);
  return db
    .updateTable("policies")
    .set({
      status: "verified",
      policyNumber: registered("policyNumber"),
      boatName: registered("boatName"),
    })
    .where("status", "=", "pending")
    .$if(Boolean(userId), (links) => links.where("userId", "=", userId))
    .where(({ exists }) => exists(registered("numberKey")))
    .returningAll()
    .execute();
}

/** Links a policy, or finds the link again. It waits for an operator unless the register vouches for it. */
export function linkPolicy(db, userId, typed) {
  const link = withKeys(typed);
  return db.transaction().execute(async (trx) => {
    const sameNumber = (query) =>
      query
        .where("userId", "=", userId)
        .where("numberKey", "=", link.numberKey);

    // Another boat name for a number that still waits is a correction.
    await sameNumber(trx.deleteFrom("policies"))
      .where("boatKey", "!=", link.boatKey)
      .where("status", "!=", "verified")
      .execute();
    await trx
      .insertInto("policies")
      .values({
        ...link,
        id: randomUUID(),
        userId,
        status: "pending",
        createdAt: new Date().toISOString(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    if ((await policiesOf(trx, userId)).length > MAX_LINKS) {
      throw httpError(409, `An account can link ${MAX_LINKS} boats at most`, {
        code: "too_many_policies",
      });
    }
    await verifyMatchingLinks(trx, userId);

    return toPolicy(
      await sameNumber(trx.selectFrom("policies"))
        .selectAll()
        .where("boatKey", "=", link.boatKey)
        .executeTakeFirstOrThrow(),
    );
  });
}
