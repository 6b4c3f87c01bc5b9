import { LRUCache } from "lru-cache";

import reportError from "~/device/reportError";

export const CACHE_LIMIT_BYTES = 50_000_000;
// Even the smallest file takes up a block of the disk.
const BLOCK_BYTES = 4096;

/**
 * Downloaded pieces of the chart on disk, by id. Past the limit, those unused for longest go first.
 * A disk that is full or broken only makes it forget: nothing here rejects but `clear`.
 */
export function createCache(files, limitBytes = CACHE_LIMIT_BYTES) {
  const remove = (name) =>
    files
      .remove(name)
      .catch((error) => reportError("trimming the chart's cache", error));
  const namesById = new LRUCache({
    maxSize: limitBytes,
    // `clear` removes the whole folder at once.
    dispose: (name, _id, reason) => reason !== "delete" && remove(name),
  });
  let lastOrder = 0;
  let opening = null;

  // A file's name is `order-id-blocks`, so that opening the cache reads no file.
  function add(name) {
    const [order, id, blocks] = name
      .split("-")
      .map((part) => parseInt(part, 10));
    if (!(blocks > 0)) return;
    namesById.set(id, name, { size: blocks * BLOCK_BYTES });
    lastOrder = Math.max(lastOrder, order);
  }

  const oldestFirst = (a, b) => parseInt(a, 10) - parseInt(b, 10);
  const open = () =>
    (opening ??= files.names().then(
      (names) => names.sort(oldestFirst).forEach(add),
      (error) => reportError("opening the chart's cache", error),
    ));

  async function nameOf(id) {
    await open();
    return namesById.get(id);
  }

  function discard(id, name) {
    namesById.delete(id);
    return remove(name);
  }

  return {
    has: async (id) => Boolean(await nameOf(id)),

    /** `parse(bytes)` of the file, or null. A damaged or vanished file is dropped. */
    async get(id, parse) {
      const name = await nameOf(id);
      if (!name) return null;
      const content = await files
        .read(name)
        .then(parse)
        .catch((error) => reportError("reading the chart's cache", error));
      if (!content) await discard(id, name);
      return content ?? null;
    },

    async put(id, bytes) {
      if (await nameOf(id)) return;
      const name = `${lastOrder + 1}-${id}-${Math.ceil(bytes.length / BLOCK_BYTES)}`;
      add(name);
      try {
        await files.write(name, bytes);
      } catch (error) {
        reportError("writing the chart's cache", error);
        await discard(id, name);
      }
    },

    async bytes() {
      await open();
      return namesById.calculatedSize;
    },

    async clear() {
      await open();
      await files.removeAll();
      namesById.clear();
    },
  };
}
