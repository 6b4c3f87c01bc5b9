import { randomUUID } from "node:crypto";
import { httpError } from "../web/errors.js";
import { currentEntries, rowsUnder, toEntry } from "./cover.js";
import { withKeys } from "./matching.js";

const MAX_LINKS = 50;

function coverOf(link, rows) {
  const row = rows.find(
    ({ numberKey, boatKey }) =>
      numberKey === link.numberKey && boatKey === link.boatKey,
  );
  const { validFrom, validUntil, towingCover } = toEntry(row ?? {});
  return { inRegister: Boolean(row), validFrom, validUntil, towingCover };
}

/** Links as their owners see them. Only a verified one tells anything of the register. */
export async function toPolicies(db, links) {
  const isVerified = (link) => link.status === "verified";
  const rows = await rowsUnder(
    db,
    links.filter(isVerified).map((link) => link.numberKey),
  );
  return links.map((link) => ({
    id: link.id,
    userId: link.userId,
    policyNumber: link.policyNumber,
    boatName: link.boatName,
    verified: isVerified(link),
    status: link.status,
    ...(isVerified(link) && coverOf(link, rows)),
  }));
}

export const toPolicy = async (db, link) => (await toPolicies(db, [link]))[0];

/** The policies that a user has linked, oldest first. */
export async function policiesOf(db, userId) {
  const rows = await db
    .selectFrom("policies")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
  return toPolicies(db, rows);
}

const ownerEmail = (query) =>
  query
    .selectFrom("users")
    .select("email")
    .whereRef("users.id", "=", "policies.userId");

/** For a query on links: the refusals that stand against the link's owner under its number. */
const refusalsOfLink = (db) =>
  db
    .selectFrom("policyRefusals as refusal")
    .select("refusal.boatKey")
    .where("refusal.email", "=", ownerEmail)
    .whereRef("refusal.numberKey", "=", "policies.numberKey");

// Starting from the links keeps the cost apart from the register's size.
const registered = (db, column) =>
  currentEntries(db)
    .select(`entry.${column}`)
    .whereRef("entry.numberKey", "=", "policies.numberKey")
    .whereRef("entry.boatKey", "=", "policies.boatKey")
    .where("entry.holderEmail", "=", ownerEmail)
    .limit(1);

/** Narrows `links` to those that wait, and whose number, boat and address are all in the register.
 * After a refusal, only an operator verifies that number for that address. */
export const vouchedFor = (db, links) =>
  links
    .where("status", "=", "pending")
    .where(({ exists }) => exists(registered(db, "numberKey")))
    .where(({ exists, not }) => not(exists(refusalsOfLink(db))));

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
    await thisLink(trx.updateTable("policies"))
      .set({ status: "refused" })
      .where("boatKey", "in", refusalsOfLink(trx))
      .execute();
    await thisLink(verifyLinks(trx)).execute();

    return toPolicy(
      trx,
      await thisLink(trx.selectFrom("policies"))
        .selectAll()
        .executeTakeFirstOrThrow(),
    );
  });
}
