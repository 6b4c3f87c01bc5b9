import { parsePhoneNumberFromString } from "libphonenumber-js/max";

import { dialledNumber } from "./numbers.js";

const PHONE_CHARACTERS = /^[\d\s+().\-‐-―/]+$/;
const SHORT_NUMBER = /^[1-9]\d{1,3}$|^11\d{4}$/;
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
  if (!FRENCH_PLAN.includes(country)) return [[number, country]];
  const overseas = OVERSEAS.find(([pattern]) => pattern.test(number));
  if (overseas) return [[number.replace(...overseas)]];
  return [country, ...FRENCH_PLAN].map((where) => [number, where]);
}

/**
 * Reads a number as people type it and as spreadsheets spoil it (no leading zero, no plus).
 * Returns its international form, a short number as it is, or null when it can ring nowhere.
 */
export function readTypedNumber(typed, country) {
  // Numbers copied from a contacts app carry invisible direction marks.
  const text = typed.replace(/[\u200b-\u200f\u202a-\u202e]/g, "");
  if (!PHONE_CHARACTERS.test(text)) return null;
  const number = dialledNumber(text);
  if (SHORT_NUMBER.test(number)) return number;

  // With fewer digits, a national number with a typo could pass for a foreign one.
  const lostItsPlus = /^[1-9]\d{10,}$/.test(number);
  const readings = readingsOf(number, country);
  if (lostItsPlus) readings.push([`+${number}`]);
  for (const [digits, where] of readings) {
    const parsed = parsePhoneNumberFromString(digits, where);
    if (parsed?.isValid()) return parsed.number;
  }
  return null;
}
