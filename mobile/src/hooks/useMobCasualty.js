import { useMemo, useState } from "react";

import { casualtyOf } from "#core/mob/casualty.js";
import { useMob } from "~/stores/mob";

import useWhileFocused from "./useWhileFocused";

// Digits that change while they are being read out make a position that never was.
const KEEP_ESTIMATE_MS = 60_000;
const FACTS = ["id", "status", "marks", "sightings", "buoys", "target"];

const saysTheSame = (event, kept) =>
  FACTS.every((fact) => event?.[fact] === kept?.[fact]) &&
  (!event || event.elapsedMs - kept.elapsedMs < KEEP_ESTIMATE_MS);

/** The Casualty of the real event under way, or else of the ended event `eventId`. It is null for a drill. */
export default function useMobCasualty(eventId) {
  const event = useWhileFocused(useMob, ({ active, past }) =>
    [active, past.find(({ id }) => id === eventId)].find(
      (each) => each && !each.drill,
    ),
  );
  const [kept, keep] = useState(event);
  if (!saysTheSame(event, kept)) keep(event);
  return useMemo(() => (kept ? casualtyOf(kept) : null), [kept]);
}
