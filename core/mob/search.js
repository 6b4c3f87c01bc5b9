// The search for a person lost from sight: to the best-known position, then an expanding square.
import { distanceM, wrap360 } from "../geo.js";
import { isStale } from "../position/pipeline.js";
import { leaveSquare } from "./event.js";
import { BOAT_UNDER_WAY, gainOnPerson } from "./leeway.js";
import { isPlaced } from "./marks.js";
import { placesOf } from "./places.js";
import { ARRIVED_M } from "./standingBy.js";
import {
  cornerOf,
  finishedLeg,
  legHeading,
  measureLegs,
  unturnedSpeedMs,
} from "./square.js";
import { goToStep } from "./steps.js";
import {
  along,
  between,
  carried,
  directionOf,
  lengthOf,
  minus,
  plus,
  scaled,
  towards,
  ZERO,
} from "./vectors.js";

/**
 * @typedef {object} Search
 * @property {number} sinceMs
 * @property {number} countedMs  When it was last brought up to date.
 * @property {number} seeM       How far off a head can be seen. Tracks are twice that apart.
 * @property {number} blindMs    How long the boat has had no live fix on its way to the start.
 * @property {?object} [lastPlace] The boat's latest good place, with the time.
 * @property {?Square} square    Null on the way to the start.
 *
 * @typedef {object} Square
 * @property {number} sinceMs
 * @property {?object} centre    Where the boat began it, with the time.
 * @property {number} firstDeg
 * @property {number} spacingM
 * @property {number} speedMs    The boat's speed through the water, which times the legs.
 * @property {?object} carry     The drift that carries it for GPS to steer by. Null by compass and clock.
 * @property {number} leg
 * @property {number} legSinceMs
 * @property {object} boat       The boat's place in it, as a vector from the centre.
 * @property {?object} legStart  Where the boat began this leg, with the time.
 * @property {?object} settled   The same once it had had time to turn.
 * @property {boolean} byCompass This leg has been steered by compass alone, without a stop.
 * @property {boolean} begun     The boat has been seen under way.
 * @property {boolean} waiting   It has stopped since, and the clock waits for it.
 */

/** How far off a head can be seen: in the dark or in waves, usually, and on a calm day. */
export const SEEING_M = { poor: 20, fair: 40, good: 100 };

// About 5 knots, until the legs have measured it.
const USUAL_SPEED_MS = 2.5;
const STRONGEST_CURRENT_MS = 1;
const STOPPED_MS = 0.3;
const LONGEST_BLIND_MS = 30_000;
const LATE_START_MS = 10_000;
// A helm that hears nothing, as during a restart, is taken to hold on past the corner for this long at most.
const LONGEST_OVERRUN_S = 20;
// A helm takes time to answer and a boat to turn, so this much of a leg, or half of a short one, is not measured.
const SETTLING_S = 10;
const KEPT_LEGS = 32;
const WORST_CARRY_MS = 0.2;
// A square begins again when its centre proves this many spacings out, or its speed this share.
const WORST_CENTRE = 1.25;
const WORST_SPEED = 0.25;
const FIRST_LAP = 4;

/** "I can't see them". */
export function startSearch(event) {
  if (event.search) return event;
  const search = {
    sinceMs: event.elapsedMs,
    countedMs: event.elapsedMs,
    seeM: SEEING_M.fair,
    blindMs: 0,
    square: null,
  };
  const lying = event.lying && { ...event.lying, done: true };
  const target = { ...event.target, kind: "best" };
  return goToStep({ ...event, search, lying, target }, "return");
}

export const stopSearch = (event) => ({ ...event, search: null });

/** After the first leg, another spacing needs a new square. */
export function setSeeing(event, seeM) {
  if (!event.search || event.search.seeM === seeM) return event;
  const { square } = event.search;
  const next = { ...event, search: { ...event.search, seeM } };
  return square?.leg === 0
    ? withSquare(next, { ...square, spacingM: 2 * seeM })
    : leaveSquare(next);
}

/** The measured speed, or the nearest to the usual one that the speed over the ground allows. */
function waterSpeedMs(event, boat) {
  const measured = measureLegs(event.legs)?.speedMs;
  const groundMs = boat?.speedMs ?? 0;
  if (measured || groundMs < STRONGEST_CURRENT_MS)
    return measured ?? USUAL_SPEED_MS;
  return Math.min(
    Math.max(USUAL_SPEED_MS, groundMs - STRONGEST_CURRENT_MS),
    groundMs + STRONGEST_CURRENT_MS,
  );
}

/** A drift good enough for GPS to steer by. One learnt from the pattern is no better than the compass that gave it. */
const carryOf = (estimate) =>
  estimate?.errorMs <= WORST_CARRY_MS && estimate.sources[0] !== "pattern"
    ? estimate.velocity
    : null;

const pointOf = (boat) =>
  boat && { lat: boat.lat, lon: boat.lon, elapsedMs: boat.elapsedMs };

const isUnderWay = (boat) => boat?.speedMs > STRONGEST_CURRENT_MS;

/** Legs run along the four main points of the compass, which are the easiest to steer. */
function startSquare(event, boat, { places, kind }) {
  const aheadDeg = boat?.courseDeg ?? event.wind?.fromDeg ?? 0;
  const start = boat && isPlaced(places[kind]) ? places[kind] : boat;
  const carry = boat && kind === "estimate" ? carryOf(places.estimate) : null;
  return {
    sinceMs: event.elapsedMs,
    centre: start && pointOf({ ...start, elapsedMs: event.elapsedMs }),
    firstDeg: wrap360(Math.round(aheadDeg / 90) * 90),
    spacingM: 2 * event.search.seeM,
    speedMs: waterSpeedMs(event, boat),
    carry,
    leg: 0,
    legSinceMs: event.elapsedMs,
    boat: boat ? between(start, boat) : ZERO,
    legStart: pointOf(boat),
    settled: null,
    byCompass: !carry,
    begun: isUnderWay(boat),
    waiting: false,
  };
}

/** A rough fix leads as near as it can. With a lost one, the boat is given the time to run the last known distance. */
function hasArrived(start, fix, blindMs) {
  if (!isPlaced(start)) return true;
  if (!fix) return blindMs >= LONGEST_BLIND_MS;
  const leftM = distanceM(fix, start) - (USUAL_SPEED_MS * blindMs) / 1000;
  return leftM <= Math.max(ARRIVED_M, fix.accuracyM);
}

function goToStart(event, boat, fix, passedMs) {
  const { search, clock } = event;
  const where = placesOf(event);
  const isLive = fix && !isStale(fix, clock.steady);
  // The time that a restart took was not spent steering.
  const blindMs = isLive ? 0 : search.blindMs + Math.min(passedMs, 2000);
  const square = hasArrived(where.places[where.kind], fix, blindMs)
    ? startSquare(event, boat, where)
    : null;
  return { ...event, search: { ...search, blindMs, square } };
}

/** The boat's velocity through the pattern, which keeps pace with the person and not with the boat's leeway. */
const patternVelocity = (square, wind) =>
  plus(
    towards(legHeading(square, square.leg), square.speedMs),
    gainOnPerson(BOAT_UNDER_WAY, wind),
  );

/** The leg under way: `{ number, headingDeg, nextDeg, secondsRun, secondsLeft, byGps, waiting }`. */
export function legOf({ search, wind, elapsedMs }) {
  const { square } = search;
  const legDeg = legHeading(square, square.leg);
  const toCorner = minus(cornerOf(square, square.leg), square.boat);
  const leftM = along(toCorner, legDeg);
  // Aiming a little past the corner keeps the heading steady as it comes close.
  const aim = plus(toCorner, towards(legDeg, square.spacingM / 2));
  const byGps = square.carry !== null;
  const speedMs = Math.max(
    along(patternVelocity(square, wind), legDeg),
    square.speedMs / 2,
  );
  return {
    number: square.leg + 1,
    headingDeg: byGps ? wrap360(Math.round(directionOf(aim) / 5) * 5) : legDeg,
    nextDeg: legHeading(square, square.leg + 1),
    secondsRun: (elapsedMs - square.legSinceMs) / 1000,
    secondsLeft: leftM / speedMs,
    byGps,
    waiting: square.waiting,
  };
}

/** Whether the boat has stopped: through the water where the drift is known, and otherwise over the ground. */
function hasStopped({ search: { square }, legs }, boat) {
  if (boat?.speedMs == null) return false;
  const drift = measureLegs(legs)?.velocity ?? square.carry;
  if (!drift || boat.courseDeg === null) return boat.speedMs < STOPPED_MS;
  const way = minus(towards(boat.courseDeg, boat.speedMs), drift);
  return lengthOf(way) < square.speedMs / 4;
}

/** The clock has run for a boat that was not yet under way. It has drifted as the person has, so the square begins where it is. */
const begunAgain = ({ search: { square }, elapsedMs }, boat) => ({
  ...square,
  sinceMs: elapsedMs,
  firstDeg: legHeading(square, square.leg),
  leg: 0,
  legSinceMs: elapsedMs,
  boat: ZERO,
  legStart: pointOf(boat),
  byCompass: true,
  begun: true,
});

/** Moves the boat through the square: by GPS when the square is carried, and otherwise by the clock. */
function runLeg(event, boat, passedMs) {
  const { square } = event.search;
  const begun = square.begun || isUnderWay(boat);
  const isLate = event.elapsedMs - square.sinceMs > LATE_START_MS;
  if (begun && !square.begun && isLate && !square.carry)
    return begunAgain(event, boat);
  const waiting = begun && hasStopped(event, boat);
  const { secondsRun, secondsLeft } = legOf(event);
  const isSettling = secondsRun <= Math.min(SETTLING_S, secondsLeft);
  const settled = isSettling ? null : (square.settled ?? pointOf(boat));
  const next = { ...square, begun, waiting, settled };
  if (square.carry && boat) {
    const centre = carried(square.centre, square.carry, boat.elapsedMs);
    return { ...next, boat: between(centre, boat) };
  }
  if (waiting) return { ...next, byCompass: false };
  const longestS = Math.max(0, secondsLeft) + LONGEST_OVERRUN_S;
  const seconds = Math.min(passedMs / 1000, longestS);
  const run = scaled(patternVelocity(square, event.wind), seconds);
  return {
    ...next,
    boat: plus(square.boat, run),
    byCompass: square.byCompass && seconds < longestS,
  };
}

/** Whether the legs have shown that the square began in the wrong place, or is timed for the wrong speed. */
function isMisplaced(event, { places, last }) {
  const { square } = event.search;
  const measured = measureLegs(event.legs);
  if (!measured || square.carry || square.leg < FIRST_LAP) return false;
  if (Math.abs(measured.speedMs / square.speedMs - 1) > WORST_SPEED)
    return true;
  const { estimate } = places;
  if (!estimate || !square.centre || event.target.kind !== "best") return false;
  const person = carried(last, estimate.velocity, square.centre.elapsedMs);
  const offM = lengthOf(between(square.centre, person));
  const errorM =
    (estimate.errorMs * (square.centre.elapsedMs - last.elapsedMs)) / 1000;
  return offM > Math.max(WORST_CENTRE * square.spacingM, errorM);
}

/** Whether a boat that has not been followed for a while, as when the event was ended, is further off than the square and a current explain. */
function hasGoneAway({ lastPlace, square }, boat) {
  const gapMs = boat?.elapsedMs - lastPlace?.elapsedMs;
  if (!(gapMs > LONGEST_BLIND_MS)) return false;
  const reachM =
    2 * lengthOf(cornerOf(square, square.leg)) +
    square.speedMs * LONGEST_OVERRUN_S +
    (STRONGEST_CURRENT_MS * gapMs) / 1000;
  return distanceM(lastPlace, boat) > reachM;
}

function turn(event, boat) {
  const { square } = event.search;
  const to = pointOf(boat);
  const legs =
    square.begun && square.legStart && to
      ? [...event.legs.slice(1 - KEPT_LEGS), finishedLeg(square, to)]
      : event.legs;
  const where = placesOf({ ...event, legs });
  // A drift grows doubtful with age, and then the compass takes over.
  const carry = carryOf(where.places.estimate) && square.carry;
  const turned = withSquare(
    { ...event, legs },
    {
      ...square,
      carry,
      leg: square.leg + 1,
      legSinceMs: event.elapsedMs,
      legStart: to,
      settled: null,
      byCompass: !carry,
    },
  );
  // A boat that ran on, as during a call, has left the square. One that only drifted waits to begin again.
  const unturnedMs = unturnedSpeedMs(square, legs);
  const unswept = { ...turned, legs: legs.slice(0, -2) };
  if (unturnedMs > STRONGEST_CURRENT_MS) return leaveSquare(unswept);
  if (unturnedMs > STOPPED_MS)
    return withSquare(unswept, { ...turned.search.square, begun: false });
  return isMisplaced(turned, where) ? leaveSquare(turned) : turned;
}

const withSquare = (event, square) => ({
  ...event,
  search: { ...event.search, square },
});

/** Brings a search up to the event's time. `boat` is the boat's good, live place with its motion, and `fix` its latest of any kind. Either may be null. */
export function followSearch(before, boat, fix) {
  if (!before.search) return before;
  const passedMs = before.elapsedMs - before.search.countedMs;
  const search = {
    ...before.search,
    countedMs: before.elapsedMs,
    lastPlace: pointOf(boat) ?? before.search.lastPlace,
  };
  const event = { ...before, search };
  if (!search.square) return goToStart(event, boat, fix, passedMs);
  if (hasGoneAway(before.search, boat)) return leaveSquare(event);
  const next = withSquare(event, runLeg(event, boat, passedMs));
  return legOf(next).secondsLeft < 0.5 ? turn(next, boat) : next;
}
