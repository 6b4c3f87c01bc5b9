// A boat that lies stopped drifts as the person does. Sending it back to a place on the ground would
// take it away from them, or turn the propeller beside them. So "look" and "recover" last until it leaves.
import { distanceM } from "../geo.js";
import { isPlaced } from "./marks.js";
import { placesOf } from "./places.js";
import { goToStep, isStandingBy } from "./steps.js";

/** A boat this near to a place is there. */
export const ARRIVED_M = 30;
/** About 3.5 knots: a boat that goes faster is not recovering anyone. */
export const RECOVERY_SPEED_MS = 1.8;
/** Unseen for longer than this, a person cannot be taken to be where they were. */
export const STILL_THERE_MS = 120_000;

// How fast a stopped boat may leave the estimate, by its leeway, or a fixed place, by the current too.
const LEEWAY_MS = 0.6;
const LEEWAY_AND_CURRENT_MS = 1.4;
const SLOWING_MS = 15_000;

function isBackTooLate(event, boat) {
  const { places, kind, last } = placesOf(event);
  return (
    event.elapsedMs - last.elapsedMs >= STILL_THERE_MS &&
    isPlaced(places[kind]) &&
    distanceM(boat, places[kind]) <= ARRIVED_M
  );
}

function hasLeft(event, boat) {
  const { places, kind, last } = placesOf(event);
  const { name, sinceMs } = event.step;
  const isFast = boat.speedMs > RECOVERY_SPEED_MS;
  const lastedMs = event.elapsedMs - Math.max(sinceMs, last.elapsedMs);
  // The GPS was too poor to record where the person was seen.
  if (name === "recover" && last.elapsedMs < sinceMs)
    return isFast && lastedMs > SLOWING_MS;
  const driftMs = kind === "estimate" ? LEEWAY_MS : LEEWAY_AND_CURRENT_MS;
  const driftM = isFast ? 0 : (driftMs * lastedMs) / 1000;
  return distanceM(boat, places[kind]) > ARRIVED_M + driftM;
}

/** Takes the boat's good, live place with its motion, or null. */
export function followStandingBy(event, boat) {
  if (!boat || event.search) return event;
  if (isStandingBy(event))
    return hasLeft(event, boat) ? goToStep(event, "return") : event;
  return event.step.name === "return" && isBackTooLate(event, boat)
    ? goToStep(event, "look")
    : event;
}
