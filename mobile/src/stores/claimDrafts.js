import { create } from "zustand";
import { persist } from "zustand/middleware";

import reportError from "~/device/reportError";
import { STORAGE_KEYS } from "~/storage/keys";
import { deletePhoto } from "~/storage/photoFiles";

import { isObject, isText, onPhone } from "./persistence";

const NO_DRAFTS = { drafts: [], photos: [], unsentEdits: {} };

const isDraft = ({ id, description, lat, lon, occurredAt }) =>
  [id, description, lat, lon].every(isText) &&
  Number.isFinite(Date.parse(occurredAt));

/**
 * What exists only on this phone.
 * - `drafts` are as core/claims/draft.js describes them.
 * - `photos` are those taken here, as `{ id, claimId, uploadState, refusal }`.
 * - `unsentEdits` holds, by claim, what was changed after it had in fact been stored.
 * - `ended` says, by id, that a draft was "submitted" or "deleted" in this run, so that work which
 *   was still under way cannot bring it back.
 */
export const useClaimDrafts = create(
  persist(
    () => ({ ...NO_DRAFTS, uploading: null, ended: {} }),
    onPhone(STORAGE_KEYS.claimDrafts, {
      drafts: [isDraft],
      photos: [({ id }) => isText(id)],
      unsentEdits: isObject,
    }),
  ),
);

export const getDraft = (id) =>
  useClaimDrafts.getState().drafts.find((draft) => draft.id === id);

/** Adds a draft, or changes some fields of the one with the same `id`. Resolves once that is on disk. */
export const saveDraft = (fields) =>
  useClaimDrafts.setState(({ drafts, ended }) => {
    if (ended[fields.id]) return {};
    const others = drafts.filter(({ id }) => id !== fields.id);
    return { drafts: [{ ...getDraft(fields.id), ...fields }, ...others] };
  });

export const endDraft = (id, how) =>
  useClaimDrafts.setState(({ drafts, ended }) => ({
    drafts: drafts.filter((draft) => draft.id !== id),
    ended: { ...ended, [id]: how },
  }));

export const changePhoto = (id, changes) =>
  useClaimDrafts.setState(({ photos }) => ({
    photos: photos.map((photo) =>
      photo.id === id ? { ...photo, ...changes } : photo,
    ),
  }));

export function removePhotos(isRemoved) {
  const { photos } = useClaimDrafts.getState();
  useClaimDrafts.setState({ photos: photos.filter((one) => !isRemoved(one)) });
  return Promise.all(
    photos.filter(isRemoved).map(({ id }) => deletePhoto(id)),
  ).catch((error) => reportError("deleting a photo", error));
}

/** Drops every draft and photo, and takes no more photos for them or for the claims with these ids. */
export const forgetDrafts = (claimIds) =>
  useClaimDrafts.setState(({ drafts }) => {
    const ids = [...claimIds, ...drafts.map(({ id }) => id)];
    return {
      ...NO_DRAFTS,
      ended: Object.fromEntries(ids.map((id) => [id, "deleted"])),
    };
  });

export const isUnsent = ({ uploadState }) => uploadState !== "done";

/** Whether signing out would destroy something that the insurer has not received. */
export const hasUnsentWork = ({ drafts, photos }) =>
  drafts.length > 0 || photos.some(isUnsent);
