import { mdiArrowLeft } from "@mdi/js";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";

import { useResource } from "../../api/index.js";
import { Icon, Loaded, Notice, Time } from "../../parts/index.js";
import { BoatPanel } from "./BoatPanel.jsx";
import { boatName, ENTRIES } from "./entries.js";
import { EntryActions } from "./EntryActions.jsx";
import { EntryChips, summary } from "./EntryChips.jsx";
import { EntryNotices } from "./EntryNotices.jsx";
import { HistoryPanel } from "./HistoryPanel.jsx";
import { PositionPanel } from "./PositionPanel.jsx";
import { RescuePanel } from "./RescuePanel.jsx";
import { SiblingsPanel } from "./SiblingsPanel.jsx";

function backToList({ key, target }) {
  if (key !== "Escape" || target.closest("dialog")) return;
  const row = document.querySelector(".entry-row[aria-current]");
  (row ?? document.querySelector(".entry-row"))?.focus();
}

function Entry({ entry, justMerged }) {
  const { t } = useTranslation("queue");
  const heading = useRef(null);
  useEffect(() => heading.current.focus(), []);
  const smsNote = entry.sms?.note !== entry.note && entry.sms?.note;

  return (
    <>
      <div className="entry-heading">
        <div>
          <h1 ref={heading} tabIndex={-1}>
            {boatName(entry) ?? t("unnamed")}{" "}
            <span className="reference" data-testid="entry-reference">
              {entry.reference}
            </span>
          </h1>
          <p className="row">
            <strong>{summary(entry, t)}</strong>
            <span className="muted">
              {t(entry.kind === "call" ? "called" : "written")}{" "}
              <Time value={entry.createdAt} />
            </span>
            <EntryChips entry={entry} />
          </p>
        </div>
        <EntryActions
          entry={entry}
          onAcknowledged={() => heading.current?.focus()}
        />
      </div>
      {justMerged && (
        <Notice tone={entry.closedAt ? "warning" : "success"}>
          {t(entry.closedAt ? "paste.mergedClosed" : "paste.merged")}
        </Notice>
      )}
      <EntryNotices entry={entry} />
      {(entry.note || smsNote) && (
        <blockquote className="entry-note typed" data-testid="entry-note">
          {entry.note}
          {smsNote && (
            <p className="muted">{t("smsSaid", { note: smsNote })}</p>
          )}
        </blockquote>
      )}
      <div className="entry-columns">
        <div className="stack">
          <PositionPanel entry={entry} />
          <RescuePanel centres={entry.centres} />
        </div>
        <div className="stack">
          <BoatPanel entry={entry} />
          <SiblingsPanel siblings={entry.siblings} />
          <HistoryPanel entry={entry} />
        </div>
      </div>
    </>
  );
}

/** Everything known about one request or call. */
export function EntryDetail({ id, justMerged }) {
  const { t } = useTranslation("queue");
  const query = useResource(`${ENTRIES}/${encodeURIComponent(id)}`);
  return (
    <article className="entry stack" onKeyDown={backToList} data-testid="entry">
      <Link href="/queue" className="entry-back">
        <Icon path={mdiArrowLeft} />
        {t("back")}
      </Link>
      <Loaded query={query}>
        {(entry) => <Entry entry={entry} justMerged={justMerged} />}
      </Loaded>
    </article>
  );
}
