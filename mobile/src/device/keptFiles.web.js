// The browser's offline copies of the app's large data files. Each name holds a hash of the content.
import reportError from "./reportError";

// Browsers have `caches` only on HTTPS and on localhost.
const openCache = async () => globalThis.caches?.open("data-files");
const withoutHash = (url) => url.replace(/\.[\da-f]+(?=\.\w+$)/, "");

/** The bytes that were kept for `url`, if any. */
export async function keptFile(url) {
  try {
    const response = await (await openCache())?.match(url);
    return response && new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    reportError("reading a data file", error);
    return undefined;
  }
}

async function replace(url, bytes) {
  const cache = await openCache();
  if (!cache) return;
  await cache.put(url, new Response(bytes));
  for (const older of await cache.keys())
    if (older.url !== url && withoutHash(older.url) === withoutHash(url))
      await cache.delete(older);
}

/** Starts to keep `bytes` in place of the file's earlier versions, and gives them back. */
export function keepFile(url, bytes) {
  replace(url, bytes).catch((error) =>
    reportError("keeping a data file", error),
  );
  return bytes;
}
