import { useMemo } from "react";

import { destination } from "#core/geo.js";
import MobPlot from "~/containers/MobPlot";
import useWhileFocused from "~/hooks/useWhileFocused";
import { useWatch } from "~/stores/watch";

import usePlottedBoat from "./usePlottedBoat";

const AHEAD_S = 30 * 60;
const HEIGHT = 180;

/** The boat, and where its measured drift leads in half an hour. */
export default function DriftPlot() {
  const boat = usePlottedBoat();
  const { driftMs, setDeg } =
    useWhileFocused(useWatch, (state) => state.report) ?? {};
  return useMemo(() => {
    if (!boat) return null;
    if (!driftMs) return <MobPlot overlays={{ boat }} height={HEIGHT} />;
    const end = destination(boat, driftMs * AHEAD_S, setDeg);
    const lines = [{ id: "drift", kind: "drift", points: [boat, end] }];
    // The line stands in for the boat's own course arrow.
    return (
      <MobPlot
        overlays={{ boat: { ...boat, courseDeg: null }, lines }}
        height={HEIGHT}
      />
    );
  }, [boat, driftMs, setDeg]);
}
