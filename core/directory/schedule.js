/** The keys of a schedule's `week`, Monday first. */
export const WEEKDAYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"];

export const MINUTES_A_DAY = 1440;

/** The period of a day that never closes. */
export const ALL_DAY = "00:00-24:00";

const minutesOf = (time) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** A period such as `09:00-12:30`, in minutes from its day's midnight. `22:00-06:00` ends next day. */
export function periodMinutes(period) {
  const [start, end] = period.split("-").map(minutesOf);
  return [start, end > start ? end : end + MINUTES_A_DAY];
}

/** A closure in wall-clock minutes since 1970. A date with no time counts whole, at either end. */
export function closureMinutes({ from, to }) {
  const read = (moment, otherwise) => {
    const [date, time = otherwise] = moment.split("T");
    return Date.parse(date) / 60_000 + minutesOf(time);
  };
  return [read(from, "00:00"), read(to, "24:00")];
}

/** The date, such as `2027-01-06`, of a day counted from 1970. */
export const dateOfDay = (day) =>
  new Date(day * 86_400_000).toISOString().slice(0, 10);

/** The key in `week` of a day counted from 1970, which began on a Thursday. */
export const weekdayOfDay = (day) => WEEKDAYS[(day + 3) % 7];

/** A week in which `periodsOf(weekday)` gives each day's periods. */
export const weekOf = (periodsOf) =>
  Object.fromEntries(WEEKDAYS.map((day) => [day, periodsOf(day)]));

/** Whether a schedule never closes. */
export const isAlwaysOpen = ({ week, holidays, closures }) =>
  !holidays &&
  closures.length === 0 &&
  WEEKDAYS.every((day) => week[day].includes(ALL_DAY));
