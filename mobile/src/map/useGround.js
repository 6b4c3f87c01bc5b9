import { useMemo } from "react";

import { layOutLandmarks } from "#core/chart/labels.js";
import { sheetAround } from "#core/chart/sheet.js";
import {
  tileId,
  tilesUnder,
  tileZoomFor,
  wrapTile,
} from "#core/chart/tiles.js";
import { MAX_ZOOM } from "#core/chart/viewport.js";
import { SHORE_ZOOM } from "#core/shore/cell.js";
import { outlineIn } from "#core/shore/outline.js";

import { chartData } from "./data";
import useLandmarks from "./useLandmarks";
import { usePieces } from "./usePieces";

// Scaled up more than 64 times, a coast is only a smear.
const TILE_ZOOMS_COARSER = 6;

/**
 * @typedef {object} Ground  What lies under the overlays. Both maps draw from it.
 * @property {boolean} close   The view is closer than the tiles go, so it is drawn from the shore.
 * @property {object} tiles    As `usePieces` gives them. In a close view, they stand in for missing shore.
 * @property {object} sheet    The piece of the world around the view (core/chart/sheet.js).
 * @property {object} outline  The shore on that sheet (core/shore/outline.js).
 * @property {object[]} labels The landmarks on that sheet (core/chart/labels.js).
 * @property {boolean} sharp   The shore covers the whole view.
 * @property {boolean} coarse  Detail is missing, and cannot be downloaded for now.
 * @property {boolean} current Nothing of an earlier view stands in.
 */

/** The best Ground at hand for a view, while a better one downloads. */
export function useGround(view) {
  const data = chartData();
  const close = Math.round(view.zoom) > SHORE_ZOOM;
  // Closer than this, a coast that can be hundreds of metres out would mislead.
  const showsCoast = view.zoom <= MAX_ZOOM;
  // Most moves of the view stay on the same sheet, and then nothing is worked out again.
  const sheetText = JSON.stringify(sheetAround(view));
  const sheet = useMemo(() => JSON.parse(sheetText), [sheetText]);

  const cellsUnder = (area) =>
    close && showsCoast ? tilesUnder(area, SHORE_ZOOM) : [];
  const cells = usePieces(data.shore, cellsUnder(sheet));
  const cellIds = cells.pieces.map(tileId);
  const sharp =
    close &&
    cellsUnder(view).every((cell) => cellIds.includes(tileId(wrapTile(cell))));

  const needsTiles = !close || (!sharp && cells.asked !== undefined);
  const tileZoom = tileZoomFor(view.zoom);
  const tiles = usePieces(
    data.tiles,
    needsTiles ? tilesUnder(view, tileZoom) : [],
    {
      zoomsCoarser: TILE_ZOOMS_COARSER,
      downloads: !close,
    },
  );

  const landmarks = useLandmarks();
  const outline = useMemo(
    () =>
      outlineIn(
        cells.pieces.map((cell) => ({ ...cell, rings: cell.content })),
        sheet,
      ),
    [cells.pieces, sheet],
  );
  const labels = useMemo(
    () => (close && landmarks ? layOutLandmarks(landmarks, sheet) : []),
    [close, landmarks, sheet],
  );

  const coarse = close
    ? !sharp && cells.failing
    : tiles.failing && tiles.pieces.every(({ z }) => z < tileZoom);
  const current = cells.current && tiles.current;
  return useMemo(
    () => ({ close, tiles, sheet, outline, labels, sharp, coarse, current }),
    [close, tiles, sheet, outline, labels, sharp, coarse, current],
  );
}
