// Days are written `2027-08-07`, and are the insurer's.
const DAY_MS = 86_400_000;

/** The longest period that the server counts. */
export const MOST_DAYS = 731;

const daysBefore = (day, count) =>
  new Date(Date.parse(day) - count * DAY_MS).toISOString().slice(0, 10);

/** The first day of each ready-made period that ends `today`. */
export const PERIODS = {
  today: (today) => today,
  week: (today) => daysBefore(today, 6),
  month: (today) => daysBefore(today, 29),
  year: (today) => `${today.slice(0, 4)}-01-01`,
};

/** Why a period cannot be counted: "incomplete", "backwards" or "long". Null if it can. */
export function periodProblem({ from, to }) {
  const days = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
  if (Number.isNaN(days)) return "incomplete";
  if (days < 1) return "backwards";
  return days > MOST_DAYS ? "long" : null;
}
