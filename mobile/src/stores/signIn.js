import reportError from "~/device/reportError";
import { deleteUser, postCode, postCodeRequest } from "~/network/customers";
import { withdrawNotification } from "~/notifications/local";
import { deleteAllPhotos } from "~/storage/photoFiles";

import { NO_ACCOUNT, useAccount } from "./account";
import { forgetDrafts } from "./claimDrafts";
import { stopUploads, uploadPhotos } from "./claimPhotos";
import { refreshClaims, useClaims } from "./claims";
import { refreshPolicies } from "./policies";
import { dropToken, endSession, keepToken, sessionToken } from "./session";

/** Brings the signed-in user's policies and claims up to date, and sends their waiting photos. */
export async function syncAccount() {
  if (!(await sessionToken())) return;
  await refreshPolicies();
  await refreshClaims();
  uploadPhotos();
}

/** Asks for a code. The step is stored, since reading the mail may mean leaving the screen or the app. */
export async function requestCode(email, language) {
  await postCodeRequest({ email, language });
  useAccount.setState({ codeSent: { email, at: Date.now() } });
}

export const forgetCode = () => useAccount.setState({ codeSent: null });

export async function signIn(emailAndCode) {
  const { token, user } = await postCode(emailAndCode);
  await keepToken(token);
  useAccount.setState({
    user: { id: user.id, email: user.email },
    expired: false,
    codeSent: null,
  });
  syncAccount();
}

// Only what belongs to the customer: marks, cases and the boat card stay.
async function forgetUser() {
  const claimIds = useClaims.getState().claims.map(({ id }) => id);
  const policyIds = useAccount.getState().policies.map(({ id }) => id);
  stopUploads();
  useAccount.setState(NO_ACCOUNT);
  useClaims.setState({ claims: [], stale: false });
  forgetDrafts(claimIds);
  await Promise.all([
    deleteAllPhotos().catch((error) =>
      reportError("deleting the photos", error),
    ),
    ...[...claimIds, ...policyIds].map(withdrawNotification),
  ]);
}

/** Works offline too. */
export async function signOut() {
  await endSession();
  await forgetUser();
}

export async function deleteAccount() {
  await deleteUser();
  await dropToken();
  await forgetUser();
}
