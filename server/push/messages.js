import { sql } from "kysely";
import { takeTurn } from "../db/portable.js";
import { prepared } from "../db/prepared.js";

export const PUSH_TOPIC = "push";
export const BATCH_SIZE = 100;

export const addressOf = ({ installationId, userId }) =>
  installationId ? `installation:${installationId}` : `user:${userId}`;

// Following the clock keeps phones' cursors valid after a purge, a restore or a copy.
const insertMessage = prepared((db, { now, ...row }) =>
  db
    .insertInto("pushMessages")
    .values({
      ...row,
      id: sql`coalesce((select max(id) + 1 from "pushMessages" where id >= ${now}), ${now})`,
    })
    .returning("id"),
);

async function store(trx, { installationId = null, userId = null }, message) {
  // Ids must become visible in order, or a phone's cursor could pass one that is yet to commit.
  await takeTurn(trx);
  const now = Date.now();
  const sentAt = new Date(now).toISOString();
  const [{ id }] = await insertMessage(trx, {
    now,
    installationId,
    userId,
    message: JSON.stringify(message),
    sentAt,
  });
  return { ...message, id, sentAt };
}

/** `app.push`: stores a message for `{ installationId }` or `{ userId }` and wakes their phones. */
export const createPush = (db, bus) => ({
  /**
   * What phones may send on their socket, by its `type`. `reply(frame)` begins the answer, and
   * `handle(installationId, frame)` gives the rest of it.
   */
  frames: new Map(),

  async send(recipient, message, trx = db) {
    // A request that came by SMS has no phone to tell.
    if (!recipient.installationId && !recipient.userId) return;
    const deliver = async (within) => {
      const item = await store(within, recipient, message);
      // A user's message is read again for each phone, which may have signed out.
      const wake = { address: addressOf(recipient) };
      const event = recipient.installationId ? { ...wake, item } : wake;
      await bus.publish(PUSH_TOPIC, event, within, wake);
    };
    await (trx.isTransaction
      ? deliver(trx)
      : trx.transaction().execute(deliver));
  },
});

export const toMessage = ({ id, sentAt, message }) => ({
  ...JSON.parse(message),
  id,
  sentAt,
});

/** The account that a phone is signed in to, `{ userId, since }`, or undefined. */
export const accountOf = (db, installationId) =>
  db
    .selectFrom("devices")
    .innerJoin("sessions", "sessions.id", "devices.sessionId")
    .select(["sessions.userId", "sessions.createdAt as since"])
    .where("devices.id", "=", installationId)
    .where("sessions.expiresAt", ">", new Date().toISOString())
    .executeTakeFirst();

/** A phone's next messages after `cursor`: its own, and its user's since they signed in on it. */
export async function messagesAfter(db, { installationId, account, cursor }) {
  const rows = await db
    .selectFrom("pushMessages")
    .select(["id", "sentAt", "message"])
    .where("id", ">", cursor)
    .where((eb) => {
      const own = eb("installationId", "=", installationId);
      return account
        ? own.or(
            eb("userId", "=", account.userId).and(
              "sentAt",
              ">=",
              account.since,
            ),
          )
        : own;
    })
    .orderBy("id")
    .limit(BATCH_SIZE)
    .execute();
  return rows.map(toMessage);
}
