// From what a phone or an SMS says to a row of the `assistance` table.

import { createHash } from "node:crypto";

import { assistHeading } from "#core/assistance/assistText.js";
import { shortReference } from "#core/assistance/reference.js";
import { BOAT_FIELDS } from "#core/assistance/schemas.js";
import { comparableKey } from "#core/text/comparable.js";
import { dialledNumber } from "#core/phone/numbers.js";

import { httpError } from "../web/errors.js";

/** The queue runs from the highest stage down. */
export const STAGE = { unseen: 2, inHand: 1, closed: 0 };

// Below this, the gap between two clocks may be only the time spent on a poor link.
const CLOCK_TOLERANCE_MS = 30_000;
const MAX_DELAY_S = 2 ** 31 - 1;

/** Letters and digits alone, without case or accents: how notes are compared. Stored SMS ids derive from it. */
export const folded = (text) =>
  text
    .normalize("NFKD")
    .replace(/[^\p{L}\p{N}]/gu, "")
    .toLowerCase();

const iso = (ms) => new Date(ms).toISOString();

function instant(body, field) {
  const ms = Date.parse(body[field]);
  if (!Number.isNaN(ms)) return ms;
  throw httpError(400, `${field} must be a time like 2027-01-06T14:03:22Z`, {
    code: "invalid",
    field,
  });
}

/** A time of the phone's, read on the server's clock. It is never in the future. */
function onOurClock(body, field, now) {
  const skew = body.sentAt ? now - instant(body, "sentAt") : 0;
  const correction = Math.abs(skew) > CLOCK_TOLERANCE_MS ? skew : 0;
  return Math.max(0, Math.min(now, instant(body, field) + correction));
}

/** The columns that hold the boat's latest position. */
export function positionColumns(body, now) {
  if (body.lat == null) return { position: null, positionAt: null };
  const { lat, lon, accuracyM = null, speedMs = null, courseDeg = null } = body;
  return {
    position: JSON.stringify({ lat, lon, accuracyM, speedMs, courseDeg }),
    positionAt: iso(onOurClock(body, body.fixAt ? "fixAt" : "createdAt", now)),
  };
}

/** The words that an operator may search for, from texts that may be missing. */
export const searchWords = (texts) =>
  [
    ...new Set(
      texts.filter(Boolean).map((text) => comparableKey(text).slice(0, 60)),
    ),
  ].join(" ");

function senderColumns({ id, boat, policyNumber, callbackNumber }, policies) {
  const sender = {
    boat: boat
      ? Object.fromEntries(BOAT_FIELDS.map((field) => [field, boat[field]]))
      : null,
    policyNumber: policyNumber || null,
    callbackNumber: callbackNumber ? dialledNumber(callbackNumber) : null,
    policies: policies.map(({ policyNumber, boatName, verified }) => ({
      policyNumber,
      boatName,
      verified: Boolean(verified),
    })),
  };
  const search = searchWords([
    shortReference(id),
    boat?.name,
    boat?.mmsi,
    boat?.callSign,
    sender.policyNumber,
    sender.callbackNumber,
    ...policies.flatMap((policy) => [policy.boatName, policy.policyNumber]),
  ]);
  // PostgreSQL limits the size of an index entry.
  return { sender: JSON.stringify(sender), search: search.slice(0, 600) };
}

/** The row for a request or call notice (`kind`), sent by whoever `from` describes. */
export function newRow(kind, body, from = {}) {
  const now = Date.now();
  const createdAt = iso(instant(body, "createdAt"));
  const position = positionColumns(body, now);
  const isRequest = kind === "request";
  return {
    id: body.id,
    kind,
    channel: "server",
    stage: STAGE.unseen,
    createdAt,
    receivedAt: iso(now),
    delayS: Math.min(
      MAX_DELAY_S,
      Math.round((now - onOurClock(body, "createdAt", now)) / 1000),
    ),
    installationId: from.installationId ?? null,
    userId: from.userId ?? null,
    reason: isRequest ? body.reason : null,
    personsOnBoard: body.personsOnBoard ?? null,
    note: isRequest ? (body.note ?? "") : "",
    lat: body.lat,
    lon: body.lon,
    fixAt: position.positionAt,
    ...position,
    ...senderColumns(body, from.policies ?? []),
    heading: isRequest ? assistHeading(body) : null,
  };
}

/** The row for a parsed SMS. Its id comes from its words, so two pastes make one row. */
export function newSmsRow(sms, senderNumber) {
  const words = `${assistHeading(sms)} ${folded(sms.note)} ${senderNumber ?? ""}`;
  const id = `sms-${createHash("sha256").update(words).digest("hex").slice(0, 24)}`;
  const row = newRow("request", { ...sms, id });
  return {
    ...row,
    channel: "sms",
    // An old fix's time says nothing of when the text was written.
    ...(sms.oldPosition && { delayS: 0 }),
    search: searchWords([shortReference(id), senderNumber]),
    smsId: id,
    smsNote: row.note,
    smsFrom: senderNumber,
  };
}
