import { useState } from "react";

import useBoatOverlay from "~/hooks/useBoatOverlay";

// A boat at anchor or adrift hardly moves in a second, and the screen may be on all night.
const REDRAW_MS = 2900;

/** The boat for the watch's plots, renewed every few seconds, or at once when the GPS is lost or found. */
export default function usePlottedBoat() {
  const boat = useBoatOverlay();
  const [plotted, setPlotted] = useState(boat);
  const isDue =
    boat?.stale !== plotted?.stale ||
    Math.abs(boat?.receivedAt - plotted?.receivedAt) > REDRAW_MS;
  if (isDue) setPlotted(boat);
  return plotted;
}
