import { mdiCheck } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MAX_OPERATOR_TEXT } from "#core/assistance/schemas.js";

import { Button, Dialog, ErrorNotice, Field } from "../../parts/index.js";
import { isUnseen, useEntryAction } from "./entries.js";

/** Both steps are told to the boater and cannot be undone, so each is confirmed. */
function StatusDialog({ entry, status, onClose }) {
  const { t } = useTranslation("queue");
  const [note, setNote] = useState("");
  const change = useEntryAction("PATCH", entry.id, { onSuccess: onClose });
  function submit(event) {
    event.preventDefault();
    change.mutate({ status, note: note.trim() || undefined });
  }
  return (
    <Dialog
      title={t(`${status}.title`, { reference: entry.reference })}
      onClose={onClose}
      dirty={note.trim() !== ""}
    >
      <form className="stack" onSubmit={submit}>
        <p>{t(`${status}.text`)}</p>
        <Field
          as="textarea"
          rows={3}
          label={t(`${status}.note`)}
          maxLength={MAX_OPERATOR_TEXT}
          value={note}
          onChange={(event) => setNote(event.target.value)}
        />
        <ErrorNotice error={change.error} ns="queue" />
        <div className="row end">
          <Button type="submit" variant="primary" busy={change.isPending}>
            {t(`${status}.confirm`)}
          </Button>
        </div>
      </form>
    </Dialog>
  );
}

export function EntryActions({ entry, onAcknowledged }) {
  const { t } = useTranslation("queue");
  const [confirming, setConfirming] = useState(null);
  const acknowledge = useEntryAction("PATCH", entry.id, {
    onSuccess: onAcknowledged,
  });
  return (
    <>
      {!entry.closedAt && (
        <div className="row">
          {isUnseen(entry) && (
            <Button
              variant="primary"
              icon={mdiCheck}
              busy={acknowledge.isPending}
              onClick={() => acknowledge.mutate({ status: "acknowledged" })}
              data-testid="entry-acknowledge"
            >
              {t("acknowledge")}
            </Button>
          )}
          {!entry.passedToRescueAt && (
            <Button onClick={() => setConfirming("passed_to_rescue")}>
              {t("passed_to_rescue.action")}
            </Button>
          )}
          <Button onClick={() => setConfirming("closed")}>
            {t("closed.action")}
          </Button>
        </div>
      )}
      <ErrorNotice error={acknowledge.error} ns="queue" />
      {confirming && (
        <StatusDialog
          entry={entry}
          status={confirming}
          onClose={() => setConfirming(null)}
        />
      )}
    </>
  );
}
