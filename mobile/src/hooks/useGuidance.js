import { useMemo } from "react";

import { guidanceFor } from "#core/mob/guidance.js";
import { useMob } from "~/stores/mob";

import useWhileFocused from "./useWhileFocused";

/** The active `event` with its guidance (see `guidanceFor`), or null when there is none. */
export default function useGuidance() {
  const event = useWhileFocused(useMob, (state) => state.active);
  const boat = useWhileFocused(useMob, (state) => state.boat);
  return useMemo(
    () => event && { event, ...guidanceFor(event, boat) },
    [event, boat],
  );
}
