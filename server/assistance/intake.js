import { tellConsoles } from "./announce.js";
import { mergeTwins } from "./twins.js";

const MAX_BATCH = 200;

/** Stores the rows that are new, and returns what the database then holds for each. */
async function store(app, rows) {
  // One order on every server, so that two batches with the same ids cannot deadlock.
  const values = rows.toSorted((a, b) =>
    a.id < b.id ? -1 : Number(a.id > b.id),
  );
  const inserted = await app.db
    .insertInto("assistance")
    .values(values)
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("id")
    .execute();

  // Repeats do this too, in case a server died between storing the first and saying so.
  const merged = await mergeTwins(app, rows);
  await tellConsoles(app);

  const fresh = new Set(inserted.map(({ id }) => id));
  const results = rows.map((row) => ({ row, created: fresh.delete(row.id) }));
  const stale = results.filter(({ created }) => merged || !created);
  if (stale.length > 0) {
    const stored = await app.db
      .selectFrom("assistance")
      .selectAll()
      .where(
        "id",
        "in",
        stale.map(({ row }) => row.id),
      )
      .execute();
    const byId = new Map(stored.map((row) => [row.id, row]));
    for (const result of stale) result.row = byId.get(result.row.id);
  }
  return results;
}

/**
 * Returns `accept(row)`, which resolves to `{ row, created }` once the row is on disk.
 * Rows that arrive in one turn of the event loop share one commit, so a rush
 * costs few disk flushes, while a lone request waits for nothing.
 */
export function createIntake(app) {
  let waiting = [];

  async function commit(batch) {
    try {
      const results = await store(
        app,
        batch.map(({ row }) => row),
      );
      batch.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      if (batch.length === 1) batch[0].reject(error);
      // One row that the database refuses must not sink the others.
      else for (const single of batch) commit([single]);
    }
  }

  function flush() {
    const all = waiting;
    waiting = [];
    while (all.length > 0) commit(all.splice(0, MAX_BATCH));
  }

  return (row) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ row, resolve, reject }) === 1) setImmediate(flush);
    });
}
