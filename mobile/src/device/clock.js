import { createSteadyClock } from "#core/position/clock.js";

/** Milliseconds that never run backwards and count sleep. They restart with the app. */
export const steadyNow = createSteadyClock(
  () => Date.now(),
  () => performance.now(),
);
