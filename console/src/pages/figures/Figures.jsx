import { useTranslation } from "react-i18next";

import { Panel } from "../../parts/index.js";
import { DaysChart } from "./DaysChart.jsx";

/** `45 s`, `12 min`, `1 h 05` */
function formatDuration(seconds) {
  if (seconds === null) return "—";
  if (seconds < 90) return `${Math.round(seconds)} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, "0")}`;
}

const Figure = ({ label, value, testId, children }) => (
  <div className="panel">
    <dt>{label}</dt>
    <dd className="figure" data-testid={testId}>
      {value}
    </dd>
    <dd className="muted">{children}</dd>
  </div>
);

function Delay({ name, count, medianS, p90S }) {
  const { t } = useTranslation("figures");
  return (
    <Figure label={t(name)} value={formatDuration(medianS)}>
      {count > 0 && t("spread", { count, most: formatDuration(p90S) })}
    </Figure>
  );
}

/** Counts as a table with bars, the largest first. */
function Breakdown({ title, counts, total, nameOf }) {
  const { t } = useTranslation("figures");
  const rows = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .sort(([, a], [, b]) => b - a);
  return (
    <Panel title={title}>
      <table className="breakdown" aria-label={title}>
        <tbody>
          {rows.map(([key, count]) => (
            <tr key={key}>
              <th scope="row">{nameOf(key)}</th>
              <td className="breakdown-bar">
                <div style={{ width: `${(100 * count) / rows[0][1]}%` }} />
              </td>
              <td>{t("number", { number: count })}</td>
              <td className="muted">{t("share", { share: count / total })}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </Panel>
  );
}

export function Figures({
  total,
  timeZone,
  days,
  byReason,
  byOutcome,
  toAcknowledge,
  toHelp,
}) {
  const { t } = useTranslation("figures");
  const named = (words) => (key) =>
    t([`${words}.${key}`, `queue:${words}.${key}`]);
  return (
    <>
      <dl className="columns headline">
        <Figure
          label={t("cases")}
          value={t("number", { number: total })}
          testId="figures-total"
        >
          {t("zone", { timeZone })}
        </Figure>
        <Delay name="toAcknowledge" {...toAcknowledge} />
        <Delay name="toHelp" {...toHelp} />
      </dl>
      {total === 0 && <p className="empty">{t("none")}</p>}
      {total > 0 && days.length > 1 && <DaysChart days={days} />}
      {total > 0 && (
        <div className="columns">
          <Breakdown
            title={t("byReason")}
            counts={byReason}
            total={total}
            nameOf={named("reasons")}
          />
          <Breakdown
            title={t("byOutcome")}
            counts={byOutcome}
            total={total}
            nameOf={named("outcomes")}
          />
        </div>
      )}
    </>
  );
}
