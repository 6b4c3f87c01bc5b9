import { randomInt } from "node:crypto";
import { sql } from "kysely";
import { CODE_MINUTES } from "#core/auth/schemas.js";
import { httpError } from "../web/errors.js";
import { forgetAttempts, refundAttempt, spendAttempt } from "./limits.js";
import { digest } from "./secrets.js";
import { openSession } from "./sessions.js";

const TRIES_PER_CODE = 5;
const QUARTER_HOUR_MS = 15 * 60_000;
// A sign-in that succeeds is taken off these counts, so they limit abuse alone.
const CODES_PER_EMAIL = { max: 5, windowMs: QUARTER_HOUR_MS };
const CODES_PER_ADDRESS = { max: 30, windowMs: QUARTER_HOUR_MS };
const GUESSES_PER_ADDRESS = { max: 60, windowMs: QUARTER_HOUR_MS };
// Without it, asking for new codes all day would give good odds of guessing one.
const GUESSES_PER_EMAIL = { max: 30, windowMs: 86_400_000 };

const codeHash = (email, code) => digest(`${email} ${code}`);

/** Lifts the sign-in limits on an email address. */
export const unlockEmail = (db, email) =>
  forgetAttempts(db, [`codes:${email}`, `guesses:${email}`]);

/** Makes a six-digit code for this email. It replaces any earlier one once `send(code)` has succeeded. */
export async function issueCode(db, { email, address }, send) {
  await spendAttempt(db, `codes:${address}`, CODES_PER_ADDRESS);
  await spendAttempt(db, `codes:${email}`, CODES_PER_EMAIL);
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  try {
    await send(code);
  } catch (error) {
    await refundAttempt(db, `codes:${email}`);
    throw error;
  }
  const fields = {
    codeHash: codeHash(email, code),
    tries: 0,
    expiresAt: new Date(Date.now() + CODE_MINUTES * 60_000).toISOString(),
  };
  await db
    .insertInto("signInCodes")
    .values({ email, ...fields })
    .onConflict((conflict) => conflict.column("email").doUpdateSet(fields))
    .execute();
}

const isSpent = (db, email) =>
  db
    .selectFrom("signInCodes")
    .select("email")
    .where("email", "=", email)
    .where("tries", ">=", TRIES_PER_CODE)
    .executeTakeFirst();

const spent = () =>
  httpError(
    401,
    `After ${TRIES_PER_CODE} wrong tries, this code no longer works. Ask for a new one.`,
    { code: "code_spent", field: "code" },
  );

/** Trades a code, once, for `{ token, user }`. */
export async function redeemCode(db, { email, code, address }) {
  const wrong = httpError(401, "The code is wrong or has expired.", {
    code: "wrong_code",
    field: "code",
  });
  await spendAttempt(db, `guesses:${address}`, GUESSES_PER_ADDRESS);

  // The try is counted before it is judged, so that guesses sent together gain nothing.
  const pending = await db
    .updateTable("signInCodes")
    .set({ tries: sql`tries + 1` })
    .where("email", "=", email)
    .where("tries", "<", TRIES_PER_CODE)
    .where("expiresAt", ">", new Date().toISOString())
    .returning("email")
    .executeTakeFirst();
  if (!pending) throw (await isSpent(db, email)) ? spent() : wrong;
  await spendAttempt(db, `guesses:${email}`, GUESSES_PER_EMAIL);

  return db.transaction().execute(async (trx) => {
    const used = await trx
      .deleteFrom("signInCodes")
      .where("email", "=", email)
      .where("codeHash", "=", codeHash(email, code))
      .returning("email")
      .executeTakeFirst();
    if (!used) throw wrong;
    await unlockEmail(trx, email);
    await refundAttempt(trx, `codes:${address}`);
    await refundAttempt(trx, `guesses:${address}`);
    return openSession(trx, email);
  });
}
