import { deletePhoto } from "~/storage/photoFiles";
import { STORAGE_KEYS } from "~/storage/keys";

import createStoredStore from "./createStoredStore";

export const NO_DRAFTS = { drafts: [], photos: [], unsentEdits: {} };

const isDraft = (draft) =>
  ["id", "description", "lat", "lon"].every(
    (field) => typeof draft?.[field] === "string",
  ) && Number.isFinite(Date.parse(draft.occurredAt));

/**
 * What exists only on this phone: `drafts`, the `photos` taken here as `{ id, claimId,
 * uploadState, refusal }`, and by claim the `unsentEdits` made after it had in fact been stored.
 * `wipes` counts sign-outs, so that an open form lets go of its text.
 */
export const useClaimDrafts = createStoredStore({
  key: STORAGE_KEYS.claimDrafts,
  initial: NO_DRAFTS,
  transient: { uploading: null, wipes: 0 },
  isSound: ({ drafts, photos }) =>
    drafts.every(isDraft) && photos.every((photo) => photo?.id),
});

export const saveDraft = (draft) =>
  useClaimDrafts.setState(({ drafts }) => ({
    drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)],
  }));

export function removePhotos(isRemoved) {
  const { photos } = useClaimDrafts.getState();
  useClaimDrafts.setState({ photos: photos.filter((one) => !isRemoved(one)) });
  return Promise.allSettled(
    photos.filter(isRemoved).map(({ id }) => deletePhoto(id)),
  );
}

export function discardDraft(id) {
  useClaimDrafts.setState(({ drafts }) => ({
    drafts: drafts.filter((draft) => draft.id !== id),
  }));
  return removePhotos(({ claimId }) => claimId === id);
}

/** Whether signing out would destroy something that the insurer has not received. */
export const hasUnsentWork = ({ drafts, photos }) =>
  drafts.length > 0 || photos.some(({ uploadState }) => uploadState !== "done");
