// A ring is a flat list x, y, x, y… whose last point joins its first. A box is { left, top, right, bottom }.

/** The part of a ring on one side of a line across an axis (0 for x, 1 for y). `side` is 1 or -1. */
function keepSide(ring, axis, limit, side) {
  const kept = [];
  const isKept = (at) => (ring[at + axis] - limit) * side >= 0;
  for (
    let at = 0, last = ring.length - 2;
    at < ring.length;
    last = at, at += 2
  ) {
    if (isKept(at) !== isKept(last)) {
      const share =
        (limit - ring[last + axis]) / (ring[at + axis] - ring[last + axis]);
      const from = ring[last + 1 - axis];
      const along = from + share * (ring[at + 1 - axis] - from);
      kept.push(axis ? along : limit, axis ? limit : along);
    }
    if (isKept(at)) kept.push(ring[at], ring[at + 1]);
  }
  return kept;
}

export function boundsOf(ring) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let at = 0; at < ring.length; at += 2) {
    left = Math.min(left, ring[at]);
    right = Math.max(right, ring[at]);
    top = Math.min(top, ring[at + 1]);
    bottom = Math.max(bottom, ring[at + 1]);
  }
  return { left, top, right, bottom };
}

/** The part of a ring within a box, closed along the box's edges. It is empty if there is none. */
export function clipRing(ring, box, bounds = boundsOf(ring)) {
  const apart =
    bounds.right < box.left ||
    bounds.left > box.right ||
    bounds.bottom < box.top ||
    bounds.top > box.bottom;
  if (apart) return [];
  let part = ring;
  if (bounds.left < box.left) part = keepSide(part, 0, box.left, 1);
  if (bounds.right > box.right) part = keepSide(part, 0, box.right, -1);
  if (bounds.top < box.top) part = keepSide(part, 1, box.top, 1);
  if (bounds.bottom > box.bottom) part = keepSide(part, 1, box.bottom, -1);
  return part;
}

/** One bit for each edge of the box on which a point lies. Two points that share a bit are joined by a cut, not by a coast. */
export const edgesAt = (box, x, y) =>
  (x === box.left) |
  ((x === box.right) << 1) |
  ((y === box.top) << 2) |
  ((y === box.bottom) << 3);

export function ringHolds(ring, x, y) {
  let inside = false;
  for (
    let at = 0, last = ring.length - 2;
    at < ring.length;
    last = at, at += 2
  ) {
    const [ay, by] = [ring[last + 1], ring[at + 1]];
    if (ay > y === by > y) continue;
    const crossing =
      ring[last] + ((y - ay) / (by - ay)) * (ring[at] - ring[last]);
    if (x < crossing) inside = !inside;
  }
  return inside;
}
