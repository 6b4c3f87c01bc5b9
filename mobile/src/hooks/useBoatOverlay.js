import { useMemo } from "react";

import { validCourse } from "#core/format/index.js";
import { usePosition } from "~/stores/position";

import useWhileFocused from "./useWhileFocused";

/** The boat as the map's overlays describe it, or null with no fix. */
export default function useBoatOverlay() {
  const fix = useWhileFocused(usePosition, (state) => state.fix);
  const stale = useWhileFocused(usePosition, (state) => state.stale);
  return useMemo(
    () => fix && { ...fix, courseDeg: validCourse(fix), stale },
    [fix, stale],
  );
}
