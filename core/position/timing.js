const GPS_EPOCH_MS = 1024 * 7 * 86400_000;
// Delivery takes a moment, and receivers step their time by a second or so.
const SLACK_MS = 3000;
// Closer arrivals are one batch, and say nothing about the clocks.
const BATCH_MS = 250;

const isDate = (timestamp) =>
  timestamp > Date.UTC(1980, 0) && timestamp < Date.UTC(2200, 0);

/** Undoes a GPS week rollover, which dates fixes 1,024 weeks early. */
function unrolled(timestamp, wall) {
  const epochs = Math.round((wall - timestamp) / GPS_EPOCH_MS);
  const corrected = timestamp + epochs * GPS_EPOCH_MS;
  return epochs > 0 && Math.abs(wall - corrected) < 86400_000
    ? corrected
    : timestamp;
}

/**
 * Works out how old a reading is when it arrives. A timestamp far behind the
 * phone's clock is either a cached fix or a wrong clock; it counts as cached
 * until the next reading shows timestamps that keep pace with the arrivals.
 * `skewMs` is how far the phone's clock is then known to be ahead of the GPS.
 */
export function timeReading(previous, timestamp, now) {
  const time = isDate(timestamp) ? unrolled(timestamp, now.wall) : now.wall;
  const behindMs = now.wall - time;
  const timing = {
    time,
    arrivedAt: now.steady,
    skewMs: previous?.skewMs ?? 0,
    lagMs: 0,
  };

  if (Math.abs(behindMs) <= SLACK_MS) return { ...timing, skewMs: 0 };
  if (previous) {
    const advancedMs = time - previous.time;
    const waitedMs = now.steady - previous.arrivedAt;
    // A new position under a stuck timestamp is live, and tells no time.
    if (advancedMs === 0 && waitedMs >= BATCH_MS)
      return { ...timing, stuck: true };
    const keepsPace =
      advancedMs > 0 &&
      waitedMs >= BATCH_MS &&
      Math.abs(advancedMs - waitedMs) <= Math.min(SLACK_MS, waitedMs / 3);
    if (keepsPace) return { ...timing, skewMs: behindMs };
  }
  const lagMs = behindMs - timing.skewMs;
  return { ...timing, lagMs: lagMs > SLACK_MS ? lagMs : 0 };
}
