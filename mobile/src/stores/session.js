import { create } from "zustand";

import { readSecret, removeSecret, writeSecret } from "~/storage/secrets";

import { useAccount } from "./account";

const NAME = "session";

/** The bearer token, which is kept in the keychain and nowhere else. */
export const useSession = create(() => ({ token: null, loading: null }));

async function load() {
  const [token] = await Promise.all([
    readSecret(NAME).catch(() => null),
    useAccount.whenLoaded(),
  ]);
  const { user, expired } = useAccount.getState();
  // The keychain outlives an uninstall on iOS, and is left behind by a restored backup.
  if (!user) return;
  useSession.setState({ token });
  // A refused token is erased, so one that is there was only unreadable at an earlier start.
  if (expired !== !token) useAccount.setState({ expired: !token });
}

/** The token, once the keychain has been read; null when nobody is signed in. */
export async function sessionToken() {
  if (!useSession.getState().loading) useSession.setState({ loading: load() });
  await useSession.getState().loading;
  return useSession.getState().token;
}

export async function keepToken(token) {
  // With a broken keychain, the session lasts for this run.
  await writeSecret(NAME, token).catch(() => {});
  useSession.setState({ token });
}

export function dropToken() {
  useSession.setState({ token: null });
  return removeSecret(NAME).catch(() => {});
}

/** Asks to sign in again, keeping every draft, unless the refused token has already been replaced. */
export function expireSession(refused) {
  if (refused !== useSession.getState().token) return;
  useAccount.setState({ expired: true });
  dropToken();
}

/** Makes a call for the signed-in user. An answer that outlives the session is rejected. */
export async function inSession(call) {
  const token = await sessionToken();
  if (!token) throw new Error("Not signed in");
  const answer = await call();
  if (token !== useSession.getState().token) throw new Error("Signed out");
  return answer;
}
