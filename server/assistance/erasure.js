// Erasing what the desk no longer needs: positions after a time, and contact details on request.

import { setImmediate as nextTurn } from "node:timers/promises";
import { takeTurn } from "../db/portable.js";
import { rowsWithNumber } from "./queries.js";
import { auditSubjectsOf, fromRow } from "./record.js";
import { inTurn, updateRow } from "./saving.js";

const DAY_MS = 86_400_000;
const CHUNK = 50;

/** Takes both versions of these facts out of a case's history. */
async function eraseFromHistory(trx, record, facts) {
  const entries = await trx
    .selectFrom("auditTrail")
    .select(["id", "detail"])
    .where("subject", "in", auditSubjectsOf(record))
    .where("action", "=", "assistance.changed")
    .execute();
  for (const { id, detail } of entries) {
    const { changes } = JSON.parse(detail);
    const held = facts.filter((name) => name in changes);
    if (held.length === 0) continue;
    for (const name of held) changes[name] = { from: null, to: null };
    await trx
      .updateTable("auditTrail")
      .set({ detail: JSON.stringify({ changes }) })
      .where("id", "=", id)
      .execute();
  }
}

const eraseFromContacts = (trx, { id }, columns) =>
  trx
    .updateTable("caseContacts")
    .set(columns)
    .where("caseId", "=", id)
    .execute();

async function erasePositions(trx, row, now) {
  const record = fromRow(row);
  await trx.deleteFrom("casePositions").where("caseId", "=", row.id).execute();
  await eraseFromContacts(trx, record, { heading: null });
  await eraseFromHistory(trx, record, ["position"]);
  await updateRow(trx, row, {
    ...record,
    lat: null,
    lon: null,
    trackStart: null,
    position: null,
    watch: null,
    heardAt: null,
    source: null,
    erasedAt: now.toISOString(),
  });
}

async function eraseContact(trx, row) {
  const record = fromRow(row);
  if (!record.closedAt)
    return updateRow(trx, row, { ...record, eraseContactWhenClosed: true });
  for (const phone of Object.values(record.phones))
    delete phone.said?.callbackNumber;
  await eraseFromContacts(trx, record, { sender: null });
  await eraseFromHistory(trx, record, ["callbackNumber", "callerName"]);
  await updateRow(trx, row, {
    ...record,
    callbackNumber: null,
    callerName: null,
    otherNumbers: [],
    sms: record.sms && { ...record.sms, from: null },
    userId: null,
    eraseContactWhenClosed: false,
  });
}

/**
 * Erases the numbers, the caller's name and the link to an account from the closed cases of
 * `{ userId }` or `{ phoneNumber }`. An open case keeps them until it is closed.
 * Resolves to how many cases there are of each: `{ closed, open }`.
 */
export async function eraseContactDetails(trx, { userId, phoneNumber }) {
  await takeTurn(trx);
  const cases = trx.selectFrom("cases").selectAll();
  const rows = userId
    ? await cases.where("userId", "=", userId).execute()
    : await rowsWithNumber(cases, phoneNumber);
  for (const row of rows) await eraseContact(trx, row);
  const closed = rows.filter(({ closedAt }) => closedAt).length;
  return { closed, open: rows.length - closed };
}

/** Runs `erase(trx, row)` on each case that `isDue`, a few at a time so that new requests get their turn. */
async function eraseEach(db, isDue, erase) {
  const due = await db.selectFrom("cases").select("id").where(isDue).execute();
  while (due.length > 0) {
    const ids = due.splice(-CHUNK).map(({ id }) => id);
    await inTurn(db, async (trx) => {
      const rows = await trx
        .selectFrom("cases")
        .selectAll()
        .where("id", "in", ids)
        .where(isDue)
        .execute();
      for (const row of rows) await erase(trx, row);
    });
    await nextTurn();
  }
}

/**
 * Erases the positions of cases that were closed over `days` before `now`, or that hold only calls
 * as old, and the contact details that waited for a closing.
 */
export async function eraseWhatIsDue(db, now, days) {
  const cutoff = new Date(now - days * DAY_MS).toISOString();
  const isOldCall = ({ eb, not, exists, selectFrom }) =>
    eb("kind", "=", "call")
      .and("receivedAt", "<", cutoff)
      .and(
        not(
          exists(
            selectFrom("caseContacts")
              .select("caseId")
              .whereRef("caseId", "=", "cases.id")
              .where("at", ">=", cutoff),
          ),
        ),
      );
  await eraseEach(
    db,
    (eb) =>
      eb("erasedAt", "is", null).and(
        eb("closedAt", "<", cutoff).or(isOldCall(eb)),
      ),
    (trx, row) => erasePositions(trx, row, now),
  );
  await eraseEach(
    db,
    (eb) =>
      eb("eraseContactWhenClosed", "=", 1).and("closedAt", "is not", null),
    eraseContact,
  );
}
