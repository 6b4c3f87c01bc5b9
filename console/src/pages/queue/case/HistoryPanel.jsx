import { useTranslation } from "react-i18next";

import { AuditList, Panel } from "../../../parts/index.js";
import { CaseEventDetail } from "./CaseEventDetail.jsx";

/** What has happened to a case, oldest first. Notes have a panel of their own. */
export function HistoryPanel({ detail: { history, contacts } }) {
  const { t } = useTranslation("queue");
  const entries = history.filter(({ action }) => action !== "assistance.noted");
  // The contact that opened the case is the only one that the audit trail leaves out.
  const [first] = contacts;
  if (["call", "request"].includes(first?.kind)) {
    const action = first.kind === "call" ? "called" : "requested";
    entries.unshift({
      ...first,
      action: `assistance.${action}`,
      actor: "boater",
    });
  }
  return (
    <Panel title={t("history")}>
      <AuditList
        entries={entries.toSorted((a, b) => a.at.localeCompare(b.at))}
        describe={(entry) => <CaseEventDetail entry={entry} />}
      />
    </Panel>
  );
}
