import { destination } from "#core/geo.js";

// Land this near the chart's name belongs to the island, or to the group.
const REACH_M = { island: 1300, group: 3500 };
// Anything larger is the mainland.
const LARGEST_M2 = 250e6;

/** A ring's area and its centre of gravity. */
function weigh(ring) {
  let [area, x, y] = [0, 0, 0];
  for (let at = 2; at < ring.length; at += 2) {
    const cross = ring[at - 2] * ring[at + 1] - ring[at] * ring[at - 1];
    area += cross / 2;
    x += ((ring[at - 2] + ring[at]) * cross) / 6;
    y += ((ring[at - 1] + ring[at + 1]) * cross) / 6;
  }
  return { area: Math.abs(area), x: x / area, y: y / area };
}

const passesWithin = (metres, ring) =>
  ring.some((x, at) => at % 2 === 0 && Math.hypot(x, ring[at + 1]) < metres);

/** The middle and the `radiusM` of the island beside which the chart sets a name, from the Shore around that `point`. */
export function measureIsland(shore, point) {
  const reachM = /^(Îles|Les) /.test(point.name)
    ? REACH_M.group
    : REACH_M.island;
  const parts = shore.land
    .filter((ring) => passesWithin(reachM, ring))
    .map(weigh)
    .filter(({ area }) => area > 0 && area < LARGEST_M2);
  const total = (valueOf) =>
    parts.reduce((sum, part) => sum + valueOf(part), 0);
  const area = total((part) => part.area);
  const [east, south] = ["x", "y"].map(
    (axis) => total((part) => part[axis] * part.area) / area,
  );
  const { lat, lon } = destination(
    point,
    Math.hypot(east, south),
    (Math.atan2(east, -south) * 180) / Math.PI,
  );
  return {
    lat: Number(lat.toFixed(4)),
    lon: Number(lon.toFixed(4)),
    radiusM: Math.round(Math.sqrt(area / Math.PI)),
  };
}
