import { formatLat, formatLon } from "../format/coordinates.js";
import { wrap180 } from "../geo.js";
import { project, worldPoints } from "./projection.js";
import { positionAt } from "./viewport.js";

const LEAST_GAP_POINTS = 110;
const WHOLE_DEGREES = [1, 2, 5, 10, 20, 30, 60];
const inDegrees = (steps, perDegree) => steps.map((step) => step / perDegree);
const MINUTES = inDegrees([1, 2, 5, 10, 20, 30], 60);
// The steps that are round in each coordinate format, in degrees.
const STEPS = {
  ddm: [
    ...inDegrees([1, 2, 5, 10, 20, 50], 6000),
    ...MINUTES,
    ...WHOLE_DEGREES,
  ],
  dms: [
    ...inDegrees([0.5, 1, 2, 5, 10, 20, 30], 3600),
    ...MINUTES,
    ...WHOLE_DEGREES,
  ],
  dd: [
    ...inDegrees([2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000], 10_000),
    ...WHOLE_DEGREES,
  ],
};

/** The multiples of the smallest step that keeps lines apart, in degrees. */
function roundValues(steps, from, to, pointsPerDegree) {
  const step =
    steps.find((size) => size * pointsPerDegree >= LEAST_GAP_POINTS) ??
    steps.at(-1);
  const values = [];
  for (let n = Math.ceil(from / step); n * step <= to; n++) {
    values.push(n * step);
  }
  return values;
}

/** Drops trailing zeros: `48° 20.500' N` becomes `48° 20.5' N`, and `48° 00.000' N` becomes `48° N`. 0° and 180° have no side. */
const shorten = (label) =>
  label
    .replace(/([.,]\d*?)0+(?=[°'"])/, "$1")
    .replace(/[.,](?=[°'"])/, "")
    .replace(/( 00['"])+(?= [A-Z])/, "")
    .replace(/^(0+|180)° [A-Z]$/, "$1°");

/** The parallels (`{ y, label }`) and meridians (`{ x, label }`) that cross a view. */
export function gridLines(view, { language, coordFormat = "ddm" }) {
  const format = { language, coordFormat };
  const steps = STEPS[coordFormat];
  const size = worldPoints(view.zoom);
  const perDegree = size / 360;
  const centre = project(view);
  const reach = view.width / 2 / perDegree;
  const latAt = (y) => positionAt(view, { x: 0, y }).lat;
  const stretch = 1 / Math.cos((view.lat * Math.PI) / 180);
  return {
    parallels: roundValues(
      steps,
      latAt(view.height),
      latAt(0),
      perDegree * Math.min(stretch, 4),
    ).map((lat) => ({
      y: view.height / 2 + (project({ lat, lon: 0 }).y - centre.y) * size,
      label: shorten(formatLat(lat, format)),
    })),
    meridians: roundValues(
      steps,
      view.lon - reach,
      view.lon + reach,
      perDegree,
    ).map((lon) => ({
      x: view.width / 2 + (lon - view.lon) * perDegree,
      label: shorten(formatLon(wrap180(lon), format)),
    })),
  };
}
