// Finds what the register holds. Every look-up goes through an index, whatever its size.
import { validityOn } from "#core/claims/cover.js";
import { matchKey, nameKeys, numberKeys } from "./matching.js";

export { coverMatchSchema } from "./schemas.js";

const MOST_MATCHES = 5;
const MOST_RESULTS = 50;
const VALIDITIES = ["valid", "unknown", "future", "expired"];

const inForce = (db, table) =>
  db
    .selectFrom(`${table} as entry`)
    .where("entry.editionId", "=", (query) =>
      query
        .selectFrom("registerEditions")
        .select("id")
        .where("state", "=", "current")
        .orderBy("importedAt", "desc")
        .limit(1),
    );

/** The register's entries that are in force, as `entry`. */
export const currentEntries = (db) => inForce(db, "registerEntries");

/** A row of the register as the API answers it. */
export const toEntry = (row) => ({
  policyNumber: row.policyNumber,
  boatName: row.boatName,
  holderName: row.holderName || null,
  holderEmail: row.holderEmail || null,
  validFrom: row.validFrom || null,
  validUntil: row.validUntil || null,
  towingCover: row.towingCover || null,
});

/** The rows under these number keys. Of a policy that was renewed, the period in force comes first. */
export async function rowsUnder(db, keys) {
  if (keys.length === 0) return [];
  const rows = await currentEntries(db)
    .selectAll()
    .where("entry.numberKey", "in", [...new Set(keys)])
    .execute();
  const today = new Date().toISOString().slice(0, 10);
  const rank = (row) => VALIDITIES.indexOf(validityOn(row, today));
  return rows.sort((a, b) => rank(a) - rank(b));
}

async function numbersUnder(db, key) {
  const rows = await inForce(db, "registerKeys")
    .select("entry.numberKey")
    .where("entry.key", "=", key)
    .limit(MOST_RESULTS)
    .execute();
  return rows.map((row) => row.numberKey);
}

/** The rows that share a number, a boat or a holder with what was given, best first, each with what `agrees`. */
export async function matchingRows(
  db,
  { policyNumber, boatName, holderName, email },
) {
  const numbers = numberKeys(policyNumber);
  const boatKey = matchKey(boatName ?? "");
  const names = nameKeys(holderName);
  const found = [...numbers];
  for (const key of [boatKey, email, ...names].filter(Boolean))
    found.push(...(await numbersUnder(db, key)));

  const agreements = (row) => ({
    number: numbers.includes(row.numberKey),
    boat: row.boatKey === boatKey,
    holder:
      (Boolean(email) && row.holderEmail === email) ||
      nameKeys(row.holderName).some((key) => names.includes(key)),
  });
  // Many boats share a name, so that alone says least.
  const weight = ({ agrees, numberKey }) =>
    4 * agrees.length +
    2 * agrees.includes("number") +
    agrees.includes("holder") +
    (numberKey === numbers[0]) / 2;
  return (await rowsUnder(db, found))
    .map((row) => {
      const facts = Object.entries(agreements(row));
      return {
        ...row,
        agrees: facts.filter(([, same]) => same).map(([fact]) => fact),
      };
    })
    .filter(({ agrees }) => agrees.length > 0)
    .sort((a, b) => weight(b) - weight(a));
}

/**
 * What the register holds for a caller, best first. `email` is the address that they signed in
 * with. A match is "sure" for their own policy on the boat or number that they gave, "likely" when
 * two facts agree, and otherwise "possible".
 */
export async function findCover(db, caller) {
  const email = caller.email ?? "";
  const links = await db
    .selectFrom("policies")
    .innerJoin("users", "users.id", "policies.userId")
    .select(["numberKey", "boatKey"])
    .where("users.email", "=", email)
    .where("status", "=", "verified")
    .execute();
  function certaintyOf(row) {
    const isOwn = links.some(
      (link) =>
        link.numberKey === row.numberKey && link.boatKey === row.boatKey,
    );
    // A customer may be calling from someone else's boat.
    const isThisBoat = row.agrees.includes(caller.boatName ? "boat" : "number");
    if (isOwn && isThisBoat) return "sure";
    return row.agrees.length > 1 ? "likely" : "possible";
  }
  const matches = (await matchingRows(db, caller)).map((row) => ({
    ...toEntry(row),
    agrees: row.agrees,
    certainty: certaintyOf(row),
  }));
  const isSure = ({ certainty }) => certainty === "sure";
  return matches.sort((a, b) => isSure(b) - isSure(a)).slice(0, MOST_MATCHES);
}

async function numbersFrom(db, table, column, start) {
  const rows = await inForce(db, table)
    .select(["entry.numberKey", `entry.${column} as found`])
    .where(`entry.${column}`, ">=", start)
    .orderBy(`entry.${column}`)
    .limit(MOST_RESULTS + 1)
    .execute();
  return rows
    .filter(({ found }) => found.startsWith(start))
    .map((row) => row.numberKey);
}

/** The entries whose number, boat, holder's name or address starts with `text`, and whether there are `more`. */
export async function searchRegister(db, text) {
  const key = matchKey(text);
  if (!key) return { items: [], more: false };
  const found = [
    ...numberKeys(text),
    ...(await numbersFrom(db, "registerEntries", "numberKey", key)),
  ];
  for (const start of new Set([key, text.trim().toLowerCase()]))
    found.push(...(await numbersFrom(db, "registerKeys", "key", start)));
  const rows = (await rowsUnder(db, found)).sort(
    (a, b) => found.indexOf(a.numberKey) - found.indexOf(b.numberKey),
  );
  return {
    items: rows.slice(0, MOST_RESULTS).map(toEntry),
    more: rows.length > MOST_RESULTS,
  };
}
