import { useEffect } from "react";

import { connectLive } from "../api/live.js";
import { queryClient, refresh } from "../api/queries.js";
import { subjects } from "./subjects.js";

const staleAfter = Object.assign(
  { ready: ["/"] },
  ...subjects.map(({ live }) => live),
);

const PAUSE_MS = 700;
const refreshing = new Set();
const waiting = new Set();

/**
 * Refreshes `path` at once, then at a steady pace while events keep coming. Restarting
 * at each one would show nothing during a rush, and use up the desk's rate limit.
 */
async function catchUp(path) {
  waiting.add(path);
  if (refreshing.has(path)) return;
  refreshing.add(path);
  while (waiting.delete(path)) {
    await refresh([path]);
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
  refreshing.delete(path);
}

/** Keeps what is on screen in step with the server for as long as `token` is signed in. */
export function useLiveUpdates(token) {
  useEffect(() => {
    const disconnect = connectLive(token, (event) => {
      for (const { onEvent } of subjects) onEvent?.(event);
      staleAfter[event.type]?.forEach(catchUp);
    });
    return () => {
      disconnect();
      queryClient.clear();
    };
  }, [token]);
}
