// A request can reach the desk twice: over the network, and as an SMS that an operator pastes.
// A wording is `{ heading, note, at }`, of a request, of a text that a phone wrote, or of an SMS.

import { hash } from "node:crypto";

// A text cut at 160 characters still holds this many letters of its note.
const CUT_NOTE_LETTERS = 50;
const SLACK_MS = 60_000;

/** A note without its case, accents, spaces or punctuation, which an SMS gateway may all change. */
export const lettersOf = (note) =>
  note
    .normalize("NFKD")
    .replace(/[^\p{L}\p{N}]/gu, "")
    .toLowerCase();

/** The time that a heading names, by which a pasted text finds its request. */
export const timeIn = (heading) => heading?.split(" ")[4] ?? null;

/** An id made from what is said, so that saying it twice stores it once. */
export const idFrom = (prefix, ...parts) =>
  `${prefix}-${hash("sha256", parts.join(" ")).slice(0, 24)}`;

/**
 * Whether `sms` is the text of what was `written`: whole, cut short or, unless the case `isClosed`,
 * added to. Two requests can share a heading when the GPS is stuck on one fix, and taking a new
 * one for a closed one would silence it, so in doubt they are different.
 */
export function isTextOf(sms, written, { isClosed = false } = {}) {
  if (sms.heading !== written.heading) return false;
  if (Date.parse(written.at) > Date.parse(sms.at) + SLACK_MS) return false;
  const [texted, whole] = [lettersOf(sms.note), lettersOf(written.note)];
  if (texted === whole) return true;
  const isCut = texted.length >= CUT_NOTE_LETTERS && whole.startsWith(texted);
  return isCut || (!isClosed && texted.startsWith(whole));
}
