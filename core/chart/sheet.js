// A sheet is a view, a little larger than the screen's, that moves only by whole zooms and long
// steps. The shore and the names are laid out once for a sheet, and then only slid and scaled.
import { project, unproject, worldPoints } from "./projection.js";
import { LAST_LON } from "./track.js";

const STEP_POINTS = 128;
// Keeps the cuts along the sheet's edges out of sight, and covers a short drag of the native map.
const MARGIN_POINTS = 96;
// Finer detail would not show.
const LEAST_STEP_POINTS = 1.5;

/** The sheet that holds a view: a view too, and a frame for `outlineIn`, in points. */
export function sheetAround(view) {
  const zoom = Math.round(view.zoom);
  const worldSize = worldPoints(zoom);
  const snap = (share) =>
    (Math.round((share * worldSize) / STEP_POINTS) * STEP_POINTS) / worldSize;
  const centre = project(view);
  const [x, y] = [snap(centre.x), snap(centre.y)];
  // Half a zoom further out, a view spans √2 times as much.
  const span = (points) =>
    Math.ceil(points * Math.SQRT2) + STEP_POINTS + 2 * MARGIN_POINTS;
  return {
    ...unproject({ x, y }),
    x,
    y,
    zoom,
    worldSize,
    leastStep: LEAST_STEP_POINTS,
    width: span(view.width),
    height: span(view.height),
  };
}

/** The positions of a flat list of x, y, in points from a sheet's centre. The list must not cross 180°, but may touch it. */
export function positionsOn(sheet, points) {
  const positions = [];
  for (let at = 0; at < points.length; at += 2) {
    const [x, y] = [points[at], points[at + 1]].map(
      (part) => part / sheet.worldSize,
    );
    positions.push(unproject({ x: sheet.x + x, y: sheet.y + y }));
  }
  const isOn180 = ({ lon }) => Math.abs(lon) > LAST_LON;
  const side = Math.sign(positions.find((point) => !isOn180(point))?.lon ?? 1);
  return positions.map((point) =>
    isOn180(point) ? { ...point, lon: side * LAST_LON } : point,
  );
}
