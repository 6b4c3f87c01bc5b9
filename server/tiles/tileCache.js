import { LRUCache } from "lru-cache";
import Piscina from "piscina";
import { DAY_COLOURS, makePalette } from "#core/chart/palette.js";
import { toPng } from "#core/chart/png.js";
import { tileId } from "#core/chart/tiles.js";

const CACHE_BYTES = 24 * 2 ** 20;
// About ten seconds of drawing. Anyone further back would have given up.
const MOST_WAITING = 400;
const WORKER_IDLE_MS = 60_000;
const PALETTE = makePalette(DAY_COLOURS);

/**
 * Draws each tile and cuts each cell of the shore once, in a worker that runs only while they are
 * asked for. `tile` and `shore` give the bytes of the file, or null when too many wait already.
 */
export function createTileCache({
  maxBytes = CACHE_BYTES,
  mostWaiting = MOST_WAITING,
} = {}) {
  const worker = new Piscina({
    filename: new URL("draw.js", import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: WORKER_IDLE_MS,
    // The canvas frees its memory only when the worker's event loop turns.
    atomics: "disabled",
    // A small heap is collected often, and the canvas's own memory with it.
    resourceLimits: { maxYoungGenerationSizeMb: 2, maxOldGenerationSizeMb: 96 },
  });
  let waiting = 0;
  const files = new LRUCache({
    maxSize: maxBytes,
    sizeCalculation: (bytes) => bytes.length,
    // A file that is pushed out while it is being made is still owed to those who asked.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: make }) {
      if (waiting >= mostWaiting) return undefined;
      waiting += 1;
      try {
        return Buffer.from((await make()).buffer);
      } finally {
        waiting -= 1;
      }
    },
  });
  const once = async (key, make) =>
    (await files.fetch(key, { context: make })) ?? null;

  return {
    tile: (tile) =>
      once(`tile ${tileId(tile)}`, async () =>
        toPng(await worker.run(tile), PALETTE),
      ),
    shore: ({ x, y }) =>
      once(`shore ${x} ${y}`, () => worker.run({ x, y }, { name: "cutShore" })),
    close: () => worker.destroy(),
  };
}
