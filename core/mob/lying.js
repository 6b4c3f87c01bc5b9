// The drift of the boat lying stopped. GPS cannot tell a drifting boat from a slow one,
// so it is measured only after the user has said that the boat is stopped.
// `event.lying` is `{ sinceMs, slowestMs, from, to, done }`, where `from` and `to` are points or null.
const CARRYING_WAY_MS = 15_000;
const MEASURE_MS = 60_000;
const GIVE_UP_MS = 180_000;
// About 3 knots. A boat that goes faster is taken to be sailing or motoring.
const FASTEST_LYING_MS = 1.6;
// So is one that gains about a knot on the slowest that it has gone.
const GATHERED_WAY_MS = 0.5;

export const SHORTEST_LYING_MS = 40_000;

export const startLying = (event) => ({
  ...event,
  lying: {
    sinceMs: event.elapsedMs,
    slowestMs: FASTEST_LYING_MS,
    from: null,
    to: null,
    done: false,
  },
});

export const lyingMs = ({ from, to }) =>
  from ? to.elapsedMs - from.elapsedMs : 0;

function measure(before, point) {
  const speedMs = point.speedMs ?? before.slowestMs;
  const lying = { ...before, slowestMs: Math.min(before.slowestMs, speedMs) };
  if (point.elapsedMs - lying.sinceMs < CARRYING_WAY_MS) return lying;
  if (speedMs > Math.min(FASTEST_LYING_MS, lying.slowestMs + GATHERED_WAY_MS))
    return lyingMs(lying) >= SHORTEST_LYING_MS
      ? { ...lying, done: true }
      : { ...lying, from: null, to: null };
  const next = { ...lying, from: lying.from ?? point, to: point };
  return { ...next, done: lyingMs(next) >= MEASURE_MS };
}

/** Takes the boat's good, live place with its motion, or null. */
export function followLying(event, point) {
  const { lying, elapsedMs } = event;
  if (!lying || lying.done) return event;
  if (elapsedMs - lying.sinceMs > GIVE_UP_MS)
    return { ...event, lying: { ...lying, done: true } };
  return point ? { ...event, lying: measure(lying, point) } : event;
}
