import { useMemo } from "react";

import MobPlot from "~/containers/MobPlot";
import useBoatOverlay from "~/hooks/useBoatOverlay";
import useWhileFocused from "~/hooks/useWhileFocused";
import { useWatch } from "~/stores/watch";

const selectDragging = ({ report }) => report?.state === "dragging";

/** The anchor, its circle, the boat and where it has swung. */
export default function SwingPlot({ anchor }) {
  const boat = useBoatOverlay();
  const track = useWhileFocused(useWatch, (state) => state.swing);
  const dragging = useWhileFocused(useWatch, selectDragging);
  const overlays = useMemo(() => {
    const { lat, lon, radiusM } = anchor;
    const kind = dragging ? "alarm" : "swing";
    return {
      boat,
      track,
      marks: [{ id: "anchor", kind: "anchor", lat, lon }],
      circles: [{ id: "swing", kind, lat, lon, radiusM }],
    };
  }, [anchor, boat, track, dragging]);
  return <MobPlot overlays={overlays} />;
}
