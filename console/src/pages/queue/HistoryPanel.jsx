import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { MAX_OPERATOR_TEXT } from "#core/assistance/schemas.js";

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
  const setDraft = (text) => useDrafts.setState({ [`of ${entry.id}`]: text });
  const draft = useDrafts(
    (drafts) => drafts[`of ${entry.id}`] ?? drafts[`of ${entry.sms?.id}`] ?? "",
  );
  const add = useEntryAction("POST", `${entry.id}/notes`, {
    onSuccess: () => setDraft(""),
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
