import { bearingDeg, distanceM, METRES_PER_NM, wrap180 } from "../geo.js";

// A place is given to a tenth of a mile, which a rougher position would not bear out.
const ROUGHEST_M = 500;
// A village serves up to about 10 NM, and a great light up to 30.
const REACH_NM_PER_FAME = 10;
const MOST_FAME = 3;
// Added to every distance, so that being very near does not make an obscure mark the best.
const HANDICAP_NM = 0.5;
// A distance is measured from an island's middle. Close to a large one, a listener would take it from the shore.
const SMALL_ISLAND_M = 1200;
const ISLAND_RADII = 2;
// A boat some way behind a town is off another coast: the Gulf of Saint-Florent is not "west of Bastia".
const BEHIND = { leastNm: 3, shareOfFame: 0.5 };

/** Whether a boat `east` and `north` miles from a town lies on the side where the town's land is. */
function isBehind({ kind, side }, east, north) {
  const inland = { e: east, w: -east, n: north, s: -north }[side];
  return kind === "town" && inland > BEHIND.leastNm;
}

function bestKnown(landmarks, { lat, lon }) {
  const reachM = MOST_FAME * REACH_NM_PER_FAME * METRES_PER_NM;
  const squeeze = Math.cos((lat * Math.PI) / 180);
  let best = null;
  let leastCost = Infinity;
  for (const mark of landmarks.around({ lat, lon }, reachM)) {
    if (mark.fame === 0) continue;
    const east = 60 * wrap180(lon - mark.lon) * squeeze;
    const north = 60 * (lat - mark.lat);
    const miles = Math.hypot(east, north);
    const fame =
      mark.fame * (isBehind(mark, east, north) ? BEHIND.shareOfFame : 1);
    const cost = (miles + HANDICAP_NM) / fame;
    const tooFar = miles > mark.fame * REACH_NM_PER_FAME;
    const tooLarge =
      mark.radiusM > SMALL_ISLAND_M &&
      miles * METRES_PER_NM < ISLAND_RADII * mark.radiusM;
    if (cost < leastCost && !tooFar && !tooLarge)
      [best, leastCost] = [mark, cost];
  }
  return best;
}

/**
 * Where a `{ lat, lon, accuracyM? }` lies from the best-known landmark near it: that landmark's
 * `{ name, kind, lat, lon }`, with the `distanceM` and `bearingDeg` from it to the boat.
 * It is null when there is no position, when it is too rough, or when no landmark is near enough to help.
 */
export function findPlace(landmarks, position) {
  if (position?.lat == null || position.accuracyM > ROUGHEST_M) return null;
  const point = { lat: position.lat, lon: position.lon };
  const mark = bestKnown(landmarks, point);
  if (!mark) return null;
  const from = { lat: mark.lat, lon: mark.lon };
  return {
    name: mark.name,
    kind: mark.kind,
    ...from,
    distanceM: distanceM(from, point),
    bearingDeg: bearingDeg(from, point),
  };
}
