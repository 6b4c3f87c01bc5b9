import { distanceM, KNOTS_PER_MS, wrap180, wrap360 } from "#core/geo.js";
import { isInTable } from "#core/weather/snapshot.js";
import { MASKED } from "./cycleFile.js";
import { EAST, FIELDS, GUST, NORTH, PRESSURE, WAVE } from "./gfs.js";

const tenths = (value) => Math.round(value * 10) / 10;
const isSea = (node) => node.run[node.offset + WAVE] !== MASKED;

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

/** The square of `size` × `size` nodes whose middle cell holds `point`, with one read a row. */
function nodesAround(cycle, point, size) {
  const { columns, rows, width } = cycle;
  const { x, y, column, row } = place(cycle, point);
  const [west, north] = [column, row].map((first) => first + 1 - size / 2);
  const nodes = [];
  for (let r = Math.max(north, 0); r < Math.min(north + size, rows); r++) {
    let run;
    let offset;
    for (let c = west; c < west + size; c++) {
      // Columns wrap at Greenwich, which crosses the Channel.
      const wrapped = (c + columns) % columns;
      if (c === west || wrapped === 0) {
        const count = Math.min(west + size - c, columns - wrapped);
        run = cycle.read(r * columns + wrapped, count);
        offset = 0;
      }
      nodes.push({
        run,
        offset,
        lat: 90 - (r * 180) / (rows - 1),
        lon: wrap180((c * 360) / columns),
        // Never quite nothing: on a land node itself, the sea corners still give a wave height.
        weight: (1 - Math.abs(y - r)) * (1 - Math.abs(x - c)) + 1e-9,
      });
      offset += width;
    }
  }
  return nodes;
}

const cornersAround = (cycle, point) => nodesAround(cycle, point, 2);

/** The nearest of the sixteen nodes around `point` that the wave model counts as sea, if any. */
const nearestSeaNode = (cycle, point) =>
  nodesAround(cycle, point, 4)
    .filter(isSea)
    .map((node) => ({ ...node, weight: 1, distance: distanceM(point, node) }))
    .sort((a, b) => a.distance - b.distance)[0];

function interpolate(nodes, step, field) {
  let sum = 0;
  let weights = 0;
  for (const { run, offset, weight } of nodes) {
    const value = run[offset + step * FIELDS.length + field];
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
  cycle.times.forEach(({ time, text }, step) => {
    if (!isInTable(time, now)) return;
    // Components are interpolated, never angles: halfway from 350° to 010° is not south.
    const east = interpolate(corners, step, EAST);
    const north = interpolate(corners, step, NORTH);
    const wind = Math.sqrt(east * east + north * north);
    const wave = interpolate(waveNodes, step, WAVE);
    steps.push({
      time: text,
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

/** Near a coast, the nearest point of open water. Null out at sea, and where the model has none. */
export function openWaterNear(cycle, point) {
  if (cornersAround(cycle, point).every(isSea)) return null;
  const node = nearestSeaNode(cycle, point);
  return node ? { lat: node.lat, lon: node.lon } : null;
}
