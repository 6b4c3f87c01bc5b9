import { setClockBy } from "./clock.js";
import { endSession, useSession } from "./session.js";

const TIMEOUT_MS = 20_000;

/** A failed call: `status` (0 with no answer), `code`, and the server's whole `body`. */
class ApiError extends Error {
  constructor(status, body = {}, cause) {
    super(body.message ?? `HTTP ${status}`, { cause });
    Object.assign(this, { status, code: body.code, body });
  }
}

/**
 * Calls the server as the signed-in operator. A File or Blob `body` goes as it is,
 * anything else as JSON. Empty `query` values are left out.
 */
export async function api(method, path, { body, query = {}, blob } = {}) {
  const { token } = useSession.getState();
  const search = new URLSearchParams(
    Object.entries(query).filter(([, value]) => value != null && value !== ""),
  );
  const isFile = body instanceof Blob;
  const type = isFile ? "application/octet-stream" : "application/json";

  let response;
  try {
    response = await fetch(search.size ? `${path}?${search}` : path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "content-type": type }),
      },
      body: isFile ? body : JSON.stringify(body),
      // Files take as long as they take.
      signal: isFile || blob ? undefined : AbortSignal.timeout(TIMEOUT_MS),
    });
  } catch (cause) {
    throw new ApiError(0, {}, cause);
  }

  if (
    response.status === 401 &&
    token &&
    token === useSession.getState().token
  ) {
    endSession({ expired: true });
  }
  if (!response.ok) {
    // A proxy's error page is not JSON.
    const isJson = response.headers.get("content-type")?.includes("json");
    throw new ApiError(response.status, isJson ? await response.json() : {});
  }
  // A file may come from the browser's cache, with its old date.
  if (blob) return response.blob();
  setClockBy(response);
  return response.status === 204 ? null : response.json();
}

/** Saves an operators-only file, which a plain link could not fetch. */
export async function download(path, fileName, query) {
  const url = URL.createObjectURL(
    await api("GET", path, { query, blob: true }),
  );
  Object.assign(document.createElement("a"), {
    href: url,
    download: fileName,
  }).click();
  URL.revokeObjectURL(url);
}
