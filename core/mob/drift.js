import { bearingDeg, destination, distanceM } from "../geo.js";
import { findMark, sightingsOf } from "./event.js";
import { isPlaced } from "./marks.js";

const LEAST_INTERVAL_MS = 60_000;
// A sighting is the boat's position, and the person is some way off its side.
const ALONGSIDE_M = 10;
// About 12 knots, the fiercest tidal race: anything faster is a mistaken sighting.
const FASTEST_DRIFT_MS = 6;

const errorOf = (point) => point.errorM + ALONGSIDE_M;

function measure(from, to) {
  const intervalMs = to.elapsedMs - from.elapsedMs;
  if (intervalMs < LEAST_INTERVAL_MS) return null;
  const seconds = intervalMs / 1000;
  const metres = distanceM(from, to);
  const errorM = errorOf(from) + errorOf(to);
  if (metres <= errorM || metres / seconds > FASTEST_DRIFT_MS) return null;
  return {
    // The way on from the last sighting, which differs from the way out of the first near the poles.
    setDeg: (bearingDeg(to, from) + 180) % 360,
    speedMs: metres / seconds,
    errorMs: errorM / seconds,
  };
}

/**
 * Set, drift and estimated position of the casualty of one mark, measured from the
 * last sighting and the earlier point that gives the smallest error. Null unless
 * the movement is greater than the errors of both: no current is ever assumed.
 */
export function estimateDrift(event, markId) {
  const sightings = sightingsOf(event, markId);
  const last = sightings.at(-1);
  if (!last) return null;

  const [drift] = [findMark(event, markId), ...sightings]
    .filter(isPlaced)
    .map((from) => measure(from, last))
    .filter(Boolean)
    .sort((a, b) => a.errorMs - b.errorMs);
  if (!drift) return null;

  const { setDeg, speedMs, errorMs } = drift;
  const seconds = (event.elapsedMs - last.elapsedMs) / 1000;
  return {
    ...destination(last, speedMs * seconds, setDeg),
    radiusM: errorOf(last) + errorMs * seconds,
    setDeg,
    speedMs,
  };
}
