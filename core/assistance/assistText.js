import { shortReference } from "./reference.js";
import { MAX_PERSONS, REASONS } from "./schemas.js";

const OLD_FIX_MS = 60_000;
const OLD_MARK = "OLD POS";

// Rounding first keeps a position just south of the equator from reading "-0.00000".
const degrees = (value) =>
  value == null ? "?" : Number(value.toFixed(5)).toFixed(5);
const oneLine = (text) => text.replace(/\s+/g, " ").trim();
const timeOf = ({ lat, fixAt, createdAt }) =>
  new Date((lat != null && fixAt) || createdAt);

/**
 * The text up to its note. A request and the SMS written from it have the same
 * heading, which is how the desk knows that they are one.
 */
export function assistHeading(request) {
  const { reason, lat, lon, personsOnBoard } = request;
  const time = timeOf(request).toISOString().replace(/\.\d+/, "");
  return `ASSIST ${reason} ${degrees(lat)} ${degrees(lon)} ${time} POB ${personsOnBoard}`;
}

/** The SMS for a request, as written at `now` (ms). It is the same in every language. */
export function assistText(request, now = Date.parse(request.createdAt)) {
  const old = request.lat != null && now - timeOf(request) > OLD_FIX_MS;
  return oneLine(
    `${assistHeading(request)} ${old ? OLD_MARK : ""} ${request.note ?? ""}`,
  );
}

/** Why a pasted text could not be read: `part` names what is missing or wrong. */
export class AssistTextError extends Error {
  constructor(part, message) {
    super(message);
    this.part = part;
  }
}

const COORDINATE = String.raw`(\?|[-+]?\d{1,3}[.,]\d+)`;
const START = new RegExp(String.raw`\bASSIST:? (${REASONS.join("|")})\b`, "gi");
const POSITION = new RegExp(`^ ${COORDINATE}[,;]? ${COORDINATE}[,;]?(?= |$)`);
const TIME = /^ (\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:\.\d+)? ?(?:Z|UTC)/i;
const PERSONS = /^ POB:? ?(\d+)/i;
const OLD = new RegExp(`^${OLD_MARK}\\b ?`, "i");

/** Undoes what mail programs and SMS gateways do to a text on its way to the clipboard. */
const tidy = (pasted) =>
  oneLine(
    pasted
      .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g, "")
      .replace(/[\u2010-\u2015\u2212](?=\d)/g, "-")
      .replace(/^[> \t]*>/gm, ""),
  );

function readPosition(match) {
  if (match?.[1] === "?" && match[2] === "?") return { lat: null, lon: null };
  const [lat, lon] = [1, 2].map((i) => Number(match?.[i].replace(",", ".")));
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return { lat, lon };
  throw new AssistTextError(
    "position",
    "The position must be a latitude and a longitude in decimal degrees, or ? ?",
  );
}

function readTime(match) {
  const stated = match && `${match[1]}T${match[2]}.000Z`;
  if (stated && new Date(stated).toJSON() === stated) return stated;
  throw new AssistTextError(
    "time",
    "The time must be in UTC, like 2027-01-06T14:03:22Z",
  );
}

function readPersons(match) {
  const persons = Number(match?.[1]);
  if (persons >= 1 && persons <= MAX_PERSONS) return persons;
  throw new AssistTextError(
    "persons",
    `POB must be followed by a number from 1 to ${MAX_PERSONS}`,
  );
}

/**
 * Reads an ASSIST text out of whatever was pasted around it: a sender line, quotes,
 * wrapped lines, another letter case. Throws an AssistTextError rather than guess.
 */
export function parseAssistText(pasted) {
  const text = tidy(pasted);
  const starts = [...text.matchAll(START)];
  if (starts.length === 0) {
    throw /\bASSIST\b/i.test(text)
      ? new AssistTextError(
          "reason",
          `The reason must be one of ${REASONS.join(", ")}`,
        )
      : new AssistTextError("keyword", "The text must contain the word ASSIST");
  }
  // A mail's subject may repeat the first words, so a message is a start with a position.
  const after = (start) => text.slice(start.index + start[0].length);
  const messages = starts.filter((start) => POSITION.test(after(start)));
  if (messages.length > 1) {
    throw new AssistTextError("several", "Paste one ASSIST text at a time");
  }
  const start = messages[0] ?? starts[0];

  let rest = after(start);
  const take = (pattern) => {
    const match = pattern.exec(rest);
    rest = rest.slice(match?.[0].length);
    return match;
  };
  const position = readPosition(take(POSITION));
  const fixAt = readTime(take(TIME));
  const personsOnBoard = readPersons(take(PERSONS));
  if (/["“«] ?$/.test(text.slice(0, start.index))) {
    rest = rest.replace(/["”»]$/, "");
  }
  rest = rest.trim();
  const oldPosition = take(OLD) !== null;

  return {
    reason: start[1].toLowerCase(),
    ...position,
    fixAt,
    createdAt: fixAt,
    personsOnBoard,
    oldPosition,
    note: rest,
  };
}

/** The reference under which the desk files a text, until the phone that wrote it gets through. */
export const textReference = (text) =>
  shortReference(assistHeading(parseAssistText(text)));
