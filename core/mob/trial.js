// A model for comparing ways to search, which the bench and the tests run. It says nothing of survival at sea.
// Five minutes after the press the boat is back at the mark, and a simulated helm obeys the guidance for 30 minutes.
import { KNOTS_PER_MS, wrap180 } from "../geo.js";
import { estimateDrift } from "./drift.js";
import { advance, startEvent } from "./event.js";
import { guidanceFor } from "./guidance.js";
import { progress } from "./progress.js";
import { startSearch } from "./search.js";
import { limited } from "./simulation.js";
import { addSighting } from "./sightings.js";
import { cornerOf } from "./square.js";
import {
  between,
  directionOf,
  lengthOf,
  minus,
  moved,
  plus,
  scaled,
  towards,
  ZERO,
} from "./vectors.js";

const MARK = { lat: 48, lon: -5 };
const BACK_S = 300;
const END_S = BACK_S + 1800;
const FOUND_M = 40;
const GPS_ERROR_M = 3;
const CIRCLE_CHECK_S = 60;
const REACTION_S = 4;
const TURN_DEG_PER_S = 12;

/** Seeded draws: mulberry32, and Box–Muller for the normal distribution. */
function createDraws(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  function uniform(low = 0, high = 1) {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), 1 | state);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), 61 | bits);
    return low + ((high - low) * ((bits ^ (bits >>> 14)) >>> 0)) / 2 ** 32;
  }
  const normal = (deviation) =>
    deviation *
    Math.sqrt(-2 * Math.log(1 - uniform())) *
    Math.cos(2 * Math.PI * uniform());
  return { uniform, normal };
}

function drawSea({ uniform, normal }, { turnDegPerHour = 0 }) {
  const [setDeg, downwindDeg, courseDeg] = [0, 0, 0].map(() => uniform(0, 360));
  const currentMs = uniform(0, 2) / KNOTS_PER_MS;
  const windMs = uniform(5, 25) / KNOTS_PER_MS;
  const side = uniform() < 0.5 ? -90 : 90;
  return {
    currentAt: (second) =>
      towards(setDeg + (turnDegPerHour * second) / 3600, currentMs),
    personLeeway: plus(
      towards(downwindDeg, 0.0096 * windMs + normal(0.12)),
      towards(downwindDeg + side, 0.0054 * windMs + normal(0.094)),
    ),
    boatLeeway: towards(downwindDeg, 0.02 * windMs),
    forecast: {
      fromDeg: downwindDeg + 180 + normal(20),
      speedMs: windMs * Math.max(0, 1 + normal(0.2)),
    },
    pressVelocity: towards(courseDeg, 6 / KNOTS_PER_MS),
    lateS: Math.round(uniform(0, 30)),
  };
}

const clockAt = (second) => ({ wall: second * 1000, steady: second * 1000 });

function fixOf(second, place, velocity, { normal }) {
  const noise = { east: normal(GPS_ERROR_M), north: normal(GPS_ERROR_M) };
  return {
    ...moved(MARK, plus(place, noise)),
    accuracyM: 5,
    speedMs: lengthOf(velocity),
    courseDeg: directionOf(velocity),
    receivedAt: second * 1000,
  };
}

/** A helm that does as the app says. It answers each fix with its way through the water. */
function obeyGuidance(started, draws, speedMs, { compassErrorDeg = 0 }) {
  let event = started;
  let held = null;
  return (second, fix) => {
    event = progress(startSearch(advance(event, clockAt(second))), fix);
    const { square } = event.search;
    const legName = square && `${square.sinceMs} ${square.leg}`;
    // On a compass leg the helm holds its heading, and looks at the screen only at a turn.
    if (held && held.legName === legName) return { event, way: held.way };
    const { leg, way } = guidanceFor(event, fix);
    if (!leg || leg.byGps) {
      held = null;
      const headingDeg = leg?.headingDeg ?? way.bearingDeg;
      return { event, way: towards(headingDeg + draws.normal(10), speedMs) };
    }
    const headingDeg = leg.headingDeg + compassErrorDeg + draws.normal(5);
    const legSpeedMs = speedMs * (1 + draws.normal(0.1));
    held = { legName, way: towards(headingDeg, legSpeedMs) };
    return { event, way: held.way };
  };
}

/** A helm that steers by GPS round a square fixed to the ground, as a chartplotter draws it. */
function followGroundSquare(_event, draws, speedMs) {
  const square = { firstDeg: 0, spacingM: 2 * FOUND_M };
  let leg = 0;
  let corner = cornerOf(square, leg);
  return (_second, fix) => {
    const toCorner = () => minus(corner, between(MARK, fix));
    if (lengthOf(toCorner()) < 10) corner = cornerOf(square, (leg += 1));
    return {
      way: towards(directionOf(toCorner()) + draws.normal(10), speedMs),
    };
  };
}

/** Makes the function from the way ordered each second to the way of a boat that answers late, and takes time to turn. */
function createSlowBoat(firstDeg) {
  const orders = [];
  let headingDeg = firstDeg;
  return (order) => {
    orders.push(order);
    const heard = orders.length > REACTION_S ? orders.shift() : orders[0];
    const turnDeg = wrap180(directionOf(heard) - headingDeg);
    headingDeg += limited(turnDeg, TURN_DEG_PER_S);
    return towards(headingDeg, lengthOf(heard));
  };
}

const HELMS = { guidance: obeyGuidance, ground: followGroundSquare };

function runCase(seed, options) {
  const { helm = "guidance", speedKn = 5, sightingsS = [] } = options;
  const draws = createDraws(seed);
  const sea = drawSea(draws, options);
  const driftAt = (second) => plus(sea.currentAt(second), sea.personLeeway);
  const tapAt = (second, place, velocity) => ({
    id: `tap-${second}`,
    now: clockAt(second),
    fix: fixOf(second, place, velocity, draws),
  });

  let person = scaled(minus(driftAt(0), sea.pressVelocity), sea.lateS);
  let event = startEvent({
    ...tapAt(0, ZERO, sea.pressVelocity),
    drill: false,
  });
  event = { ...event, wind: options.noForecast ? null : sea.forecast };
  for (let second = 1; second <= BACK_S; second += 1) {
    person = plus(person, driftAt(second));
    if (!sightingsS.includes(second)) continue;
    const alongside = plus(person, towards(draws.uniform(0, 360), 8));
    const tap = tapAt(second, alongside, ZERO);
    event = addSighting(advance(event, tap.now), tap);
  }

  const steer = HELMS[helm](event, draws, speedKn / KNOTS_PER_MS, options);
  let boat = ZERO;
  let velocity = towards(draws.uniform(0, 360), speedKn / KNOTS_PER_MS);
  const answer = options.slowHelm
    ? createSlowBoat(directionOf(velocity))
    : (way) => way;
  const result = { found: false, circles: 0, inside: 0 };
  for (let second = BACK_S; second < END_S; second += 1) {
    result.found ||= lengthOf(minus(person, boat)) <= FOUND_M;
    // The circle is judged over the whole search, as if the person had been passed unseen.
    if (result.found && !options.judgeCircle) break;
    const helmed = steer(second, fixOf(second, boat, velocity, draws));
    const estimate =
      helmed.event &&
      second % CIRCLE_CHECK_S === 0 &&
      estimateDrift(helmed.event);
    if (estimate) {
      const offM = lengthOf(minus(person, between(MARK, estimate)));
      result.circles += 1;
      result.inside += Number(offM <= estimate.radiusM);
    }
    velocity = plus(
      answer(helmed.way),
      plus(sea.currentAt(second), sea.boatLeeway),
    );
    boat = plus(boat, velocity);
    person = plus(person, driftAt(second));
  }
  return result;
}

/**
 * Runs `cases` seeded cases, and answers the share `found`, and the share of estimates that held the
 * person `inside` their circle. Options: `seed`, `helm` ("guidance" or "ground"), `speedKn`,
 * `turnDegPerHour` of the current, `compassErrorDeg`, `noForecast`, `slowHelm`, `sightingsS` (the seconds
 * at which the person was seen before the search) and `judgeCircle`.
 */
export function runTrial({ cases, seed = 1, ...options }) {
  const results = Array.from({ length: cases }, (_, index) =>
    runCase(seed * 100_000 + index, options),
  );
  const total = (field) =>
    results.reduce((sum, result) => sum + result[field], 0);
  return {
    found: total("found") / cases,
    inside: total("inside") / total("circles"),
  };
}
