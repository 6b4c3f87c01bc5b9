import { useMemo } from "react";

import { rankCentres } from "#core/rescue/ranking.js";
import { usePosition } from "~/stores/position";
import { useRescueCentres } from "~/stores/rescueCentres";

import useWhileFocused from "./useWhileFocused";

const selectLat = ({ fix }) => fix && Number(fix.lat.toFixed(4));
const selectLon = ({ fix }) => fix && Number(fix.lon.toFixed(4));

/** `{ ranked, point }`: the rescue centres by distance from the last known position; with none, unsorted and a null point. */
export default function useRankedCentres() {
  const centres = useRescueCentres();
  const lat = useWhileFocused(usePosition, selectLat);
  const lon = useWhileFocused(usePosition, selectLon);
  return useMemo(() => {
    const point = lat === null ? null : { lat, lon };
    return { ranked: rankCentres(centres, point), point };
  }, [centres, lat, lon]);
}
