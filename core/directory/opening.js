import { isPublicHoliday } from "../time/holidays.js";
import {
  MINUTES_A_DAY,
  closureMinutes,
  dateOfDay,
  isAlwaysOpen,
  periodMinutes,
  weekdayOfDay,
} from "./schedule.js";
import { isTimeZone, toInstant, toWall } from "../time/wallClock.js";

// How far ahead to look for the next opening, and for the end of the present one.
const DAYS_TO_OPENING = 800;
const DAYS_TO_CLOSING = 7;

const without = (spans, [from, to]) =>
  spans
    .flatMap(([start, end]) => [
      [start, Math.min(end, from)],
      [Math.max(start, to), end],
    ])
    .filter(([start, end]) => start < end);

/**
 * What a schedule gives on one day (counted from 1970): its open `spans` in wall minutes, and the
 * `reason`, "holiday" or "closure", when they are not the usual ones. A night belongs to the day
 * on which it starts.
 */
export function openingsOn(schedule, day) {
  const midnight = day * MINUTES_A_DAY;
  const usual = schedule.week[weekdayOfDay(day)].map((period) =>
    periodMinutes(period).map((minutes) => midnight + minutes),
  );
  if (usual.length === 0) return { spans: [], reason: null };
  if (schedule.holidays && isPublicHoliday(dateOfDay(day), schedule.holidays)) {
    return { spans: [], reason: "holiday" };
  }
  const spans = schedule.closures
    .map(closureMinutes)
    .reduce(without, usual)
    .sort(([a], [b]) => a - b);
  const minutes = (list) => list.reduce((sum, [a, b]) => sum + b - a, 0);
  return { spans, reason: minutes(spans) < minutes(usual) ? "closure" : null };
}

/**
 * Whether a schedule is `open` at `now` (ms), and `until` when (ms). `until` is null when it stays
 * open all week or has no opening in sight. Null when there is no schedule, or no way to tell.
 */
export function openingState(schedule, now, insurerZone) {
  const timeZone = schedule?.timeZone ?? insurerZone;
  if (!schedule || !isTimeZone(timeZone)) return null;
  if (isAlwaysOpen(schedule)) return { open: true, until: null };
  const today = Math.floor(toWall(now, timeZone) / MINUTES_A_DAY);
  let closes = null;

  for (let day = today - 1; day <= today + DAYS_TO_OPENING; day += 1) {
    if (closes !== null) {
      if (closes < toInstant(day * MINUTES_A_DAY, timeZone)) {
        return { open: true, until: closes };
      }
      if (day > today + DAYS_TO_CLOSING) return { open: true, until: null };
    }
    for (const span of openingsOn(schedule, day).spans) {
      const [start, end] = span.map((wall) => toInstant(wall, timeZone));
      if (end <= now || end === start) continue;
      if (closes === null && start > now) return { open: false, until: start };
      if (closes !== null && start > closes) {
        return { open: true, until: closes };
      }
      closes = Math.max(closes ?? end, end);
    }
  }
  return { open: false, until: null };
}

/** Whom to try while a contact is closed: its alternative or, if that is closed too, the next along. */
export function findAlternative(contact, contacts, now, timeZone) {
  const tried = new Set();
  let candidate = contact;
  while (candidate && !tried.has(candidate.id)) {
    const state = openingState(candidate.schedule, now, timeZone);
    if (state?.open !== false) return candidate === contact ? null : candidate;
    tried.add(candidate.id);
    const { alternativeId } = candidate;
    candidate =
      alternativeId && contacts.find(({ id }) => id === alternativeId);
  }
  return null;
}
