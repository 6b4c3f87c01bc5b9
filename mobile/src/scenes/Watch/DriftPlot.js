import { destination } from "#core/geo.js";
import MobPlot from "~/containers/MobPlot";
import useBoatOverlay from "~/hooks/useBoatOverlay";
import useWhileFocused from "~/hooks/useWhileFocused";
import { useWatch } from "~/stores/watch";

const AHEAD_S = 30 * 60;

/** Where the measured drift leads in half an hour. */
export default function DriftPlot() {
  const boat = useBoatOverlay();
  const report = useWhileFocused(useWatch, (state) => state.report);
  if (!boat || !report?.driftMs) return null;
  const end = destination(boat, report.driftMs * AHEAD_S, report.setDeg);
  const lines = [{ id: "drift", kind: "drift", points: [boat, end] }];
  // The line stands in for the boat's own course arrow.
  return <MobPlot overlays={{ boat: { ...boat, courseDeg: null }, lines }} />;
}
