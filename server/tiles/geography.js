// The shore and the place in words anywhere in the world, for the scripts that make the data, the tests and the trials.
import { readFileSync } from "node:fs";
import { LRUCache } from "lru-cache";
import { tileId } from "#core/chart/tiles.js";
import { findPlace } from "#core/places/find.js";
import { readLandmarks } from "#core/places/landmarks.js";
import { decodeShore } from "#core/shore/cell.js";
import { cellsAround, shoreFrom } from "#core/shore/hazards.js";
import { cutShore } from "./shoreCells.js";

export const LANDMARKS_FILE = new URL(
  "../../core/places/landmarks.db",
  import.meta.url,
);

let landmarks = null;
const allLandmarks = () =>
  (landmarks ??= readLandmarks(readFileSync(LANDMARKS_FILE)));

const cells = new LRUCache({
  max: 200,
  memoMethod: (_id, _stale, { context: cell }) => ({
    ...cell,
    rings: decodeShore(cutShore(cell)),
  }),
});

/** The cells of the shore that reach `radiusM` around a position. */
export const shoreCellsNear = (position, radiusM) =>
  cellsAround(position, radiusM).map((cell) =>
    cells.memo(tileId(cell), { context: cell }),
  );

/** The Shore (core/shore/hazards.js) that reaches `radiusM` around a position. */
export const shoreNear = (position, radiusM) =>
  shoreFrom(
    { cells: shoreCellsNear(position, radiusM), landmarks: allLandmarks() },
    position,
    radiusM,
  );

/** Where a position lies from the best-known landmark near it, or null. */
export const placeAt = (position) => findPlace(allLandmarks(), position);
