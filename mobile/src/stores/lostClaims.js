// A server that is restored from a backup lacks what was sent since. The phone still has most of it.
import { draftFromClaim } from "#core/claims/draft.js";

import { isUnsent, useClaimDrafts } from "./claimDrafts";

/** Makes a draft of a claim that the server no longer has, to be sent again. */
export const reviveAsDraft = (claim) =>
  useClaimDrafts.setState(({ drafts, ended }) => ({
    drafts: [
      { ...draftFromClaim(claim), lost: true, resend: true },
      ...drafts.filter(({ id }) => id !== claim.id),
    ],
    ended: { ...ended, [claim.id]: undefined },
  }));

/**
 * Queues again the `photos` that had been sent and are not in the `listed` claims, or belong to
 * `lost` ones. A lost photo of the `known` claims that was taken on another phone is marked so.
 */
export function requeueLostPhotos({ known, photos, listed, lost }) {
  const held = new Map([
    ...lost.map(({ id }) => [id, []]),
    ...listed.map(({ id, photoIds }) => [id, photoIds]),
  ]);
  const isLost = ({ id, claimId }) => held.get(claimId)?.includes(id) === false;
  const requeued = photos.filter((photo) => !isUnsent(photo) && isLost(photo));
  const takenElsewhere = known
    .flatMap(({ id: claimId, photoIds }) =>
      photoIds.map((id) => ({ id, claimId })),
    )
    .filter(isLost);
  if (requeued.length + takenElsewhere.length === 0) return;

  useClaimDrafts.setState((state) => ({
    photos: [
      ...state.photos.map((photo) =>
        requeued.includes(photo) ? { ...photo, uploadState: "pending" } : photo,
      ),
      ...takenElsewhere
        .filter(({ id }) => !state.photos.some((photo) => photo.id === id))
        .map((photo) => ({ ...photo, uploadState: "failed", refusal: "lost" })),
    ],
  }));
}
