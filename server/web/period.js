// A period of whole days in the insurer's time zone, as `?from=2027-08-01&to=2027-08-31`.

import { toInstant, toWall } from "#core/time/wallClock.js";
import { httpError } from "./errors.js";

const DAY_MS = 86_400_000;
const DAY_MINUTES = 1440;

const date = (description) => ({
  type: "string",
  format: "date",
  pattern: "^2",
  description,
});

/** Properties for the querystring schema of a route that takes a period. */
export const periodQuery = {
  from: date("The first day, in the insurer's time zone"),
  to: date("The last day, which is included"),
};

/** The day that comes `count` days after `day`. */
export const addDays = (day, count) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

/** The instant at which a day begins in a zone, as ISO text. */
export const startOfDay = (day, timeZone) =>
  new Date(
    toInstant((Date.parse(day) / DAY_MS) * DAY_MINUTES, timeZone),
  ).toISOString();

/** What a zone's clocks show at an instant: `2027-08-07 14:05`. */
export const localTime = (time, timeZone) =>
  new Date(toWall(new Date(time).getTime(), timeZone) * 60_000)
    .toISOString()
    .slice(0, 16)
    .replace("T", " ");

/** The period as `{ start, end }`, for `start <= time < end`. A missing day leaves that side open. */
export function readPeriod({ from, to }, timeZone) {
  if (from > to)
    throw httpError(400, "to must not be before from", {
      code: "invalid",
      field: "to",
    });
  return {
    start: from ? startOfDay(from, timeZone) : "0000",
    end: to ? startOfDay(addDays(to, 1), timeZone) : "9999",
  };
}
