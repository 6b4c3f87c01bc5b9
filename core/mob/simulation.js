// The demo's man overboard in a current: a boat whose helm does as the guidance says.
import { clamp } from "../chart/projection.js";
import { KNOTS_PER_MS, wrap180 } from "../geo.js";
import { guidanceFor } from "./guidance.js";
import {
  directionOf,
  lengthOf,
  moved,
  plus,
  scaled,
  towards,
} from "./vectors.js";

// In open water, off the Goulet de Brest.
const START = { lat: 48.29, lon: -4.72 };
const CURRENT = towards(20, 2.2 / KNOTS_PER_MS);
const CRUISING_MS = 5 / KNOTS_PER_MS;
const TURN_DEG_PER_S = 30;
const SPEEDING_MS_PER_S = 0.6;
const LONGEST_STEP_S = 5;

export const limited = (change, most) => clamp(change, -most, most);

/** The heading and speed that the helm wants. With no event it sails a wide circle. */
function orderFor(event, boat, position) {
  if (!event)
    return { headingDeg: boat.headingDeg + 0.2, speedMs: CRUISING_MS };
  const fix = {
    ...position,
    accuracyM: 5,
    receivedAt: event.clock.steady,
    simulated: true,
  };
  const { step, leg, way } = guidanceFor(event, fix);
  const isUnderWay = ["throw", "return", "start", "leg"].includes(step);
  const isSteering = isUnderWay && step !== "throw";
  return {
    headingDeg:
      (isSteering ? (leg?.headingDeg ?? way?.bearingDeg) : null) ??
      boat.headingDeg,
    speedMs: isUnderWay ? CRUISING_MS : 0,
  };
}

/** Makes a scenario: called each second with the time and the active event, it answers the boat's position and motion. */
export function createMobVoyage() {
  let boat = { headingDeg: 240, speedMs: CRUISING_MS };
  let position = { ...START, speedMs: CRUISING_MS, courseDeg: boat.headingDeg };
  let lastAt = null;
  return (timestamp, event) => {
    const seconds = Math.min(
      Math.abs(timestamp - (lastAt ?? timestamp)) / 1000,
      LONGEST_STEP_S,
    );
    lastAt = timestamp;
    const order = orderFor(event, boat, position);
    boat = {
      headingDeg:
        boat.headingDeg +
        limited(
          wrap180(order.headingDeg - boat.headingDeg),
          TURN_DEG_PER_S * seconds,
        ),
      speedMs:
        boat.speedMs +
        limited(order.speedMs - boat.speedMs, SPEEDING_MS_PER_S * seconds),
    };
    const velocity = plus(towards(boat.headingDeg, boat.speedMs), CURRENT);
    position = {
      ...moved(position, scaled(velocity, seconds)),
      speedMs: lengthOf(velocity),
      courseDeg: directionOf(velocity),
    };
    return position;
  };
}
