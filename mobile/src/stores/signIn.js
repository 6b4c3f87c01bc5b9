import { deleteUser, postCode, postSignOut } from "~/network/customers";
import { withdrawNotification } from "~/notifications/local";
import { deleteAllPhotos } from "~/storage/photoFiles";

import { NO_ACCOUNT, useAccount } from "./account";
import { NO_DRAFTS, useClaimDrafts } from "./claimDrafts";
import { uploadPhotos } from "./claimPhotos";
import { refreshClaims, useClaims, whenClaimsLoaded } from "./claims";
import { refreshPolicies } from "./policies";
import { dropToken, inSession, keepToken, sessionToken } from "./session";

/** Brings the signed-in user's policies and claims up to date, and sends their waiting photos. */
export async function syncAccount() {
  if (!(await sessionToken())) return;
  await Promise.all([refreshPolicies(), refreshClaims()]);
  await uploadPhotos();
}

export async function signIn(emailAndCode) {
  const { token, user } = await postCode(emailAndCode);
  await keepToken(token);
  useAccount.setState({
    user: { id: user.id, email: user.email },
    expired: false,
  });
  syncAccount();
}

// Only what belongs to the customer: marks, requests and the boat card stay.
async function forgetUser() {
  await whenClaimsLoaded();
  const ids = [
    ...useClaims.getState().claims,
    ...useAccount.getState().policies,
  ].map(({ id }) => id);
  const dropped = dropToken();
  useAccount.setState(NO_ACCOUNT);
  useClaims.setState({ claims: [], stale: false });
  useClaimDrafts.setState(({ wipes }) => ({ ...NO_DRAFTS, wipes: wipes + 1 }));
  await Promise.allSettled([
    dropped,
    deleteAllPhotos(),
    ...ids.map(withdrawNotification),
  ]);
}

/** Works offline too: without its token, the phone is sent nothing more of this user's. */
export async function signOut() {
  await inSession(postSignOut).catch(() => {});
  await forgetUser();
}

export async function deleteAccount() {
  await deleteUser();
  await forgetUser();
}
