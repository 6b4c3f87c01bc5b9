import { randomBytes } from "node:crypto";
import { setImmediate as letOthersRun } from "node:timers/promises";
import { sql } from "kysely";
import { isPostgres } from "../db/portable.js";
import { httpError } from "../web/errors.js";

const COLUMNS = {
  registerEntries: [
    ...["numberKey", "boatKey", "policyNumber", "boatName"],
    ...["holderEmail", "holderName", "validFrom", "validUntil", "towingCover"],
  ],
  registerKeys: ["key", "numberKey"],
};
const ERASED_AT_ONCE = 500;
const ABANDONED_AFTER_MS = 24 * 3_600_000;

/** When, by whom and with how many policies the register was last imported; null if never. */
export async function describeRegister(db) {
  const edition = await db
    .selectFrom("registerEditions")
    .select(["count", "importedAt", "importedBy"])
    .where("state", "=", "current")
    .orderBy("importedAt", "desc")
    .executeTakeFirst();
  return edition ?? null;
}

/** Opens an edition that nobody reads until `publishEdition`. */
export async function startEdition(db, importedBy) {
  // Short, because every row of the edition repeats it.
  const id = randomBytes(6).toString("base64url");
  const startedAt = new Date().toISOString();
  await db
    .insertInto("registerEditions")
    .values({ id, importedBy, startedAt, state: "filling" })
    .execute();
  return id;
}

/**
 * Adds rows to an edition's `registerEntries` or `registerKeys`. They come as a JSON array that
 * the database reads itself, so that the server's own memory holds no object for each.
 */
export function addRows(db, table, editionId, json) {
  const elements = isPostgres(db)
    ? sql`json_array_elements(${json}::json)`
    : sql`json_each(${json})`;
  const values = COLUMNS[table].map(
    (column) => sql`value ->> ${sql.lit(column)}`,
  );
  return db
    .insertInto(table)
    .columns(["editionId", ...COLUMNS[table]])
    .expression(sql`select ${editionId}, ${sql.join(values)} from ${elements}`)
    .execute();
}

/** Puts an edition in force in place of the current one. Call it in a transaction. */
export async function publishEdition(trx, id, count) {
  const editions = trx.updateTable("registerEditions");
  await editions.set({ state: "old" }).where("state", "=", "current").execute();
  const { numUpdatedRows } = await editions
    .set({ state: "current", count, importedAt: new Date().toISOString() })
    .where("id", "=", id)
    .where("state", "=", "filling")
    .executeTakeFirst();
  if (!numUpdatedRows) throw httpError(409, "The import took over a day");
}

async function eraseRows(db, table, id) {
  // A row's place on disk is the one thing that tells apart the many which share a key.
  const place = isPostgres(db) ? "ctid" : "rowid";
  const some = db
    .selectFrom(table)
    .select(place)
    .where("editionId", "=", id)
    .limit(ERASED_AT_ONCE);
  const eraseSome = db.deleteFrom(table).where(place, "in", some);
  while ((await eraseSome.executeTakeFirst()).numDeletedRows)
    await letOthersRun();
}

export async function eraseEdition(db, id) {
  await eraseRows(db, "registerKeys", id);
  await eraseRows(db, "registerEntries", id);
  await db.deleteFrom("registerEditions").where("id", "=", id).execute();
}

/** Erases replaced editions, and those of imports that were killed. */
export async function eraseOldEditions(db, now = new Date()) {
  await db
    .updateTable("registerEditions")
    .set({ state: "old" })
    .where("state", "=", "filling")
    .where("startedAt", "<", new Date(now - ABANDONED_AFTER_MS).toISOString())
    .execute();
  const old = await db
    .selectFrom("registerEditions")
    .select("id")
    .where("state", "=", "old")
    .execute();
  for (const { id } of old) await eraseEdition(db, id);
}
