import { distanceM } from "../geo.js";

const RADIANS = Math.PI / 180;

/**
 * The `count` records nearest to `point` that `keeps` accepts, asked nearest first, as `{ record, distanceM }`. Those with no position come
 * last, and with no point they keep their order; the distance is then null.
 */
export function nearestFirst(
  records,
  point,
  { count = Infinity, keeps = () => true } = {},
) {
  const isMeasured = (record) => point && record.lat != null;
  // The cosine of the angle at the earth's centre sorts as the distance does, at a fraction of its cost.
  const closeness = ({ lat, lon }) =>
    Math.sin(point.lat * RADIANS) * Math.sin(lat * RADIANS) +
    Math.cos(point.lat * RADIANS) *
      Math.cos(lat * RADIANS) *
      Math.cos((lon - point.lon) * RADIANS);
  return records
    .map((record) => [isMeasured(record) ? closeness(record) : -2, record])
    .sort((a, b) => b[0] - a[0])
    .filter(([, record]) => keeps(record))
    .slice(0, count)
    .map(([, record]) => ({
      record,
      distanceM: isMeasured(record) ? distanceM(point, record) : null,
    }));
}
