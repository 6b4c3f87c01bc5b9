import { mdiMessageTextOutline, mdiPhonePlus } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLocation } from "wouter";

import { Button, loadedApart, SearchField } from "../../parts/index.js";
import { CaseView } from "./case/CaseView.jsx";
import { SourceDialog } from "./dialogs/SourceDialog.jsx";
import { FloodNotice, UndoNotice } from "./list/FloodNotices.jsx";
import { Queue } from "./list/Queue.jsx";
import { Overview } from "./Overview.jsx";
import { casePath } from "./paths.js";
import { KEYS } from "./shortcuts.js";

const NewCaseDialog = loadedApart(
  import("./dialogs/FactsDialog.jsx"),
  "NewCaseDialog",
);
const PasteDialog = loadedApart(
  import("./dialogs/PasteDialog.jsx"),
  "PasteDialog",
);

/** The queue, and beside it the case `id` or a map of them all. */
export function QueuePage({ id }) {
  const { t } = useTranslation("queue");
  const [, navigate] = useLocation();
  const [search, setSearch] = useState("");
  const [dialog, setDialog] = useState(null);
  const [reviewedSource, setReviewedSource] = useState(null);
  const [closedIds, setClosedIds] = useState(null);
  const [mergedId, setMergedId] = useState(null);
  const closeDialog = () => setDialog(null);

  function showFiled(row) {
    closeDialog();
    setMergedId(row.merged ? row.id : null);
    navigate(casePath(row));
  }

  return (
    <div className="queue" data-open={Boolean(id)}>
      <section className="queue-side" aria-label={t("queue")}>
        <h1 className="spoken-only">{t("title")}</h1>
        <div className="queue-tools">
          <SearchField
            label={t("search")}
            onSearch={setSearch}
            aria-keyshortcuts={KEYS.search}
          />
          <Button
            icon={mdiPhonePlus}
            aria-keyshortcuts={KEYS.call}
            onClick={() => setDialog("call")}
          >
            {t("facts.newAction")}
          </Button>
          <Button
            icon={mdiMessageTextOutline}
            label={t("paste.title")}
            onClick={() => setDialog("paste")}
          >
            SMS
          </Button>
        </div>
        <Queue search={search} openId={id} />
        <FloodNotice onReview={setReviewedSource} />
        {closedIds && (
          <UndoNotice ids={closedIds} onDone={() => setClosedIds(null)} />
        )}
      </section>

      <div className="queue-main">
        {id ? (
          <CaseView
            key={id}
            id={id}
            justMerged={id === mergedId}
            onReviewSource={setReviewedSource}
          />
        ) : (
          <Overview />
        )}
      </div>

      {dialog === "call" && (
        <NewCaseDialog onFiled={showFiled} onClose={closeDialog} />
      )}
      {dialog === "paste" && (
        <PasteDialog onFiled={showFiled} onClose={closeDialog} />
      )}
      {reviewedSource && (
        <SourceDialog
          source={reviewedSource}
          onClosedCases={setClosedIds}
          onClose={() => setReviewedSource(null)}
        />
      )}
    </div>
  );
}
