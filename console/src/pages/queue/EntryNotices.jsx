import { useTranslation } from "react-i18next";

import { formatAge } from "#core/format/index.js";

import { Notice, Time } from "../../parts/index.js";

/** What an operator must know before acting on an open entry. */
export function EntryNotices({ entry }) {
  const { t, i18n } = useTranslation("queue");
  if (entry.closedAt) return null;
  return (
    <>
      {entry.cancelledAt && (
        <Notice tone="warning">
          <strong>
            {t("warnings.cancelled")} (<Time value={entry.cancelledAt} />
            ).
          </strong>{" "}
          {t("warnings.cancelledAdvice")}
        </Notice>
      )}
      {entry.reason === "medical" && !entry.passedToRescueAt && (
        <Notice tone="emergency">{t("warnings.medical")}</Notice>
      )}
      {entry.late && (
        <Notice tone="warning">
          <strong>
            {t("warnings.late", {
              delay: formatAge(entry.delayS * 1000, {
                language: i18n.language,
              }),
            })}
          </strong>{" "}
          {t("warnings.lateAdvice")}
        </Notice>
      )}
    </>
  );
}
