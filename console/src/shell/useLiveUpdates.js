import { useEffect } from "react";

import { connectLive } from "../api/live.js";
import { queryClient, refresh } from "../api/queries.js";
import { subjects } from "./subjects.js";

const staleAfter = Object.assign(
  { ready: ["/"] },
  ...subjects.map(({ live }) => live),
);

/** Keeps what is on screen in step with the server for as long as `token` is signed in. */
export function useLiveUpdates(token) {
  useEffect(() => {
    const stale = new Set();
    let refreshing = false;

    // One round at a time: restarting at each event would show nothing during a rush.
    async function catchUp() {
      refreshing = true;
      while (stale.size > 0) {
        const paths = [...stale];
        stale.clear();
        await refresh(paths);
      }
      refreshing = false;
    }

    const disconnect = connectLive(token, ({ type }) => {
      staleAfter[type]?.forEach((path) => stale.add(path));
      if (!refreshing) catchUp();
    });
    return () => {
      disconnect();
      queryClient.clear();
    };
  }, [token]);
}
