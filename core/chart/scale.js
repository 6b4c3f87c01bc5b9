import { formatDistance, formatMetres } from "../format/units.js";
import { METRES_PER_NM } from "../geo.js";
import { metresPerPoint } from "./projection.js";

const SHORTEST_IN_MILES = 0.2;

/** The largest of 1, 2 or 5 times a power of ten that is no more than `most`. */
function roundDown(most) {
  const power = 10 ** Math.floor(Math.log10(most));
  return ([5, 2].find((digit) => digit * power <= most) ?? 1) * power;
}

/** A bar of at most `maxPoints` that spans a round distance: `{ points, label }`. */
export function scaleBar({ lat, zoom }, maxPoints, { language }) {
  const perPoint = metresPerPoint(lat, zoom);
  const mostM = perPoint * maxPoints;
  if (mostM < SHORTEST_IN_MILES * METRES_PER_NM) {
    const metres = roundDown(Math.max(1, mostM));
    return { points: metres / perPoint, label: formatMetres(metres) };
  }
  const metres = roundDown(mostM / METRES_PER_NM) * METRES_PER_NM;
  return {
    points: metres / perPoint,
    label: formatDistance(metres, { language }).replace(/[.,]?0{1,2} /, " "),
  };
}
