import { PHOTO_LIMITS } from "#core/claims/schemas.js";
import newId from "~/device/newId";
import {
  getThumbnail,
  postAwaitedPhotos,
  postPhoto,
  reportFailure,
} from "~/network/customers";
import { createRetry } from "~/network/retry";
import {
  deletePhoto,
  keepPhoto,
  photoPart,
  photoUri,
  writePhoto,
} from "~/storage/photoFiles";

import { changePhoto, isUnsent, useClaimDrafts } from "./claimDrafts";
import { getClaim, noteClaims, refreshClaims } from "./claims";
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

const unsentPhotos = () =>
  useClaimDrafts
    .getState()
    .photos.filter((photo) => isUnsent(photo) && getClaim(photo.claimId));

// A few bytes get through long before a photo does, and tell operators what to expect.
async function announcePhotos() {
  const unsent = unsentPhotos();
  for (const claimId of new Set(unsent.map((photo) => photo.claimId))) {
    const { awaitedPhotoIds = [], photoIds } = getClaim(claimId);
    const own = unsent.filter(
      (photo) => photo.claimId === claimId && !photoIds.includes(photo.id),
    );
    const idsOf = (isWanted) =>
      own
        .filter(isWanted)
        .map(({ id }) => id)
        .slice(0, PHOTO_LIMITS.count);
    const add = idsOf(
      ({ id, refusal }) => !refusal && !awaitedPhotoIds.includes(id),
    );
    const remove = idsOf(
      ({ id, refusal }) => refusal && awaitedPhotoIds.includes(id),
    );
    if (add.length + remove.length > 0)
      noteClaims([
        await inSession(() => postAwaitedPhotos(claimId, { add, remove })),
      ]);
  }
}

/** Uploads one photo, and answers the error if it is worth trying again. */
async function upload(photo, signal) {
  useClaimDrafts.setState({ uploading: photo.id });
  try {
    const file = await photoPart(photo.id);
    if (file) await inSession(() => postPhoto(photo, file, signal));
    changePhoto(
      photo.id,
      file
        ? { uploadState: "done" }
        : { uploadState: "failed", refusal: "missing" },
    );
  } catch (error) {
    const refusal = REFUSALS.find((code) => code === error.code);
    changePhoto(photo.id, { uploadState: "failed", refusal });
    if (error.status === 404) await refreshClaims();
    if (!refusal) return error;
  } finally {
    if (!signal.aborted) useClaimDrafts.setState({ uploading: null });
  }
}

// One at a time, so that a weak link finishes some.
async function uploadInTurn(signal) {
  if (!(await sessionToken())) return;
  const tried = new Set();
  let failure;
  while (!signal.aborted) {
    await announcePhotos().catch((error) =>
      reportFailure("announcing photos", error),
    );
    const photo = unsentPhotos().find(
      ({ id, refusal }) => !refusal && !tried.has(id),
    );
    if (!photo || signal.aborted) break;
    tried.add(photo.id);
    failure = (await upload(photo, signal)) ?? failure;
  }
  if (failure) throw failure;
}

const uploads = createRetry("sending claim photos", uploadInTurn, {
  firstMs: 10_000,
});

/** Sends the waiting photos, and goes on trying until all have gone. Resolves at the end of the attempt. */
export const uploadPhotos = () => uploads.start();

/** Gives up the upload under way, whose link has gone or whose user has signed out. */
export function stopUploads() {
  uploads.stop();
  useClaimDrafts.setState({ uploading: null });
}

/** Adds a compressed picture to a draft or claim. A rejection's `code` is `tooLarge` over 10 MB. */
export async function addPhoto(claimId, { uri }) {
  const id = newId();
  if ((await keepPhoto(id, uri)) > PHOTO_LIMITS.bytes) {
    await deletePhoto(id);
    throw Object.assign(new Error("Photo too large"), { code: "tooLarge" });
  }
  if (useClaimDrafts.getState().ended[claimId] === "deleted")
    return deletePhoto(id);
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
