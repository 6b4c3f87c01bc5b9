/**
 * A clock, in milliseconds, that never runs backwards and keeps counting in
 * sleep. The wall clock can be set back and the monotonic one can stop in deep
 * sleep, so it follows whichever moved more. A wall clock set forward looks
 * like sleep: things then seem older than they are, which is the safe side.
 * Its readings mean nothing after a restart.
 */
export function createSteadyClock(readWall, readMonotonic) {
  let monotonic = readMonotonic();
  let lead = readWall() - monotonic;
  let steady = 0;
  return () => {
    const monotonicNow = readMonotonic();
    const leadNow = readWall() - monotonicNow;
    steady += Math.max(0, monotonicNow - monotonic);
    // The two clocks jitter against each other; only a real step counts.
    if (Math.abs(leadNow - lead) > 500) {
      steady += Math.max(0, leadNow - lead);
      lead = leadNow;
    }
    monotonic = monotonicNow;
    return steady;
  };
}
