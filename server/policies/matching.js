import { comparableKey } from "#core/text/comparable.js";

/** A policy number or boat name without case, accents, spaces or punctuation. */
export const matchKey = comparableKey;

/** A policy's number and boat, with the keys that they are compared by. */
export const withKeys = ({ policyNumber, boatName }) => ({
  policyNumber: policyNumber.trim(),
  boatName: boatName.trim(),
  numberKey: matchKey(policyNumber),
  boatKey: matchKey(boatName),
});
