// Contacts, rescue centres and advice ship with the app and are refreshed from the server.
// A copy of one is `{ version, items }`. One from the server also has its `etag`, the `origin`
// of the build that fetched it, and the `bundledVersion` that it replaced.
import { build } from "~/device/build";
import reportError from "~/device/reportError";
import { callServer } from "~/network/client";

import { whenStorageLoaded } from "./persistence";

// A copy from a demo, or from another insurer, must never stand in for this build's.
const origin = () => `${build.demo ? "demo" : "release"} ${build.insurer.name}`;

export const isCopy = (copy) =>
  Number.isFinite(Date.parse(copy.version)) &&
  Array.isArray(copy.items) &&
  copy.items.length > 0 &&
  copy.items.every((item) => item?.id);

/**
 * The copy to show. The server's always wins, whatever its date, since a backup may have been
 * restored. Only an upgrade of the app that brings a newer list sets it aside, until the next refresh.
 */
export function currentCopy(stored, bundled) {
  if (stored?.origin !== origin()) return bundled;
  const wasUpgraded = stored.bundledVersion !== bundled.version;
  const isOlder = Date.parse(stored.version) < Date.parse(bundled.version);
  return wasUpgraded && isOlder ? bundled : stored;
}

/**
 * Asks the server for a list, and gives the copy to keep: a new one, or `stored` if it has not
 * changed. Gives null when there is no answer, or one whose items `accepts` refuses.
 * `more(answer)` gives the other fields to keep.
 */
export async function downloadCopy(url, { stored, bundled, accepts, more }) {
  try {
    const { status, data, headers } = await callServer({
      url,
      headers: { "If-None-Match": currentCopy(stored, bundled).etag },
      validateStatus: (code) => code === 200 || code === 304,
      accepts: (copy) => isCopy(copy) && accepts(copy.items),
    });
    if (status === 304) return stored;
    return {
      version: data.version,
      items: data.items,
      ...more?.(data),
      etag: headers.etag,
      origin: origin(),
      bundledVersion: bundled.version,
    };
  } catch (error) {
    if (error.code !== "unreachable") reportError(`refreshing ${url}`, error);
    return null;
  }
}

/** Refreshes a store whose state is `{ copy }`, and answers whether the server confirmed the list. */
export async function refreshCopy(store, url, { bundled, accepts }) {
  await whenStorageLoaded();
  const stored = store.getState().copy;
  const copy = await downloadCopy(url, { stored, bundled, accepts });
  if (copy) store.setState({ copy });
  return Boolean(copy);
}
