// Where the person has drifted to. Every error here is a root mean square, in metres or metres
// a second, and measurements are averaged by how small theirs is. No current is ever assumed.
import { currentMarks } from "./event.js";
import {
  BOAT_UNDER_WAY,
  gainErrorMs,
  gainOnPerson,
  LIFEBUOY,
  PERSON,
  stoppedBoat,
} from "./leeway.js";
import { lyingMs, SHORTEST_LYING_MS } from "./lying.js";
import { isPlaced } from "./marks.js";
import { lastKnown, ownedBy } from "./sightings.js";
import { measureLegs } from "./square.js";
import {
  carried,
  directionOf,
  lengthOf,
  minus,
  plus,
  scaled,
  velocityOf,
} from "./vectors.js";

/**
 * @typedef {object} Estimate
 * @property {number} lat
 * @property {number} lon
 * @property {number} radiusM   The circle that should hold the person 19 times in 20.
 * @property {{ east: number, north: number }} velocity
 * @property {?number} setDeg   Null when the drift is too slight to have a direction.
 * @property {number} speedMs
 * @property {number} errorMs
 * @property {("sightings"|"sighting"|"lifebuoy"|"boat"|"pattern")[]} sources  What it rests on, the weightiest first.
 * @property {boolean} windUsed
 */

const SHORTEST_PAIR_MS = 45_000;
// Two sightings this far apart are enough, and older ones would hide a turn of the current.
const AMPLE_PAIR_MS = 90_000;
// A sighting is the boat's position, and the person is some way off its side.
const ALONGSIDE_M = 8;
// MOB is pressed up to 30 s after the fall.
const LATE_PRESS_S = 17;
const USUAL_SPEED_MS = 3;
// About 12 knots, the fiercest tidal race: anything faster is a mistaken sighting.
const FASTEST_DRIFT_MS = 6;
const SLIGHTEST_DRIFT_MS = 0.025;
// How fast a current is allowed to have changed since it was measured: about 0.4 knots in ten minutes.
const TURNING_MS_PER_S = 0.00035;
const RADIUS_IN_ERRORS = 1.9;
const SMALLEST_SHARE = 0.1;

/** With nothing measured, the doubt allows for any current up to 2 knots, and for leeway. */
export const UNKNOWN_DRIFT_MS = 0.62;

const isSighting = (point) => "markId" in point;

/** How far the person, or the lifebuoy thrown after them, may have been from a mark or a sighting. */
const pointErrorM = (point) =>
  Math.hypot(
    point.errorM,
    isSighting(point)
      ? ALONGSIDE_M
      : LATE_PRESS_S * (point.speedMs ?? USUAL_SPEED_MS),
  );

function measure(source, from, to, errorM) {
  return {
    source,
    velocity: velocityOf(from, to),
    errorMs: (1000 * errorM) / (to.elapsedMs - from.elapsedMs),
    elapsedMs: (from.elapsedMs + to.elapsedMs) / 2,
  };
}

/** Measures from the latest two of `points`. The `mark` stands in only for want of a second. */
function measureSightings(mark, points) {
  const last = points.at(-1);
  if (!last) return null;
  const before = (gapMs) =>
    points.filter((point) => last.elapsedMs - point.elapsedMs >= gapMs);
  const from =
    before(AMPLE_PAIR_MS).at(-1) ?? before(SHORTEST_PAIR_MS)[0] ?? mark;
  if (!isPlaced(from) || last.elapsedMs - from.elapsedMs < SHORTEST_PAIR_MS)
    return null;
  const errorM = Math.hypot(pointErrorM(from), pointErrorM(last));
  return measure(from === mark ? "sighting" : "sightings", from, last, errorM);
}

function measureLying({ lying }) {
  if (!lying || lyingMs(lying) < SHORTEST_LYING_MS) return null;
  const { from, to } = lying;
  return measure("boat", from, to, Math.hypot(from.accuracyM, to.accuracyM));
}

/** Turns the measured drift of some other `thing` into a person's. */
const lessLeeway = (measured, source, thing, wind) =>
  measured && {
    ...measured,
    source,
    velocity: minus(measured.velocity, gainOnPerson(thing, wind)),
    errorMs: Math.hypot(measured.errorMs, gainErrorMs(thing, wind)),
  };

/** The measurements of the people in the water, and of the other things that float in it. */
function measureAll(event) {
  const { wind } = event;
  const ofEachMark = (points) =>
    currentMarks(event).map((mark) =>
      measureSightings(mark, ownedBy(event, mark, points)),
    );
  const boat = stoppedBoat(event.boatType);
  const isPossible = (measured) =>
    measured && lengthOf(measured.velocity) <= FASTEST_DRIFT_MS;
  return {
    people: ofEachMark(event.sightings).filter(isPossible),
    things: [
      ...ofEachMark(event.buoys).map((measured) =>
        lessLeeway(measured, "lifebuoy", LIFEBUOY, wind),
      ),
      lessLeeway(measureLying(event), "boat", boat, wind),
      lessLeeway(measureLegs(event.legs), "pattern", BOAT_UNDER_WAY, wind),
    ].filter(isPossible),
  };
}

/** The weighted mean of some measurements, with the `shares` that each source has in it. */
function average(measurements) {
  const weights = measurements.map(({ errorMs }) => errorMs ** -2);
  const total = weights.reduce((sum, weight) => sum + weight);
  const shareOf = (index) => weights[index] / total;
  return {
    velocity: measurements
      .map(({ velocity }, index) => scaled(velocity, shareOf(index)))
      .reduce(plus),
    errorMs: total ** -0.5,
    shares: measurements.flatMap(({ source, shares }, index) =>
      (shares ?? [{ source, share: 1 }]).map((part) => ({
        ...part,
        share: part.share * shareOf(index),
      })),
    ),
  };
}

/** The person's mean drift round the time `elapsedMs`, or null when nothing tells more than a guess would. */
function driftAround(event, elapsedMs) {
  const { people, things } = measureAll(event);
  const widened = (measured, byMs) => ({
    ...measured,
    errorMs: Math.hypot(measured.errorMs, byMs),
  });
  const aged = (measured) =>
    widened(
      measured,
      (TURNING_MS_PER_S * (elapsedMs - measured.elapsedMs)) / 1000,
    );
  // However well the water is known, one person drifts through it unlike the next.
  const ownWayMs = Math.hypot(
    PERSON.scatterMs,
    PERSON.sideways * (event.wind?.speedMs ?? 0),
  );
  const all = people.map(aged);
  if (things.length > 0) all.push(widened(average(things.map(aged)), ownWayMs));
  if (all.length === 0) return null;
  const drift = average(all);
  const isTelling =
    drift.errorMs < 0.75 * UNKNOWN_DRIFT_MS ||
    lengthOf(drift.velocity) > RADIUS_IN_ERRORS * drift.errorMs;
  return isTelling ? drift : null;
}

/** The radius of the circle round `point` that should hold the person, if their drift is known to `errorMs`. */
export const doubtRadiusM = (event, point, errorMs) =>
  RADIUS_IN_ERRORS *
  Math.hypot(
    pointErrorM(point),
    (errorMs * (event.elapsedMs - point.elapsedMs)) / 1000,
  );

/** The Estimate for the casualty being followed, carried on from its last known position, or null. */
export function estimateDrift(event) {
  const last = lastKnown(event);
  const drift =
    isPlaced(last) &&
    driftAround(event, (last.elapsedMs + event.elapsedMs) / 2);
  if (!drift) return null;
  const { velocity, errorMs, shares } = drift;
  const speedMs = lengthOf(velocity);
  const sources = shares
    .filter(({ share }) => share >= SMALLEST_SHARE)
    .sort((a, b) => b.share - a.share)
    .map(({ source }) => source);
  return {
    ...carried(last, velocity, event.elapsedMs),
    radiusM: doubtRadiusM(event, last, errorMs),
    velocity,
    setDeg: speedMs < SLIGHTEST_DRIFT_MS ? null : directionOf(velocity),
    speedMs,
    errorMs,
    sources: [...new Set(sources)],
    windUsed:
      event.wind !== null &&
      sources.some((source) => !source.startsWith("sighting")),
  };
}
