import { useMemo } from "react";

import MobPlot from "~/containers/MobPlot";
import useWhileFocused from "~/hooks/useWhileFocused";
import { useWatch } from "~/stores/watch";

import usePlottedBoat from "./usePlottedBoat";

const selectDragging = ({ report }) => report?.state === "dragging";

/** The anchor, its circle, the boat and where it has swung. */
export default function SwingPlot({ anchor }) {
  const boat = usePlottedBoat();
  const track = useWhileFocused(useWatch, (state) => state.swing);
  const dragging = useWhileFocused(useWatch, selectDragging);
  return useMemo(() => {
    const { lat, lon, radiusM } = anchor;
    const kind = dragging ? "alarm" : "swing";
    const overlays = {
      boat,
      track,
      marks: [{ id: "anchor", kind: "anchor", lat, lon }],
      circles: [{ id: "swing", kind, lat, lon, radiusM }],
    };
    return <MobPlot overlays={overlays} height={216} />;
  }, [anchor, boat, track, dragging]);
}
