import reportError from "~/device/reportError";

import { callServer } from "./client";

const CLAIMS_KEPT = 200;
const STALLED_AFTER_MS = 60_000;
const SLOWEST_BYTES_PER_MS = 1;

const call = async (config) => (await callServer(config)).data;
const post = (url, data, accepts) =>
  call({ method: "post", url, data, accepts });
const list = (url, params) =>
  call({ url, params, accepts: ({ items }) => Array.isArray(items) });

/** Logs a failed call, unless it is only a lack of signal or a refusal that the screens explain. */
export function reportFailure(doing, error) {
  const expected =
    ["unreachable", "signed_out"].includes(error.code) || error.status < 500;
  if (!expected) reportError(doing, error);
}

export const postCodeRequest = (data) => post("/auth/code", data);
export const postCode = (data) =>
  post("/auth/verify", data, ({ token, user }) => token && user);
export const postRevocation = (token) => post("/auth/revoke", { token });
export const deleteUser = () => call({ method: "delete", url: "/account" });

export const getPolicies = () => list("/policies");
export const postLink = (data) => post("/policies/link", data, ({ id }) => id);
export const deleteLink = (id) =>
  call({ method: "delete", url: `/policies/${id}` });

export const getClaims = () => list("/claims", { limit: CLAIMS_KEPT });
export const postClaim = (claim) =>
  post("/claims", claim, ({ id }) => id === claim.id);
export const postAwaitedPhotos = (claimId, change) =>
  post(`/claims/${claimId}/awaited-photos`, change, ({ id }) => id === claimId);

/** Uploads a photo, however long that takes, and gives up only once it has stalled. */
export async function postPhoto({ id, claimId }, file, signal) {
  const data = new FormData();
  data.append("photo", file);
  const upload = new AbortController();
  const giveUp = () => upload.abort();
  let timer = setTimeout(giveUp, STALLED_AFTER_MS);
  let progress = { sent: 0, arrivesAt: 0 };

  // Bytes count as sent once a buffer has taken them, so they get the time that the slowest link needs.
  function onUploadProgress({ loaded }) {
    const fresh = Math.max(0, loaded - progress.sent);
    const from = Math.max(progress.arrivesAt, Date.now());
    progress = { sent: loaded, arrivesAt: from + fresh / SLOWEST_BYTES_PER_MS };
    clearTimeout(timer);
    timer = setTimeout(
      giveUp,
      progress.arrivesAt - Date.now() + STALLED_AFTER_MS,
    );
  }

  signal.addEventListener("abort", giveUp);
  try {
    return await call({
      method: "post",
      url: `/claims/${claimId}/photos`,
      params: { photoId: id },
      data,
      headers: { "Content-Type": "multipart/form-data" },
      priority: "bulk",
      timeout: 0,
      signal: upload.signal,
      onUploadProgress,
      accepts: (photo) => photo.id === id,
    });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener("abort", giveUp);
  }
}

export const getThumbnail = ({ id, claimId }) =>
  call({
    url: `/claims/${claimId}/photos/${id}`,
    params: { size: "thumbnail" },
    responseType: "arraybuffer",
    priority: "bulk",
  });
