import { randomUUID } from "node:crypto";
import { prepared } from "../db/prepared.js";
import { digest, idOfSecret, newSecret } from "./secrets.js";

const DAY_MS = 86_400_000;
// A boater may be a season away from the next email; an operator sees everyone's position.
const BOATER_DAYS = 180;
export const OPERATOR_DAYS = 7;

export const inDays = (days) =>
  new Date(Date.now() + days * DAY_MS).toISOString();

/** Signs in the owner of this address, creating the account at the first time. */
export async function openSession(db, email) {
  const createdAt = new Date().toISOString();
  const { id } = await db
    .insertInto("users")
    .values({ id: randomUUID(), email, createdAt })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returning("id")
    .executeTakeFirstOrThrow();
  const operator = Boolean(
    await db
      .selectFrom("operators")
      .select("email")
      .where("email", "=", email)
      .executeTakeFirst(),
  );
  const token = newSecret();
  await db
    .insertInto("sessions")
    .values({
      id: digest(token),
      userId: id,
      createdAt,
      expiresAt: inDays(operator ? OPERATOR_DAYS : BOATER_DAYS),
    })
    .execute();
  return { token, user: { id, email, operator } };
}

const selectSession = prepared((db, { id, now }) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .leftJoin("operators", "operators.email", "users.email")
    .select(["users.id", "users.email", "operators.email as operator"])
    .where("sessions.id", "=", id)
    .where("sessions.expiresAt", ">", now),
);

/** The live session of a token, `{ id, user }`, or null. */
export async function findSession(db, token) {
  const id = idOfSecret(token);
  if (!id) return null;
  const [row] = await selectSession(db, { id, now: new Date().toISOString() });
  return row ? { id, user: { ...row, operator: row.operator !== null } } : null;
}

export const closeSession = (db, id) =>
  db.deleteFrom("sessions").where("id", "=", id).execute();
