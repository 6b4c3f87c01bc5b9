// Sightings of the person, or of the lifebuoy, beside the boat.
import {
  DOUBLE_TAP_MS,
  findMark,
  followedMark,
  leaveSquare,
  ownFix,
  pressOf,
} from "./event.js";
import { createMark } from "./marks.js";
import { goToStep, stopStandingBy } from "./steps.js";

// A sighting that may be further out than this would mislead more than it helps.
const WORST_ERROR_M = 150;

function add(event, list, { id, now, fix }) {
  const { elapsedMs, target } = event;
  const point = createMark({ id, now, fix: ownFix(event, fix), elapsedMs });
  if (!(point.errorM <= WORST_ERROR_M)) return event;
  // A second tap at once replaces the first.
  const earlier = event[list].filter(
    (other) => elapsedMs - other.elapsedMs >= DOUBLE_TAP_MS,
  );
  return {
    ...event,
    [list]: [...earlier, { ...point, markId: target.markId }],
    target: { ...target, kind: "best" },
  };
}

/** The person is beside the boat. That ends a search, even if the GPS is too poor to record the place. */
export const addSighting = (event, tap) =>
  goToStep({ ...add(event, "sightings", tap), search: null }, "recover");

/** The lifebuoy is beside the boat. That tells the drift, so a search starts again from the new estimate. */
export function addBuoy(event, tap) {
  const next = add(event, "buoys", tap);
  return next === event ? event : leaveSquare(stopStandingBy(next));
}

/** Takes back a sighting of either kind. */
export const removeSighting = (event, id) =>
  stopStandingBy({
    ...event,
    sightings: event.sightings.filter((point) => point.id !== id),
    buoys: event.buoys.filter((point) => point.id !== id),
  });

/** Those of `points` that were recorded while following the same press as `mark`. */
export const ownedBy = (event, mark, points) =>
  points.filter(
    ({ markId }) => pressOf(findMark(event, markId) ?? mark) === pressOf(mark),
  );

/** A casualty's last known position: its latest sighting, or else its mark. */
export function lastKnown(event, mark = followedMark(event)) {
  return ownedBy(event, mark, event.sightings).at(-1) ?? mark;
}
