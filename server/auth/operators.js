import { recordAudit } from "../audit/trail.js";
import { unlockEmail } from "./codes.js";
import { inDays, OPERATOR_DAYS } from "./sessions.js";

const userWith = (db, email) =>
  db.selectFrom("users").select("id").where("email", "=", email);

/** Lists an operator and lifts any sign-in limit on them. Returns false if they were listed already. */
export async function addOperator(trx, email, actor) {
  await unlockEmail(trx, email);
  const added = await trx
    .insertInto("operators")
    .values({ email, createdAt: new Date().toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .returning("email")
    .executeTakeFirst();
  if (!added) return false;

  const expiresAt = inDays(OPERATOR_DAYS);
  await trx
    .updateTable("sessions")
    .set({ expiresAt })
    .where("userId", "in", userWith(trx, email))
    .where("expiresAt", ">", expiresAt)
    .execute();
  await recordAudit(trx, {
    actor,
    action: "operator.added",
    subject: `operator:${email}`,
  });
  return true;
}

/** Takes an operator off the list and revokes their tokens. Returns false if they were not on it. */
export async function removeOperator(trx, email, actor) {
  const removed = await trx
    .deleteFrom("operators")
    .where("email", "=", email)
    .returning("email")
    .executeTakeFirst();
  if (!removed) return false;
  await trx
    .deleteFrom("sessions")
    .where("userId", "in", userWith(trx, email))
    .execute();
  await recordAudit(trx, {
    actor,
    action: "operator.removed",
    subject: `operator:${email}`,
  });
  return true;
}

export const listOperators = (db) =>
  db.selectFrom("operators").selectAll().orderBy("email").execute();
