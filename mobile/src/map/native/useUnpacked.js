import { useEffect, useState } from "react";

import { tilesUnder, tileZoomFor, wrapTile } from "#core/chart/tiles.js";

import reportError from "~/device/reportError";
import { useAppTheme } from "~/theme";
import { useChartColours } from "~/theme/chart";

import { chartData } from "../data";
import { showsNames } from "../paintTile";
import { usePieces } from "../usePieces";
import { createUnpacker } from "./unpack";

// The library looks this many zooms up for a tile to scale, and then shows nothing.
const MOST_ZOOMS_SCALED = 3;
// A bundled tile of the South Pacific, with nothing on it.
const OPEN_SEA = { z: 6, x: 8, y: 40 };

/** The map shows nothing of its own, so the shore is drawn on tiles of plain sea. */
const seaUnder = (sheet, { content }) =>
  [sheet.zoom, sheet.zoom - 1]
    .flatMap((zoom) => tilesUnder(sheet, tileZoomFor(zoom)))
    .map((tile) => ({ ...wrapTile(tile), content }));

/** The folder of the view's tiles. Null if the Ground does not cover the view, or they cannot be written. */
export function useUnpacked(view, { close, sharp, sheet, tiles, current }) {
  const theme = useAppTheme().name;
  const colours = useChartColours().tiles;
  // The map may ask for the zoom below ours. Those tiles also fill the edges during a drag.
  const widerZoom = Math.max(0, sheet.zoom - 1);
  const extra = usePieces(
    chartData().tiles,
    close ? [OPEN_SEA] : tilesUnder({ ...view, zoom: widerZoom }, widerZoom),
    { zoomsCoarser: close ? 0 : MOST_ZOOMS_SCALED },
  );
  const covered = close
    ? sharp && extra.pieces.length > 0
    : tiles.coarsestZoom >=
      Math.max(0, Math.ceil(view.zoom) - MOST_ZOOMS_SCALED);
  const names = !close && showsNames(tiles.coarsestZoom, view.zoom);

  const [unpack] = useState(createUnpacker);
  const [unpacked, setUnpacked] = useState(null);
  useEffect(() => {
    if (!current || !extra.current) return;
    // After the frame, since writing files holds the thread.
    const timer = setTimeout(() => {
      if (!covered) return setUnpacked(null);
      try {
        const pieces = close
          ? seaUnder(sheet, extra.pieces[0])
          : [...tiles.pieces, ...extra.pieces];
        const folderName = [
          theme,
          close ? "sea" : names ? "named" : "bare",
        ].join("-");
        setUnpacked(unpack(pieces, { folderName, colours, names }));
      } catch (error) {
        reportError("unpacking tiles for the map", error);
        setUnpacked(null);
      }
    });
    return () => clearTimeout(timer);
  }, [
    unpack,
    current,
    covered,
    close,
    sheet,
    tiles,
    extra,
    theme,
    colours,
    names,
  ]);

  return unpacked;
}
