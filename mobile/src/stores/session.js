import { create } from "zustand";

import { inOrder } from "~/device/inOrder";
import reportError from "~/device/reportError";
import { postRevocation } from "~/network/customers";
import { createRetry } from "~/network/retry";
import { SECRET_KEYS } from "~/storage/keys";
import { readSecret, removeSecret, writeSecret } from "~/storage/secrets";

import { useAccount } from "./account";
import { whenStorageLoaded } from "./persistence";

/** The bearer token, which is kept in the keychain and nowhere else. */
export const useSession = create(() => ({ token: null }));

// With a broken keychain, a session lasts for this run.
const reportKeychain = (error) => reportError("using the keychain", error);

async function load() {
  const [token = null] = await Promise.all([
    readSecret(SECRET_KEYS.session).catch(reportKeychain),
    whenStorageLoaded(),
  ]);
  // The keychain outlives an uninstall on iOS, and is left behind by a restored backup.
  if (!useAccount.getState().user) return;
  useSession.setState({ token });
  // A refused token is erased, so one that is there was only unreadable at an earlier start.
  useAccount.setState({ expired: token === null });
}

let loading;

/** The token, once storage and the keychain have been read; null when nobody is signed in. */
export async function sessionToken() {
  loading ??= load();
  await loading;
  return useSession.getState().token;
}

export async function keepToken(token) {
  await writeSecret(SECRET_KEYS.session, token).catch(reportKeychain);
  useSession.setState({ token });
}

export function dropToken() {
  useSession.setState({ token: null });
  return removeSecret(SECRET_KEYS.session).catch(reportKeychain);
}

/** Asks to sign in again, keeping every draft, unless the refused token has already been replaced. */
export function expireSession(refused) {
  if (refused !== useSession.getState().token) return;
  useAccount.setState({ expired: true });
  dropToken();
}

const signedOut = () =>
  Object.assign(new Error("Nobody is signed in."), { code: "signed_out" });

/** Makes a call for the signed-in user. An answer that outlives the session is rejected. */
export async function inSession(call) {
  const token = await sessionToken();
  if (!token) throw signedOut();
  const answer = await call();
  if (token !== useSession.getState().token) throw signedOut();
  return answer;
}

const inTurn = inOrder("keeping ended sessions");
const readEnded = async () =>
  (await readSecret(SECRET_KEYS.endedSessions))?.split(" ") ?? [];

const changeEnded = (change) =>
  inTurn(async () => {
    const tokens = change(await readEnded());
    if (tokens.length === 0) await removeSecret(SECRET_KEYS.endedSessions);
    else await writeSecret(SECRET_KEYS.endedSessions, tokens.join(" "));
  });

/** Has the server revoke the tokens of sessions that were ended on this phone. */
export const revocations = createRetry(
  "revoking a token",
  async () => {
    for (const token of await readEnded()) {
      await postRevocation(token);
      await changeEnded((tokens) => tokens.filter((other) => other !== token));
    }
  },
  { firstMs: 10_000, longestMs: 600_000 },
);

/** Stops using the token at once. It is kept aside until the server can be told. */
export async function endSession() {
  const token = await sessionToken();
  if (!token) return;
  const keptAside = await changeEnded((tokens) => [...tokens, token]);
  await dropToken();
  if (keptAside) revocations.start();
  else
    postRevocation(token).catch((error) =>
      reportError("revoking a token", error),
    );
}
