import { useEffect, useMemo, useState } from "react";
import {
  tileId,
  tilesUnder,
  tileZoomFor,
  wrapTile,
} from "#core/chart/tiles.js";
import { MAX_ZOOM } from "#core/chart/viewport.js";
import { chartTiles } from "./tiles";

// A pan or a pinch passes over many tiles that nobody stops to see.
const SETTLE_MS = 150;

const NONE = { wanted: null, tiles: [], coarsestZoom: -1 };

function describe(wanted, found) {
  const distinct = new Map(
    found.filter(Boolean).map((tile) => [tileId(tile), tile]),
  );
  return {
    wanted,
    tiles: [...distinct].sort(([a], [b]) => a - b).map(([, tile]) => tile),
    coarsestZoom: Math.min(...found.map((tile) => tile?.z ?? -1)),
  };
}

const isSame = (a, b) =>
  a.wanted === b.wanted &&
  a.coarsestZoom === b.coarsestZoom &&
  String(a.tiles.map(tileId)) === String(b.tiles.map(tileId));

/**
 * The best tiles at hand for a view, coarsest first, while better ones download.
 * `coarsestZoom` is -1 if part of the view has none. `current` is false while those of an
 * earlier view stand in.
 */
export function useTiles(view) {
  // Closer than this, a coast drawn to a hundred metres would mislead.
  const under =
    view.zoom > MAX_ZOOM ? [] : tilesUnder(view, tileZoomFor(view.zoom));
  const wanted = JSON.stringify(
    under.map(wrapTile).sort((a, b) => tileId(a) - tileId(b)),
  );
  const [found, setFound] = useState(NONE);

  useEffect(() => {
    const { source } = chartTiles();
    const tiles = JSON.parse(wanted);
    let latest = 0;
    let timer;
    async function look() {
      const turn = ++latest;
      const best = await Promise.all(tiles.map(source.find));
      if (turn !== latest) return;
      const next = describe(wanted, best);
      setFound((last) => (isSame(last, next) ? last : next));
      const missing = tiles.filter(({ z }, at) => best[at]?.z !== z);
      clearTimeout(timer);
      if (missing.length > 0) {
        timer = setTimeout(() => missing.forEach(source.keep), SETTLE_MS);
      }
    }
    look();
    const unsubscribe = source.listen(look);
    return () => {
      latest = NaN;
      clearTimeout(timer);
      unsubscribe();
    };
  }, [wanted]);

  return useMemo(
    () => ({ ...found, current: found.wanted === wanted }),
    [found, wanted],
  );
}
