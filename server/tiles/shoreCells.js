// Cuts the coastline's finest level into the cells that phones keep (core/shore/cell.js).
import { ancestorAt } from "#core/chart/tiles.js";
import { CELL_UNITS, encodeShore, SHORE_ZOOM } from "#core/shore/cell.js";
import { clipRing, edgesAt } from "#core/shore/clip.js";
import { LEVELS } from "./cells.js";
import { ringsOf } from "./shoreline.js";

const FINEST = LEVELS.at(-1);
const ACROSS = 2 ** (SHORE_ZOOM - FINEST.z);
const CELL = { left: 0, top: 0, right: CELL_UNITS, bottom: CELL_UNITS };

/** Clipping leaves points in a row along an edge, of which only the ends matter. */
function withoutIdlePoints(ring) {
  const kept = [];
  const edges = (list, at) => edgesAt(CELL, list.at(at), list.at(at + 1));
  for (let at = 0; at < ring.length; at += 2) {
    const inARow =
      kept.length >= 4 && edges(kept, -4) & edges(kept, -2) & edges(ring, at);
    if (inARow) kept.length -= 2;
    kept.push(ring[at], ring[at + 1]);
  }
  return kept;
}

/** The bytes of one cell. */
export function cutShore({ x, y }) {
  const [left, top] = [x, y].map((at) => (at % ACROSS) * CELL_UNITS);
  const box = { left, top, right: left + CELL_UNITS, bottom: top + CELL_UNITS };
  const inCell = (value, at) => Math.round(value) - (at % 2 ? top : left);
  return encodeShore(
    ringsOf(ancestorAt({ z: SHORE_ZOOM, x, y }, FINEST.z))
      .map((ring) => withoutIdlePoints(Array.from(clipRing(ring, box), inCell)))
      .filter((ring) => ring.length > 0),
  );
}
