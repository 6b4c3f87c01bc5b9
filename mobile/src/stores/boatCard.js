import { BOAT_FIELDS, boatCardSchema } from "#core/assistance/schemas.js";
import { readBoatCard } from "#core/assistance/typed.js";
import { findProblems } from "#core/validation.js";
import { STORAGE_KEYS } from "~/storage/keys";

import createStoredStore from "./createStoredStore";

// A head count from another outing would mislead rescuers.
const COUNT_LIFE_MS = 12 * 3600_000;

/**
 * `typed` is the form as it was left, and `card` the fields of it that are valid.
 * `counted` is `{ persons, at }`, the latest head count given on a call or in a request.
 */
export const useBoatCard = createStoredStore({
  key: STORAGE_KEYS.boatCard,
  initial: { typed: {}, card: {}, counted: null },
});

export function saveBoatCard(typed) {
  const card = readBoatCard(typed);
  for (const { field } of findProblems(boatCardSchema, card))
    delete card[field];
  useBoatCard.setState(({ card: before, counted }) => ({
    typed,
    card,
    counted: card.usualCrew === before.usualCrew ? counted : null,
  }));
}

export const countPersons = (persons) =>
  useBoatCard.setState({ counted: { persons, at: Date.now() } });

function factsFrom({ card, counted }) {
  const given = BOAT_FIELDS.filter((field) => field in card);
  const recent = counted && Math.abs(Date.now() - counted.at) < COUNT_LIFE_MS;
  return {
    boat: given.length
      ? Object.fromEntries(given.map((field) => [field, card[field]]))
      : null,
    policyNumber: card.policyNumber,
    callbackNumber: card.callbackNumber,
    personsOnBoard: recent ? counted.persons : card.usualCrew,
  };
}

/** `{ boat, policyNumber, callbackNumber, personsOnBoard }` as the desk takes them; each may be missing. */
export const getBoatFacts = () => factsFrom(useBoatCard.getState());
export const useBoatFacts = () => factsFrom(useBoatCard());
