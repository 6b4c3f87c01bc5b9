import { memo } from "react";
import { useTranslation } from "react-i18next";

import { helmOverlays } from "#core/mob/overlays.js";
import MobPlot from "~/containers/MobPlot";
import useBoatOverlay from "~/hooks/useBoatOverlay";
import useWhileFocused from "~/hooks/useWhileFocused";
import { useMobTrail } from "~/stores/mobTrail";

const PlotOfTheSecond = memo(
  MobPlot,
  (before, after) =>
    before.second === after.second && before.height === after.height,
);

export default function LivePlot({ guidance, height }) {
  const { t } = useTranslation("mob");
  const { event } = guidance;
  const boat = useBoatOverlay();
  const trail = useWhileFocused(useMobTrail, ({ points }) => points);
  const drawn = helmOverlays(event, guidance, boat, t("target.estimate"));
  if (!boat && drawn.marks.length === 0) return null;
  // The track lies on the ground and the search moves with the water, so the two would not line up.
  const track = event.search?.square ? [] : trail;
  return (
    <PlotOfTheSecond
      second={Math.floor(event.elapsedMs / 1000)}
      height={height}
      overlays={{ ...drawn, boat, track }}
    />
  );
}
