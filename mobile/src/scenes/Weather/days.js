import { formatClock } from "#core/format/index.js";

/** Whether two times fall on one day of the phone's calendar. */
export const isSameDay = (a, b) =>
  new Date(a).toDateString() === new Date(b).toDateString();

const spell = (time, language, options) =>
  new Date(time).toLocaleDateString(
    language === "fr" ? "fr-FR" : "en-GB",
    options,
  );

/** `Wednesday 6 January` */
export function dayTitle(time, language) {
  const title = spell(time, language, {
    weekday: "long",
    day: "numeric",
    month: "long",
  });
  return title[0].toUpperCase() + title.slice(1);
}

/** `14:05` today, and `Thu 14:05` on any other day. */
export const dayAndClock = (time, now, language) =>
  isSameDay(time, now)
    ? formatClock(time)
    : `${spell(time, language, { weekday: "short" })} ${formatClock(time)}`;
