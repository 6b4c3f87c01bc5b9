import { useTranslation } from "react-i18next";

import { formatClock, formatDateTime } from "#core/format/index.js";

const isToday = (time) =>
  new Date(time).toDateString() === new Date().toDateString();

/** An instant in the operator's time zone, with its date unless that is today. */
export function Time({ value }) {
  const { language } = useTranslation().i18n;
  return (
    <time dateTime={value} title={value}>
      {isToday(value)
        ? formatClock(value)
        : formatDateTime(value, { language })}
    </time>
  );
}
