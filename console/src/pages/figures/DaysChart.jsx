import { useTranslation } from "react-i18next";

import { formatDate } from "#core/format/index.js";

import { Panel } from "../../parts/index.js";

// Over a longer period a bar stands for a week, so that it stays wide enough to see.
const MOST_DAILY_BARS = 92;
const MOST_NUMBERED_BARS = 31;

function barsOf(days, daysToBar) {
  return Array.from({ length: Math.ceil(days.length / daysToBar) }, (_, n) => {
    const part = days.slice(n * daysToBar, (n + 1) * daysToBar);
    const count = part.reduce((sum, day) => sum + day.count, 0);
    return { date: part[0].date, count };
  });
}

/** How many cases began on each day, as bars. */
export function DaysChart({ days }) {
  const { t, i18n } = useTranslation("figures");
  const isWeekly = days.length > MOST_DAILY_BARS;
  const bars = barsOf(days, isWeekly ? 7 : 1);
  const peak = bars.reduce((a, b) => (b.count > a.count ? b : a));
  const dayOf = ({ date }) =>
    formatDate(`${date}T12:00`, { language: i18n.language });
  const wordsOf = (bar) =>
    t(isWeekly ? "inWeek" : "onDay", { count: bar.count, date: dayOf(bar) });
  const busiest = t("busiest", { words: wordsOf(peak) });

  return (
    <Panel title={t(isWeekly ? "perWeek" : "perDay")}>
      <div className="bars" role="img" aria-label={busiest}>
        {bars.map((bar) => (
          <div
            key={bar.date}
            style={{ height: `${(100 * bar.count) / peak.count}%` }}
            // Worded when pointed at, as a hundred dates would slow the page's opening.
            onPointerEnter={({ currentTarget }) =>
              (currentTarget.title = wordsOf(bar))
            }
          >
            {bar.count > 0 &&
              (bars.length <= MOST_NUMBERED_BARS || bar === peak) && (
                <span>{bar.count}</span>
              )}
          </div>
        ))}
      </div>
      <p className="heading muted">
        <span>{dayOf(days[0])}</span>
        <span>{busiest}</span>
        <span>{dayOf(days.at(-1))}</span>
      </p>
    </Panel>
  );
}
