import { useTranslation } from "react-i18next";

import { loadedApart } from "../../parts/index.js";
import { useOpenCases, useOpenCasesQuery } from "./openCases.js";
import { KEYS } from "./shortcuts.js";

const CasesMap = loadedApart(import("./map/CasesMap.jsx"), "CasesMap");
const TONES = ["danger", "unseen", "in-hand"];

/** What stands beside the queue while no case is open: every boat on one map, and the keys. */
export function Overview() {
  const { t } = useTranslation("queue");
  const unplaced = useOpenCases(
    ({ cases }) => cases.filter((row) => !row.position).length,
  );
  const { isPending } = useOpenCasesQuery();
  // The chart's tiles must not get ahead of the queue.
  if (isPending) return null;
  return (
    <div className="overview">
      <CasesMap />
      <ul className="map-legend">
        {TONES.map((tone) => (
          <li key={tone} data-case={tone}>
            {t(`map.legend.${tone}`)}
          </li>
        ))}
        {unplaced > 0 && <li>{t("map.unplaced", { count: unplaced })}</li>}
      </ul>
      <p className="overview-keys muted">
        <span>{t("keys.list")}</span>
        {Object.entries(KEYS).map(([action, key]) => (
          <span key={action}>
            <kbd>{key}</kbd> {t(`keys.${action}`)}
          </span>
        ))}
      </p>
    </div>
  );
}
