// The words by which a case is found.

import { dialledNumber } from "#core/phone/numbers.js";
import { comparableKey } from "#core/text/comparable.js";

const WORD_LENGTH = 60;
// PostgreSQL limits the size of an index entry.
const ALL_WORDS_LENGTH = 600;
const SUBSCRIBER_DIGITS = 9;

/** The part of a number that is the same in `06…` and `+33 6…`. */
export const numberKey = (number) =>
  dialledNumber(number)
    .replace(/^(\+(33|262|59[046]|68[79])|0(?=\d{3}))/, "")
    .replace("+", "")
    .slice(-SUBSCRIBER_DIGITS);

/** Every phone number that a case has had. */
export const numbersOf = ({ callbackNumber, sms, otherNumbers }) =>
  [callbackNumber, sms?.from, ...otherNumbers].filter(Boolean);

export function searchWordsOf(record) {
  const { boat, policies } = record;
  const texts = [
    record.reference,
    boat?.name,
    boat?.mmsi,
    boat?.callSign,
    record.policyNumber,
    record.callerName,
    ...numbersOf(record),
    ...record.otherReferences,
    ...policies.flatMap((policy) => [policy.boatName, policy.policyNumber]),
  ];
  const words = texts
    .filter(Boolean)
    .map((text) => comparableKey(text).slice(0, WORD_LENGTH));
  return [...new Set(words)].join(" ").slice(0, ALL_WORDS_LENGTH);
}

/** A LIKE pattern for what an operator typed. No wildcard of theirs is left in it. */
export function searchPattern(typed) {
  const isNumber = /^[\d\s+().-]+$/.test(typed);
  return `%${(isNumber ? numberKey(typed) : comparableKey(typed)) || "!"}%`;
}
