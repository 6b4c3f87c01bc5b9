import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { ChartMap } from "./ChartMap.jsx";
import { drawDrift } from "./drawDrift.js";

/** One boat, its likely error and its track. */
export function DriftMap({ position, track, errorM, doubted }) {
  const { t } = useTranslation("queue");
  const subject = useMemo(
    () => ({ position, track, errorM }),
    [position, track, errorM],
  );
  return (
    <ChartMap
      label={t("map.label")}
      testId="entry-map"
      doubted={doubted}
      draw={drawDrift}
      subject={subject}
    />
  );
}
