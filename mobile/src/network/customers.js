import { http } from "./http";

// A photo over one bar of signal.
const PHOTO_TIMEOUT_MS = 180_000;
const SIGN_OUT_TIMEOUT_MS = 4000;
const CLAIMS_KEPT = 200;

// A harbour Wi-Fi's sign-in page answers 200 to anything.
async function ask(config, isOurs = (data) => typeof data === "object") {
  const { data, headers } = await http.request(config);
  if (!data || !isOurs(data, headers)) throw new Error("Not our server");
  return data;
}

const post = (url, data, isOurs) => ask({ method: "post", url, data }, isOurs);
const list = async (url, params) =>
  (await ask({ url, params }, ({ items }) => Array.isArray(items))).items;

/** Why a call failed: the server's own code, else `tooMany`, `server` or `unreachable`. */
export function failureOf({ response }) {
  if (!response) return "unreachable";
  if (response.status === 429) return "tooMany";
  return response.data?.code ?? "server";
}

export const postCodeRequest = (data) => post("/auth/code", data);
export const postCode = (data) =>
  post("/auth/verify", data, ({ token, user }) => token && user);
export const postSignOut = () =>
  http.post("/auth/sign-out", {}, { timeout: SIGN_OUT_TIMEOUT_MS });
export const deleteUser = () => ask({ method: "delete", url: "/account" });

export const getPolicies = () => list("/policies");
export const postLink = (data) => post("/policies/link", data, ({ id }) => id);
export const deleteLink = (id) =>
  ask({ method: "delete", url: `/policies/${id}` });

export const getClaims = () => list("/claims", { limit: CLAIMS_KEPT });
export const postClaim = (claim) =>
  post("/claims", claim, ({ id }) => id === claim.id);

export function postPhoto({ id, claimId }, file) {
  const data = new FormData();
  data.append("photo", file);
  return ask(
    {
      method: "post",
      url: `/claims/${claimId}/photos`,
      params: { photoId: id },
      data,
      headers: { "Content-Type": "multipart/form-data" },
      timeout: PHOTO_TIMEOUT_MS,
    },
    (photo) => photo.id === id,
  );
}

export const getThumbnail = ({ id, claimId }) =>
  ask(
    {
      url: `/claims/${claimId}/photos/${id}`,
      params: { size: "thumbnail" },
      responseType: "arraybuffer",
    },
    (_bytes, headers) => headers["content-type"] === "image/jpeg",
  );
