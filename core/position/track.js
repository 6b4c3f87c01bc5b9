import { distanceM } from "../geo.js";
import { GOOD_ACCURACY_M } from "./pipeline.js";

const MOST_POINTS = 500;
const SHORTEST_STEP_M = 15;

/** A track with one more fix: the same array when the fix is within `stepM`, or its own error, of the last. */
export function extendTrack(
  track,
  { lat, lon, accuracyM },
  stepM = SHORTEST_STEP_M,
) {
  const point = { lat, lon };
  const last = track.at(-1);
  if (accuracyM > GOOD_ACCURACY_M) return track;
  if (last && distanceM(last, point) < Math.max(stepM, accuracyM)) return track;
  return [...track.slice(1 - MOST_POINTS), point];
}
