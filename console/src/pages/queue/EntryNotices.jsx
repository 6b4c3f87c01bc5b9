import { useTranslation } from "react-i18next";
import { Link } from "wouter";

import { formatAge } from "#core/format/index.js";

import { Notice, Time } from "../../parts/index.js";
import { entryPath } from "./entries.js";
import { EntryChips, summary } from "./EntryChips.jsx";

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
      {entry.siblings.length > 0 && (
        <Notice>
          {entry.siblings.map((other) => (
            <p key={other.id} className="row">
              {t("samePhone")}
              <Link href={entryPath(other)}>
                <span className="reference">{other.reference}</span> ·{" "}
                {summary(other, t)}
              </Link>
              <EntryChips entry={other} />
            </p>
          ))}
        </Notice>
      )}
    </>
  );
}
