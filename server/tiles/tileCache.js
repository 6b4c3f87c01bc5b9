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
 * Draws each tile once, in a worker that runs only while tiles are asked for. `get` gives a
 * PNG, or null when too many wait already.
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
  const drawn = new LRUCache({
    maxSize: maxBytes,
    sizeCalculation: (png) => png.length,
  });
  const drawing = new Map();

  async function draw(id, tile) {
    try {
      const png = Buffer.from(toPng(await worker.run(tile), PALETTE).buffer);
      drawn.set(id, png);
      return png;
    } finally {
      drawing.delete(id);
    }
  }

  return {
    get(tile) {
      const id = tileId(tile);
      const known = drawn.get(id) ?? drawing.get(id);
      if (known) return known;
      if (drawing.size >= mostWaiting) return null;
      drawing.set(id, draw(id, tile));
      return drawing.get(id);
    },
    close: () => worker.destroy(),
  };
}
