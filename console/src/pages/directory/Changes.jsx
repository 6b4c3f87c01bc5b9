import { useTranslation } from "react-i18next";

import { positionText } from "#core/directory/positionText.js";

import { useList } from "../../api/index.js";
import {
  AuditList,
  Button,
  MoreButton,
  Notice,
  Panel,
} from "../../parts/index.js";
import { RecordChanges, useValueText } from "./RecordChanges.jsx";

/** Says what someone else changed in the record being edited, and offers to join the two. */
export function Conflict({ editing: { theirs, takeTheirs }, latest, onJoin }) {
  const { t } = useTranslation("directory");
  const textOf = useValueText();
  if (theirs.length === 0) return null;
  function join() {
    takeTheirs();
    onJoin();
  }
  return (
    <Notice
      tone="warning"
      data-testid="conflict"
      action={<Button onClick={join}>{t("conflict.join")}</Button>}
    >
      <strong>{t("conflict.title")}</strong>
      <ul>
        {theirs.map((field) => (
          <li key={field} className="typed">
            {t(`fields.${field}`)} →{" "}
            {field === "position"
              ? positionText(latest)
              : textOf(field, latest[field])}
          </li>
        ))}
      </ul>
      {t("conflict.text")}
    </Notice>
  );
}

/** Who changed what in one record, the latest first. */
export function History({ subject }) {
  const { t } = useTranslation("directory");
  const list = useList("/operator/audit", { subject, limit: 10 });
  return (
    list.items.length > 0 && (
      <Panel title={t("history.title")}>
        <AuditList
          entries={list.items}
          describe={(entry) => <RecordChanges entry={entry} />}
        />
        <MoreButton list={list} />
      </Panel>
    )
  );
}
