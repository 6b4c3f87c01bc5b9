import { create } from "zustand";
import { persist } from "zustand/middleware";

import { STORAGE_KEYS } from "~/storage/keys";

import { isBoolean, isText, onPhone } from "./persistence";

export const NO_ACCOUNT = {
  user: null,
  policies: [],
  expired: false,
  codeSent: null,
  policiesFailed: false,
};

/**
 * Who is signed in, `{ id, email }`, and their linked boats, known offline too. A policy is as
 * server/policies/schemas.js describes it. `expired` asks the user to sign in again, `codeSent` is
 * the `{ email, at }` of a sign-in under way, and `policiesFailed` says that the last refresh did.
 */
export const useAccount = create(
  persist(
    () => NO_ACCOUNT,
    onPhone(STORAGE_KEYS.account, {
      user: ({ email }) => isText(email),
      policies: [({ boatName }) => isText(boatName)],
      expired: isBoolean,
      codeSent: ({ email }) => isText(email),
    }),
  ),
);

export const isSignedIn = ({ user, expired }) => Boolean(user) && !expired;
