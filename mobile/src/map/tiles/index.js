import { tilePath } from "#core/chart/tiles.js";

import { http } from "~/network/http";

import { createCache } from "./cache";
import { cacheFiles } from "./cacheFiles";
import { readBundle } from "./readBundle";
import { createTileSource } from "./source";

async function fetchTile(tile) {
  const { data } = await http.get(`/tiles/${tilePath(tile)}.png`, {
    responseType: "arraybuffer",
  });
  return new Uint8Array(data);
}

let open = null;

/** The app's one `{ cache, source }`, opened at first use. */
export function chartTiles() {
  if (!open) {
    const cache = createCache(cacheFiles);
    open = {
      cache,
      source: createTileSource({ readBundle, cache, fetchTile }),
    };
  }
  return open;
}

export function closeChartTiles() {
  open?.source.close();
  open = null;
}
