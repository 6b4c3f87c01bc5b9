import { useMemo } from "react";
import { useShallow } from "zustand/shallow";

import { networkCountry } from "#core/rescue/shortNumbers.js";
import { selectTrust, usePosition } from "~/stores/position";

import useWhileFocused from "./useWhileFocused";

// To about 100 m, so that the borders are not searched at every fix.
function selectWhereabouts(state) {
  const { known, obsolete, errorM } = selectTrust(state);
  if (!known) return null;
  return {
    lat: Number(state.fix.lat.toFixed(3)),
    lon: Number(state.fix.lon.toFixed(3)),
    errorM: obsolete ? Infinity : Math.floor(errorM / 100) * 100,
  };
}

/** The country whose short rescue number leads, as an ISO code, or null when 112 does. */
export default function usePositionCountry() {
  const where = useWhileFocused(usePosition, useShallow(selectWhereabouts));
  return useMemo(() => networkCountry(where, where?.errorM), [where]);
}
