import { onReturn } from "~/device/appState";

import { onLinkChange } from "./connectivity";

// Lets the first screen draw before anything talks to the server.
const AFTER_START_MS = 1000;

/**
 * Calls `attempt` whenever the server may have become reachable: shortly after
 * the start, when the link returns, and when the app comes back to the front.
 */
export function onChanceToSync(attempt) {
  let online = true;
  const timer = setTimeout(attempt, AFTER_START_MS);
  const stops = [
    onReturn(attempt),
    onLinkChange((connected) => {
      if (connected && !online) attempt();
      online = connected;
    }),
  ];
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
