// What operators do to cases besides moving them on: writing, correcting, joining and closing many.

import { prepared } from "../db/prepared.js";
import { httpError } from "../web/errors.js";
import { iso } from "./clock.js";
import { Edit } from "./edit.js";
import { clearDanger, flatFacts, logChanges, setFacts } from "./facts.js";
import { joinCases } from "./joining.js";
import { coordinatesOf, isSamePlace, moveBoat } from "./positions.js";
import {
  close,
  hasAlertedSince,
  reopen,
  requireOpen,
  workOn,
} from "./progress.js";
import { findRow, historyOf, rowsAnsweringTo } from "./queries.js";
import { fromRow, newRecord } from "./record.js";
import { inTurn, saveEdits } from "./saving.js";

const selectMessage = prepared((db, { caseId, id }) =>
  db
    .selectFrom("caseMessages")
    .select("id")
    .where("caseId", "=", caseId)
    .where("id", "=", id),
);

/** Words for the boater, which the thread keeps with their writer. The same id again stores nothing. */
export async function sendMessage(edit, operator, { id, text, revision }, trx) {
  const [isRepeat] = await selectMessage(trx, { caseId: edit.record.id, id });
  if (isRepeat) return false;
  requireOpen(edit.record);
  const { acknowledgedAt } = edit.record;
  workOn(edit, operator, revision);
  if (edit.record.acknowledgedAt !== acknowledgedAt)
    edit.log(operator, "acknowledged");
  edit.addMessage({ id, from: "desk", text: text.trim(), by: operator });
}

/** A private note. It is an entry of the audit trail, so it cannot be altered afterwards. */
export async function addNote(edit, operator, { id, note }, trx) {
  const history = id ? await historyOf(trx, edit.record) : [];
  if (history.some(({ detail }) => detail?.id === id)) return false;
  edit.log(operator, "noted", { id, note });
}

function setTypedFacts(edit, { position, ...facts }) {
  const { record } = edit;
  const changes = setFacts(record, flatFacts(facts));
  if (facts.reason !== undefined && facts.reason !== "medical")
    clearDanger(record, "medical");
  const [from, to] = [coordinatesOf(record.position), coordinatesOf(position)];
  if (position === undefined || isSamePlace(from, to)) return changes;
  if (to) moveBoat(edit, to, edit.at);
  else Object.assign(record, { lat: null, lon: null, position: null });
  return { ...changes, position: { from, to } };
}

/** Types or corrects facts. The history keeps both versions. */
export function correctFacts(edit, operator, facts) {
  logChanges(edit, operator, setTypedFacts(edit, facts));
}

/** Opens a case for a caller who has no app. Resolves to `{ record, created }`. */
export const openByHand = (app, operator, { id, ...facts }) =>
  inTurn(app.db, async (trx) => {
    const [row] = await rowsAnsweringTo(trx, [id]).execute();
    if (row) return { record: fromRow(row), created: false };
    const now = Date.now();
    const record = newRecord({
      id,
      now,
      writtenAt: iso(now),
      kind: "call",
      channel: "desk",
    });
    const edit = new Edit(record, null, now);
    setTypedFacts(edit, facts);
    workOn(edit, operator);
    // The operator was there from the start, which says nothing of how fast the desk answers.
    record.secondsToSeen = null;
    edit.addContact({
      id,
      kind: "desk",
      reason: record.reason,
      note: record.note,
    });
    edit.log(operator, "opened");
    await saveEdits(app, trx, [edit]);
    return { record, created: true };
  });

/** Makes another case part of this one. */
export async function joinOther(edit, operator, { otherId }, trx) {
  const other = await findRow(trx, otherId);
  if (other.id !== edit.record.id) return joinCases(trx, edit, other, operator);
  if (otherId !== edit.record.id) return false;
  throw httpError(400, "otherId must name another case", {
    code: "invalid",
    field: "otherId",
  });
}

/** Applies `change(edit)` to each case that it accepts, all in one commit, and resolves to their ids. */
const changeMany = (app, ids, change) =>
  inTurn(app.db, async (trx) => {
    const rows =
      ids.length > 0 ? await rowsAnsweringTo(trx, ids).execute() : [];
    const edits = rows
      .map((row) => Edit.of(row))
      .filter((edit) => change(edit) !== false);
    await saveEdits(app, trx, edits);
    return edits.map(({ record }) => record.id);
  });

/** Closes each listed case, but none that has alerted since the operator chose it. */
export function closeMany(app, operator, { cases, outcome }) {
  const chosen = new Map(cases.map((each) => [each.id, each]));
  return changeMany(app, [...chosen.keys()], (edit) => {
    const { record } = edit;
    // A case that was chosen under an id it has since lost holds more than the operator saw.
    const choice = chosen.get(record.id);
    if (!choice || record.closedAt || hasAlertedSince(record, choice.revision))
      return false;
    close(edit, operator, outcome);
    edit.log(operator, "closed", outcome && { outcome });
  });
}

export const reopenMany = (app, operator, { ids }) =>
  changeMany(
    app,
    ids,
    (edit) => Boolean(edit.record.closedAt) && reopen(edit, operator),
  );
