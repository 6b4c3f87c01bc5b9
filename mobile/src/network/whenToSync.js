import { onReturn } from "~/device/appState";
import createSignal from "~/device/createSignal";

import { onLinkChange } from "./connectivity";

// Counted from the first screen, not from the start, so that a slow phone draws the position first too.
const AFTER_FIRST_SCREEN_MS = 1000;

const settled = createSignal();

export const noteFirstScreen = () =>
  setTimeout(settled.emit, AFTER_FIRST_SCREEN_MS);

/** Calls back once, shortly after the first screen. */
export const onFirstScreenSettled = settled.listen;

/**
 * Calls `attempt` whenever the server may have become reachable: shortly after the
 * first screen, when the link returns, and when the app comes back to the front.
 */
export function onChanceToSync(attempt) {
  let online = true;
  const stops = [
    onFirstScreenSettled(attempt),
    onReturn(attempt),
    onLinkChange((connected) => {
      if (connected && !online) attempt();
      online = connected;
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
