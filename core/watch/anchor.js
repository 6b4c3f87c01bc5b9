import { distanceM } from "../geo.js";

/** The radii that can be chosen, in metres. The usual one allows for 30 m of chain, a 10 m boat and the GPS. */
export const RADII_M = [20, 30, 40, 50, 60, 75, 100, 125, 150, 200, 300];
export const USUAL_RADIUS_M = 50;

const FIXES_OUTSIDE = 3;
// Every radius allows for this much GPS error. A vaguer fix must lie further out to count.
const ALLOWED_ERROR_M = 10;

/** `anchorM` is the boat's distance from the anchor; `outside` counts the latest fixes in a row beyond the radius. */
export const NO_SWING = { anchorM: null, outside: 0 };

/** The swing after one more fix. `anchor` is `{ lat, lon, radiusM }`. */
export function followSwing(swing, anchor, fix) {
  const anchorM = distanceM(anchor, fix);
  const allowanceM = Math.min(
    Math.max(0, fix.accuracyM - ALLOWED_ERROR_M),
    anchor.radiusM / 2,
  );
  const isOutside = anchorM > anchor.radiusM + allowanceM;
  return { anchorM, outside: isOutside ? swing.outside + 1 : 0 };
}

export const isDragging = (swing) => swing.outside >= FIXES_OUTSIDE;

/** The smallest radius that leaves room for a boat lying `metres` from its anchor. */
export const radiusFor = (metres) =>
  RADII_M.find((radiusM) => radiusM >= metres + 2 * ALLOWED_ERROR_M);
