// The expanding square: every turn is 90° to the right, and the legs are 1, 1, 2, 2, 3, 3… spacings long.
import { wrap180, wrap360 } from "../geo.js";
import {
  along,
  directionOf,
  lengthOf,
  meanOf,
  minus,
  plus,
  towards,
  velocityOf,
} from "./vectors.js";

/**
 * @typedef {object} Leg  A leg that has been searched.
 * @property {{ lat: number, lon: number, elapsedMs: number }} from
 * @property {{ lat: number, lon: number, elapsedMs: number }} to
 * @property {?{ headingDeg: number, velocity: object, elapsedMs: number }} run  The heading ordered, and the
 *   velocity over the ground that it gave. Null unless the leg was steered by compass from end to end.
 */

const MOST_LEGS = 12;
const SHORTEST_RUN_MS = 5000;
// What a helm is out by on each leg, in heading and speed together, as a share of the speed.
const HELM_ERROR = 0.13;
// Legs that fit worse than this were not steered as asked, and say nothing of the water.
const WORST_FIT = 0.3;
const WORST_COMPASS_DEG = 40;
const SLOWEST_MS = 0.7;

/** Legs are counted from 0. */
export const legHeading = ({ firstDeg }, leg) => wrap360(firstDeg + 90 * leg);

/** Where a leg ends, as a vector from the centre. */
export function cornerOf(square, leg) {
  // After 1, 2, 3, 4… legs along one axis, the boat is 1, −1, 2, −2… spacings out on it.
  const outM = (legs) =>
    square.spacingM * (legs % 2 === 1 ? (legs + 1) / 2 : -legs / 2);
  return plus(
    towards(square.firstDeg, outM(Math.floor(leg / 2) + 1)),
    towards(square.firstDeg + 90, outM(Math.floor((leg + 1) / 2))),
  );
}

/** The Leg under way, which ends at the point `to`. */
export function finishedLeg(square, to) {
  const { legStart, settled, byCompass } = square;
  const isMeasured =
    byCompass && settled && to.elapsedMs - settled.elapsedMs >= SHORTEST_RUN_MS;
  const run = isMeasured
    ? {
        headingDeg: legHeading(square, square.leg),
        velocity: velocityOf(settled, to),
        elapsedMs: (settled.elapsedMs + to.elapsedMs) / 2,
      }
    : null;
  return { from: legStart, to, run };
}

/** The speed over the ground of a boat that has not turned between its last two legs, or else null. */
export function unturnedSpeedMs(square, legs) {
  const [before, after] = legs.slice(-2);
  if (!before?.run || !after?.run) return null;
  const isLatestCorner =
    after.from === square.legStart &&
    before.to.elapsedMs === after.from.elapsedMs;
  const changeMs = lengthOf(minus(after.run.velocity, before.run.velocity));
  return isLatestCorner && changeMs < square.speedMs / 2
    ? lengthOf(after.run.velocity)
    : null;
}

/** A vector as seen from a boat on a heading: `north` is ahead and `east` to starboard. */
const seenFrom = (headingDeg, vector) => ({
  east: along(vector, headingDeg + 90),
  north: along(vector, headingDeg),
});

/**
 * What GPS says of legs steered by compass: `{ velocity, errorMs, elapsedMs, speedMs }`, or null.
 * Round four sides the boat's own way cancels out, whatever its speed and its compass error, and
 * the `velocity` that is left has carried the pattern. `speedMs` is the speed through the water.
 */
export function measureLegs(legs) {
  if (!measured.has(legs)) measured.set(legs, fitLegs(legs));
  return measured.get(legs);
}

// The legs change only at a corner, and are asked about several times a second.
const measured = new WeakMap();

function fitLegs(legs) {
  const runs = legs.flatMap(({ run }) => run ?? []).slice(-MOST_LEGS);
  const sides = [0, 90, 180, 270].map((side) =>
    runs.filter(({ headingDeg }) => headingDeg === side),
  );
  if (sides.some((side) => side.length === 0)) return null;

  const velocity = meanOf(
    sides.map((side) => meanOf(side.map((run) => run.velocity))),
  );
  const ways = runs.map((run) =>
    seenFrom(run.headingDeg, minus(run.velocity, velocity)),
  );
  const way = meanOf(ways);
  const speedMs = lengthOf(way);
  const squares = ways.map((each) => lengthOf(minus(each, way)) ** 2);
  // Two of the legs are spent on finding the velocity and the way.
  const misfitMs = Math.sqrt(sum(squares) / (runs.length - 2));
  if (
    speedMs < SLOWEST_MS ||
    misfitMs > WORST_FIT * speedMs ||
    Math.abs(wrap180(directionOf(way))) > WORST_COMPASS_DEG
  )
    return null;
  const spread = Math.sqrt(sum(sides.map((side) => 1 / side.length))) / 4;
  return {
    velocity,
    errorMs: Math.max(misfitMs, HELM_ERROR * speedMs) * spread,
    elapsedMs: sum(runs.map((run) => run.elapsedMs)) / runs.length,
    speedMs,
  };
}

const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);
