// Where one of the phone's entries (see entry.js) stands, and what is to be done about it.

/** Without delivery by then, the SMS is offered. */
export const TEXT_AFTER_MS = 15_000;
/** Unseen by then, a call is suggested. */
export const CALL_AFTER_MS = 120_000;
/** A call notice that has not gone by then would only confuse the desk. */
const NOTICE_LIFE_MS = 180_000;
/** How long a call counts as going on: its position follows, and calling again keeps its reference. */
const CALL_LIFE_MS = 15 * 60_000;
// The desk cannot close a request that it knows only by SMS.
const TEXTED_LIFE_MS = 12 * 3600_000;
const MOST_ENTRIES = 100;

// A clock set back makes an entry look older, which offers help sooner rather than never.
const ageMs = (entry, now) => Math.abs(now - entry.madeAt);

/** `{ stage, at }`: the furthest that the entry is known to have got, and when. */
export function progressOf(entry, now) {
  const { withdrawnAt, cancelledAt, closedAt, deliveredAt, status } = entry;
  if (withdrawnAt) {
    const untold = deliveredAt && !cancelledAt && !closedAt;
    return { stage: untold ? "cancelling" : "cancelled", at: withdrawnAt };
  }
  if (closedAt) return { stage: "closed", at: closedAt };
  if (entry.passedToRescueAt)
    return { stage: "passed", at: entry.passedToRescueAt };
  if (status === "acknowledged")
    return { stage: "seen", at: entry.acknowledgedAt };
  if (deliveredAt) return { stage: "received", at: deliveredAt };
  if (entry.textedAt) return { stage: "texted", at: entry.textedAt };
  if (status === "failed") return { stage: "refused" };
  if (entry.silent) return { stage: "silent" };
  const dropped = entry.kind === "call" && ageMs(entry, now) > NOTICE_LIFE_MS;
  return { stage: dropped ? "dropped" : "unsent" };
}

const isAt = (entry, now, stages) =>
  stages.includes(progressOf(entry, now).stage);

/** Whether the boater is still waiting on it. */
export function isOpen(entry, now) {
  const { stage } = progressOf(entry, now);
  if (stage === "closed" || stage === "cancelled") return false;
  if (stage === "cancelling") return !entry.unknownToDesk;
  if (entry.kind === "call") return ageMs(entry, now) <= CALL_LIFE_MS;
  return stage !== "texted" || ageMs(entry, now) <= TEXTED_LIFE_MS;
}

/** Whether a request has reached the desk in no way so far. */
export const isUndelivered = (entry, now) =>
  isAt(entry, now, ["unsent", "refused"]);

/** Milliseconds until the SMS is offered; 0 once it is. */
export const msUntilText = (entry, now) =>
  Math.max(0, TEXT_AFTER_MS - ageMs(entry, now));

/** Whether a request has waited for an operator long enough that calling is better. */
export const shouldCall = (entry, now) =>
  isOpen(entry, now) &&
  isAt(entry, now, ["unsent", "refused", "texted", "received"]) &&
  ageMs(entry, now) >= CALL_AFTER_MS;

/** What the outbox owes the desk: "deliver", "follow", "cancel" or null. */
export function jobFor(entry, now) {
  if (entry.closedAt || entry.cancelledAt || entry.silent) return null;
  // Even an undelivered request may be at the desk, its reply lost.
  if (entry.withdrawnAt) return entry.unknownToDesk ? null : "cancel";
  if (isAt(entry, now, ["unsent"])) return "deliver";
  return entry.deliveredAt && isOpen(entry, now) ? "follow" : null;
}

/** Whether an entry may be forgotten. */
export const isOver = (entry, now) =>
  !isOpen(entry, now) && !jobFor(entry, now);

/** The log, latest first, cut to its limit. What is not over is never cut. */
export const trimLog = (entries, now) =>
  entries.filter((entry, index) => index < MOST_ENTRIES || !isOver(entry, now));
