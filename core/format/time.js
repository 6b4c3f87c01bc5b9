import { pad } from "./number.js";

const DAYS = { en: "d", fr: "j" };

/** `14:05` in the device's time zone; `14:05:09` with seconds. */
export function formatClock(time, { seconds = false } = {}) {
  const date = new Date(time);
  const parts = [date.getHours(), date.getMinutes()];
  if (seconds) parts.push(date.getSeconds());
  return parts.map((part) => pad(part, 2)).join(":");
}

/** `13:05 UTC` */
export const formatUtc = (time) =>
  `${new Date(time).toISOString().slice(11, 16)} UTC`;

/** `6 Jan 2027` in the device's time zone. */
export const formatDate = (time, { language = "en" } = {}) =>
  new Date(time).toLocaleDateString(language === "fr" ? "fr-FR" : "en-GB", {
    day: "numeric",
    month: "short",
    year: "numeric",
  });

/** `6 Jan 2027, 14:05` in the device's time zone. */
export const formatDateTime = (time, options) =>
  `${formatDate(time, options)}, ${formatClock(time)}`;

/** A stopwatch: `04:07`, and `1:04:07` after an hour. */
export function formatElapsed(ms) {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const hours = Math.floor(seconds / 3600);
  const rest = `${pad(Math.floor(seconds / 60) % 60, 2)}:${pad(seconds % 60, 2)}`;
  return hours ? `${hours}:${rest}` : rest;
}

/** A length of time that cannot be taken for a time of day: `45 s`, `20 min 14 s`, `5 h 02 min`. */
export function formatDuration(ms) {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const minutes = Math.floor(seconds / 60);
  if (minutes === 0) return `${seconds} s`;
  if (minutes < 60) return `${minutes} min ${pad(seconds % 60, 2)} s`;
  return `${Math.floor(minutes / 60)} h ${pad(minutes % 60, 2)} min`;
}

/** How old something is, in its largest unit: `12 s`, `4 min`, `3 h`, `2 d`. */
export function formatAge(ms, { language = "en" } = {}) {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  if (seconds < 120) return `${seconds} s`;
  if (seconds < 2 * 3600) return `${Math.floor(seconds / 60)} min`;
  if (seconds < 48 * 3600) return `${Math.floor(seconds / 3600)} h`;
  return `${Math.floor(seconds / 86400)} ${DAYS[language]}`;
}
