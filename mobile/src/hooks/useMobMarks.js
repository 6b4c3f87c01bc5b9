import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { guidanceMarks } from "#core/mob/overlays.js";

import useGuidance from "./useGuidance";

/** The active event's marks, as the map's overlays describe them. */
export default function useMobMarks() {
  const { t } = useTranslation("mob");
  const guidance = useGuidance();
  return useMemo(
    () =>
      guidance
        ? guidanceMarks(guidance.event, guidance, t("target.estimate"))
        : [],
    [guidance, t],
  );
}
