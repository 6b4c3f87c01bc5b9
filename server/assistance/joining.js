// What happens when something joins a case: a new contact from the boat, or another case.

import { STALE_CASE_MS } from "#core/assistance/boater/progress.js";

import { knownFacts, logChanges, remember, setFacts } from "./facts.js";
import { coordinatesOf, isLaterThanHeld, isSamePlace } from "./positions.js";
import { fromRow } from "./record.js";
import { isUnseen } from "./triage.js";

const NO_PROGRESS = {
  owner: null,
  acknowledgedAt: null,
  acknowledgedBy: null,
  dispatch: null,
  underTowAt: null,
  towDoubtedAt: null,
  passedToRescueAt: null,
  workedAt: null,
};
const NOT_CLOSED = {
  closedAt: null,
  closedBy: null,
  outcome: null,
  beforeClosing: null,
};

/** Makes a case unseen again, with nothing promised to the boat. */
function startAfresh(edit) {
  Object.assign(edit.record, NO_PROGRESS, NOT_CLOSED, {
    waitingSince: edit.at,
    reportedDangers: [],
    watch: null,
    heardAt: null,
  });
}

/** Moves an earlier trouble's account to the history, so that nobody takes it for today's. */
function forgetOldTrouble(edit) {
  const { record } = edit;
  const unknown = { reason: null, note: null, situation: null };
  logChanges(edit, "server", setFacts(record, unknown));
  Object.assign(record, { writtenAt: edit.at, delayS: 0 });
  for (const phone of Object.values(record.phones))
    for (const name in unknown) delete phone.said?.[name];
}

/** Opens a closed case again, because the boat has said something new. */
export function reopenForBoat(edit) {
  if (!edit.record.closedAt) return;
  startAfresh(edit);
  edit.alert("reopened");
  edit.log("boater", "reopened");
}

/** Alerts the desk to a new call, request or SMS. Nobody has seen that, so the boat is not told "seen". */
export function alertToContact(edit) {
  const { record } = edit;
  if (record.closedAt) return reopenForBoat(edit);
  if (
    record.workedAt &&
    edit.now - Date.parse(record.workedAt) > STALE_CASE_MS
  ) {
    startAfresh(edit);
    forgetOldTrouble(edit);
  }
  record.acknowledgedAt = null;
  record.acknowledgedBy = null;
  edit.alert("joined");
}

/** Keeps `id` and `reference` working for a case that no longer goes by them. */
export function keepFormerName(edit, { id, reference }) {
  const { record } = edit;
  record.formerIds.push(id);
  record.otherReferences = remember(record.otherReferences, reference);
  edit.mergedIds.push(id);
}

function mergeProgress(edit, other) {
  const { record } = edit;
  if (other.closedAt) return;
  const isSeen =
    other.acknowledgedAt && (record.acknowledgedAt || record.closedAt);
  if (record.closedAt) startAfresh(edit);
  for (const field in NO_PROGRESS) record[field] ??= other[field];
  if (!isSeen)
    Object.assign(record, { acknowledgedAt: null, acknowledgedBy: null });
  if (!other.cancelledAt) record.cancelledAt = null;
  if (other.waitingSince < record.waitingSince)
    record.waitingSince = other.waitingSince;
  if (
    isUnseen(other) &&
    (!isUnseen(record) || other.alertedAt < record.alertedAt)
  )
    record.alertedAt = other.alertedAt;
  for (const [cause, version] of Object.entries(other.alerts))
    record.alerts[cause] = Math.max(version, record.alerts[cause] ?? 0);
  record.reportedDangers = remember(
    record.reportedDangers,
    ...other.reportedDangers,
    other.reason === "medical" && "medical",
  );
  record.flood &&= other.flood;
}

function mergeFacts(edit, other) {
  const { record } = edit;
  setFacts(record, { ...knownFacts(other), ...knownFacts(record) });
  for (const field of ["userId", "sms", "secondsToSeen", "secondsToHelp"])
    record[field] ??= other[field];
  if (record.policies.length === 0) record.policies = other.policies;
  record.eraseContactWhenClosed ||= other.eraseContactWhenClosed;
  if (other.kind === "request") record.kind = "request";
  record.otherNumbers = remember(
    record.otherNumbers,
    ...other.otherNumbers,
    other.callbackNumber,
    other.sms?.from,
  );
  record.otherReferences = remember(
    record.otherReferences,
    ...other.otherReferences,
  );
  record.formerIds.push(...other.formerIds);
}

function mergePhones({ phones }, other) {
  for (const [id, phone] of Object.entries(other.phones)) {
    const ours = phones[id];
    if (!ours || (phone.seq ?? -1) > (ours.seq ?? -1)) phones[id] = phone;
    else if (ours.seq === undefined)
      ours.knownAs = remember(ours.knownAs, ...phone.knownAs);
  }
}

/** One boat has one track, so the longer of the two is kept, with the later position. */
async function mergePositions(trx, edit, other) {
  const { record, storedRow } = edit;
  if (!other.position) return;
  if (!record.position || other.trackSlot > record.trackSlot) {
    await trx
      .deleteFrom("casePositions")
      .where("caseId", "=", storedRow.id)
      .execute();
    await moveRows(trx, "casePositions", other.id, storedRow.id);
    for (const field of ["trackStart", "trackSlot"])
      record[field] = other[field];
  }
  if (isLaterThanHeld(record, other.position.at))
    for (const field of ["lat", "lon", "position"])
      record[field] = other[field];
  for (const field of ["battery", "watch", "heardAt"])
    record[field] ??= other[field];
  record.erasedAt = null;
}

const moveRows = (trx, table, fromId, toId) =>
  trx
    .updateTable(table)
    .set({ caseId: toId })
    .where("caseId", "=", fromId)
    .execute();

/**
 * Makes the case in `otherRow` part of the stored one being edited, whose facts lead. The result is
 * open if either was, and unseen if either was. Both versions of a fact stay in the history.
 */
export async function joinCases(trx, edit, otherRow, actor) {
  const other = fromRow(otherRow);
  const { id } = edit.storedRow;
  const ours = knownFacts(edit.record);
  const overruled = {};
  for (const [name, from] of Object.entries(knownFacts(other)))
    if (name in ours && ours[name] !== from && name !== "language")
      overruled[name] = { from, to: ours[name] };
  const places = [edit.record.position, other.position].map(coordinatesOf);
  edit.version = Math.max(edit.version, other.version + 1);
  mergeFacts(edit, other);
  mergePhones(edit.record, other);
  mergeProgress(edit, other);
  await mergePositions(trx, edit, other);
  const to = coordinatesOf(edit.record.position);
  const from = places.find((place) => place && !isSamePlace(place, to));
  if (from) overruled.position = { from, to };

  await moveRows(trx, "caseContacts", other.id, id);
  await trx
    .deleteFrom("caseMessages")
    .where("caseId", "=", other.id)
    .where(
      "id",
      "in",
      trx.selectFrom("caseMessages").select("id").where("caseId", "=", id),
    )
    .execute();
  await moveRows(trx, "caseMessages", other.id, id);
  await trx.deleteFrom("cases").where("id", "=", other.id).execute();

  keepFormerName(edit, other);
  edit.listsChanged = true;
  edit.log(actor, "merged", { reference: other.reference });
  logChanges(edit, actor, overruled);
}
