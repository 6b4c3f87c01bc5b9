const RECENT_POINTS = 90;
const OLDER_POINTS = 120;
/** The nearest that a shape comes to 180°, which Google's map takes for -180°. */
export const LAST_LON = 179.999999;

/**
 * At most about 200 points of a track, however long: the latest all kept, the older ones
 * sampled. The stride is a power of two, so the line does not shiver as the track grows.
 */
export function thinTrack(track) {
  const older = track.length - RECENT_POINTS;
  if (older <= OLDER_POINTS) return track;
  const stride = 2 ** Math.ceil(Math.log2(older / OLDER_POINTS));
  const points = [];
  for (let at = 0; at < older; at += stride) points.push(track[at]);
  return points.concat(track.slice(older));
}

/** The track in parts that each stay on one side of 180°, and meet there. */
export function splitAt180(track) {
  const parts = [[]];
  track.forEach((point, at) => {
    const last = track[at - 1];
    if (last && Math.abs(point.lon - last.lon) > 180) {
      const edge = last.lon > 0 ? LAST_LON : -LAST_LON;
      const lat = (last.lat + point.lat) / 2;
      parts.at(-1).push({ lat, lon: edge });
      parts.push([{ lat, lon: -edge }]);
    }
    parts.at(-1).push(point);
  });
  return parts.filter((part) => part.length > 1);
}
