import { comparableKey, comparableWords } from "#core/text/comparable.js";

/** A policy number or boat name without case, accents, spaces or punctuation. */
export const matchKey = comparableKey;

/** A policy's number and boat, with the keys that they are compared by. */
export const withKeys = ({ policyNumber, boatName }) => ({
  policyNumber: policyNumber.trim(),
  boatName: boatName.trim(),
  numberKey: matchKey(policyNumber),
  boatKey: matchKey(boatName),
});

const NAME_ORDERS = 3;
const MOST_DIGITS = 12;

/** A person's name from each of its first words on, so that "Le Gall Anne" finds "Anne Le Gall". */
export function nameKeys(name) {
  const words = comparableWords(name ?? "")
    .split(" ")
    .filter(Boolean);
  return words
    .slice(0, NAME_ORDERS)
    .map((_word, index) =>
      [...words.slice(index), ...words.slice(0, index)].join(""),
    );
}

/** A number's key with every count of leading zeros, since people say PL 43 for PL-0043. */
export function numberKeys(policyNumber) {
  const key = matchKey(policyNumber ?? "");
  const [, before, digits, after] = /^(|.*?\D)0*(\d+)(\D*)$/.exec(key) ?? [];
  if (!digits) return key ? [key] : [];
  const padded = Array.from(
    { length: MOST_DIGITS },
    (_, length) => before + digits.padStart(length + 1, "0") + after,
  );
  return [...new Set([key, ...padded])];
}

/** The keys besides its number under which a register entry is found. */
export const keysOf = ({ boatKey, holderEmail, holderName }) => [
  ...new Set([boatKey, holderEmail, ...nameKeys(holderName)].filter(Boolean)),
];
