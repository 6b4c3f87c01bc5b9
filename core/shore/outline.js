// Cuts the shore to a frame. The chart draws the result, and the watch measures it.
import { eastOf } from "../chart/projection.js";
import { CELL_UNITS, SHORE_ZOOM } from "./cell.js";
import { boundsOf, clipRing, edgesAt, ringHolds } from "./clip.js";

const CELLS_ACROSS = 2 ** SHORE_ZOOM;
const WORLD_UNITS = CELL_UNITS * CELLS_ACROSS;

/** Adds a clipped ring to the outline: whole as land, and without its cuts as coast. */
function addRing(outline, ring, box, { left, top, scale, leastStep }) {
  const land = [];
  let coast = null;
  let last = null;
  // The first point comes again at the end, to close the coast.
  for (let step = 0; step <= ring.length; step += 2) {
    const at = step % ring.length;
    const edges = edgesAt(box, ring[at], ring[at + 1]);
    const x = (ring[at] - left) * scale;
    const y = (ring[at + 1] - top) * scale;
    const tooClose =
      at > 0 && Math.abs(x - last.x) + Math.abs(y - last.y) < leastStep;
    if (tooClose && !edges) continue;
    land.push(x, y);
    if (!last || last.edges & edges) coast = null;
    else if (coast) coast.push(x, y);
    else outline.coast.push((coast = [last.x, last.y, x, y]));
    last = { x, y, edges };
  }
  if (land.length > 6) outline.land.push(land);
}

/**
 * The shore of `cells` (`{ x, y, rings }`) within a frame.
 *
 * The frame is centred on `x, y` of the Mercator square, and is `width` by `height` in units of
 * which the world is `worldSize` wide. Points closer together than `leastStep` are merged.
 *
 * The answer has flat lists of x, y in those units from the frame's centre, with y southwards:
 * `land` (rings), `coast` (open lines) and `known` (a ring around each cell's part of the frame).
 */
export function outlineIn(
  cells,
  { x, y, width, height, worldSize, leastStep = 0 },
) {
  const scale = worldSize / WORLD_UNITS;
  const outline = { land: [], coast: [], known: [] };
  for (const cell of cells) {
    // The frame's centre, in the cell's units.
    const left = eastOf(cell.x / CELLS_ACROSS, x) * WORLD_UNITS;
    const top = (y - cell.y / CELLS_ACROSS) * WORLD_UNITS;
    const box = {
      left: Math.max(0, left - width / 2 / scale),
      right: Math.min(CELL_UNITS, left + width / 2 / scale),
      top: Math.max(0, top - height / 2 / scale),
      bottom: Math.min(CELL_UNITS, top + height / 2 / scale),
    };
    if (box.left >= box.right || box.top >= box.bottom) continue;
    const [west, east] = [box.left, box.right].map((at) => (at - left) * scale);
    const [north, south] = [box.top, box.bottom].map(
      (at) => (at - top) * scale,
    );
    outline.known.push([west, north, east, north, east, south, west, south]);
    for (const { points, bounds } of cell.rings) {
      const ring = clipRing(points, box, bounds);
      if (ring.length > 0)
        addRing(outline, ring, box, { left, top, scale, leastStep });
    }
  }
  return outline;
}

/**
 * The rings of `land`, outermost first, as `{ ring, isLand }`: a lake comes after its land, and an
 * island after its lake. It serves a map that paints one ring at a time.
 */
export function inPaintingOrder(land) {
  const rings = land
    .map((ring) => ({ ring, ...boundsOf(ring) }))
    .map((box) => ({
      ...box,
      area: (box.right - box.left) * (box.bottom - box.top),
    }))
    .sort((a, b) => b.area - a.area);
  return rings.map((inner, index) => {
    // A ring may touch its surroundings along a cut, so the test takes a point off its bounds.
    const { ring } = inner;
    let at = 0;
    while (at < ring.length - 2 && edgesAt(inner, ring[at], ring[at + 1]))
      at += 2;
    const around = rings
      .slice(0, index)
      .filter(
        (outer) =>
          outer.left <= inner.left &&
          outer.right >= inner.right &&
          outer.top <= inner.top &&
          outer.bottom >= inner.bottom &&
          ringHolds(outer.ring, ring[at], ring[at + 1]),
      );
    return { ring, isLand: around.length % 2 === 0 };
  });
}
