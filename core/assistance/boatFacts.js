import { comparableWords } from "../text/comparable.js";
import { BOAT_FIELDS } from "./schemas.js";

// A head count from another outing would mislead rescuers.
const COUNT_LIFE_MS = 12 * 3600_000;

/** The one policy that agrees with a boat's name and policy number. With several, or with none, it is null. */
export function policyFor({ name, policyNumber }, policies) {
  const agrees = (typed, linked) =>
    !typed || comparableWords(typed) === comparableWords(linked);
  const matches = policies.filter(
    (policy) =>
      agrees(name, policy.boatName) &&
      agrees(policyNumber, policy.policyNumber),
  );
  return matches.length === 1 ? matches[0] : null;
}

/**
 * `{ boat, policyNumber, callbackNumber, personsOnBoard }` as the desk takes them; each
 * may be missing. The boat `card` leads, the account's `policies` fill its gaps, and a
 * recent head count, `counted`, replaces the usual crew.
 */
export function boatFacts({ card, counted, policies }, now) {
  const policy = policyFor(card, policies);
  const known = {
    name: policy?.boatName,
    policyNumber: policy?.policyNumber,
    ...card,
  };
  const given = BOAT_FIELDS.filter((field) => known[field]);
  const recent = counted && Math.abs(now - counted.at) < COUNT_LIFE_MS;
  return {
    boat: given.length
      ? Object.fromEntries(given.map((field) => [field, known[field]]))
      : null,
    policyNumber: known.policyNumber,
    callbackNumber: known.callbackNumber,
    personsOnBoard: recent ? counted.persons : known.usualCrew,
  };
}
