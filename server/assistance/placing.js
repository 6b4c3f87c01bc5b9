// Finding the case that a post belongs to, when the desk has heard of its ids, its phone or its texts.

import { shortReference } from "#core/assistance/reference.js";
import { Edit } from "./edit.js";
import { logChanges, setFacts } from "./facts.js";
import { joinCases, keepFormerName } from "./joining.js";
import {
  applyPost,
  isLatestWord,
  openFromPost,
  setCancelled,
} from "./posts.js";
import { findRow, messagesOf, openRowsOfPhone } from "./queries.js";
import { fromRow, isLive } from "./record.js";
import { saveEdits } from "./saving.js";
import { isTextOf } from "./wordings.js";

// Past this a boat's messages are not taken, and its phone shows that they were not delivered.
const LONGEST_THREAD = 500;

const idsOf = (items) => items.map(({ id }) => id);

/** Takes the pasted texts that say what `contacts` say, and that no request has yet been matched with. */
async function claimPastedTexts(trx, contacts) {
  const wordings = contacts.filter(({ heading }) => heading);
  if (wordings.length === 0) return [];
  const pasted = await trx
    .selectFrom("caseContacts")
    .selectAll()
    .where(
      "heading",
      "in",
      wordings.map(({ heading }) => heading),
    )
    .where("kind", "=", "sms")
    .where("matched", "=", 0)
    .orderBy("at")
    .execute();
  const ours = pasted.filter((sms) =>
    wordings.some((wording) => isTextOf(sms, wording)),
  );
  if (ours.length > 0)
    await trx
      .updateTable("caseContacts")
      .set({ matched: 1 })
      .where("id", "in", idsOf(ours))
      .execute();
  return ours;
}

/** Of cases that turn out to be one, the one to keep is first: a phone's, an open one, the oldest. */
const byRightToLead = (a, b) =>
  (a.channel === "sms") - (b.channel === "sms") ||
  Boolean(a.closedAt) - Boolean(b.closedAt) ||
  a.receivedAt.localeCompare(b.receivedAt);

/** A case that an SMS opened takes the id and the reference that the boater has on screen. */
function nameAfterPost(edit, { body, contacts, source }) {
  const { record } = edit;
  keepFormerName(edit, record);
  Object.assign(record, {
    id: body.id,
    reference: shortReference(body.id),
    channel: "server",
    source,
  });
  record.writtenAt ??= contacts[0].at;
  edit.log("server", "merged", { reference: record.otherReferences.at(-1) });
}

/** A phone's latest word is never older than its `texts`, however late they were pasted or matched. */
function overruleTexts(edit, phone, texts, { cancelled }) {
  if (!phone || texts.length === 0) return;
  const { record } = edit;
  const newer = ["reason", "personsOnBoard"]
    .filter((fact) => texts.some((text) => text[fact] === record[fact]))
    .map((fact) => [fact, phone.said?.[fact] ?? record[fact]]);
  const changes = setFacts(record, Object.fromEntries(newer));
  if (logChanges(edit, "boater", changes)) edit.alert("facts");
  const wasClosed = fromRow(edit.storedRow).closedAt;
  if (phone.cancelled || (cancelled && wasClosed))
    setCancelled(edit, phone, true);
}

async function markDelivered(trx, edit, thread, received = []) {
  const due = thread.filter(
    ({ id, from, deliveredAt }) =>
      from === "desk" && !deliveredAt && received.includes(id),
  );
  if (due.length === 0) return;
  edit.listsChanged = true;
  await trx
    .updateTable("caseMessages")
    .set({ deliveredAt: edit.at })
    .where("caseId", "=", edit.storedRow.id)
    .where("id", "in", idsOf(due))
    .execute();
}

const unknownAmong = (items, stored) => {
  const known = new Set(idsOf(stored));
  return items.filter(({ id }) => !known.has(id));
};

// A post that comes late repeats its messages, and must not join an ended case to the phone's next one.
const hasNewMessages = async (trx, { messages }, [contact]) =>
  messages.length > 0 &&
  (!contact ||
    unknownAmong(messages, await messagesOf(trx, contact.caseId)).length > 0);

// A cancellation ends the phone's earlier case too, but never a later one.
const mayJoin = ({ body, installationId }, record) =>
  isLive(record) &&
  (!body.cancelled || isLatestWord(body, record.phones[installationId], false));

/** The stored cases that a post shows to be one, the one to keep first. */
async function casesOf(trx, post, { own, pasted, hasMore }) {
  const rows = new Map();
  for (const { id, caseId } of [...own, ...pasted])
    if (!rows.has(caseId)) rows.set(caseId, await findRow(trx, id));
  // One phone is one case.
  if (hasMore)
    for (const row of await openRowsOfPhone(trx, post.installationId))
      if (mayJoin(post, fromRow(row))) rows.set(row.id, row);
  return [...rows.values()].sort((a, b) =>
    byRightToLead(fromRow(a), fromRow(b)),
  );
}

/**
 * Stores a post in the case that it belongs to, joining any that turn out to be the same, or opens
 * one. Resolves to `{ record, created, messages }`; `messages` is missing for anyone but the sender.
 */
export async function placePost(app, trx, post, floods) {
  const { body, installationId } = post;
  const stored = await trx
    .selectFrom("caseContacts")
    .select(["id", "caseId", "installationId"])
    .where("id", "in", idsOf(post.contacts))
    .execute();
  const own = stored.filter(
    (contact) => installationId && contact.installationId === installationId,
  );
  const created = !idsOf(stored).includes(body.id);
  if (!created && !idsOf(own).includes(body.id))
    return { record: fromRow(await findRow(trx, body.id)), created };

  const contacts = unknownAmong(post.contacts, stored);
  const pasted = await claimPastedTexts(trx, contacts);
  const hasMore =
    pasted.length > 0 ||
    contacts.some(({ kind }) => kind !== "text") ||
    (await hasNewMessages(trx, post, own));
  const [row, ...others] = await casesOf(trx, post, { own, pasted, hasMore });

  const edit = row ? Edit.of(row, post.now) : openFromPost(post);
  for (const other of others) await joinCases(trx, edit, other, "server");
  const { record } = edit;
  if (!row) record.flood = floods.count(post.source);
  // The case that is kept has the facts of its own text, not of those that joined it.
  const cameBySms =
    record.channel === "sms" && created
      ? pasted.findLast(({ caseId }) => caseId === row.id)
      : undefined;
  if (cameBySms) nameAfterPost(edit, post);

  const thread = row ? await messagesOf(trx, row.id) : [];
  const messages = unknownAmong(post.messages, thread).slice(
    0,
    Math.max(0, LONGEST_THREAD - thread.length),
  );
  await markDelivered(trx, edit, thread, body.received);
  const isNews =
    edit.listsChanged ||
    contacts.length + messages.length > 0 ||
    isLatestWord(body, record.phones[installationId], false);
  if (!isNews) return { record, created, messages: thread };

  applyPost(edit, post, { contacts, messages, cameBySms });
  const phone = record.phones[installationId];
  overruleTexts(edit, phone, pasted, body);
  // The answer goes to an earlier case of the phone's, so its latest needs a push.
  if (phone?.requestId !== body.id) edit.caller = null;
  await saveEdits(app, trx, [edit]);
  return { record, created, messages: await messagesOf(trx, record.id) };
}
