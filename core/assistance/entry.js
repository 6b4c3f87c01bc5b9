// A request or a call as the phone keeps it. `message` is what the desk receives;
// `madeAt`, `deliveredAt`, `textedAt` and `withdrawnAt` are milliseconds on the phone's clock.
import { bestFix, errorM } from "../position/error.js";
import { GOOD_ACCURACY_M } from "../position/pipeline.js";
import { assistText } from "./assistText.js";

const DESK_TIMES = [
  "acknowledgedAt",
  "passedToRescueAt",
  "cancelledAt",
  "closedAt",
];
const FRESH_ENOUGH_MS = 60_000;

const iso = (ms) => new Date(ms).toISOString();

/** A fix in the desk's words; with none, both coordinates are null. */
export const positionFields = (fix) =>
  fix
    ? {
        lat: fix.lat,
        lon: fix.lon,
        fixAt: fix.timestamp,
        accuracyM: fix.accuracyM,
        speedMs: fix.speedMs,
        courseDeg: fix.courseDeg,
      }
    : { lat: null, lon: null };

/**
 * A new entry of `kind` "request" or "call". `position` is `{ fix, ageMs }`.
 * The message is dated by the GPS where there is one, so that a wrong phone
 * clock makes no fix look old and puts no false time in a text.
 */
export function newEntry({ id, kind, facts, position: { fix, ageMs }, now }) {
  const clockLeadMs = fix
    ? Math.round(now - ageMs - Date.parse(fix.timestamp))
    : 0;
  return {
    id,
    kind,
    madeAt: now,
    clockLeadMs,
    status: "queued",
    channel: "server",
    message: {
      ...facts,
      ...positionFields(fix),
      id,
      createdAt: iso(now - clockLeadMs),
    },
  };
}

/** The body to post at `now`. */
export const postedBody = ({ message, clockLeadMs }, now) => ({
  ...message,
  sentAt: iso(now - clockLeadMs),
});

/** The SMS to write at `now`. A live fix tells the time better than the phone's clock. */
export const textOf = (
  { message, clockLeadMs },
  now,
  { fix, stale, ageMs } = {},
) =>
  assistText(
    message,
    fix && !stale ? Date.parse(fix.timestamp) + ageMs : now - clockLeadMs,
  );

function isBetter(fix, message) {
  if (message.lat === null) return true;
  const gapMs = Date.parse(fix.timestamp) - Date.parse(message.fixAt);
  if (gapMs > FRESH_ENOUGH_MS) return fix.accuracyM < errorM(message, gapMs);
  return (
    message.accuracyM > GOOD_ACCURACY_M && fix.accuracyM < message.accuracyM / 2
  );
}

/**
 * Gives an entry a better fix if its own position is missing, old or coarse. A text
 * tells no accuracy and is the only word that the desk may get, so this is worth the
 * risk that it no longer matches a twin whose reply was lost.
 */
export function withUsablePosition(entry, { fix, goodFix, stale }) {
  if (!fix || stale) return entry;
  const best = bestFix([fix, goodFix], fix.receivedAt);
  if (!isBetter(best, entry.message)) return entry;
  return { ...entry, message: { ...entry.message, ...positionFields(best) } };
}

/** Takes in a status from the desk. Statuses may come in any order, and nothing is ever undone. */
export function withStatus(entry, answer, now) {
  const news = DESK_TIMES.filter((field) => answer[field] && !entry[field]);
  const status = [entry.status, answer.status].includes("acknowledged")
    ? "acknowledged"
    : "sent";
  if (entry.deliveredAt && status === entry.status && news.length === 0)
    return entry;
  return {
    ...entry,
    ...Object.fromEntries(news.map((field) => [field, answer[field]])),
    status,
    deliveredAt: entry.deliveredAt ?? now,
    unknownToDesk: false,
  };
}

/** Records that the text went, which ends the attempts to post it. */
export const withTextSent = (entry, now) => ({
  ...entry,
  text: "sent",
  textedAt: now,
  ...(!entry.deliveredAt && { status: "sent", channel: "sms" }),
});
