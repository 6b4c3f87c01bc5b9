import { randomUUID } from "node:crypto";
import { prepared } from "../db/prepared.js";
import { orNull, record, text, time } from "../web/replies.js";

/** The schema of one entry. What `detail` holds depends on the action. */
export const auditEntry = record(
  {
    id: text,
    at: time,
    actor: text,
    action: text,
    subject: text,
    detail: orNull({ type: "object" }),
  },
  { reference: text },
);

let lastTick = 0;

/** Ids sort by time, and within one millisecond by the order in which this server wrote them. */
function nextId(now) {
  const wasClockSetBack = lastTick > (now + 1000) * 1000;
  lastTick = wasClockSetBack ? now * 1000 : Math.max(lastTick + 1, now * 1000);
  return `${String(lastTick).padStart(16, "0")}${randomUUID().slice(0, 8)}`;
}

/** What sorts before the id of every entry written from `time` on. */
export const firstIdAt = (time) =>
  String(Date.parse(time) * 1000).padStart(16, "0");

const insertEntry = prepared((db, row) =>
  db.insertInto("auditTrail").values(row),
);

/** Notes who did what to `subject` ("claim:<id>"). Pass the transaction that makes the change. */
export async function recordAudit(db, { actor, action, subject, detail }) {
  const now = new Date();
  await insertEntry(db, {
    id: nextId(now.getTime()),
    at: now.toISOString(),
    actor,
    action,
    subject,
    detail: detail == null ? null : JSON.stringify(detail),
  });
}

export const toAuditEntry = (row) => ({
  ...row,
  detail: JSON.parse(row.detail),
});

/** The latest 2,000 things done to a subject, or to a list of them, oldest first. */
export async function auditTrail(db, subject) {
  const rows = await db
    .selectFrom("auditTrail")
    .selectAll()
    .where("subject", "in", [subject].flat())
    .orderBy("id", "desc")
    .limit(2000)
    .execute();
  return rows.reverse().map(toAuditEntry);
}
