// What a boat can run into: the coast, and the lights and beacons that stand on rocks.
import {
  eastOf,
  metresPerPoint,
  project,
  unproject,
  worldPoints,
} from "../chart/projection.js";
import { tilesAround } from "../chart/tiles.js";
import { isFixedMark } from "../places/landmarks.js";
import { SHORE_ZOOM } from "./cell.js";
import { ringHolds } from "./clip.js";
import { outlineIn } from "./outline.js";

/**
 * @typedef {object} Shore  The hazards in the square that reaches `radiusM` around `centre`.
 *   Its x and y are metres east and south of the centre.
 * @property {{lat: number, lon: number}} centre
 * @property {number} radiusM
 * @property {number[][]} land    Rings. Land lies inside an odd number of them.
 * @property {number[]} segments  The coast, as x1, y1, x2, y2 for each of its straight pieces.
 * @property {{name: ?string, x: number, y: number}[]} beacons
 *
 * @typedef {object} Hazard
 * @property {"shore"|"beacon"} kind
 * @property {?string} name  A beacon's, if it has one that a person would say.
 * @property {number} distanceM
 * @property {number} lat    The beacon, or the point of the coast that is meant.
 * @property {number} lon
 */

export const frameAround = (centre) => ({
  ...project(centre),
  worldSize: metresPerPoint(centre.lat, 0) * worldPoints(0),
});

export function toMetres(frame, position) {
  const { x, y } = project(position);
  return {
    x: eastOf(frame.x, x) * frame.worldSize,
    y: (y - frame.y) * frame.worldSize,
  };
}

export function assembleShore({ centre, radiusM, land, coast, beacons }) {
  const frame = frameAround(centre);
  const segments = [];
  for (const line of coast) {
    for (let at = 2; at < line.length; at += 2)
      segments.push(line[at - 2], line[at - 1], line[at], line[at + 1]);
  }
  return {
    centre: { lat: centre.lat, lon: centre.lon },
    radiusM,
    frame,
    land,
    segments,
    beacons: beacons.map((mark) => ({
      name: mark.name,
      ...toMetres(frame, mark),
    })),
  };
}

/** The cells that `shoreFrom` needs. */
export const cellsAround = (centre, radiusM) =>
  tilesAround(centre, radiusM, SHORE_ZOOM);

/** The Shore around `centre`, from its cells (`{ x, y, rings }`) and the landmarks. */
export function shoreFrom({ cells, landmarks }, centre, radiusM) {
  const side = 2 * radiusM;
  return assembleShore({
    centre,
    radiusM,
    ...outlineIn(cells, { ...frameAround(centre), width: side, height: side }),
    beacons: landmarks.around(centre, radiusM).filter(isFixedMark),
  });
}

export function isOnLand(shore, position) {
  const { x, y } = toMetres(shore.frame, position);
  return shore.land.filter((ring) => ringHolds(ring, x, y)).length % 2 === 1;
}

/**
 * The hazard with the least distance. `measure(ax, ay, bx, by, isBeacon)` gets a segment in metres
 * from the boat, and gives `{ distanceM, share }` or null. `share` is how far along the segment
 * the point that matters lies. A beacon is a segment with no length.
 */
function leastOf({ frame, segments, beacons }, position, measure) {
  const boat = toMetres(frame, position);
  let best = null;
  function consider(ax, ay, bx, by, beacon) {
    const found = measure(
      ax - boat.x,
      ay - boat.y,
      bx - boat.x,
      by - boat.y,
      Boolean(beacon),
    );
    if (!found || (best && found.distanceM >= best.distanceM)) return;
    const { distanceM, share } = found;
    best = {
      distanceM,
      beacon,
      x: ax + share * (bx - ax),
      y: ay + share * (by - ay),
    };
  }
  for (const beacon of beacons)
    consider(beacon.x, beacon.y, beacon.x, beacon.y, beacon);
  for (let at = 0; at < segments.length; at += 4)
    consider(
      segments[at],
      segments[at + 1],
      segments[at + 2],
      segments[at + 3],
    );
  return (
    best && {
      kind: best.beacon ? "beacon" : "shore",
      name: best.beacon?.name ?? null,
      distanceM: best.distanceM,
      ...unproject({
        x: frame.x + best.x / frame.worldSize,
        y: frame.y + best.y / frame.worldSize,
      }),
    }
  );
}

/** The point of a segment that is nearest to 0, 0. */
function nearestPoint(ax, ay, bx, by) {
  const dx = bx - ax;
  const dy = by - ay;
  const along = -(ax * dx + ay * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(1, Math.max(0, along));
  const x = ax + share * dx;
  const y = ay + share * dy;
  return { share, x, distanceM: Math.sqrt(x * x + y * y) };
}

/** The nearest Hazard, or null if the Shore holds none. */
export const nearestHazard = (shore, position) =>
  leastOf(shore, position, nearestPoint);

/** How far a boat at 0, 0 runs along the x axis until it is within `margin` of a segment. */
function runUntilNear(ax, ay, bx, by, margin) {
  const nearest = nearestPoint(ax, ay, bx, by);
  if (nearest.distanceM <= margin)
    return nearest.x > 0 ? { distanceM: 0, share: nearest.share } : null;

  // The ground within the margin is a disc around each end, and the strip between them.
  const runToDisc = (x, y) => x - Math.sqrt(margin * margin - y * y);
  const runs = [
    { distanceM: runToDisc(ax, ay), share: 0 },
    { distanceM: runToDisc(bx, by), share: 1 },
  ];
  const [dx, dy] = [bx - ax, by - ay];
  const length = Math.sqrt(dx * dx + dy * dy);
  for (const side of [margin / length, -margin / length]) {
    const share = -(ay + side * dx) / dy;
    if (share >= 0 && share <= 1)
      runs.push({ distanceM: ax - side * dy + share * dx, share });
  }
  return runs
    .filter(({ distanceM }) => distanceM >= 0)
    .sort((a, b) => a.distanceM - b.distanceM)[0];
}

/**
 * The first Hazard that a boat holding `bearingDeg` comes within the margin of, or null if there
 * is none within `reachM`. Its `distanceM` is the run until then: 0 for what is already that near
 * and getting nearer. What the boat is moving away from is ignored.
 */
export function firstHazardAhead(
  shore,
  position,
  { bearingDeg, reachM, marginM, beaconMarginM = marginM },
) {
  const east = Math.sin((bearingDeg * Math.PI) / 180);
  const south = -Math.cos((bearingDeg * Math.PI) / 180);
  return leastOf(shore, position, (ax, ay, bx, by, isBeacon) => {
    const margin = isBeacon ? beaconMarginM : marginM;
    const asideA = ay * east - ax * south;
    const asideB = by * east - bx * south;
    if (Math.min(asideA, asideB) > margin || Math.max(asideA, asideB) < -margin)
      return null;
    const run = runUntilNear(
      ax * east + ay * south,
      asideA,
      bx * east + by * south,
      asideB,
      margin,
    );
    return run?.distanceM <= reachM ? run : null;
  });
}
