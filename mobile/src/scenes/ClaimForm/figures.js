import { oldestEvent } from "#core/claims/rules.js";

const DATE = {
  ranges: (now) => ({
    day: { min: 1, max: 31 },
    month: { min: 1, max: 12 },
    year: {
      min: new Date(oldestEvent(now)).getFullYear(),
      max: new Date(now).getFullYear(),
    },
  }),
  read: (time) => ({
    day: time.getDate(),
    month: time.getMonth() + 1,
    year: time.getFullYear(),
  }),
  write(time, { day, month, year }) {
    const changed = new Date(new Date(time).setFullYear(year, month - 1, day));
    // 31 February would run on into March.
    return changed.getDate() === day ? changed : null;
  },
};

const TIME = {
  ranges: () => ({ hours: { min: 0, max: 23 }, minutes: { min: 0, max: 59 } }),
  read: (time) => ({ hours: time.getHours(), minutes: time.getMinutes() }),
  write: (time, { hours, minutes }) =>
    new Date(new Date(time).setHours(hours, minutes, 0, 0)),
};

/** A moment's `date` and `time` as whole numbers: their `ranges`, and how to `read` and `write` them. */
export const FIGURES = { date: DATE, time: TIME };
