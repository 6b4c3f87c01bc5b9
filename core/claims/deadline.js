import { isPublicHoliday } from "../time/holidays.js";
import { toWall } from "../time/wallClock.js";

const DAY_MS = 86_400_000;

const dayIn = (timeZone, instant) =>
  Math.floor(toWall(instant, timeZone) / 1440);
const dateOf = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

const isWorkingDay = (day, country) =>
  new Date(day * DAY_MS).getUTCDay() % 6 !== 0 &&
  !isPublicHoliday(dateOf(day), country);

/**
 * The last day to declare, as `{ date: "2027-01-13", workingDays, passed }`, in the
 * insurer's calendar. It counts from the event; the law counts from when the
 * customer learnt of it, which is never earlier.
 */
export function declarationDeadline({ occurredAt, type }, insurer, now) {
  const { claimDeadline, timeZone, country } = insurer;
  const workingDays =
    type === "theft"
      ? claimDeadline.theftWorkingDays
      : claimDeadline.workingDays;

  let day = dayIn(timeZone, Date.parse(occurredAt));
  for (let left = workingDays; left > 0;) {
    if (isWorkingDay(++day, country)) left--;
  }
  return { date: dateOf(day), workingDays, passed: day < dayIn(timeZone, now) };
}
