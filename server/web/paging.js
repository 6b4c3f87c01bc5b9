import { sql } from "kysely";
import { httpError } from "./errors.js";

/** Properties for the querystring schema of a paged list. */
export const pageQuery = {
  cursor: {
    type: "string",
    maxLength: 2000,
    description: "The `next` of the page before",
  },
  limit: { type: "integer", minimum: 1, maximum: 200, default: 50 },
};

const badCursor = () =>
  httpError(400, "cursor is not one that this list gave", {
    code: "invalid",
    field: "cursor",
  });

function readCursor(cursor, length) {
  let values;
  try {
    values = JSON.parse(Buffer.from(cursor, "base64url"));
  } catch {
    throw badCursor();
  }
  const isKey = (value) => ["string", "number"].includes(typeof value);
  if (Array.isArray(values) && values.length === length && values.every(isKey))
    return values;
  throw badCursor();
}

/**
 * One page of a select, `{ items, next }`, at a cost that does not grow with the table.
 * `by` lists selected, non-null columns that together are unique.
 */
export async function paginate(
  select,
  { by, direction = "asc", cursor, limit = 50 },
) {
  let query = by.reduce(
    (sorted, column) => sorted.orderBy(column, direction),
    select,
  );
  if (cursor)
    query = query.where(
      sql`(${sql.join(by.map(sql.ref))})`,
      direction === "asc" ? ">" : "<",
      sql`(${sql.join(readCursor(cursor, by.length))})`,
    );
  const rows = await query
    .limit(limit + 1)
    .execute()
    .catch((error) => {
      // PostgreSQL's class 22: a value that does not fit its column.
      throw cursor && error.code?.startsWith("22") ? badCursor() : error;
    });

  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, next: null };
  const key = by.map((column) => items.at(-1)[column.split(".").at(-1)]);
  return {
    items,
    next: Buffer.from(JSON.stringify(key)).toString("base64url"),
  };
}
