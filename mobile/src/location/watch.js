import { onReturn } from "~/device/appState";

import { subscribe } from "./subscribe";

const AFTER_ERROR_MS = 2000;
// Long enough for a receiver's cold start, which a new subscription could interrupt.
const AFTER_SILENCE_MS = 30_000;

/** Watches the position, and subscribes afresh after an error, a long silence or a sleep. */
export function watchPosition(onReading) {
  let unsubscribe;
  let timer;
  let stopped = false;

  function renewIn(ms) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(renew, ms);
  }

  function renew() {
    unsubscribe?.();
    renewIn(AFTER_SILENCE_MS);
    unsubscribe = subscribe(
      (reading) => {
        renewIn(AFTER_SILENCE_MS);
        onReading(reading);
      },
      () => renewIn(AFTER_ERROR_MS),
    );
  }

  renew();
  // A fix within that time shows that the watcher survived, and cancels this.
  const stopReturns = onReturn(() => renewIn(AFTER_ERROR_MS));
  return () => {
    stopped = true;
    clearTimeout(timer);
    stopReturns();
    unsubscribe();
  };
}
