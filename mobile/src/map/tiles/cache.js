import { pixelsFromPng } from "#core/chart/png.js";

export const CACHE_LIMIT_BYTES = 50_000_000;
// Even the smallest file takes up a block of the disk.
const BLOCK_BYTES = 4096;

// A file's name holds all that the index needs, so that opening the cache reads no file.
const nameOf = ({ order, id, blocks }) => `${order}-${id}-${blocks}.png`;

function entryOf(name) {
  const [order, id, blocks] = name.split(/[-.]/, 3).map(Number);
  return blocks > 0 ? [{ order, id, blocks }] : [];
}

/**
 * Downloaded tiles on disk, by tile id. Past the limit, those unused for longest go first.
 * A disk that is full or broken only makes it forget: nothing here rejects but `clear`.
 */
export function createCache(files, limitBytes = CACHE_LIMIT_BYTES) {
  // In order of last use.
  const entries = new Map();
  let bytes = 0;
  let lastOrder = 0;
  let opening = null;

  function add(entry) {
    entries.set(entry.id, entry);
    bytes += entry.blocks * BLOCK_BYTES;
    lastOrder = Math.max(lastOrder, entry.order);
  }

  function forget(entry) {
    if (entries.get(entry.id) !== entry) return;
    entries.delete(entry.id);
    bytes -= entry.blocks * BLOCK_BYTES;
  }

  function discard(entry) {
    forget(entry);
    return files.remove(nameOf(entry)).catch(() => {});
  }

  const open = () =>
    (opening ??= files.names().then(
      (names) =>
        names
          .flatMap(entryOf)
          .sort((a, b) => a.order - b.order)
          .forEach((entry) => (entries.has(entry.id) ? discard : add)(entry)),
      () => {},
    ));

  async function touch(id) {
    await open();
    const entry = entries.get(id);
    if (entries.delete(id)) entries.set(id, entry);
    return entry;
  }

  return {
    has: async (id) => Boolean(await touch(id)),

    /** The tile's pixels, or null. A damaged or vanished file is dropped. */
    async get(id) {
      const entry = await touch(id);
      if (!entry) return null;
      const pixels = await files
        .read(nameOf(entry))
        .then(pixelsFromPng)
        .catch(() => null);
      if (!pixels) await discard(entry);
      return pixels;
    },

    /** Whether the tile is now on disk. */
    async put(id, png) {
      if (await touch(id)) return true;
      const blocks = Math.ceil(png.length / BLOCK_BYTES);
      for (const oldest of entries.values()) {
        if (bytes + blocks * BLOCK_BYTES <= limitBytes) break;
        discard(oldest);
      }
      const entry = { order: lastOrder + 1, id, blocks };
      add(entry);
      try {
        await files.write(nameOf(entry), png);
        return true;
      } catch {
        await discard(entry);
        return false;
      }
    },

    async bytes() {
      await open();
      return bytes;
    },

    async clear() {
      await open();
      const cleared = [...entries.values()];
      await files.removeAll();
      cleared.forEach(forget);
    },
  };
}
