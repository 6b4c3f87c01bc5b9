import { randomUUID } from "node:crypto";
import { setImmediate as letOthersRun } from "node:timers/promises";
import { Piscina } from "piscina";
import { recordAudit } from "../audit/trail.js";
import { ImportError } from "../csv/errors.js";
import { httpError } from "../web/errors.js";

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
  const id = randomUUID();
  const startedAt = new Date().toISOString();
  await db
    .insertInto("registerEditions")
    .values({ id, importedBy, startedAt, state: "filling" })
    .execute();
  return id;
}

export const addEntries = (db, editionId, entries) =>
  db
    .insertInto("registerEntries")
    .values(entries.map((entry) => ({ ...entry, editionId })))
    .execute();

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

async function eraseEdition(db, id) {
  const entries = (query) => query.where("editionId", "=", id);
  const firstKeys = entries(db.selectFrom("registerEntries"))
    .select("numberKey")
    .orderBy("numberKey")
    .limit(ERASED_AT_ONCE);
  const eraseSome = entries(db.deleteFrom("registerEntries")).where(
    "numberKey",
    "in",
    firstKeys,
  );
  while ((await eraseSome.executeTakeFirst()).numDeletedRows) {
    await letOthersRun();
  }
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

async function readBatches(bytes) {
  const worker = new Piscina({
    filename: new URL("registerFile.js", import.meta.url).href,
    maxThreads: 1,
    minThreads: 1,
  });
  const { batches, problems } = await worker
    .run(bytes)
    .finally(() => worker.destroy());
  if (problems) throw new ImportError(problems);
  return batches;
}

/**
 * Replaces the register with a CSV file's policies, all or nothing, and returns
 * `{ count, replaced }`. Links that are already verified stay so.
 */
export async function importRegister(db, bytes, { actor, onProgress }) {
  const batches = await readBatches(bytes);
  const editionId = await startEdition(db, actor);
  let count = 0;
  let replaced;
  try {
    for (const batch of batches) {
      const entries = JSON.parse(batch);
      await addEntries(db, editionId, entries);
      count += entries.length;
      onProgress?.(count);
      await letOthersRun();
    }
    await db.transaction().execute(async (trx) => {
      replaced = (await describeRegister(trx))?.count ?? 0;
      await publishEdition(trx, editionId, count);
      await recordAudit(trx, {
        actor,
        action: "register.imported",
        subject: "register",
        detail: { count, replaced },
      });
    });
  } catch (error) {
    await eraseEdition(db, editionId);
    throw error;
  }
  await eraseOldEditions(db);
  return { count, replaced };
}
