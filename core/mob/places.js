import { doubtRadiusM, estimateDrift, UNKNOWN_DRIFT_MS } from "./drift.js";
import { followedMark } from "./event.js";
import { isPlaced } from "./marks.js";
import { lastKnown } from "./sightings.js";

// Until then the person is still at the sighting, as near as the boat can steer.
const FRESH_SIGHTING_MS = 10_000;

/**
 * Where the helm may steer for the casualty being followed.
 * - `places` is `{ mark, sighting, estimate }`, of which the last two may be null.
 * - `kind` names the one to steer to: the helm's own choice, or else the best-known position.
 * - `last` is the last known position, and `doubt` the circle that should hold the person, or null.
 */
export function placesOf(event) {
  const mark = followedMark(event);
  const last = lastKnown(event);
  const estimate = estimateDrift(event);
  // Sightings made while following another mark stay on offer.
  const sighting = last === mark ? (event.sightings.at(-1) ?? null) : last;
  const places = { mark, sighting, estimate };

  const lastKind = last === mark ? "mark" : "sighting";
  const hasDrifted = event.elapsedMs - last.elapsedMs > FRESH_SIGHTING_MS;
  const best = estimate && hasDrifted ? "estimate" : lastKind;
  const doubt =
    estimate ??
    (isPlaced(last)
      ? { ...last, radiusM: doubtRadiusM(event, last, UNKNOWN_DRIFT_MS) }
      : null);
  const kind = places[event.target.kind] ? event.target.kind : best;
  return { places, kind, last, doubt };
}
