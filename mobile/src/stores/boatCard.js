import { create } from "zustand";
import { persist } from "zustand/middleware";

import { changedFacts } from "#core/assistance/boater/changes.js";
import { boatFacts, policyFor } from "#core/assistance/boatFacts.js";
import { boatCardSchema } from "#core/assistance/schemas.js";
import { readBoatCard } from "#core/assistance/typed.js";
import { findProblems } from "#core/validation.js";
import { STORAGE_KEYS } from "~/storage/keys";

import { useAccount } from "./account";
import { isObject, onPhone } from "./persistence";

/**
 * `typed` is the form as it was left, and `card` the fields of it that are valid.
 * `counted` is `{ persons, at }`, the latest head count given on a call or in a request.
 */
export const useBoatCard = create(
  persist(
    () => ({ typed: {}, card: {}, counted: null }),
    onPhone(
      STORAGE_KEYS.boatCard,
      { typed: isObject, card: isObject, counted: isObject },
      {
        // A request can count the crew before storage has loaded.
        merge: (stored, early) => ({
          ...early,
          ...stored,
          counted: early.counted ?? stored.counted ?? null,
        }),
      },
    ),
  ),
);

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

/** Calls back with the facts that an edit of the card, a head count or a change of policies has altered. */
export function onBoatFactsChange(listener) {
  function compare(before) {
    const changed = changedFacts(before, getBoatFacts());
    if (Object.keys(changed).length > 0) listener(changed);
  }
  const stops = [
    useBoatCard.subscribe((_card, before) =>
      compare(factsFrom(before, useAccount.getState())),
    ),
    // Signing out, or linking a second boat, does not change which boat is in trouble.
    useAccount.subscribe(({ policies }, before) => {
      const state = useBoatCard.getState();
      if (policyFor(state.card, policies)) compare(factsFrom(state, before));
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
