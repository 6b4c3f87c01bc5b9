import { readFileSync } from "node:fs";
import { LRUCache } from "lru-cache";
import { readPack } from "#core/chart/pack.js";
import { TILE_PIXELS } from "#core/chart/png.js";
import { ancestorAt, tileId } from "#core/chart/tiles.js";
import { COASTLINE_FILE, decodeCell, LEVELS, MARGIN_PIXELS } from "./cells.js";

const RING_OVERHEAD = 200;

let cellBytes = null;
const cells = new LRUCache({
  maxSize: 4 * 2 ** 20,
  sizeCalculation: (rings) =>
    rings.reduce((bytes, ring) => bytes + ring.byteLength + RING_OVERHEAD, 1),
  memoMethod: (id) => {
    cellBytes ??= readPack(readFileSync(COASTLINE_FILE));
    const bytes = cellBytes(id);
    return bytes ? decodeCell(bytes) : [];
  },
});

/** The rings of a cell of the coastline, in its own units. */
export const ringsOf = (cell) => cells.memo(tileId(cell));

const [NEAR, FAR] = [-MARGIN_PIXELS / 2, TILE_PIXELS + MARGIN_PIXELS / 2];
const beyond = (x, y) =>
  (x < NEAR) | ((x > FAR) << 1) | ((y < NEAR) << 2) | ((y > FAR) << 3);

/** Drops the points that cannot show: those in a run beyond one edge, and those within a pixel. */
function visiblePart(ring, scale, left, top) {
  // Rounding in the cell's frame keeps the same points in every tile of the cell.
  const pixel = (value) => Math.round(value * scale);
  const points = [];
  let run = 0;
  for (let at = 0; at < ring.length; at += 2) {
    const repeats =
      at > 0 &&
      pixel(ring[at]) === pixel(ring[at - 2]) &&
      pixel(ring[at + 1]) === pixel(ring[at - 1]);
    if (repeats) continue;
    const x = ring[at] * scale - left;
    const y = ring[at + 1] * scale - top;
    const edges = beyond(x, y);
    if (run & edges) points.length -= 2;
    else run = at > 0 ? beyond(points.at(-2), points.at(-1)) : 0;
    run &= edges;
    points.push(x, y);
  }
  return run && points.length <= 4 ? [] : points;
}

/** The shorelines of a tile, as flat lists of x, y in its pixels. Land is inside an odd number. */
export function shorelinesOf(tile) {
  const level = LEVELS.find(({ upTo }) => tile.z <= upTo);
  const across = 2 ** (tile.z - level.z);
  const scale = (TILE_PIXELS * across) / level.extent;
  const left = (tile.x % across) * TILE_PIXELS;
  const top = (tile.y % across) * TILE_PIXELS;
  return ringsOf(ancestorAt(tile, level.z))
    .map((ring) => visiblePart(ring, scale, left, top))
    .filter((points) => points.length > 0);
}
