import { boatFacts } from "#core/assistance/boatFacts.js";
import { boatCardSchema } from "#core/assistance/schemas.js";
import { readBoatCard } from "#core/assistance/typed.js";
import { findProblems } from "#core/validation.js";
import { STORAGE_KEYS } from "~/storage/keys";

import { useAccount } from "./account";
import createStoredStore from "./createStoredStore";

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

const factsFrom = (state, { policies }) =>
  boatFacts({ ...state, policies }, Date.now());

/** What is known of the boat and its crew, from the card and the account: see core's `boatFacts`. */
export const getBoatFacts = () =>
  factsFrom(useBoatCard.getState(), useAccount.getState());
export const useBoatFacts = () => factsFrom(useBoatCard(), useAccount());
