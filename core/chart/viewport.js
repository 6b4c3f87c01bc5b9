// A camera is { lat, lon, zoom }. A view is a camera with a width and a height, in points.
import {
  clamp,
  eastOf,
  metresPerPoint,
  project,
  unproject,
  worldPoints,
} from "./projection.js";

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 16;
// Close enough to tell apart two points 10 m from each other.
const MAX_FIT_ZOOM = 20;

/** A function from a position to its place in the view, by the shortest way round the world. */
export function toScreen(view) {
  const centre = project(view);
  const size = worldPoints(view.zoom);
  return (position) => {
    const { x, y } = project(position);
    return {
      x: view.width / 2 + eastOf(centre.x, x) * size,
      y: view.height / 2 + (y - centre.y) * size,
    };
  };
}

/** The position under a point of the view. */
export function positionAt(view, { x, y }) {
  const centre = project(view);
  const size = worldPoints(view.zoom);
  return unproject({
    x: centre.x + (x - view.width / 2) / size,
    y: centre.y + (y - view.height / 2) / size,
  });
}

/** The nearest position on a whole point of the screen. A view centred there changes only when that would show. */
export function snapToPoint(position, zoom) {
  const { x, y } = project(position);
  const size = worldPoints(zoom);
  return unproject({
    x: Math.round(x * size) / size,
    y: Math.round(y * size) / size,
  });
}

/** The camera after a drag or a pinch: what was under `from` is under `to`, at `zoom`. */
export function moveCamera(view, { from, to, zoom = view.zoom }) {
  const next = clamp(zoom, MIN_ZOOM, MAX_ZOOM);
  const scale = 2 ** (view.zoom - next);
  const centre = positionAt(view, {
    x: from.x - (to.x - view.width / 2) * scale,
    y: from.y - (to.y - view.height / 2) * scale,
  });
  return { ...centre, zoom: next };
}

/**
 * The closest camera that shows every `{ lat, lon, radiusM? }` at least `padding` points from
 * the edges. The zoom moves by half steps, so that the picture holds still between fixes.
 */
export function fitCamera(circles, { width, height, padding }) {
  const origin = project(circles[0]).x;
  const xs = [];
  const ys = [];
  for (const circle of circles) {
    const { x, y } = project(circle);
    const east = origin + eastOf(origin, x);
    const radius =
      (circle.radiusM ?? 0) / metresPerPoint(circle.lat, 0) / worldPoints(0);
    xs.push(east - radius, east + radius);
    ys.push(y - radius, y + radius);
  }
  const [west, east] = [Math.min(...xs), Math.max(...xs)];
  const [north, south] = [Math.min(...ys), Math.max(...ys)];
  const size = Math.min(
    Math.max(1, width - 2 * padding) / (east - west),
    Math.max(1, height - 2 * padding) / (south - north),
  );
  const zoom = Math.floor(2 * Math.log2(size / worldPoints(0))) / 2;
  return {
    ...unproject({ x: (west + east) / 2, y: (north + south) / 2 }),
    zoom: clamp(zoom, 0, MAX_FIT_ZOOM),
  };
}
