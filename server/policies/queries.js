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

// Starting from the links keeps the cost apart from the register's size.
const registered = (db, column) =>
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

/** Narrows `links` to those that wait, and whose number, boat and address are all in the register. */
export const vouchedFor = (db, links) =>
  links
    .where("status", "=", "pending")
    .where(({ exists }) => exists(registered(db, "numberKey")));

/** A query that verifies those links, and gives them the register's spelling. */
export const verifyLinks = (db) =>
  vouchedFor(db, db.updateTable("policies")).set({
    status: "verified",
    policyNumber: registered(db, "policyNumber"),
    boatName: registered(db, "boatName"),
  });

/** Links a policy, or finds the link again. It waits for an operator unless the register vouches for it. */
export function linkPolicy(db, userId, typed) {
  const link = withKeys(typed);
  return db.transaction().execute(async (trx) => {
    const thisLink = (query) =>
      query
        .where("userId", "=", userId)
        .where("numberKey", "=", link.numberKey)
        .where("boatKey", "=", link.boatKey);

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
    await thisLink(verifyLinks(trx)).execute();

    return toPolicy(
      await thisLink(trx.selectFrom("policies"))
        .selectAll()
        .executeTakeFirstOrThrow(),
    );
  });
}
