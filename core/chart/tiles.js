// A tile is { z, x, y }, numbered as on any web map.
import { clamp, metresPerPoint, project, worldPoints } from "./projection.js";

/** The closest zoom that the server draws. The coastline holds no finer detail. */
export const MAX_TILE_ZOOM = 12;

export const isTile = ({ z, x, y }) =>
  [z, x, y].every((part) => Number.isInteger(part) && part >= 0) &&
  z <= MAX_TILE_ZOOM &&
  Math.max(x, y) < 2 ** z;

/** One whole number for each tile, in order of zoom. */
export const tileId = ({ z, x, y }) => (4 ** z - 1) / 3 + x * 2 ** z + y;

export const tilePath = ({ z, x, y }) => `${z}/${x}/${y}`;

/** The tile that holds this one at a coarser zoom. */
export const ancestorAt = ({ z, x, y }, zoom) => ({
  z: zoom,
  x: x >> (z - zoom),
  y: y >> (z - zoom),
});

/** The zoom of the tiles that suit a view. */
export const tileZoomFor = (zoom) => clamp(Math.round(zoom), 0, MAX_TILE_ZOOM);

/** The tile itself, for one whose x runs past 180°. */
export const wrapTile = ({ z, x, y }) => ({ z, x: x & (2 ** z - 1), y });

/** The tiles of zoom `z` under a view, nearest its centre first. Past 180°, x keeps counting. */
export function tilesUnder(view, z) {
  const count = 2 ** z;
  const centre = project(view);
  const [cx, cy] = [centre.x * count, centre.y * count];
  const halfWidth = (view.width / 2 / worldPoints(view.zoom)) * count;
  const halfHeight = (view.height / 2 / worldPoints(view.zoom)) * count;
  const top = Math.max(0, Math.floor(cy - halfHeight));
  const bottom = Math.min(count, cy + halfHeight);
  const tiles = [];
  for (let x = Math.floor(cx - halfWidth); x < cx + halfWidth; x++) {
    for (let y = top; y < bottom; y++) tiles.push({ z, x, y });
  }
  const away = ({ x, y }) => Math.hypot(x + 0.5 - cx, y + 0.5 - cy);
  return tiles.sort((a, b) => away(a) - away(b));
}

/** The tiles of zoom `z` in the square that reaches `radiusM` around a position, nearest first. */
export function tilesAround({ lat, lon }, radiusM, z) {
  const side = (2 * radiusM) / metresPerPoint(lat, z);
  return tilesUnder({ lat, lon, zoom: z, width: side, height: side }, z).map(
    wrapTile,
  );
}
