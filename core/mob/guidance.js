import { validCourse } from "../format/units.js";
import { bearingDeg, distanceM, wrap180 } from "../geo.js";
import { fixAgeMs, GOOD_ACCURACY_M, isStale } from "../position/pipeline.js";
import { estimateDrift } from "./drift.js";
import { followedMark, sightingsOf } from "./event.js";
import { isPlaced } from "./marks.js";

/** Distances are also given in metres below this. */
export const CLOSE_M = 1000;

const NO_DIRECTION_M = 1;
const ALONGSIDE_M = 15;
const TURN_STEP_DEG = 5;
// Nearer than this many times its error, a fix can put the bearing out by 15° or more.
const ERRORS_AWAY = 4;

/** Where the helm may steer for the casualty being followed: `{ mark, sighting, estimate }`. */
function destinations(event) {
  const mark = followedMark(event);
  return {
    mark,
    sighting: sightingsOf(event, mark.id).at(-1) ?? null,
    estimate: estimateDrift(event, mark.id),
  };
}

/** The chosen destination, or the next best when it no longer exists. */
function chosenKind(event, places) {
  const { kind } = event.target;
  if (places[kind]) return kind;
  return places.sighting ? "sighting" : "mark";
}

/** The order for the helm: `{ side: "left" | "right" | "ahead", degrees }`. */
export function helmOrder(turnDeg) {
  const degrees = Math.round(Math.abs(turnDeg) / TURN_STEP_DEG) * TURN_STEP_DEG;
  if (degrees <= TURN_STEP_DEG) return { side: "ahead", degrees: 0 };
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
  return {
    distanceM: metres,
    bearingDeg: bearing,
    turnDeg: steerable ? wrap180(bearing - course) : null,
    alongside,
    old,
    vague,
    accuracyM,
    ageMs: fixAgeMs(fix, steady),
  };
}

/** All that the helm is told: the `places` on offer, the `kind` chosen, and the `way` to it. */
export function guidanceFor(event, fix) {
  const places = destinations(event);
  const kind = chosenKind(event, places);
  return { places, kind, way: guide(places[kind], fix, event.clock.steady) };
}
