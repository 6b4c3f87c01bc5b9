import { useMemo } from "react";

import { nearTarget } from "#core/mob/overlays.js";
import MobPlot from "~/containers/MobPlot";
import useBoatOverlay from "~/hooks/useBoatOverlay";
import useMobMarks from "~/hooks/useMobMarks";
import useWhileFocused from "~/hooks/useWhileFocused";
import { useMobTrail } from "~/stores/mobTrail";

export default function LivePlot() {
  const boat = useBoatOverlay();
  const marks = useMobMarks();
  const track = useWhileFocused(useMobTrail, (trail) => trail.points);
  const overlays = useMemo(
    () => ({ boat, track, marks: nearTarget(marks) }),
    [boat, track, marks],
  );

  return boat || marks.length > 0 ? <MobPlot overlays={overlays} /> : null;
}
