import { mdiArrowLeft } from "@mdi/js";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";

import { useMyEmail } from "../../../api/index.js";
import { Chip, Icon, Loaded, Notice, Time } from "../../../parts/index.js";
import { Wait } from "../Age.jsx";
import { nameOf, shortName, summaryOf } from "../words.js";
import { BoatPanel } from "./BoatPanel.jsx";
import { CallerStrip } from "./CallerStrip.jsx";
import { CaseActions } from "./CaseActions.jsx";
import { CaseNotices } from "./CaseNotices.jsx";
import { CoverChip, CoverPanel } from "./CoverPanel.jsx";
import { HelpPanel } from "./HelpPanel.jsx";
import { HistoryPanel } from "./HistoryPanel.jsx";
import { MessagesPanel } from "./MessagesPanel.jsx";
import { NotesPanel } from "./NotesPanel.jsx";
import { PositionPanel } from "./PositionPanel.jsx";
import { RelatedPanel } from "./RelatedPanel.jsx";
import { RescuePanel } from "./RescuePanel.jsx";
import { useCase } from "./useCase.js";

function backToList({ key, target }) {
  if (key !== "Escape" || target.closest("dialog")) return;
  document.querySelector('.case-row[tabindex="0"]')?.focus();
}

function Standing({ detail }) {
  const { t } = useTranslation("queue");
  const me = useMyEmail();
  const { stage, owner, closedAt } = detail;
  let who = t("owner.nobody");
  if (owner === me) who = t("owner.me");
  else if (owner) who = t("owner.other", { name: shortName(owner) });
  return (
    <span className="chips">
      <Chip tone="info" data-testid="entry-stage">
        {t(`stages.${stage}`)}
      </Chip>
      {!closedAt && (
        <Chip tone={owner === me ? "success" : "neutral"} title={owner}>
          {who}
        </Chip>
      )}
    </span>
  );
}

function Case({ detail, justMerged, onReviewSource }) {
  const { t } = useTranslation("queue");
  const heading = useRef(null);
  const focusHeading = () => heading.current?.focus();
  useEffect(focusHeading, []);

  return (
    <>
      <header className="case-heading">
        <div className="heading">
          <h2 ref={heading} tabIndex={-1}>
            {nameOf(detail, t)}{" "}
            <span className="reference" data-testid="entry-reference">
              {detail.reference}
            </span>
          </h2>
          <Standing detail={detail} />
        </div>
        <p className="row">
          <strong>{summaryOf(detail, t)}</strong>
          {detail.writtenAt && (
            <span className="muted">
              {t(detail.kind === "call" ? "called" : "written")}{" "}
              <Time value={detail.writtenAt} />
            </span>
          )}
          {!detail.closedAt && (
            <span className="muted">
              {t("waiting")} <Wait since={detail.waitingSince} />
            </span>
          )}
          <CoverChip cover={detail.cover} />
        </p>
        <CaseActions detail={detail} onDone={focusHeading} />
      </header>
      <div className="case-body stack">
        {justMerged && (
          <Notice tone={detail.closedAt ? "warning" : "success"}>
            {t(detail.closedAt ? "paste.mergedClosed" : "paste.merged")}
          </Notice>
        )}
        <CaseNotices detail={detail} />
        <CallerStrip detail={detail} />
        <div className="case-columns">
          <div className="stack">
            <PositionPanel detail={detail} />
            <BoatPanel detail={detail} />
            <CoverPanel detail={detail} />
            <RescuePanel centres={detail.centres} />
          </div>
          <div className="stack">
            <HelpPanel detail={detail} />
            <MessagesPanel detail={detail} />
            <NotesPanel detail={detail} />
            <RelatedPanel detail={detail} onReviewSource={onReviewSource} />
            <HistoryPanel detail={detail} />
          </div>
        </div>
      </div>
    </>
  );
}

/** Everything known about one case, and all that can be done about it. */
export function CaseView({ id, ...rest }) {
  const { t } = useTranslation("queue");
  const query = useCase(id);
  return (
    <article className="case" onKeyDown={backToList} data-testid="entry">
      <Link href="/queue" className="case-back" title={t("back")}>
        <Icon path={mdiArrowLeft} />
        <span className="spoken-only">{t("back")}</span>
      </Link>
      <Loaded query={query}>
        {(detail) => <Case detail={detail} {...rest} />}
      </Loaded>
    </article>
  );
}
