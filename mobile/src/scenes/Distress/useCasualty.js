import { followedMark } from "#core/mob/event.js";
import { useMob } from "~/stores/mob";

/** `{ lat, lon, time }` of the person in the water during a real event, else null. */
export default function useCasualty() {
  const mark = useMob(({ active }) =>
    active && !active.drill ? followedMark(active) : null,
  );
  return mark && { lat: mark.lat, lon: mark.lon, time: mark.at };
}
