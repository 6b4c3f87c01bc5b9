import { useMemo } from "react";

import { OBSOLETE_AFTER_MS } from "#core/position/pipeline.js";
import { rankCentres } from "#core/rescue/ranking.js";
import { usePosition } from "~/stores/position";
import { useRescueCentres } from "~/stores/rescueCentres";

import useWhileFocused from "./useWhileFocused";

const selectAxis =
  (axis) =>
  ({ fix, ageMs }) =>
    fix && ageMs <= OBSOLETE_AFTER_MS ? Number(fix[axis].toFixed(4)) : null;
const selectLat = selectAxis("lat");
const selectLon = selectAxis("lon");

/** `{ ranked, point }`: the rescue centres by distance from the boat; with no recent fix, unsorted and a null point. */
export default function useRankedCentres() {
  const centres = useRescueCentres();
  const lat = useWhileFocused(usePosition, selectLat);
  const lon = useWhileFocused(usePosition, selectLon);
  return useMemo(() => {
    const point = lat === null ? null : { lat, lon };
    return { ranked: rankCentres(centres, point), point };
  }, [centres, lat, lon]);
}
