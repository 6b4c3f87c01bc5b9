// Releases 1.0.0 and 1.1.0 stored each call and request as an entry of its own. Each becomes a case.
import { assistText } from "../assistText.js";
import { shortReference } from "../reference.js";
import { viewFrom } from "./exchange.js";
import { isEnding, stageOf } from "./progress.js";

// How long those releases waited on a call, and on a request that had gone only by SMS.
const CALL_LIFE_MS = 15 * 60_000;
const TEXTED_LIFE_MS = 12 * 3600_000;

function deskStage(entry) {
  if (entry.closedAt) return "closed";
  if (entry.cancelledAt) return "cancelled";
  if (entry.passedToRescueAt) return "passed";
  return entry.status === "acknowledged" ? "seen" : "received";
}

function hasLapsed(entry, now) {
  if (entry.withdrawnAt || entry.closedAt) return false;
  const ageMs = Math.abs(now - entry.madeAt);
  if (entry.kind === "call") return ageMs > CALL_LIFE_MS;
  return !entry.deliveredAt && entry.textedAt > 0 && ageMs > TEXTED_LIFE_MS;
}

function caseOf(entry, seq, now) {
  const { id, kind, madeAt, message, deliveredAt, withdrawnAt, text } = entry;
  const { id: sameId, createdAt, lat, lon, fixAt, ...rest } = message;
  const { accuracyM, speedMs, courseDeg, ...facts } = rest;
  const { textedAt, silent } = entry;
  const lapsed = hasLapsed(entry, now);
  const settled =
    lapsed || entry.closedAt || entry.cancelledAt || entry.unknownToDesk;
  return {
    id,
    seq,
    answeredSeq: settled ? seq : 0,
    refusedSeq: entry.status === "failed" && !withdrawnAt ? seq : undefined,
    contacts: [{ id, kind, seq, madeAt, createdAt, text, textedAt }],
    facts,
    position: { lat, lon, fixAt, accuracyM, speedMs, courseDeg },
    clockLeadMs: entry.clockLeadMs,
    texts: text ? [assistText(message)] : [],
    messages: [],
    following: !silent && !withdrawnAt,
    silent,
    withdrawnAt,
    lapsed,
    view: deliveredAt && {
      ...viewFrom(entry),
      reference: shortReference(id),
      stage: deskStage(entry),
      revision: -1,
      seq,
    },
  };
}

/** The log for the stored `entries`, latest first. `onDamaged` is called for each that cannot be read. */
export function logOfEntries(entries, now, onDamaged) {
  const isReadable = (entry) => {
    try {
      return Boolean(caseOf(entry, 0, now).id);
    } catch (error) {
      onDamaged(error);
      return false;
    }
  };
  const readable = entries.filter(isReadable);
  // Only the newest case can be open, so the entry that the boater is waiting on leads.
  const waiting = readable.filter(
    (entry) => !isEnding(stageOf(caseOf(entry, 1, now))),
  );
  const lead = waiting.find(({ kind }) => kind === "request") ?? waiting[0];
  const ordered = lead
    ? [lead, ...readable.filter((entry) => entry !== lead)]
    : readable;
  return {
    seq: ordered.length,
    cases: ordered.map((entry, index) =>
      caseOf(entry, ordered.length - index, now),
    ),
  };
}
