const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
// "15h40" is how the French write a time of day, and "1h30" a wait. Nobody promises a tow in over six hours that way.
const LONGEST_WAIT_IN_HOURS = 6;
// A time of day that has only just passed is a slip, not tomorrow's.
const FURTHEST_MS = DAY_MS / 2;

function nextTimeOfDay(hours, minutes, now) {
  if (hours > 23) return null;
  const time = new Date(now);
  time.setHours(hours, minutes, 0, 0);
  if (time < now) time.setDate(time.getDate() + 1);
  return time - now <= FURTHEST_MS ? time : null;
}

/** When help will arrive, from a wait (`45`, `45 min`, `1h30`) or a time of day (`15:40`, `15h40`). Null if it is neither. */
export function readArrival(typed, now) {
  const text = typed.toLowerCase().replace(/\s|min(utes?)?|mn/g, "");
  const after = (minutes) =>
    minutes > 0 && minutes * MINUTE_MS <= DAY_MS
      ? new Date(now + minutes * MINUTE_MS)
      : null;
  if (/^\d+$/.test(text)) return after(Number(text));

  const match = /^(\d{1,2})(h|:)([0-5]\d)?$/.exec(text);
  if (!match) return null;
  const [hours, minutes] = [Number(match[1]), Number(match[3] ?? 0)];
  const isWait = match[2] === "h" && hours <= LONGEST_WAIT_IN_HOURS;
  return isWait
    ? after(hours * 60 + minutes)
    : nextTimeOfDay(hours, minutes, now);
}
