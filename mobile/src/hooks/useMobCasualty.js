import { useMemo } from "react";

import { casualtyOf } from "#core/mob/casualty.js";
import { useMob } from "~/stores/mob";

import useWhileFocused from "./useWhileFocused";

/** The Casualty of the real event under way, or else of the ended event `eventId`. It is null for a drill. */
export default function useMobCasualty(eventId) {
  const event = useWhileFocused(useMob, ({ active, past }) =>
    [active, past.find(({ id }) => id === eventId)].find(
      (each) => each && !each.drill,
    ),
  );
  return useMemo(() => (event ? casualtyOf(event) : null), [event]);
}
