import { useTranslation } from "react-i18next";

import { formatClock, formatDate, formatDateTime } from "#core/format/index.js";

import { serverNow } from "../api/index.js";

const isToday = (time) =>
  new Date(time).toDateString() === new Date(serverNow()).toDateString();

/** `UTC−4`, `UTC+5:30` or `UTC` */
function offsetName(minutes) {
  if (minutes === 0) return "UTC";
  const hours = Math.floor(Math.abs(minutes) / 60);
  const rest = Math.abs(minutes) % 60;
  return `UTC${minutes < 0 ? "−" : "+"}${hours}${rest ? `:${rest}` : ""}`;
}

/** The date and time that a clock `minutes` ahead of UTC showed, with that offset. */
function formatAtOffset(time, minutes, language) {
  const text = new Date(+new Date(time) + minutes * 60_000).toLocaleString(
    language === "fr" ? "fr-FR" : "en-GB",
    { dateStyle: "medium", timeStyle: "short", timeZone: "UTC" },
  );
  return `${text} ${offsetName(minutes)}`;
}

/** `6 Jan` */
const formatDay = (time, options) =>
  formatDate(time, options).replace(/\s\d+$/, "");

/**
 * An instant in the operator's time zone, with its date unless that is today. `zone` adds the date
 * and names the zone. `offsetMinutes` (east of UTC) does so in the zone where it happened.
 * `short` gives an earlier day without its year or time.
 */
export function Time({ value, zone, offsetMinutes, short }) {
  const { language } = useTranslation().i18n;
  const offset =
    offsetMinutes ?? (zone ? -new Date(value).getTimezoneOffset() : null);
  let text = formatClock(value);
  if (offset !== null) text = formatAtOffset(value, offset, language);
  else if (!isToday(value))
    text = (short ? formatDay : formatDateTime)(value, { language });
  return (
    <time dateTime={value} title={value}>
      {text}
    </time>
  );
}
