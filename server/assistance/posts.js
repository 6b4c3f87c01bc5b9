// What a phone's post does to its case. A phone posts all that it has to say each time, so this
// takes what is new and leaves the rest: a repeat, or a post that comes late, changes nothing.

import { isTowed } from "#core/assistance/helpSent.js";
import {
  assistHeading,
  AssistTextError,
  parseAssistText,
} from "#core/assistance/assistText.js";
import { shortReference } from "#core/assistance/reference.js";
import { compareClocks, iso, onOurClock, requireTimes } from "./clock.js";
import { Edit } from "./edit.js";
import {
  knownFacts,
  logChanges,
  remember,
  reportDanger,
  setFacts,
} from "./facts.js";
import { alertToContact, reopenForBoat } from "./joining.js";
import { isLaterThanHeld, moveBoat } from "./positions.js";
import { isLive, newRecord } from "./record.js";
import { idFrom, lettersOf } from "./wordings.js";

const MOST_POLICIES = 10;

function readText(text) {
  try {
    return [parseAssistText(text)];
  } catch (error) {
    // A text that cannot be read cannot have been pasted, and must not hold up a call for help.
    if (error instanceof AssistTextError) return [];
    throw error;
  }
}

const eachOnce = (list) => [
  ...new Map(list.map((item) => [item.id, item])).values(),
];

/** The calls and requests of a post, and the texts that the phone wrote, as rows of `caseContacts`. */
function contactsOf(kind, body, installationId, onClock) {
  const listed = eachOnce([
    { id: body.id, kind, createdAt: body.createdAt },
    ...(body.contacts ?? []),
  ]);
  const contacts = listed.map(({ id, kind, createdAt }) => {
    requireTimes({ "contacts.createdAt": createdAt });
    return { id, kind, installationId, at: onClock(createdAt) };
  });
  const wording = ({ reason, personsOnBoard, note = "" }) => ({
    reason,
    personsOnBoard,
    note,
  });
  const request =
    kind === "request" && contacts.findLast((each) => each.kind === "request");
  if (request)
    Object.assign(request, wording(body), { heading: assistHeading(body) });

  const texts = (body.texts ?? []).flatMap(readText).map((text) => {
    const heading = assistHeading(text);
    const id = idFrom("text", body.id, heading, lettersOf(text.note));
    return {
      id,
      kind: "text",
      installationId,
      at: contacts[0].at,
      heading,
      ...wording(text),
    };
  });
  return [...contacts, ...eachOnce(texts)];
}

/** A request or call notice (`kind`) with who sent it, ready for the intake. */
export function readPost(
  kind,
  body,
  {
    installationId = null,
    userId = null,
    policies = [],
    source = null,
    now = Date.now(),
  } = {},
) {
  const { createdAt, sentAt, fixAt } = body;
  requireTimes({ createdAt, sentAt, fixAt });
  const clock = {};
  compareClocks(clock, sentAt, now);
  const onClock = (time) => onOurClock(clock, time, now);
  const notFromThisPost =
    kind === "request" ? {} : { reason: null, note: null };
  return {
    kind,
    body,
    installationId,
    userId,
    source,
    now,
    policies: policies
      .toSorted((a, b) => b.verified - a.verified)
      .slice(0, MOST_POLICIES)
      .map(({ policyNumber, boatName, verified }) => ({
        policyNumber,
        boatName,
        verified,
      })),
    facts: knownFacts({ ...body, ...notFromThisPost, callerName: null }),
    contacts: contactsOf(kind, body, installationId, onClock),
    messages: eachOnce(body.messages ?? []),
  };
}

/** The edit that opens a case for a post which belongs to none. */
export function openFromPost({ kind, body, contacts, source, now }) {
  const record = newRecord({
    id: body.id,
    now,
    writtenAt: contacts[0].at,
    createdAt: iso(Date.parse(body.createdAt)),
    kind,
    channel: "server",
    source,
  });
  const edit = new Edit(record, null, now);
  edit.alert("new");
  return edit;
}

function takeContacts(edit, post, { contacts, cameBySms }) {
  const { record } = edit;
  contacts.forEach((contact) => edit.addContact(contact));
  const calls = contacts.filter(({ kind }) => kind !== "text");
  if (calls.length === 0) return;

  if (edit.storedRow) {
    // The desk has read this request already if the latest thing that the boat did was to text it.
    const requests = calls.filter(({ kind }) => kind === "request");
    const isRead =
      cameBySms &&
      !record.closedAt &&
      requests.length === 1 &&
      requests[0] === calls.at(-1);
    if (!isRead && !post.body.cancelled) alertToContact(edit);
    for (const { kind } of calls)
      edit.log("boater", kind === "call" ? "called" : "requested");
  }
  if (post.kind === "request") record.kind = "request";
  if (post.facts.reason === "medical") reportDanger(record, "medical");
  if (post.body.id !== record.id)
    record.otherReferences = remember(
      record.otherReferences,
      shortReference(post.body.id),
    );
}

/** The crew have told of trouble, so a tow may have parted. Only an operator can vouch for it again. */
function doubtTow(edit) {
  if (!isLive(edit.record) || !isTowed(edit.record)) return;
  edit.record.towDoubtedAt = edit.at;
  edit.alert("tow");
  edit.log("boater", "alerted", { alert: "tow" });
}

/** Whether a post tells of trouble since the phone's last. A phone with no `troubleSeq` can only change its situation. */
const hasNewTrouble = ({ troubleSeq, situation }, { seq = -1, said }) =>
  troubleSeq > seq || (said && situation && situation !== said.situation);

function takeMessages(edit, { body }, messages) {
  for (const { id, text, quick, answers } of messages) {
    edit.addMessage({ id, from: "boat", text, quick, answers });
    if (!body.cancelled) reopenForBoat(edit);
    edit.alert(quick === "worse" ? "worse" : "reply");
    if (quick === "worse") reportDanger(edit.record, "worse");
    if (quick === "worse" || quick === "anchored") doubtTow(edit);
  }
}

/** What the first post under a new id is compared with. A new request replaces the last one's account of the trouble. */
function saidBefore({ note, situation }, post, cameBySms) {
  if (cameBySms) return knownFacts(cameBySms);
  return post.kind === "request" ? knownFacts({ note, situation }) : {};
}

/** Takes the facts that differ from what the phone `said` before, so that an operator's correction stands. */
function takeFacts(edit, post, said) {
  const news = {};
  for (const name of Object.keys({ ...said, ...post.facts }))
    if (post.facts[name] !== said[name]) news[name] = post.facts[name] ?? null;
  const { language: _, ...changes } = setFacts(edit.record, news);
  if (changes.reason?.to === "medical") reportDanger(edit.record, "medical");
  if (edit.storedRow && logChanges(edit, "boater", changes))
    edit.alert("facts");
  if (post.userId)
    Object.assign(edit.record, {
      userId: post.userId,
      policies: post.policies,
    });
}

function takePosition(edit, phone, { body, installationId }) {
  if (body.lat === null || edit.record.closedAt) return;
  const fixAt = body.fixAt ?? body.createdAt;
  const at = onOurClock(phone, fixAt, edit.now);
  const leadMs = Date.parse(fixAt) - Date.parse(phone.fixAt);
  // Posts with no `seq` are heard once each. If they date no fix, two can bear the same time.
  const mayTie = body.seq === undefined && !body.fixAt;
  const isLater = phone.fixAt
    ? leadMs > 0 || (leadMs === 0 && mayTie)
    : isLaterThanHeld(edit.record, at);
  if (!isLater) return;
  phone.fixAt = fixAt;
  moveBoat(edit, body, at);
  // A report that was made before this post must not move the boat back.
  if (body.seq > (phone.reportSeq ?? -1)) phone.reportSeq = body.seq;
  if (installationId) edit.record.heardAt = edit.at;
}

function setFollowing({ record, at }, following) {
  if (following && !record.following) record.heardAt = at;
  record.following = following;
}

/** A case is cancelled when each of its phones says so. It stays in the queue until an operator closes it. */
export function setCancelled(edit, phone, cancelled) {
  const { record } = edit;
  phone.cancelled = cancelled;
  const isCancelled =
    cancelled && Object.values(record.phones).every((each) => each.cancelled);
  if (!isCancelled && record.cancelledAt) {
    record.cancelledAt = null;
    edit.alert("joined");
  }
  if (!isCancelled || record.cancelledAt) return;
  if (isLive(record)) edit.alert("cancelled");
  record.cancelledAt = edit.at;
  edit.log("boater", "cancelled");
}

/** Whether a post is the phone's latest word. One with no `seq` is that only when it is first heard. */
export function isLatestWord({ seq }, phone, isFirstHeard) {
  if (seq === undefined || phone?.seq === undefined)
    return isFirstHeard || seq !== undefined;
  return seq > phone.seq;
}

/**
 * Applies a post to its case. `news` holds the `contacts` and `messages` that are not stored yet,
 * and `cameBySms`, the pasted text of this request, if the case was opened by one.
 */
export function applyPost(edit, post, news) {
  const { body, installationId } = post;
  const { phones } = edit.record;
  const isLatest = isLatestWord(
    body,
    phones[installationId],
    news.contacts.length > 0,
  );
  // A sender with no installation can never be heard from again, so nothing is kept of it.
  const phone = installationId
    ? (phones[installationId] ??= { knownAs: [] })
    : { knownAs: [] };
  edit.caller = installationId;
  takeContacts(edit, post, news);
  takeMessages(edit, post, news.messages);
  if (!isLatest) return;

  if (hasNewTrouble(body, phone)) doubtTow(edit);
  if (phone.requestId !== body.id)
    Object.assign(phone, {
      requestId: body.id,
      reportSeq: body.seq,
      said: saidBefore(edit.record, post, news.cameBySms),
    });
  compareClocks(phone, body.sentAt, edit.now);
  takeFacts(edit, post, phone.said);
  // An app that sends no `seq` keeps each call and request apart, and expects news of each.
  const name = { requestId: body.id, kind: post.kind };
  Object.assign(phone, {
    seq: body.seq ?? phone.seq,
    said: post.facts,
    knownAs: remember(body.seq === undefined ? phone.knownAs : [], name),
  });
  takePosition(edit, phone, post);
  setFollowing(edit, body.following ?? true);
  setCancelled(edit, phone, Boolean(body.cancelled));
}
