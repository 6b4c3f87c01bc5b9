import { useTranslation } from "react-i18next";

import { Time } from "./Time.jsx";

/** How to word an audit entry. Its actor is an operator's address, or a word such as "boater". */
export function useAuditWords() {
  const { t } = useTranslation();
  const actors = t("actors", { returnObjects: true });
  return {
    actionName: ({ action }) =>
      t(`audited:${action}`, { defaultValue: action }),
    actorName: ({ actor }) => actors[actor] ?? actor,
  };
}

/** Audit entries as a timeline. `describe(entry)` may add a line under each. */
export function AuditList({ entries, describe }) {
  const { actionName, actorName } = useAuditWords();
  return (
    <ol className="timeline">
      {entries.map((entry) => (
        <li key={entry.id}>
          <Time value={entry.at} />
          <div>
            <strong>{actionName(entry)}</strong>{" "}
            <span className="muted">· {actorName(entry)}</span>
            <div className="typed">{describe?.(entry)}</div>
          </div>
        </li>
      ))}
    </ol>
  );
}
