import { metresPerPoint, TILE_POINTS } from "#core/chart/projection.js";
import { MAX_TILE_ZOOM, tileId, tilesAround } from "#core/chart/tiles.js";

// The bundle has the whole world further out.
const FIRST_ZOOM = 7;
// At each zoom: about 7 NM at the closest, and twice as far at each one before it.
const REACH_IN_TILES = 2;
/** Lets the app start, and the tiles on screen come first. */
export const PREFETCH_DELAY_MS = 10_000;
const RETRY_MS = 5 * 60_000;

function* tilesToKeep(boat) {
  for (let z = FIRST_ZOOM; z <= MAX_TILE_ZOOM; z++) {
    const tileM = metresPerPoint(boat.lat, z) * TILE_POINTS;
    yield* tilesAround(boat, REACH_IN_TILES * tileM, z);
  }
}

/** Keeps the waters around the boat on the phone, one tile at a time. Call `follow` with each fix. */
export function createPrefetch(keep) {
  let boat = null;
  let keptAround = null;
  let timer = null;
  let running = false;

  const whereabouts = () => tileId(tilesAround(boat, 1, MAX_TILE_ZOOM)[0]);

  function runIn(ms) {
    clearTimeout(timer);
    timer = setTimeout(run, ms);
  }

  async function run() {
    const around = whereabouts();
    running = true;
    let kept = true;
    for (const tile of tilesToKeep(boat)) {
      kept = await keep(tile);
      if (!running) return;
      if (!kept) break;
    }
    running = false;
    timer = null;
    if (kept) keptAround = around;
    else runIn(RETRY_MS);
  }

  return {
    follow(position) {
      boat = position;
      if (!timer && whereabouts() !== keptAround) runIn(PREFETCH_DELAY_MS);
    },
    /** Looks again soon: the link is back, or the cache may have been emptied. */
    retry() {
      if (boat && !running) runIn(PREFETCH_DELAY_MS);
    },
    stop() {
      running = false;
      clearTimeout(timer);
    },
  };
}
