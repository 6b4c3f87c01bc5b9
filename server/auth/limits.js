import { sql } from "kysely";
import { tooMany } from "../web/rateLimit.js";
import { digest } from "./secrets.js";

/** Counts one attempt under `key`, on all servers together, and throws 429 past `max` in the window. */
export async function spendAttempt(db, key, { max, windowMs }) {
  const now = new Date();
  const end = new Date(now.getTime() + windowMs).toISOString();
  const lapsed = sql`attempts."expiresAt" <= ${now.toISOString()}`;
  const { count, expiresAt } = await db
    .insertInto("attempts")
    .values({ id: digest(key), count: 1, expiresAt: end })
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet({
        count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
        expiresAt: sql`case when ${lapsed} then ${end} else attempts."expiresAt" end`,
      }),
    )
    .returning(["count", "expiresAt"])
    .executeTakeFirstOrThrow();
  if (count > max)
    throw tooMany(
      "too_many_attempts",
      Math.ceil((Date.parse(expiresAt) - now) / 1000),
    );
}

/** Takes back one attempt, which turned out to be honest. */
export const refundAttempt = (db, key) =>
  db
    .updateTable("attempts")
    .set({ count: sql`count - 1` })
    .where("id", "=", digest(key))
    .where("count", ">", 0)
    .execute();

/** Starts the counts under these keys afresh. */
export const forgetAttempts = (db, keys) =>
  db.deleteFrom("attempts").where("id", "in", keys.map(digest)).execute();
