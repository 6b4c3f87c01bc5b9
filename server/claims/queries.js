import { shortReference } from "#core/assistance/reference.js";
import { claimProblems, tidyClaim } from "#core/claims/rules.js";
import { matchKey } from "../policies/matching.js";
import { httpError } from "../web/errors.js";
import { paginate } from "../web/paging.js";

const CLOCK_LEEWAY_MS = 5 * 60_000;

const selectClaims = (db) => db.selectFrom("claims").selectAll();

const searchKeyOf = ({ id, policyNumber, boatName, email }) =>
  [shortReference(id), policyNumber, boatName, email].map(matchKey).join(" ");

/** Rows as the API answers them, with their photos' ids. */
export async function toClaims(db, rows) {
  if (!rows.length) return [];
  const ids = rows.map((row) => row.id);
  const photos = await db
    .selectFrom("claimPhotos")
    .select(["claimId", "id"])
    .where("claimId", "in", ids)
    .orderBy("rank")
    .execute();
  const photoIds = new Map(ids.map((id) => [id, []]));
  for (const { claimId, id } of photos) photoIds.get(claimId).push(id);

  return rows.map(({ searchKey, thirdParty, ...claim }) => ({
    ...claim,
    reference: shortReference(claim.id),
    thirdParty: Boolean(thirdParty),
    photoIds: photoIds.get(claim.id),
    awaitedPhotoIds: JSON.parse(claim.awaitedPhotoIds ?? "[]").filter(
      (id) => !photoIds.get(claim.id).includes(id),
    ),
  }));
}

/** One claim. With `userId`, another's claim is answered like a missing one. */
export async function getClaim(db, id, userId) {
  const row = await selectClaims(db).where("id", "=", id).executeTakeFirst();
  if (!row || (userId && row.userId !== userId)) {
    throw httpError(404, "No such claim");
  }
  return (await toClaims(db, [row]))[0];
}

/** A page of claims, newest first. `q` is part of a reference, policy number, boat or address. */
export async function listClaims(db, { userId, status, type, q, ...page }) {
  let select = selectClaims(db);
  for (const [column, value] of Object.entries({ userId, status, type })) {
    if (value) select = select.where(column, "=", value);
  }
  if (q) select = select.where("searchKey", "like", `%${matchKey(q)}%`);
  const { items, next } = await paginate(select, {
    by: ["createdAt", "id"],
    direction: "desc",
    cursor: page.cursor,
    limit: page.limit,
  });
  return { items: await toClaims(db, items), next };
}

async function insertClaim(trx, user, claim) {
  const now = new Date();
  const [problem] = claimProblems(claim, now.getTime(), CLOCK_LEEWAY_MS);
  if (problem) {
    const { field, message } = problem;
    throw httpError(400, `${field} ${message}`, { code: "invalid", field });
  }
  const { policyNumber, boatName } = await trx
    .selectFrom("policies")
    .select(["policyNumber", "boatName"])
    .where("id", "=", claim.policyId)
    .where("userId", "=", user.id)
    .where("status", "=", "verified")
    .executeTakeFirstOrThrow(() =>
      httpError(403, "policyId must be one of your verified policies", {
        code: "policy_not_verified",
      }),
    );
  await trx
    .insertInto("claims")
    .values({
      id: claim.id,
      userId: user.id,
      email: user.email,
      policyId: claim.policyId,
      policyNumber,
      boatName,
      searchKey: searchKeyOf({
        id: claim.id,
        policyNumber,
        boatName,
        email: user.email,
      }),
      type: claim.type,
      status: "submitted",
      revision: 1,
      occurredAt: new Date(claim.occurredAt).toISOString(),
      utcOffsetMinutes: claim.utcOffsetMinutes ?? null,
      awaitedPhotoIds: JSON.stringify(claim.awaitedPhotoIds ?? []),
      createdAt: now.toISOString(),
      updatedAt: now.toISOString(),
      lat: claim.lat,
      lon: claim.lon,
      thirdParty: claim.thirdParty,
      thirdPartyInfo: claim.thirdPartyInfo,
      description: claim.description,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Stores a claim. The same id again changes nothing and answers what is stored. */
export const submitClaim = (app, user, claim) =>
  app.db.transaction().execute(async (trx) => {
    const stored = await trx
      .selectFrom("claims")
      .select("userId")
      .where("id", "=", claim.id)
      .executeTakeFirst();
    if (!stored) {
      await insertClaim(trx, user, tidyClaim(claim));
      await app.live.send({ type: "claim.changed", id: claim.id }, trx);
    } else if (stored.userId !== user.id) {
      throw httpError(409, "id is already in use", { code: "id_taken" });
    }
    return getClaim(trx, claim.id, user.id);
  });

/**
 * Counts a change to a claim, by which phones tell the later of two copies.
 * It also locks the row, so changes to one claim take turns on PostgreSQL.
 */
export const reviseClaim = (trx, id, changes) =>
  trx
    .updateTable("claims")
    .set((value) => ({
      ...changes,
      revision: value("revision", "+", 1),
      updatedAt: new Date().toISOString(),
    }))
    .where("id", "=", id);

/** A query on the claims that were made through a policy link. */
export const claimsOfLink = (db, { id, userId }) =>
  db
    .selectFrom("claims")
    .where("userId", "=", userId)
    .where("policyId", "=", id);

/** Puts a link's claims under the register's own number and boat name. */
export async function renameClaims(trx, link, { policyNumber, boatName }) {
  const claims = await claimsOfLink(trx, link)
    .selectAll()
    .where((is) =>
      is("policyNumber", "!=", policyNumber).or("boatName", "!=", boatName),
    )
    .execute();
  for (const claim of claims) {
    const searchKey = searchKeyOf({ ...claim, policyNumber, boatName });
    await reviseClaim(trx, claim.id, {
      policyNumber,
      boatName,
      searchKey,
    }).execute();
  }
}
