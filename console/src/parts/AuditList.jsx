import { useTranslation } from "react-i18next";

import { Time } from "./Time.jsx";

/** Audit entries as a timeline. `describe(entry)` may add a line under each. */
export function AuditList({ entries, describe }) {
  const { t } = useTranslation();
  return (
    <ol className="timeline">
      {entries.map((entry) => (
        <li key={entry.id}>
          <Time value={entry.at} />
          <div>
            <strong>
              {t(`audited:${entry.action}`, { defaultValue: entry.action })}
            </strong>{" "}
            <span className="muted">{entry.actor}</span>
            <div className="typed">{describe?.(entry)}</div>
          </div>
        </li>
      ))}
    </ol>
  );
}
