const RECENT_POINTS = 90;
const OLDER_POINTS = 120;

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
