import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { MAX_OPERATOR_TEXT } from "#core/assistance/schemas.js";

import { useDraftKey } from "../../api/index.js";
import {
  AuditList,
  Button,
  ErrorNotice,
  Field,
  Panel,
} from "../../parts/index.js";
import { useEntryAction } from "./entries.js";

// A half-written note waits while the operator looks at another boat.
const useDrafts = create(() => ({}));

export function HistoryPanel({ entry }) {
  const { t } = useTranslation("queue");
  const key = useDraftKey(entry.id);
  const keyAsSms = useDraftKey(entry.sms?.id);
  const draftIn = (drafts) => drafts[key] ?? drafts[keyAsSms] ?? "";
  const draft = useDrafts(draftIn);
  const setDraft = (text) => useDrafts.setState({ [key]: text });
  const add = useEntryAction("POST", `${entry.id}/notes`, {
    // What was typed while the note was on its way stays.
    onSuccess: (_entry, { note }) =>
      setDraft(draftIn(useDrafts.getState()).replace(note, "").trimStart()),
  });

  function submit(event) {
    event.preventDefault();
    if (draft.trim() && !add.isPending) add.mutate({ note: draft.trim() });
  }

  const arrival = {
    id: "arrival",
    at: entry.receivedAt,
    action: "assistance.received",
  };
  const history =
    entry.channel === "sms" ? entry.history : [arrival, ...entry.history];

  return (
    <Panel title={t("history.title")}>
      <AuditList
        entries={history.toSorted((a, b) => a.at.localeCompare(b.at))}
        describe={({ detail }) => detail?.note}
      />
      <form className="stack" onSubmit={submit}>
        <Field
          as="textarea"
          rows={2}
          label={t("history.note")}
          maxLength={MAX_OPERATOR_TEXT}
          required
          value={draft}
          onChange={(event) => setDraft(event.target.value)}
          onKeyDown={(event) =>
            event.key === "Enter" &&
            (event.ctrlKey || event.metaKey) &&
            submit(event)
          }
        />
        <ErrorNotice error={add.error} ns="queue" />
        <div className="heading">
          <span className="muted">{t("history.hint")}</span>
          <Button type="submit" busy={add.isPending}>
            {t("history.add")}
          </Button>
        </div>
      </form>
    </Panel>
  );
}
