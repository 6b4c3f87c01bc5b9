import { create } from "zustand";
import { persist } from "zustand/middleware";

import {
  claimFromDraft,
  currentPolicyId,
  unsentFields,
} from "#core/claims/draft.js";
import { getClaims, postClaim, reportFailure } from "~/network/customers";
import { STORAGE_KEYS } from "~/storage/keys";

import { useAccount } from "./account";
import {
  endDraft,
  getDraft,
  removePhotos,
  saveDraft,
  useClaimDrafts,
} from "./claimDrafts";
import { useHealth } from "./health";
import { requeueLostPhotos, reviveAsDraft } from "./lostClaims";
import { isText, onPhone } from "./persistence";
import { inSession } from "./session";

/**
 * The submitted claims, newest first, as server/claims/schemas.js describes them. `stale` says
 * that the latest refresh failed.
 */
export const useClaims = create(
  persist(
    () => ({ claims: [], refreshing: false, stale: false }),
    onPhone(STORAGE_KEYS.claims, {
      claims: [({ id, photoIds }) => isText(id) && Array.isArray(photoIds)],
    }),
  ),
);

export const getClaim = (id) =>
  useClaims.getState().claims.find((claim) => claim.id === id);

// A draft goes once its claim is stored. If the answer had been lost, what was changed since is kept in view.
function retireDraft(claim) {
  const draft = getDraft(claim.id);
  if (!draft) return;
  const fields = unsentFields(draft, claim);
  if (Object.keys(fields).length > 0)
    useClaimDrafts.setState(({ unsentEdits }) => ({
      unsentEdits: { ...unsentEdits, [claim.id]: fields },
    }));
  endDraft(claim.id, "submitted");
}

/** Takes in claims from the server, in place of the `outdated` ones. Answers and pushes can cross, so the higher revision wins. */
export function noteClaims(incoming, outdated = []) {
  const kept = useClaims
    .getState()
    .claims.filter((claim) => !outdated.includes(claim));
  const byId = new Map(kept.map((claim) => [claim.id, claim]));
  for (const claim of incoming) {
    const isOlder = byId.get(claim.id)?.revision > claim.revision;
    if (!isOlder) byId.set(claim.id, claim);
  }
  const newestFirst = (a, b) => (a.createdAt < b.createdAt ? 1 : -1);
  useClaims.setState({ claims: [...byId.values()].sort(newestFirst) });
  incoming.forEach(retireDraft);
}

const submitting = new Set();

// The server's list is the truth about all that the phone knew before asking, even after a restore.
async function fetchClaims() {
  const { claims: known } = useClaims.getState();
  const { drafts, photos } = useClaimDrafts.getState();
  // A claim that is still on its way may be stored just after the list is read.
  const unconfirmed = drafts.filter(
    (draft) => draft.unconfirmed && !submitting.has(draft.id),
  );
  const { items, next } = await inSession(getClaims);

  const isListed = ({ id }) => items.some((claim) => claim.id === id);
  const isBeyondList = (claim) =>
    next && claim.createdAt <= items.at(-1).createdAt;
  const lost = known.filter(
    (claim) => !isListed(claim) && !isBeyondList(claim),
  );
  lost.filter((claim) => getClaim(claim.id) === claim).forEach(reviveAsDraft);
  requeueLostPhotos({ known, photos, listed: items, lost });
  noteClaims(items, known);
  for (const draft of unconfirmed)
    if (getDraft(draft.id) === draft)
      saveDraft({ id: draft.id, unconfirmed: false });
}

/** Submits a draft, which stays a draft unless the server says that it is stored. */
export async function submitDraft(id) {
  const draft = getDraft(id);
  const awaitedPhotoIds = useClaimDrafts
    .getState()
    .photos.filter((photo) => photo.claimId === id && !photo.refusal)
    .map((photo) => photo.id);
  const wasOffline = !useHealth.getState().online;
  submitting.add(id);
  // Stored first, since the app may be ended before the answer comes.
  await saveDraft({ id, unconfirmed: true });
  try {
    const claim = { ...claimFromDraft(draft), awaitedPhotoIds };
    noteClaims([await inSession(() => postClaim(claim))]);
  } catch (error) {
    const neverArrived =
      error.status < 500 || (wasOffline && !useHealth.getState().online);
    if (neverArrived)
      saveDraft({ id, unconfirmed: Boolean(draft.unconfirmed) });
    throw error;
  } finally {
    submitting.delete(id);
  }
}

function dropDraft(id) {
  endDraft(id, "deleted");
  return removePhotos(({ claimId }) => claimId === id);
}

/** Deletes a draft and its photos. One that may have arrived is first looked for, and kept as a claim if it has. */
export async function discardDraft(id) {
  if (getDraft(id)?.unconfirmed) await fetchClaims();
  if (!getClaim(id)) await dropDraft(id);
}

async function resendLostClaims() {
  for (const { id } of useClaimDrafts.getState().drafts) {
    if (!getDraft(id)?.resend) continue;
    const { policies } = useAccount.getState();
    saveDraft({ id, policyId: currentPolicyId(getDraft(id), policies) });
    try {
      await submitDraft(id);
    } catch (error) {
      // The insurer does have it, under an account that was deleted on another phone.
      if (error.code === "id_taken") await dropDraft(id);
      else reportFailure("sending a lost claim again", error);
    }
  }
}

/** Fetches the claims, and sends again those that the server has lost. Offline, the known ones stay. */
export async function refreshClaims() {
  useClaims.setState({ refreshing: true });
  try {
    await fetchClaims();
    await resendLostClaims();
    useClaims.setState({ refreshing: false, stale: false });
  } catch (error) {
    reportFailure("fetching the claims", error);
    useClaims.setState({ refreshing: false, stale: true });
  }
}

/** Applies an operator's change. */
export async function noteStatus({ claimId, status, revision }) {
  const claim = getClaim(claimId);
  if (claim && revision > claim.revision)
    noteClaims([{ ...claim, status, revision }]);
  // Otherwise the message is late, or the server was restored and counts from lower down.
  else await refreshClaims();
}
