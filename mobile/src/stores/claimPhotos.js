import uuid from "react-native-uuid";

import { PHOTO_LIMITS } from "#core/claims/schemas.js";
import { failureOf, getThumbnail, postPhoto } from "~/network/customers";
import {
  deletePhoto,
  keepPhoto,
  photoPart,
  photoUri,
  writePhoto,
} from "~/storage/photoFiles";

import { useClaimDrafts } from "./claimDrafts";
import { useClaims, whenClaimsLoaded } from "./claims";
import { inSession, sessionToken } from "./session";

// Sending the same file again would get the same answer.
const REFUSALS = ["too_many_photos", "photo_too_large", "not_an_image"];

/** A claim's photos: those that the server holds, then the rest of those taken here. */
export const photosOf = (claimId, storedIds, taken) => [
  ...storedIds.map((id) => ({ id, claimId, uploadState: "done" })),
  ...taken.filter(
    (photo) => photo.claimId === claimId && !storedIds.includes(photo.id),
  ),
];

const change = (id, changes) =>
  useClaimDrafts.setState(({ photos }) => ({
    photos: photos.map((photo) =>
      photo.id === id ? { ...photo, ...changes } : photo,
    ),
  }));

function waitingPhotos() {
  const submitted = new Set(useClaims.getState().claims.map(({ id }) => id));
  return useClaimDrafts
    .getState()
    .photos.filter(
      ({ claimId, uploadState, refusal }) =>
        submitted.has(claimId) && uploadState !== "done" && !refusal,
    );
}

async function upload(photo) {
  try {
    const file = await photoPart(photo.id);
    if (!file) return { uploadState: "failed", refusal: "missing" };
    await inSession(() => postPhoto(photo, file));
    return { uploadState: "done" };
  } catch (error) {
    const refusal = REFUSALS.find((code) => code === failureOf(error));
    return { uploadState: "failed", refusal };
  }
}

async function uploadInTurn() {
  const tried = new Set();
  const next = () => waitingPhotos().find(({ id }) => !tried.has(id));
  for (let photo = next(); photo; photo = next()) {
    tried.add(photo.id);
    useClaimDrafts.setState({ uploading: photo.id });
    change(photo.id, await upload(photo));
  }
  useClaimDrafts.setState({ uploading: null });
}

let pass;

/** Tries each waiting photo once, one at a time so that a weak link finishes some. A call meanwhile joins that pass. */
export async function uploadPhotos() {
  await whenClaimsLoaded();
  if (!(await sessionToken())) return;
  if (!useClaimDrafts.getState().uploading) pass = uploadInTurn();
  await pass;
}

/** Adds a compressed picture to a draft or claim. A rejection's `code` is `tooLarge` over 10 MB. */
export async function addPhoto(claimId, { uri }) {
  const id = uuid.v4();
  if ((await keepPhoto(id, uri)) > PHOTO_LIMITS.bytes) {
    await deletePhoto(id);
    throw Object.assign(new Error("Photo too large"), { code: "tooLarge" });
  }
  useClaimDrafts.setState(({ photos }) => ({
    photos: [...photos, { id, claimId, uploadState: "pending" }],
  }));
  uploadPhotos();
}

/** An address to show a photo from. One that was taken on another phone is fetched first. */
export async function loadPhoto(photo) {
  const uri = await photoUri(photo.id);
  if (uri) return uri;
  await writePhoto(photo.id, await inSession(() => getThumbnail(photo)));
  return photoUri(photo.id);
}
