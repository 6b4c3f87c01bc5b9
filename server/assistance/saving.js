// Every change to a case passes through here, and so reaches the audit trail, consoles and phones.

import { recordAudit } from "../audit/trail.js";
import { takeTurn } from "../db/portable.js";
import { prepared } from "../db/prepared.js";
import { Edit } from "./edit.js";
import { findRow } from "./queries.js";
import { auditSubjectsOf, toRow } from "./record.js";
import { messageForPhone, phoneStatus, queueRow } from "./views.js";

/** Runs `change(trx)` in a transaction, while no other server changes a case. */
export const inTurn = (db, change) =>
  db.transaction().execute(async (trx) => {
    await takeTurn(trx);
    return change(trx);
  });

function inserterInto(table) {
  const insertOne = prepared((db, row) => db.insertInto(table).values(row));
  return async (trx, rows) => {
    for (const row of rows) await insertOne(trx, row);
  };
}

const insertCases = inserterInto("cases");
const insertContacts = inserterInto("caseContacts");
const insertMessages = inserterInto("caseMessages");

const updateCase = prepared((db, { storedId, ...changes }) =>
  db.updateTable("cases").set(changes).where("id", "=", storedId),
);

/** Writes only the columns that differ, so that a position leaves most indexes alone. */
export function updateRow(trx, storedRow, record) {
  const changes = Object.entries(toRow(record)).filter(
    ([column, value]) => column === "state" || value !== storedRow[column],
  );
  return updateCase(trx, {
    storedId: storedRow.id,
    ...Object.fromEntries(changes),
  });
}

const storeTrackPoint = (trx, { record, trackPoint }) =>
  trx
    .insertInto("casePositions")
    .values({ caseId: record.id, slot: record.trackSlot, ...trackPoint })
    .onConflict((conflict) =>
      conflict.columns(["caseId", "slot"]).doUpdateSet(trackPoint),
    )
    .execute();

async function tellPhones(app, trx, { record, messages, caller }) {
  for (const [installationId, phone] of Object.entries(record.phones)) {
    if (installationId === caller) continue;
    const news = {
      type: "assistance.status",
      ...phoneStatus(record, phone),
      messages: messages.map(messageForPhone),
    };
    for (const name of phone.knownAs)
      await app.push.send({ installationId }, { ...news, ...name }, trx);
  }
}

function newsForConsoles({ record, mergedIds }) {
  const hasOnlyMoved = record.revision !== record.version;
  return [
    {
      type: hasOnlyMoved ? "case.moved" : "case.changed",
      case: queueRow(record),
    },
    ...mergedIds.map((id) => ({ type: "case.merged", id, into: record.id })),
  ];
}

/** Stores `edits` within `inTurn`'s transaction. Those who are told hear of it once that commits. */
export async function saveEdits(app, trx, edits) {
  const forPhones = edits.filter((edit) => edit.finish());
  const rowsOf = (list) =>
    edits.flatMap((edit) =>
      edit[list].map((row) => ({ ...row, caseId: edit.record.id })),
    );

  const opened = edits.filter(({ storedRow }) => !storedRow);
  await insertCases(
    trx,
    opened.map(({ record }) => toRow(record)),
  );
  for (const { storedRow, record } of edits)
    if (storedRow) await updateRow(trx, storedRow, record);
  await insertContacts(trx, rowsOf("contacts"));
  await insertMessages(trx, rowsOf("messages"));

  for (const edit of forPhones) await tellPhones(app, trx, edit);
  for (const edit of edits) {
    if (edit.trackPoint) await storeTrackPoint(trx, edit);
    const [subject] = auditSubjectsOf(edit.record);
    for (const entry of edit.history)
      await recordAudit(trx, { ...entry, subject });
  }
  await app.live.sendEach(edits.flatMap(newsForConsoles), trx, {
    type: "cases.changed",
  });
}

/**
 * Lets `change(edit, trx)` alter the case that answers to `id`, and resolves to its record once it
 * is on disk. A change that returns false has found nothing to do.
 */
export const changeCase = (app, id, change) =>
  inTurn(app.db, async (trx) => {
    const edit = Edit.of(await findRow(trx, id));
    if ((await change(edit, trx)) !== false) await saveEdits(app, trx, [edit]);
    return edit.record;
  });
