import { useMemo } from "react";

import { validCourse } from "#core/format/index.js";
import { selectTrust, usePosition } from "~/stores/position";

import useWhileFocused from "./useWhileFocused";

export function selectCircleM(state) {
  const { obsolete, errorM } = selectTrust(state);
  return obsolete ? 0 : errorM;
}

/** The boat as the map's overlays describe it, or null with no fix. Its circle is the likely error. */
export default function useBoatOverlay() {
  const fix = useWhileFocused(usePosition, (state) => state.fix);
  const stale = useWhileFocused(usePosition, (state) => state.stale);
  const accuracyM = useWhileFocused(usePosition, selectCircleM);
  return useMemo(
    () => fix && { ...fix, accuracyM, courseDeg: validCourse(fix), stale },
    [fix, stale, accuracyM],
  );
}
