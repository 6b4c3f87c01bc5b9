import { stripVTControlCharacters } from "node:util";

// Controls that fixed-width exports leave, and the marks that come with text copied from a page or a mail.
const INVISIBLE =
  /[\0-\b\x0e-\x1f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** A cell as it looks on screen, on one line: for keys, numbers and addresses, never for prose. */
export const asSeen = (text) =>
  stripVTControlCharacters(text)
    .replace(INVISIBLE, "")
    .replace(/\s+/g, " ")
    .trim();
