import { sql } from "kysely";
import { isPostgres } from "../db/portable.js";

// Few enough to stay under both engines' limit on parameters, and for photos to fit in memory.
const BATCH_ROWS = 500;
const BATCH_ROWS_WITH_FILES = 5;

/** The tables of a SQLite database, each after those it refers to. */
export async function listTables(db) {
  const tables = new Map(
    (await db.introspection.getTables()).map((table) => [table.name, table]),
  );
  const ordered = new Set();
  async function visit(name) {
    const { rows } =
      await sql`select "table" from pragma_foreign_key_list(${name})`.execute(
        db,
      );
    for (const { table } of rows) if (table !== name) await visit(table);
    ordered.add(tables.get(name));
  }
  for (const name of tables.keys()) await visit(name);
  return [...ordered];
}

async function* batches(source, { name, columns }) {
  const hasFiles = columns.some(({ dataType }) => /blob/i.test(dataType));
  const size = hasFiles ? BATCH_ROWS_WITH_FILES : BATCH_ROWS;
  const everything = source.selectFrom(name).selectAll();

  if (isPostgres(source)) {
    await sql`declare copying no scroll cursor for ${everything}`.execute(
      source,
    );
    for (;;) {
      const { rows } = await sql`fetch ${sql.lit(size)} from copying`.execute(
        source,
      );
      if (rows.length === 0) break;
      yield rows;
    }
    await sql`close copying`.execute(source);
    return;
  }

  let rows = [];
  for await (const row of everything.stream()) {
    if (rows.push(row) < size) continue;
    yield rows;
    rows = [];
  }
  if (rows.length > 0) yield rows;
}

/**
 * Replaces the rows of `tables` in the transaction `target` with those of `source`, and returns
 * how many there are. A PostgreSQL source must be a transaction too.
 */
export async function copyRows({ source, target, tables, progress }) {
  // Each side waits for the other, whose disk may be slow.
  for (const side of [source, target].filter(isPostgres))
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(side);
  for (const { name } of tables.toReversed())
    await target.deleteFrom(name).execute();
  let total = 0;
  for (const table of tables)
    for await (const rows of batches(source, table)) {
      await target.insertInto(table.name).values(rows).execute();
      total += rows.length;
      progress(`Copying ${table.name}: ${total} rows so far`);
    }
  return total;
}
