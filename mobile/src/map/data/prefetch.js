import { metresPerPoint, TILE_POINTS } from "#core/chart/projection.js";
import { MAX_TILE_ZOOM, tileId, tilesAround } from "#core/chart/tiles.js";

// The bundle has the whole world further out.
const FIRST_ZOOM = 7;
// At each zoom: about 7 NM at the closest, and twice as far at each one before it.
const REACH_IN_TILES = 2;
/** Lets the app start, and the tiles on screen come first. */
export const PREFETCH_DELAY_MS = 10_000;
/** A trickle, which neither the figures on screen nor a weak signal will notice. */
export const BETWEEN_TILES_MS = 1500;
const RETRY_MS = 5 * 60_000;

function* tilesToKeep(boat) {
  for (let z = FIRST_ZOOM; z <= MAX_TILE_ZOOM; z++) {
    const tileM = metresPerPoint(boat.lat, z) * TILE_POINTS;
    yield* tilesAround(boat, REACH_IN_TILES * tileM, z);
  }
}

/** Keeps the waters around the boat on the phone, one tile at a time. Call `follow` with each fix. */
export function createPrefetch({ has, keep }) {
  let boat = null;
  let keptAround = null;
  let timer = null;
  let running = false;

  const whereabouts = () => tileId(tilesAround(boat, 1, MAX_TILE_ZOOM)[0]);

  function runIn(ms) {
    clearTimeout(timer);
    timer = setTimeout(run, ms);
  }

  async function firstMissing() {
    for (const tile of tilesToKeep(boat)) {
      if (!(await has(tile))) return tile;
    }
    return null;
  }

  async function run() {
    const around = whereabouts();
    running = true;
    const tile = await firstMissing();
    const kept = tile && (await keep(tile));
    if (!running) return;
    running = false;
    timer = null;
    if (tile) runIn(kept ? BETWEEN_TILES_MS : RETRY_MS);
    else keptAround = around;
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
