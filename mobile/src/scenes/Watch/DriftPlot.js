import { useMemo } from "react";

import { destination } from "#core/geo.js";
import MobPlot from "~/containers/MobPlot";
import useWhileFocused from "~/hooks/useWhileFocused";
import { useWatch } from "~/stores/watch";

import usePlottedBoat from "./usePlottedBoat";

const AHEAD_S = 30 * 60;

/** Where the measured drift leads in half an hour. */
export default function DriftPlot() {
  const boat = usePlottedBoat();
  const { driftMs, setDeg } =
    useWhileFocused(useWatch, (state) => state.report) ?? {};
  return useMemo(() => {
    if (!boat || !driftMs) return null;
    const end = destination(boat, driftMs * AHEAD_S, setDeg);
    const lines = [{ id: "drift", kind: "drift", points: [boat, end] }];
    // The line stands in for the boat's own course arrow.
    return <MobPlot overlays={{ boat: { ...boat, courseDeg: null }, lines }} />;
  }, [boat, driftMs, setDeg]);
}
