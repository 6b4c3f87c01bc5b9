// Where a case stands on the phone. Its shape is described in changes.js.
import { textReference } from "../assistText.js";
import { shortReference } from "../reference.js";

/** Without delivery by then, the SMS is offered. */
export const TEXT_AFTER_MS = 15_000;
/** Unseen by then, a call is suggested. */
export const CALL_AFTER_MS = 120_000;

// After this long with no word from either end, a call or a request is about a new trouble.
export const STALE_CASE_MS = 12 * 3600_000;

const ENDINGS = ["closed", "cancelled", "cancelling", "lapsed"];

export const isEnding = (stage) => ENDINGS.includes(stage);

export const lastRequest = ({ contacts }) =>
  contacts.findLast(({ kind }) => kind === "request");

export const lastCall = ({ contacts }) =>
  contacts.findLast(({ kind }) => kind === "call");

const hasArrived = (contact, { view }) => view?.seq >= contact.seq;

/** Whether the outbox still has to send the case. One that was refused waits for its next change. */
export const isOwed = ({ seq, answeredSeq, refusedSeq, silent }) =>
  !silent && answeredSeq < seq && refusedSeq !== seq;

/**
 * The desk's stage, unless the phone knows something that the desk does not:
 * "unsent", "refused", "texted", "silent", "cancelling" or "lapsed".
 */
export function stageOf(one) {
  const { view, silent } = one;
  if (one.lapsed) return "lapsed";
  if (one.withdrawnAt) {
    const told = silent || one.answeredSeq >= one.seq || isEnding(view?.stage);
    return told ? "cancelled" : "cancelling";
  }
  const waiting = one.refusedSeq === one.seq ? "refused" : "unsent";
  const request = lastRequest(one);
  if (request && !hasArrived(request, one))
    return request.textedAt ? "texted" : waiting;
  // A call on its way to a case that the desk has just closed will reopen it.
  const reopening =
    isEnding(view?.stage) && !silent && !hasArrived(one.contacts.at(-1), one);
  if (view && !reopening) return view.stage;
  return silent ? "silent" : waiting;
}

/** The case that the boater is waiting on, if any. */
export const openCase = ({ cases: [newest] }) =>
  newest && !isEnding(stageOf(newest)) ? newest : undefined;

/** Whether the boat is under tow, and its crew have told of no trouble since, even one that the desk has yet to hear. */
export const isTowed = (one) =>
  stageOf(one) === "under_tow" &&
  !one.view.towDoubtedAt &&
  one.view.seq >= (one.troubleSeq ?? 0);

/** When the desk last took a step, by the same clock as its messages. It is "" before the first. */
export const latestStepAt = ({ view }) =>
  [view?.dispatch?.at, view?.underTowAt, view?.passedToRescueAt]
    .filter(Boolean)
    .sort()
    .at(-1) ?? "";

const hasWordsWaiting = (one) =>
  !one.silent &&
  !(hasArrived(one.contacts.at(-1), one) && one.messages.every(isDelivered));

/** The open case, unless it is yesterday's and nobody closed it. One that the desk has yet to hear out never grows stale. */
export function currentCase(log, now) {
  const open = openCase(log);
  if (!open || hasWordsWaiting(open)) return open;
  const isRecent = (at) =>
    now - open.clockLeadMs - Date.parse(at) < STALE_CASE_MS;
  const news = [
    open.contacts.at(-1).createdAt,
    open.messages.at(-1)?.at,
    latestStepAt(open),
  ];
  return news.some(isRecent) ? open : undefined;
}

/** Whether a case may be forgotten. */
export const isFinished = (log, one) => one !== openCase(log) && !isOwed(one);

/** The reference under which the desk can find the case now, or null. */
export function knownReference(one) {
  if (one.view) return one.view.reference;
  return lastRequest(one)?.textedAt ? textReference(one.texts.at(-1)) : null;
}

/** The reference to give. A caller gets it at once, since the call's details are on their way. */
export const referenceOf = (one) =>
  knownReference(one) ??
  (lastCall(one) && !one.silent ? shortReference(one.id) : null);

/** Whether a written request has reached the desk in no way so far. */
export function needsText(one) {
  const request = lastRequest(one);
  return (
    Boolean(request) &&
    !hasArrived(request, one) &&
    ["unsent", "refused"].includes(stageOf(one))
  );
}

// A clock set back makes a request look older, which offers help sooner rather than never.
const requestAgeMs = (one, now) => Math.abs(now - lastRequest(one).madeAt);

/** Milliseconds until the SMS is offered; 0 once it is. */
export const msUntilText = (one, now) =>
  Math.max(0, TEXT_AFTER_MS - requestAgeMs(one, now));

/** Whether no operator has confirmed the case so far. */
export const isUnseen = (one) =>
  ["unsent", "refused", "silent", "texted", "received"].includes(stageOf(one));

/** Whether a request has waited for an operator long enough that calling is better. */
export const shouldCall = (one, now) =>
  one.contacts.at(-1).kind === "request" &&
  isUnseen(one) &&
  requestAgeMs(one, now) >= CALL_AFTER_MS;

/** Whether the desk holds one of the boater's messages. */
export const isDelivered = (message) => message.order !== undefined;
