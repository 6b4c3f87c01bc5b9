import { STORAGE_KEYS } from "~/storage/keys";

import createStoredStore from "./createStoredStore";

export const NO_ACCOUNT = { user: null, policies: [], expired: false };

/** Who is signed in and their linked boats, known offline too. `expired` asks them to sign in again. */
export const useAccount = createStoredStore({
  key: STORAGE_KEYS.account,
  initial: NO_ACCOUNT,
  isSound: ({ user, policies }) =>
    (user === null || typeof user.email === "string") &&
    policies.every((policy) => typeof policy?.boatName === "string"),
});

export const isSignedIn = ({ user, expired }) => Boolean(user) && !expired;
