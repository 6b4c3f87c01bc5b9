import { distanceM, KNOTS_PER_MS, wrap180, wrap360 } from "../../core/geo.js";
import { isInTable } from "../../core/weather/snapshot.js";
import { MASKED } from "./cycleFile.js";
import { EAST, FIELDS, GUST, HOUR_MS, NORTH, PRESSURE, WAVE } from "./gfs.js";

const tenths = (value) => Math.round(value * 10) / 10;
const isSea = (node) => node.values[WAVE] !== MASKED;

function place({ columns, rows }, { lat, lon }) {
  const x = (wrap360(lon) / 360) * columns;
  const y = ((90 - lat) / 180) * (rows - 1);
  return {
    x,
    y,
    column: Math.floor(x),
    row: Math.min(Math.floor(y), rows - 2),
  };
}

// Columns wrap at Greenwich, which crosses the Channel.
const readNode = (cycle, row, column) =>
  cycle.read(row * cycle.columns + ((column + cycle.columns) % cycle.columns));

function cornersAround(cycle, point) {
  const { x, y, column, row } = place(cycle, point);
  const corner = (r, c) => ({
    values: readNode(cycle, r, c),
    // Never quite nothing: on a land node itself, the sea corners still give a wave height.
    weight: (1 - Math.abs(y - r)) * (1 - Math.abs(x - c)) + 1e-9,
  });
  return [
    corner(row, column),
    corner(row, column + 1),
    corner(row + 1, column),
    corner(row + 1, column + 1),
  ];
}

/** The nearest of the sixteen nodes around `point` that the wave model counts as sea, or null. */
function nearestSeaNode(cycle, point) {
  const { column, row } = place(cycle, point);
  let nearest = null;
  for (let r = Math.max(row - 1, 0); r < Math.min(row + 3, cycle.rows); r++) {
    for (let c = column - 1; c < column + 3; c++) {
      const node = {
        values: readNode(cycle, r, c),
        weight: 1,
        lat: 90 - (r * 180) / (cycle.rows - 1),
        lon: wrap180((c * 360) / cycle.columns),
      };
      if (!isSea(node)) continue;
      node.distance = distanceM(point, node);
      if (!nearest || node.distance < nearest.distance) nearest = node;
    }
  }
  return nearest;
}

function interpolate(nodes, step, field) {
  let sum = 0;
  let weights = 0;
  for (const { values, weight } of nodes) {
    const value = values[step * FIELDS.length + field];
    if (value === MASKED) continue;
    sum += value * weight;
    weights += weight;
  }
  if (weights === 0) return null;
  return FIELDS[field].origin + (sum / weights) * FIELDS[field].quantum;
}

/** The next 48 hours at `point`, or as many of them as the cycle still holds. */
export function stepsAt(cycle, point, now) {
  const corners = cornersAround(cycle, point);
  const waveNodes = corners.some(isSea)
    ? corners
    : [nearestSeaNode(cycle, point)].filter(Boolean);
  const steps = [];
  cycle.hours.forEach((hour, step) => {
    const time = cycle.runAt + hour * HOUR_MS;
    if (!isInTable(time, now)) return;
    // Components are interpolated, never angles: halfway from 350° to 010° is not south.
    const east = interpolate(corners, step, EAST);
    const north = interpolate(corners, step, NORTH);
    const wind = Math.hypot(east, north);
    const wave = interpolate(waveNodes, step, WAVE);
    steps.push({
      time: new Date(time).toISOString(),
      windKn: tenths(wind * KNOTS_PER_MS),
      gustKn: tenths(
        Math.max(wind, interpolate(corners, step, GUST)) * KNOTS_PER_MS,
      ),
      windDirDeg: wrap360(
        Math.round((Math.atan2(-east, -north) * 180) / Math.PI),
      ),
      waveM: wave === null ? null : tenths(wave),
      pressureHpa: tenths(interpolate(corners, step, PRESSURE) / 100),
    });
  });
  return steps;
}

/** `{ open: true }` well out at sea; otherwise the `nearest` point of open water, if the model has one. */
export function watersAround(cycle, point) {
  if (cornersAround(cycle, point).every(isSea)) return { open: true };
  const node = nearestSeaNode(cycle, point);
  return { open: false, nearest: node && { lat: node.lat, lon: node.lon } };
}
