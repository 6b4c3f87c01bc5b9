import { readPack } from "#core/chart/pack.js";
import { pixelsFromPng } from "#core/chart/png.js";
import { MAX_TILE_ZOOM, tileId, tilePath } from "#core/chart/tiles.js";
import { readLandmarks } from "#core/places/landmarks.js";
import { decodeShore } from "#core/shore/cell.js";

import { callServer } from "~/network/client";

import { createBundle } from "./bundle";
import { createCache } from "./cache";
import { cacheFiles } from "./cacheFiles";
import { bundleReader } from "./readBundle";
import { createSource } from "./source";

// In the cache, the shore's cells are numbered after the last tile.
const FIRST_CELL_ID = tileId({ z: MAX_TILE_ZOOM + 1, x: 0, y: 0 });

async function download(url, signal) {
  const { data } = await callServer({
    url,
    signal,
    priority: "bulk",
    responseType: "arraybuffer",
  });
  return new Uint8Array(data);
}

function openChartData() {
  const cache = createCache(cacheFiles);
  return {
    cache,
    landmarks: createBundle(
      bundleReader(require("#core/places/landmarks.db")),
      readLandmarks,
    ),
    shore: createSource({
      bundle: createBundle(
        bundleReader(require("~/assets/shore.db")),
        readPack,
      ),
      cache,
      cacheId: (cell) => FIRST_CELL_ID + tileId(cell),
      download: ({ x, y }, signal) => download(`/shore/${x}/${y}`, signal),
      parseFile: decodeShore,
      parseRecord: decodeShore,
    }),
    tiles: createSource({
      bundle: createBundle(
        bundleReader(require("~/assets/tiles.db")),
        readPack,
      ),
      cache,
      cacheId: tileId,
      download: (tile, signal) =>
        download(`/tiles/${tilePath(tile)}.png`, signal),
      parseFile: pixelsFromPng,
      // The bundle holds a tile's pixels without the rest of the PNG.
      parseRecord: (pixels) => pixels,
    }),
  };
}

let open = null;

/** The app's one `{ landmarks, shore, tiles, cache }`, opened at first use. */
export const chartData = () => (open ??= openChartData());

const layers = () => (open ? [open.landmarks, open.shore, open.tiles] : []);

/** Tries again whatever failed to load. */
export const resumeChartData = () =>
  layers().forEach((layer) => layer.resume());

export function closeChartData() {
  layers().forEach((layer) => layer.close());
  open = null;
}
