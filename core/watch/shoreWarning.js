import { distanceM } from "../geo.js";
import { firstHazardAhead, isOnLand, nearestHazard } from "../shore/hazards.js";

const WARN_WITHIN_MIN = 30;
// Our shore is about 100 m out at the median, and 300 m at the 90th percentile. The first
// shortens the time that is announced; the second decides whether to warn at all.
const USUAL_ERROR_M = { shore: 100, beacon: 50 };
// A beacon's place is exact, but it stands on a rock or a shoal that reaches beyond it.
const MARGIN_M = { shore: 300, beacon: 150 };
// However slow the drift, warn this long before the boat is within the margin.
const LEAST_NOTICE_MIN = 12;
// A warning ends only well outside what began it, so that it does not come and go.
const KEEP_WARNING = 1.25;

/** How far round the boat the shore must be known for a drift of this speed. */
export const lookoutM = (driftMs) =>
  KEEP_WARNING * (driftMs * 60 * WARN_WITHIN_MIN + MARGIN_M.shore);

/** Whole minutes, in fives from ten up, and never more than there are. */
const roundDown = (minutes) =>
  minutes < 10 ? Math.floor(minutes) : 5 * Math.floor(minutes / 5);

/**
 * `{ hazard, minutes }` when a drift leads to the shore or a fixed beacon within about half an
 * hour, else null, which never means that the boat is clear. `before` is the last answer.
 */
export function shoreWarning(shore, position, { setDeg, driftMs }, before) {
  const stretch = before ? KEEP_WARNING : 1;
  const metresPerMinute = driftMs * 60;
  // A boat still afloat inside our shoreline is no safer for having crossed it.
  if (
    isOnLand(shore, position) &&
    (before || nearestHazard(shore, position)?.distanceM < MARGIN_M.shore)
  )
    return { hazard: "shore", minutes: 0 };

  const ahead = firstHazardAhead(shore, position, {
    bearingDeg: setDeg,
    reachM: stretch * metresPerMinute * WARN_WITHIN_MIN,
    marginM: stretch * MARGIN_M.shore,
    beaconMarginM: stretch * MARGIN_M.beacon,
  });
  if (!ahead) return null;
  const leftM = distanceM(position, ahead) - USUAL_ERROR_M[ahead.kind];
  const minutes = Math.max(0, leftM) / metresPerMinute;
  if (
    minutes > stretch * WARN_WITHIN_MIN &&
    ahead.distanceM > stretch * metresPerMinute * LEAST_NOTICE_MIN
  )
    return null;

  const rounded = roundDown(Math.min(minutes, 60));
  // The count goes back up only for a real change, since each fall may sound the alarm.
  const isSlightRise =
    rounded > before?.minutes && minutes < 1.5 * before.minutes + 3;
  return {
    hazard: ahead.kind,
    minutes: isSlightRise ? before.minutes : rounded,
  };
}
