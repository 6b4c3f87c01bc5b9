import { useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useLocation } from "wouter";

import { useOpenCases } from "../openCases.js";
import { casePath } from "../paths.js";
import { dotted, nameOf, summaryOf } from "../words.js";
import { ChartMap } from "./ChartMap.jsx";
import { drawCases } from "./drawCases.js";

/** Every open case that has a position. A click opens it. */
export function CasesMap() {
  const { t } = useTranslation("queue");
  const [, navigate] = useLocation();
  // A new case reaches the list first, and the map a moment later.
  const cases = useDeferredValue(useOpenCases((open) => open.cases));
  const subject = useMemo(
    () => ({
      cases,
      describe: (row) => dotted(nameOf(row, t), summaryOf(row, t)),
      onOpen: (row) => navigate(casePath(row)),
    }),
    [cases, navigate, t],
  );
  return (
    <ChartMap
      label={t("map.allCases")}
      testId="cases-map"
      scrollWheelZoom
      draw={drawCases}
      subject={subject}
    />
  );
}
