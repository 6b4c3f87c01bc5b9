// Filing an ASSIST text that an operator pastes.

import { assistHeading } from "#core/assistance/assistText.js";
import { shortReference } from "#core/assistance/reference.js";
import { iso, onOurClock } from "./clock.js";
import { Edit } from "./edit.js";
import {
  knownFacts,
  logChanges,
  remember,
  reportDanger,
  setFacts,
} from "./facts.js";
import { alertToContact } from "./joining.js";
import { isLaterThanHeld, moveBoat } from "./positions.js";
import { findRow, openRowsWithNumber } from "./queries.js";
import { fromRow, isLive, newRecord } from "./record.js";
import { inTurn, saveEdits } from "./saving.js";
import { numberKey } from "./search.js";
import { idFrom, isTextOf, lettersOf, timeIn } from "./wordings.js";

const maySharePhone = (one, other) =>
  !one || !other || numberKey(one) === numberKey(other);

/** The stored contact that says what `sms` says: this very text, else one of an open case, else the fullest. */
async function findSameWords(trx, sms) {
  const contacts = await trx
    .selectFrom("caseContacts as contact")
    .innerJoin("cases", "cases.id", "contact.caseId")
    .selectAll("contact")
    .select("cases.closedAt")
    .where((eb) =>
      eb("contact.id", "=", sms.id).or(
        eb("contact.headingTime", "=", timeIn(sms.heading)).and(
          "contact.heading",
          "=",
          sms.heading,
        ),
      ),
    )
    .execute();
  const fromElsewhere = contacts.filter(
    ({ sender }) => !maySharePhone(sender, sms.sender),
  );
  const [likeliest] = contacts
    .filter(
      ({ caseId }) => !fromElsewhere.some((other) => other.caseId === caseId),
    )
    .filter((contact) =>
      isTextOf(sms, contact, { isClosed: Boolean(contact.closedAt) }),
    )
    .sort(
      (a, b) =>
        Boolean(a.closedAt) - Boolean(b.closedAt) ||
        b.note.length - a.note.length ||
        b.at.localeCompare(a.at),
    );
  return contacts.find(({ id }) => id === sms.id) ?? likeliest;
}

/** Each wording that the desk has been sent, less any that a longer one holds. */
function bothNotes(kept, pasted) {
  if (lettersOf(kept).includes(lettersOf(pasted))) return kept;
  return lettersOf(pasted).includes(lettersOf(kept))
    ? pasted
    : `${kept} / ${pasted}`;
}

function openFromSms(sms, parsed, now) {
  // An old fix's time says nothing of when the text was written.
  const writtenAt = parsed.oldPosition
    ? null
    : onOurClock({}, parsed.fixAt, now);
  const record = newRecord({
    id: sms.id,
    now,
    writtenAt,
    createdAt: writtenAt ?? iso(now),
    reference: shortReference(sms.heading),
    kind: "request",
    channel: "sms",
  });
  const edit = new Edit(record, null, now);
  setFacts(record, knownFacts(parsed));
  edit.alert("new");
  return edit;
}

/** A different text from the number of an open case: the boat has more to say. */
function addNewWords(edit, parsed) {
  alertToContact(edit);
  edit.record.kind = "request";
  logChanges(edit, "boater", setFacts(edit.record, knownFacts(parsed)));
}

function attach(edit, sms, parsed) {
  const { record } = edit;
  const from = record.sms?.from ?? sms.sender;
  record.sms = {
    id: record.sms?.id ?? sms.id,
    note: bothNotes(record.sms?.note ?? "", sms.note),
    from,
  };
  record.callbackNumber ??= from;
  record.otherNumbers = remember(record.otherNumbers, sms.sender);
  record.otherReferences = remember(
    record.otherReferences,
    shortReference(sms.heading),
  );
  if (sms.reason === "medical") reportDanger(record, "medical");
  const at = onOurClock({}, parsed.fixAt, edit.now);
  if (parsed.lat !== null && isLive(record) && isLaterThanHeld(record, at))
    moveBoat(edit, parsed, at);
  edit.addContact(sms);
}

/** Files a parsed SMS with its case, or opens one. Resolves to `{ record, merged }`. */
export const fileSms = (app, parsed, { sender, operator }) =>
  inTurn(app.db, async (trx) => {
    const now = Date.now();
    const { reason, personsOnBoard, note } = parsed;
    const heading = assistHeading(parsed);
    const id = idFrom(
      "sms",
      heading,
      lettersOf(note),
      sender ? numberKey(sender) : "",
    );
    const sms = {
      id,
      kind: "sms",
      at: iso(now),
      heading,
      reason,
      personsOnBoard,
      note,
      sender,
    };

    const same = await findSameWords(trx, sms);
    const row = same
      ? await findRow(trx, same.id)
      : (await openRowsWithNumber(trx, sender)).find((each) =>
          isLive(fromRow(each)),
        );
    const edit = row ? Edit.of(row, now) : openFromSms(sms, parsed, now);
    if (row && !same) addNewWords(edit, parsed);
    if (same && lettersOf(note).length > lettersOf(same.note).length)
      edit.alert("facts");
    if (same?.id !== id) {
      const matched = Number(
        Boolean(same && (same.kind !== "sms" || same.matched)),
      );
      attach(edit, { ...sms, matched }, parsed);
    }
    edit.log(operator, "pasted");
    await saveEdits(app, trx, [edit]);
    return { record: edit.record, merged: Boolean(row) };
  });
