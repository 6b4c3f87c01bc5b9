import { formatLat, formatLon } from "../format/coordinates.js";
import { wrap180 } from "../geo.js";
import { project, worldPoints } from "./projection.js";
import { positionAt } from "./viewport.js";

const LEAST_GAP_POINTS = 110;
const STEPS_IN_MINUTES = [
  0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 30, 60, 120, 300, 600, 1200,
  1800, 3600,
];

/** The multiples of the smallest round step that keeps lines apart, in degrees. */
function roundValues(from, to, pointsPerDegree) {
  const minutes =
    STEPS_IN_MINUTES.find(
      (step) => (step / 60) * pointsPerDegree >= LEAST_GAP_POINTS,
    ) ?? STEPS_IN_MINUTES.at(-1);
  const values = [];
  const step = minutes / 60;
  for (let n = Math.ceil(from / step); n * step <= to; n++) {
    values.push(n * step);
  }
  return values;
}

/** `48° 20.500' N` becomes `48° 20.5' N`, and `48° 00.000' N` becomes `48° N`. 0° and 180° have no side. */
const shorten = (label) =>
  label
    .replace(/[.,]?0{1,3}'/, "'")
    .replace(" 00'", "")
    .replace(/^(0+|180)° [A-Z]$/, "$1°");

/** The parallels (`{ y, label }`) and meridians (`{ x, label }`) that cross a view. */
export function gridLines(view, { language }) {
  const size = worldPoints(view.zoom);
  const perDegree = size / 360;
  const centre = project(view);
  const reach = view.width / 2 / perDegree;
  const latAt = (y) => positionAt(view, { x: 0, y }).lat;
  const stretch = 1 / Math.cos((view.lat * Math.PI) / 180);
  return {
    parallels: roundValues(
      latAt(view.height),
      latAt(0),
      perDegree * Math.min(stretch, 4),
    ).map((lat) => ({
      y: view.height / 2 + (project({ lat, lon: 0 }).y - centre.y) * size,
      label: shorten(formatLat(lat, { language })),
    })),
    meridians: roundValues(view.lon - reach, view.lon + reach, perDegree).map(
      (lon) => ({
        x: view.width / 2 + (lon - view.lon) * perDegree,
        label: shorten(formatLon(wrap180(lon), { language })),
      }),
    ),
  };
}
