import { parsePhoneNumberFromString } from "libphonenumber-js/max";

import { dialledNumber, STORED_NUMBER } from "./numbers.js";

const PHONE_CHARACTERS = /^[\d\s+().\-‐-―/]+$/;
const LABEL =
  /^\s*(t[ée]l([ée]phone)?|phone|mob(ile)?|portable|gsm|sms)\b\.?\s*:?\s*/i;
const EXTENSION = /\d\W*(poste|ext(ension)?|x|#)\W*\d+\s*$/i;
// Written with digits alone: "-97" or "1.99" is a full number that a spreadsheet has worked out.
const SHORT_NUMBER = /^[1-9]\d{1,3}$|^11\d{4}$/;
const FRENCH_SHORT_NUMBER = /^(1[5-8]|1[19]\d|10\d\d|3\d{3}|11[68]\d{3})$/;
// One national plan, but several calling codes: 0262… written in Paris is +262 262….
const FRENCH_PLAN = ["FR", "RE", "YT", "GP", "MQ", "GF"];
// Overseas landlines, which libphonenumber also accepts under +33.
const OVERSEAS = [
  [/^0?(26[39]\d{6})$/, "+262$1"],
  [/^0?(596\d{6})$/, "+596$1"],
  [/^0?508(\d{6})$/, "+508$1"],
];

/** The `[digits, country]` pairs that a number may be read as, the likeliest first. */
function readingsOf(number, country) {
  // People overseas often write their number under +33, where it rings nowhere.
  const underFrance = /^\+330?(\d{9})$/.exec(number);
  if (underFrance) return readingsOf(`0${underFrance[1]}`, "FR");
  if (!FRENCH_PLAN.includes(country)) return [[number, country]];
  const overseas = OVERSEAS.find(([pattern]) => pattern.test(number));
  if (overseas) return [[number.replace(...overseas)]];
  return [country, ...FRENCH_PLAN].map((where) => [number, where]);
}

/** Whether a typed number ends in an extension, for which `readTypedNumber` refuses it. */
export const hasExtension = (typed) => EXTENSION.test(typed);

/**
 * Reads a number as people type it and as spreadsheets spoil it (no leading zero, no plus).
 * Returns its international form, a short number as it is, or null when it can ring nowhere.
 */
export function readTypedNumber(typed, country) {
  // Numbers copied from a contacts app carry invisible direction marks.
  const text = typed
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, "")
    .replace(LABEL, "");
  if (!PHONE_CHARACTERS.test(text)) return null;
  const short = FRENCH_PLAN.includes(country)
    ? FRENCH_SHORT_NUMBER
    : SHORT_NUMBER;
  const number = dialledNumber(text);
  if (short.test(text.replace(/\s/g, ""))) return number;
  if (/^\s*-/.test(text)) return null;

  // With fewer digits, a national number with a typo could pass for a foreign one.
  const lostItsPlus = /^[1-9]\d{10,}$/.test(number);
  const readings = readingsOf(number, country);
  if (lostItsPlus) readings.push([`+${number}`]);
  for (const [digits, where] of readings) {
    const parsed = parsePhoneNumberFromString(digits, where);
    // Some plans are so open that two numbers pasted together pass for one.
    if (parsed?.isValid() && STORED_NUMBER.test(parsed.number))
      return parsed.number;
  }
  return null;
}
