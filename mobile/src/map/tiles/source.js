import { readPack } from "#core/chart/pack.js";
import { pixelsFromPng } from "#core/chart/png.js";
import { ancestorAt, tileId } from "#core/chart/tiles.js";

import createSignal from "~/device/createSignal";

// Scaled up more than 64 times, a coast is only a smear.
const MOST_ZOOMS_COARSER = 6;
const TILES_IN_MEMORY = 150;
// A browser on a slow link starts on the server's tiles while the bundle is still coming.
const BUNDLE_WAIT_MS = 1000;
/** After a failure, the chart leaves a weak signal to the calls for help. */
export const REST_MS = 20_000;

/**
 * Where tiles come from: memory, the bundle, the cache, then the server.
 * `readBundle()` gives the pack's bytes and `fetchTile(tile)` a PNG's.
 */
export function createTileSource({ readBundle, cache, fetchTile }) {
  const { emit: announce, listen } = createSignal();
  const recent = new Map();
  const downloads = new Map();
  let bundled = null;
  let bundleWait = null;
  let bundleFailed = false;
  let rest = null;

  async function loadBundle() {
    bundleFailed = false;
    try {
      bundled = readPack(await readBundle());
      announce();
    } catch {
      bundleFailed = true;
    }
  }

  const openBundle = () =>
    (bundleWait ??= new Promise((resolve) => {
      const timer = setTimeout(resolve, BUNDLE_WAIT_MS);
      loadBundle().then(() => resolve(clearTimeout(timer)));
    }));

  function remember(id, pixels) {
    recent.delete(id);
    recent.set(id, pixels);
    if (recent.size > TILES_IN_MEMORY)
      recent.delete(recent.keys().next().value);
    return pixels;
  }

  async function stored(id) {
    const pixels = recent.get(id) ?? bundled?.(id) ?? (await cache.get(id));
    return pixels && remember(id, pixels);
  }

  async function has(tile) {
    await openBundle();
    return Boolean(bundled?.(tileId(tile))) || cache.has(tileId(tile));
  }

  function resume() {
    clearTimeout(rest);
    rest = null;
    if (bundleFailed) loadBundle();
    announce();
  }

  async function download(id, tile) {
    try {
      const png = await fetchTile(tile);
      const pixels = pixelsFromPng(png);
      // A marina's Wi-Fi answers every address with its own page.
      if (!pixels) throw new Error("The answer is not a tile.");
      remember(id, pixels);
      const saved = await cache.put(id, png);
      announce();
      return saved;
    } catch {
      rest ??= setTimeout(resume, REST_MS);
      return false;
    } finally {
      downloads.delete(id);
    }
  }

  return {
    /** The tile as `{ z, x, y, pixels }`, else a coarser one that holds it, else null. */
    async find(tile) {
      await openBundle();
      const coarsest = Math.max(0, tile.z - MOST_ZOOMS_COARSER);
      for (let z = tile.z; z >= coarsest; z--) {
        const ancestor = ancestorAt(tile, z);
        const pixels = await stored(tileId(ancestor));
        if (pixels) return { ...ancestor, pixels };
      }
      return null;
    },

    /** Whether the tile is in the bundle or on disk. */
    has,

    /** Fetches the tile if the phone lacks it. Answers whether it will be there offline. */
    async keep(tile) {
      if (await has(tile)) return true;
      const id = tileId(tile);
      if (rest) return false;
      if (!downloads.has(id)) downloads.set(id, download(id, tile));
      return downloads.get(id);
    },

    /** Ends the rest that follows a failure, as when the network is back. */
    resume,

    /** Calls back when a tile may have become available. */
    listen,

    close: () => clearTimeout(rest),
  };
}
