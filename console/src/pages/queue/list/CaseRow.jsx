import { mdiAlert, mdiClockAlertOutline } from "@mdi/js";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";

import { trustWords } from "#core/position/trustWords.js";

import { useMyEmail } from "../../../api/index.js";
import { Icon, Time } from "../../../parts/index.js";
import { trustAt, useNow, Wait } from "../Age.jsx";
import { toneOf } from "../cases.js";
import { casePath } from "../paths.js";
import { useWhereabouts } from "../place.js";
import { nameOf, reasonOf, shortName } from "../words.js";

function Whereabouts({ row }) {
  const { language } = useTranslation().i18n;
  const where = useWhereabouts(row);
  const doubt = useNow((now) => {
    const trust = trustAt(row.position, now);
    const isDoubted = trust.known && !trust.sure && !row.closedAt;
    return isDoubted && trustWords(trust, { language }).title;
  });
  return (
    <span
      className="case-place"
      data-doubted={Boolean(doubt)}
      title={doubt ? `${doubt}: ${where}` : where}
    >
      {doubt && (
        <>
          <Icon path={mdiClockAlertOutline} />
          <span className="spoken-only">{doubt}</span>
        </>
      )}
      {where}
    </span>
  );
}

/** What is unseen, else what is late, else how far the case has come. */
function stateOf(row, t) {
  if (row.closedAt) return t(`outcomes.${row.outcome ?? "unknown"}`);
  // A danger is named beside the boat already.
  const news = row.alerts.findLast((alert) => !row.dangers.includes(alert));
  if (row.alerts.length > 0) return t(`alerts.${news ?? "new"}.short`);
  if (row.overdue) return t("alerts.overdue.short");
  if (row.silent) return t("alerts.silent.short");
  if (row.stage === "under_tow" && row.towDoubtedAt)
    return t("alerts.tow.short");
  return t(`stages.${row.stage}`);
}

function Summary({ row }) {
  const { t } = useTranslation("queue");
  const me = useMyEmail();
  const [danger] = row.closedAt ? [] : row.dangers;
  const owner =
    row.owner && (row.owner === me ? t("you") : shortName(row.owner));
  return (
    <>
      <strong className="case-name">{nameOf(row, t)}</strong>
      <span className="reference">{row.reference}</span>
      <span className="case-need">
        {danger && <Icon path={mdiAlert} />}
        {danger ? t(`dangers.${danger}`) : reasonOf(row, t)}
      </span>
      <span className="case-wait">
        {row.closedAt ? (
          <Time value={row.closedAt} short />
        ) : (
          <Wait since={row.waitingSince} />
        )}
      </span>
      <span className="case-standing">
        <Whereabouts row={row} />
        <span
          className="case-state"
          data-unseen={!row.closedAt && row.alerts.length > 0}
          data-late={!row.closedAt && (row.overdue || row.silent)}
        >
          {stateOf(row, t)}
        </span>
        <span className="case-owner" data-mine={row.owner === me}>
          {owner ?? "—"}
        </span>
      </span>
    </>
  );
}

/** One case in two lines: boat, need and wait, then place, stage and owner. */
export const CaseRow = memo(function CaseRow({
  row,
  isOpen,
  isTabStop,
  hasLeft,
}) {
  return (
    <li inert={hasLeft}>
      <Link
        href={casePath(row)}
        className="case-row"
        tabIndex={isTabStop ? 0 : -1}
        aria-current={isOpen || undefined}
        data-case={toneOf(row)}
        data-testid="queue-entry"
      >
        <Summary row={row} />
      </Link>
    </li>
  );
});
