import { validCourse } from "../format/units.js";
import { bearingDeg, distanceM, wrap180 } from "../geo.js";
import { fixAgeMs, GOOD_ACCURACY_M, isStale } from "../position/pipeline.js";
import { ownFix } from "./event.js";
import { isFarOut, isPlaced } from "./marks.js";
import { placesOf } from "./places.js";
import { ARRIVED_M, RECOVERY_SPEED_MS, STILL_THERE_MS } from "./standingBy.js";
import { legOf } from "./search.js";
import { directionOf, minus, towards, ZERO } from "./vectors.js";

/** Distances are also given in metres below this. */
export const CLOSE_M = 1000;

const NO_DIRECTION_M = 1;
const ALONGSIDE_M = 15;
// Sooner than this, a boat on the mark is only leaving it.
const QUICKEST_RETURN_MS = 20_000;
const TURN_ROUND_DEG = 155;
const TURN_STEP_DEG = 5;
// Nearer than this many times its error, a fix can put the bearing out by 15° or more.
const ERRORS_AWAY = 4;

/** The order for the helm: `{ side: "left" | "right" | "round" | "ahead", degrees }`. */
export function helmOrder(turnDeg) {
  const degrees = Math.round(Math.abs(turnDeg) / TURN_STEP_DEG) * TURN_STEP_DEG;
  if (degrees <= TURN_STEP_DEG) return { side: "ahead", degrees: 0 };
  if (degrees >= TURN_ROUND_DEG) return { side: "round", degrees };
  return { side: turnDeg < 0 ? "left" : "right", degrees };
}

/**
 * The way from the boat to a point, or null without both. `turnDeg` (negative to
 * the left) is null unless the fix is live, has a course and is not `vague`.
 */
export function guide(point, fix, steady) {
  if (!fix || !isPlaced(point)) return null;
  const metres = distanceM(fix, point);
  const bearing = metres < NO_DIRECTION_M ? null : bearingDeg(fix, point);
  const old = isStale(fix, steady);
  const course = validCourse(fix);
  const { accuracyM } = fix;
  const vague = accuracyM > GOOD_ACCURACY_M && metres < ERRORS_AWAY * accuracyM;
  const sure = !old && !vague;
  const alongside = sure && metres < ALONGSIDE_M;
  const steerable = sure && !alongside && course !== null;
  const turnDeg = steerable ? wrap180(bearing - course) : null;
  return {
    distanceM: metres,
    bearingDeg: bearing,
    turnDeg,
    leaving:
      steerable && Math.abs(turnDeg) > 90 && fix.speedMs > RECOVERY_SPEED_MS,
    alongside,
    old,
    vague,
    accuracyM,
    ageMs: fixAgeMs(fix, steady),
  };
}

/** The turn onto a leg's heading, as far as GPS can tell how the boat is heading through the water. */
function turnToLeg(leg, fix, { estimate }) {
  const course = validCourse(fix);
  if (course === null || !leg.byGps) return null;
  const way = minus(towards(course, fix.speedMs), estimate?.velocity ?? ZERO);
  return wrap180(leg.headingDeg - directionOf(way));
}

/** What to do once the first steps are over and nobody is searching. */
function approachStep(event, fix, { last }, way) {
  if (!way || way.distanceM > Math.max(ARRIVED_M, way.accuracyM))
    return "return";
  const hasDrifted = event.elapsedMs - last.elapsedMs >= STILL_THERE_MS;
  if (way.old || way.vague || hasDrifted || isFarOut(last)) return "look";
  const isSlow = (fix.speedMs ?? 0) < RECOVERY_SPEED_MS;
  const isClosing = way.turnDeg !== null && Math.abs(way.turnDeg) < 90;
  const isBack = way.alongside && event.elapsedMs > QUICKEST_RETURN_MS;
  return isSlow || isClosing || isBack ? "near" : "return";
}

/**
 * All that the helm is told: what `placesOf` gives, the `way` to the chosen place, the search's
 * `leg` or null, and the `step`. That is "throw", "stop", "call", "return", "near", "look" or "recover",
 * or in a search "start" and then "leg".
 */
export function guidanceFor(event, anyFix) {
  const fix = ownFix(event, anyFix);
  const where = placesOf(event);
  const way = guide(where.places[where.kind], fix, event.clock.steady);
  const guidance = { ...where, way, leg: null, step: event.step.name };
  if (event.search?.square) {
    const leg = legOf(event);
    const turnDeg = way && !way.old ? turnToLeg(leg, fix, where.places) : null;
    return { ...guidance, step: "leg", leg: { ...leg, turnDeg } };
  }
  if (event.search) return { ...guidance, step: "start" };
  if (guidance.step !== "return") return guidance;
  return { ...guidance, step: approachStep(event, fix, where, way) };
}
