import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useMemo, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";

import reportError from "~/device/reportError";
import useBoatOverlay from "~/hooks/useBoatOverlay";
import useFormat from "~/hooks/useFormat";
import useMobMarks from "~/hooks/useMobMarks";
import useWhileFocused from "~/hooks/useWhileFocused";
import Chart from "~/map/Chart";
import { usePosition } from "~/stores/position";

import PointDialog from "./PointDialog";

export default function LiveChart() {
  // Deferred, so that the screen that covers the chart is drawn first.
  const focused = useDeferredValue(useIsFocused());
  const { coordFormat } = useFormat();
  const boat = useBoatOverlay();
  const track = useWhileFocused(usePosition, (state) => state.track);
  const mobMarks = useMobMarks();
  const [point, setPoint] = useState(null);
  const overlays = useMemo(
    () => ({
      boat,
      track,
      marks: point
        ? [...mobMarks, { id: "point", kind: "point", ...point }]
        : mobMarks,
    }),
    [boat, track, mobMarks, point],
  );
  return (
    // The figures matter more than the picture, and outlive it.
    <ErrorBoundary
      fallback={null}
      onError={(error) => reportError("drawing the chart", error)}
    >
      <Chart
        overlays={overlays}
        coordFormat={coordFormat}
        hidden={!focused}
        onLongPress={setPoint}
      />
      {point && <PointDialog point={point} onDismiss={() => setPoint(null)} />}
    </ErrorBoundary>
  );
}
