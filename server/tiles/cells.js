// The coastline is stored in square cells, at four levels of detail. A cell is a list of rings,
// each a flat list of x, y steps from the point before, as Brotli-compressed JSON.
import { brotliCompressSync, brotliDecompressSync } from "node:zlib";
import { TILE_PIXELS } from "#core/chart/png.js";
import { MAX_TILE_ZOOM } from "#core/chart/tiles.js";

export const COASTLINE_FILE = new URL("data/coastline.pack", import.meta.url);
export const PLACES_FILE = new URL("data/places.json.br", import.meta.url);

/** A level's cells are tiles of zoom `z`, `extent` units wide, and serve the zooms up to `upTo`. */
export const LEVELS = [
  { z: 0, upTo: 1, unitsPerPixel: 4 },
  { z: 2, upTo: 3, unitsPerPixel: 4 },
  { z: 4, upTo: 6, unitsPerPixel: 2 },
  { z: 7, upTo: MAX_TILE_ZOOM, unitsPerPixel: 1 },
].map((level) => ({
  ...level,
  extent: TILE_PIXELS * level.unitsPerPixel * 2 ** (level.upTo - level.z),
}));

/** How far a cell's rings run past its edges, so that no cut shows in a tile. */
export const MARGIN_PIXELS = 16;

export const compressJson = (value) =>
  brotliCompressSync(JSON.stringify(value));
export const decompressJson = (bytes) =>
  JSON.parse(brotliDecompressSync(bytes));

export const encodeCell = (rings) =>
  compressJson(
    rings.map((ring) => ring.map((value, at) => value - (ring[at - 2] ?? 0))),
  );

export function decodeCell(bytes) {
  return decompressJson(bytes).map((steps) => {
    const ring = Int16Array.from(steps);
    for (let at = 2; at < ring.length; at++) ring[at] += ring[at - 2];
    return ring;
  });
}
