import reportError from "~/device/reportError";

/**
 * Repeats the async `attempt(signal)` until it resolves. The pause after a failure doubles from
 * `firstMs` up to `longestMs`, or is what the server asked for. `doing` names the work in the error log.
 *
 * - `start()` tries now. If an attempt is under way, another follows it.
 * - `restart()` abandons the attempt under way, which may hang on a link that has gone, and tries now.
 * - `stop()` abandons the attempt and the pause.
 *
 * `start` and `restart` resolve when no attempt is under way any more, and never reject.
 */
export function createRetry(
  doing,
  attempt,
  { firstMs = 1000, longestMs = 30_000 } = {},
) {
  let failures = 0;
  let timer;
  let current = null;

  function pauseAfter(error) {
    // Being out of range is no fault, and one fault is logged once.
    if (failures === 0 && error.code !== "unreachable")
      reportError(doing, error);
    const growing = Math.min(firstMs * 2 ** failures, longestMs);
    failures += 1;
    // Spread out, because every phone loses a restarted server at the same moment.
    const spread = growing * (0.75 + Math.random() / 4);
    const asked = (error.retryAfterSeconds ?? 0) * 1000;
    timer = setTimeout(restart, Math.max(spread, asked));
  }

  async function run(turn) {
    let failure = null;
    try {
      await attempt(turn.controller.signal);
    } catch (error) {
      failure = error;
    }
    if (turn !== current) return current?.ended;
    current = null;
    if (failure) return pauseAfter(failure);
    failures = 0;
    if (turn.again) return restart();
  }

  function stop() {
    clearTimeout(timer);
    current?.controller.abort();
    current = null;
  }

  function restart() {
    stop();
    const turn = (current = { controller: new AbortController() });
    turn.ended = run(turn);
    return turn.ended;
  }

  function start() {
    if (!current) return restart();
    current.again = true;
    return current.ended;
  }

  return { start, restart, stop };
}
