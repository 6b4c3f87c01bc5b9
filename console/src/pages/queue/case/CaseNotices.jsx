import { useTranslation } from "react-i18next";

import { formatAge } from "#core/format/index.js";

import { Notice, Time, useAuditWords } from "../../../parts/index.js";
import { CaseEventDetail } from "./CaseEventDetail.jsx";
import { PhoneLink } from "./PhoneLink.jsx";

const MOST_CHANGES_SHOWN = 3;
// These have a notice of their own, or need none.
const SAID_ELSEWHERE = [
  "new",
  "cancelled",
  "overdue",
  "silent",
  "tow",
  "worse",
  "ashore",
  "dragging",
];

function ClosedNotice({ detail: { closedAt, closedBy, outcome } }) {
  const { t } = useTranslation("queue");
  const { actorName } = useAuditWords();
  return (
    <Notice>
      <strong>
        {closedBy
          ? t("warnings.closedBy", { name: actorName({ actor: closedBy }) })
          : t("stages.closed")}
      </strong>{" "}
      · <Time value={closedAt} /> · {t(`outcomes.${outcome ?? "unknown"}`)}
    </Notice>
  );
}

/** What an operator must know before acting on a case. */
export function CaseNotices({ detail }) {
  const { t, i18n } = useTranslation("queue");
  if (detail.closedAt) return <ClosedNotice detail={detail} />;

  const delay = formatAge(detail.delayS * 1000, { language: i18n.language });
  const news = detail.alerts.filter((name) => !SAID_ELSEWHERE.includes(name));
  const newFacts = detail.history.filter(
    ({ action, actor, at }) =>
      action === "assistance.changed" &&
      actor === "boater" &&
      at >= detail.alertedAt,
  );
  const centre =
    detail.centres.find(({ inCharge }) => inCharge) ?? detail.centres[0];
  const warnings = [
    detail.cancelledAt && "cancelled",
    detail.towDoubtedAt && "tow",
    detail.overdue && "overdue",
    detail.silent && "silent",
    !detail.following && !detail.cancelledAt && "stopped",
    detail.late && "late",
  ].filter(Boolean);
  return (
    <>
      {detail.dangers.length > 0 && (
        <Notice
          tone="emergency"
          action={
            centre?.phone && (
              <PhoneLink number={centre.phone} prefix={centre.name} />
            )
          }
        >
          <strong>
            {detail.dangers.map((name) => t(`dangers.${name}`)).join(" · ")}.
          </strong>{" "}
          {t(detail.passedToRescueAt ? "warnings.passed" : "warnings.danger")}
        </Notice>
      )}
      {news.length > 0 && (
        <Notice tone="attention">
          <strong>
            {news.map((name) => t(`alerts.${name}.text`)).join(" ")}
          </strong>
          {newFacts.slice(-MOST_CHANGES_SHOWN).map((entry) => (
            <CaseEventDetail key={entry.id} entry={entry} />
          ))}
        </Notice>
      )}
      {warnings.map((name) => (
        <Notice key={name} tone="warning">
          <strong>{t(`warnings.${name}`, { delay })}</strong>{" "}
          {t(`warnings.${name}Advice`)}
        </Notice>
      ))}
    </>
  );
}
