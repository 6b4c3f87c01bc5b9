import createSignal from "~/device/createSignal";
import { createRetry } from "~/network/retry";

/**
 * A file that ships with the app, which a browser has to fetch. `read(signal)` gives its bytes,
 * and `parse` turns them into its content. A failure is tried again until it works.
 */
export function createBundle(read, parse) {
  const opened = createSignal();
  let content = null;
  let firstAttempt = null;
  const attempts = createRetry("opening the chart's data", async (signal) => {
    content = parse(await read(signal));
    opened.emit();
  });

  return {
    /** Null until it is open. */
    content: () => content,
    /** Starts to open it. Resolves when the first attempt ends, whether or not that worked. */
    open: () => (firstAttempt ??= attempts.start()),
    /** Tries again at once, as when the link is back. */
    resume: () => firstAttempt && !content && attempts.restart(),
    listen: opened.listen,
    close: attempts.stop,
  };
}
