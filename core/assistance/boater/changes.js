// What a boater does to a case. Each function takes the phone's log and returns the next one.
import { bestFix, errorM } from "../../position/error.js";
import { GOOD_ACCURACY_M } from "../../position/pipeline.js";
import { assistText } from "../assistText.js";
import { currentCase, isFinished, lastRequest, openCase } from "./progress.js";

/**
 * @typedef {object} Log
 * @property {number} seq       Counts every change and report, so that no clock decides their order.
 * @property {Case[]} cases     Newest first. Only the newest can be open.
 *
 * @typedef {object} Case       One boat's trouble, as the phone keeps it.
 * @property {string} id        The id of its first contact.
 * @property {number} seq       The count at its latest change.
 * @property {number} answeredSeq  The latest change that the desk has answered.
 * @property {number} [refusedSeq] The change that the server found invalid.
 * @property {Contact[]} contacts  Its calls and written requests, oldest first.
 * @property {object} facts     Reason, head count, note, situation, boat and numbers, by the desk's names.
 * @property {number} [factsSeq]   The count at the latest correction of a fact.
 * @property {number} [troubleSeq] The count at the latest word that puts a tow in doubt: a situation, "worse", or a request under tow.
 * @property {object} position  Where the boat was at the latest contact or text: see `positionFields`.
 * @property {number} clockLeadMs  How far the phone's clock is ahead of the GPS.
 * @property {string[]} texts   Every ASSIST text handed to the composer, whether it went or not.
 * @property {Message[]} messages  The thread, in the desk's order, then what the desk lacks.
 * @property {boolean} following   The position is sent while the case is open.
 * @property {boolean} [silent] Nothing is sent, because Settings keeps a call's details private.
 * @property {number} [withdrawnAt] When the boater cancelled it.
 * @property {boolean} [lapsed] The phone stopped following it before it ended.
 * @property {object} [view]    The desk's latest word on it, without the messages.
 *
 * @typedef {object} Contact
 * @property {string} id
 * @property {"call"|"request"} kind
 * @property {number} seq
 * @property {number} madeAt    Milliseconds on the phone's clock, as are `textedAt` and `withdrawnAt`.
 * @property {string} createdAt The same moment by the GPS, where there was a fix.
 * @property {"opened"|"sent"|"unsent"} [text]  What is known of a request's SMS.
 * @property {number} [textedAt]
 *
 * @typedef {object} Message
 * @property {string} id
 * @property {"desk"|"boat"} from
 * @property {string} [text]    Either this or `quick`, one of QUICK_REPLIES.
 * @property {string} [answers] The id of the desk's message that a quick reply answers.
 * @property {string} at
 * @property {boolean} [unread] The desk wrote it, and the case has not been on screen since.
 * @property {number} [order]   Its place in the thread. Only a message that the desk holds has one.
 */

export const EMPTY_LOG = { seq: 0, cases: [] };

const MOST_CASES = 100;
const FRESH_ENOUGH_MS = 60_000;

const iso = (ms) => new Date(ms).toISOString();

/** The time by the GPS, so that a wrong phone clock makes no fix look old and puts no false time in a text. */
export const trueTime = ({ clockLeadMs }, now) => iso(now - clockLeadMs);

/** A fix by the desk's names. */
const positionFields = (fix) => ({
  lat: fix.lat,
  lon: fix.lon,
  fixAt: fix.timestamp,
  accuracyM: fix.accuracyM,
  speedMs: fix.speedMs,
  courseDeg: fix.courseDeg,
});

/** Gives the case `id` new `fields` that the desk need not hear of. */
export const withFields = (log, id, fields) => ({
  ...log,
  cases: log.cases.map((one) => (one.id === id ? { ...one, ...fields } : one)),
});

/** Gives the newest case new `fields` and the next count, which makes the outbox send it. */
export function withChange(log, fields) {
  const seq = log.seq + 1;
  return withFields({ ...log, seq }, log.cases[0].id, { ...fields, seq });
}

/** Applies the fields that `change(open)` returns to the open case, if there is one. */
function changeOpen(log, change) {
  const open = openCase(log);
  const fields = open && change(open);
  return fields ? withChange(log, fields) : log;
}

function withNewCase(log, id) {
  const { cases } = withFields(log, openCase(log)?.id, { lapsed: true });
  const kept = cases.filter(
    (one, index) => index < MOST_CASES - 1 || !isFinished(log, one),
  );
  const opened = {
    id,
    answeredSeq: 0,
    contacts: [],
    facts: {},
    position: { lat: null, lon: null },
    clockLeadMs: 0,
    texts: [],
    messages: [],
    following: false,
    silent: true,
  };
  return { ...log, cases: [opened, ...kept] };
}

/** The fields that end a case's silence. */
const speakUp = ({ silent }) => silent && { silent: false, following: true };

const hasHadTow = ({ view }) => Boolean(view?.underTowAt);

/** The fields of a change that puts a tow in doubt. */
const inTrouble = (log) => ({ troubleSeq: log.seq + 1 });

/**
 * Adds a call or a request, `{ id, kind }`, to the current case, or opens one with it.
 * `known` are the facts that a new case starts with, and `facts` those that this contact states.
 * A `silent` call gives the desk no new case and no position. The same id again changes nothing.
 */
export function addContact(log, contact, details) {
  const { known, facts, fix, ageMs, now, silent } = details;
  const isRepeat = ({ contacts }) =>
    contacts.some(({ id }) => id === contact.id);
  if (log.cases.some(isRepeat)) return log;

  const isNew = !currentCase(log, now);
  return changeOpen(isNew ? withNewCase(log, contact.id) : log, (open) => {
    const clockLeadMs = fix
      ? Math.round(now - ageMs - Date.parse(fix.timestamp))
      : open.clockLeadMs;
    const createdAt = trueTime({ clockLeadMs }, now);
    return {
      clockLeadMs,
      contacts: [
        ...open.contacts,
        { ...contact, seq: log.seq + 1, madeAt: now, createdAt },
      ],
      facts: { ...(isNew ? known : open.facts), ...facts },
      position: fix && (isNew || !silent) ? positionFields(fix) : open.position,
      ...(!silent && speakUp(open)),
      ...(contact.kind === "request" && hasHadTow(open) && inTrouble(log)),
    };
  });
}

const isSame = (a, b) =>
  JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** The fields of `after` that differ from `before`. One that has been emptied is null. */
export const changedFacts = (before, after) =>
  Object.fromEntries(
    Object.entries(after)
      .filter(([field, value]) => !isSame(before[field], value))
      .map(([field, value]) => [field, value ?? null]),
  );

/** Corrects facts of the open case. A head count can change, but cannot be taken back. */
export const changeFacts = (log, facts) =>
  changeOpen(log, (open) => {
    const changed = changedFacts(open.facts, facts);
    if (changed.personsOnBoard === null) delete changed.personsOnBoard;
    // Once a tow has begun, the situation from before it is news again.
    if (facts.situation && hasHadTow(open)) changed.situation = facts.situation;
    return (
      Object.keys(changed).length > 0 && {
        facts: { ...open.facts, ...changed },
        factsSeq: log.seq + 1,
        ...(changed.situation && inTrouble(log)),
      }
    );
  });

/** Adds the boater's message, `{ id, text }` or `{ id, quick }`. */
export const addMessage = (log, message, now) =>
  changeOpen(log, (open) => {
    if (open.messages.some(({ id }) => id === message.id)) return null;
    // A "Yes" can arrive after the desk's next question, so it names the one that it answers.
    const question = open.messages.findLast(({ from }) => from === "desk");
    const answers = ["yes", "no"].includes(message.quick) && question?.id;
    const written = { ...message, from: "boat", at: trueTime(open, now) };
    return {
      messages: [...open.messages, { ...written, ...(answers && { answers }) }],
      ...(message.quick === "anchored" && {
        facts: { ...open.facts, situation: "anchored" },
      }),
      ...(["worse", "anchored"].includes(message.quick) && inTrouble(log)),
      ...speakUp(open),
    };
  });

function isBetter(fix, position) {
  if (position.lat === null) return true;
  const gapMs = Date.parse(fix.timestamp) - Date.parse(position.fixAt);
  if (gapMs > FRESH_ENOUGH_MS) return fix.accuracyM < errorM(position, gapMs);
  return (
    position.accuracyM > GOOD_ACCURACY_M &&
    fix.accuracyM < position.accuracyM / 2
  );
}

function withRequestMarked(one, fields) {
  const request = lastRequest(one);
  return one.contacts.map((contact) =>
    contact === request ? { ...contact, ...fields } : contact,
  );
}

/**
 * Writes the SMS for the open case's request, as the last of its `texts`. A text tells no accuracy
 * and may be the desk's only word, so a live fix replaces a position that is missing, old or rough.
 */
export const addText = (log, { fix, goodFix, stale, ageMs }, now) =>
  changeOpen(log, (open) => {
    const request = lastRequest(open);
    if (!request) return null;
    const live = fix && !stale && bestFix([fix, goodFix], fix.receivedAt);
    const position =
      live && isBetter(live, open.position)
        ? positionFields(live)
        : open.position;
    const text = assistText(
      { ...open.facts, ...position, createdAt: request.createdAt },
      live ? Date.parse(fix.timestamp) + ageMs : now - open.clockLeadMs,
    );
    return {
      position,
      texts: [...open.texts.filter((other) => other !== text), text],
      contacts: withRequestMarked(open, { text: "opened" }),
    };
  });

/** Records whether the latest text went. */
export const answerText = (log, sent, now) =>
  changeOpen(log, (open) => ({
    contacts: withRequestMarked(
      open,
      sent ? { text: "sent", textedAt: now } : { text: "unsent" },
    ),
  }));

/** Records that the boater has had the desk's messages on screen. */
export const markRead = (log) => ({
  ...log,
  cases: log.cases.map((one) =>
    one.messages.some(({ unread }) => unread)
      ? { ...one, messages: one.messages.map(({ unread, ...read }) => read) }
      : one,
  ),
});

/** Starts or stops sending the position. */
export const setFollowing = (log, following) =>
  changeOpen(log, (open) => ({ ...(following && speakUp(open)), following }));

/** Stops whatever a case of calls alone was sending. A desk that has it is told, or it would take the boat for lost. */
export const silenceCalls = (log) =>
  changeOpen(
    log,
    (open) => !lastRequest(open) && { silent: !open.view, following: false },
  );

/** The desk cannot close a case that it never heard of, so the phone lets one go once it is stale. */
export function lapseSilent(log, now) {
  const open = openCase(log);
  return open?.silent && !currentCase(log, now)
    ? withFields(log, open.id, { lapsed: true })
    : log;
}

/** Cancels the open case. The desk is told even if it never answered, since a text or a post may have reached it. */
export const cancelCase = (log, now) =>
  changeOpen(log, ({ silent, view }) => ({
    withdrawnAt: now,
    following: false,
    silent: silent && !view,
  }));

/** Forgets the cases that are over, and of which the desk has heard everything. */
export const withoutFinished = (log) => ({
  ...log,
  cases: log.cases.filter((one) => !isFinished(log, one)),
});
