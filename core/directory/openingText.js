import { openingState, openingsOn } from "./opening.js";
import {
  ALL_DAY,
  MINUTES_A_DAY,
  WEEKDAYS,
  dateOfDay,
  weekdayOfDay,
} from "./schedule.js";
import { isTimeZone, toWall } from "../time/wallClock.js";

// In core, so that the console's preview says exactly what phones say.
const WORDS = {
  en: {
    days: "Monday Tuesday Wednesday Thursday Friday Saturday Sunday",
    months:
      "January February March April May June July August September October November December",
    first: "1",
    open: (when) => `Open until ${when}`,
    closed: (when) => `Closed, opens ${when}`,
    alwaysOpen: "Open 24 hours",
    shut: "Closed",
    at: (time, open) => (open ? time : `at ${time}`),
    on: (day, time) => `${day} ${time}`,
    date: (day, month) => `${day} ${month}`,
    zone: (city) => `${city} time`,
    own: (when) => `${when} your time`,
    allDay: "24 hours",
    holiday: "public holiday",
    closure: "special closure",
    everyDay: "Every day",
    range: (from, to) => `${from} to ${to}`,
    and: " and ",
    next: "; ",
    exceptHolidays: "except public holidays",
  },
  fr: {
    days: "lundi mardi mercredi jeudi vendredi samedi dimanche",
    months:
      "janvier février mars avril mai juin juillet août septembre octobre novembre décembre",
    first: "1er",
    open: (when) =>
      `Ouvert ${/^le /.test(when) ? `jusqu’au ${when.slice(3)}` : `jusqu’à ${when}`}`,
    closed: (when) => `Fermé, ouvre ${when}`,
    alwaysOpen: "Ouvert 24 h/24",
    shut: "Fermé",
    at: (time, open) => (open ? time : `à ${time}`),
    on: (day, time) => `${day} à ${time}`,
    date: (day, month) => `le ${day} ${month}`,
    zone: (city) => `heure ${/^[AEIOU]/.test(city) ? "d’" : "de "}${city}`,
    own: (when) => `${when} à votre heure`,
    allDay: "24 h/24",
    holiday: "jour férié",
    closure: "fermeture exceptionnelle",
    everyDay: "Tous les jours",
    range: (from, to) => `du ${from} au ${to}`,
    and: " et ",
    next: " ; ",
    exceptHolidays: "sauf jours fériés",
  },
};

const capital = (text) => text[0].toUpperCase() + text.slice(1);
const dayOf = (wall) => Math.floor(wall / MINUTES_A_DAY);
const timeOf = (wall) => new Date(wall * 60_000).toISOString().slice(11, 16);
const dayName = (weekday, words) =>
  words.days.split(" ")[WEEKDAYS.indexOf(weekday)];

/** A day of the week ("mon"), as a heading. */
export const weekdayName = (weekday, language) =>
  capital(dayName(weekday, WORDS[language]));

const nameOfMonth = (month, words) => words.months.split(" ")[month - 1];

/** A month, from 1 to 12, as it is written in a date. */
export const monthName = (month, language) =>
  nameOfMonth(month, WORDS[language]);

function momentText(wall, today, words) {
  const day = dayOf(wall);
  if (day - today < 7) {
    return words.on(dayName(weekdayOfDay(day), words), timeOf(wall));
  }
  const [year, month, date] = dateOfDay(day).split("-").map(Number);
  const name = nameOfMonth(month, words);
  const text = words.date(date === 1 ? words.first : date, name);
  return words.on(day - today > 300 ? `${text} ${year}` : text, timeOf(wall));
}

/** The clock by which a schedule runs: the insurer's, unless the schedule names its own zone. */
export const clockOf = (schedule, clock) =>
  schedule?.timeZone ? { ...clock, timeZone: schedule.timeZone } : clock;

/** "Paris time", or null when the device's clock shows the same time at that instant. */
export function zoneNote(instant, { timeZone, language }) {
  if (toWall(instant, timeZone) === toWall(instant)) return null;
  return WORDS[language].zone(timeZone.split("/").pop().replace(/_/g, " "));
}

/**
 * A contact's state in words: `{ open, text, ownTime }`, such as "Closed, opens Monday 09:00".
 * `ownTime` gives that moment on the device's clock when it differs. Null without a schedule.
 */
export function describeOpening(schedule, clock) {
  const { now, timeZone, language } = clockOf(schedule, clock);
  const state = openingState(schedule, now, timeZone);
  if (!state) return null;
  const { open, until } = state;
  const words = WORDS[language];
  if (until === null) {
    return { open, text: open ? words.alwaysOpen : words.shut, ownTime: null };
  }

  const say = open ? words.open : words.closed;
  const wall = toWall(until, timeZone);
  const today = dayOf(toWall(now, timeZone));
  const when = momentText(wall, today, words);
  const zone = zoneNote(until, { timeZone, language });
  if (zone) {
    const own = momentText(toWall(until), dayOf(toWall(now)), words);
    return {
      open,
      text: `${say(when)} (${zone})`,
      ownTime: capital(words.own(own)),
    };
  }
  const soon = dayOf(wall) === today;
  const text = say(soon ? words.at(timeOf(wall), open) : when);
  return { open, text, ownTime: null };
}

function spanText([start, end], words) {
  const midnight = end % MINUTES_A_DAY === 0;
  if (midnight && end - start === MINUTES_A_DAY) return words.allDay;
  return `${timeOf(start)}–${midnight ? "24:00" : timeOf(end)}`;
}

/**
 * The seven days from today as they will really be, holidays and closures included:
 * `[{ day, periods, note }]`, all text. Seven days that are alike make one row, "Every day".
 */
export function describeComingWeek(schedule, clock) {
  const { now, timeZone, language } = clockOf(schedule, clock);
  if (!isTimeZone(timeZone)) return [];
  const words = WORDS[language];
  const today = dayOf(toWall(now, timeZone));
  const days = WEEKDAYS.map((_, index) => {
    const day = today + index;
    const { spans, reason } = openingsOn(schedule, day);
    // What a closure leaves of a night may start on the next day.
    const periods = [...openingsOn(schedule, day - 1).spans, ...spans]
      .filter(([start]) => dayOf(start) === day)
      .map((span) => spanText(span, words));
    return {
      day: weekdayName(weekdayOfDay(day), language),
      periods: periods.length > 0 ? periods : [words.shut],
      note: reason && words[reason],
    };
  });
  const [first] = days;
  const isLikeFirst = ({ periods, note }) =>
    String(periods) === String(first.periods) && note === first.note;
  return days.every(isLikeFirst) ? [{ ...first, day: words.everyDay }] : days;
}

/** A usual week in one sentence, which an editor can take as a contact's `hoursText`. */
export function summariseSchedule({ week, holidays }, language) {
  const words = WORDS[language];
  const runs = [];
  for (const day of WEEKDAYS) {
    const hours = week[day]
      .map((period) => (period === ALL_DAY ? words.allDay : period))
      .join(words.and)
      .replace(/-/g, "–");
    if (runs.at(-1)?.hours === hours) runs.at(-1).days.push(day);
    else runs.push({ hours, days: [day] });
  }
  const parts = runs
    .filter(({ hours }) => hours)
    .map(({ hours, days }) => {
      const [from, to] = [days[0], days.at(-1)].map((d) => dayName(d, words));
      const some = from === to ? from : words.range(from, to);
      return `${days.length === 7 ? words.everyDay : some}, ${hours}`;
    });
  if (parts.length === 0) return words.shut;
  if (holidays) parts.push(words.exceptHolidays);
  return capital(parts.join(words.next));
}

/** The languages in which a contact's schedule has changed since `before`, but not its written hours. */
export const languagesLeftBehind = (before, after) =>
  Object.keys(WORDS).filter(
    (language) =>
      after.schedule &&
      before.hoursText &&
      after.hoursText?.[language] === before.hoursText[language] &&
      summariseSchedule(after.schedule, language) !==
        (before.schedule && summariseSchedule(before.schedule, language)),
  );

/** Everything that a schedule says, for an editor's history. */
export function describeSchedule(schedule, language) {
  const words = WORDS[language];
  const closures = schedule.closures.map(({ from, to }) =>
    `${words.closure} ${from === to ? from : `${from} – ${to}`}`.replace(
      /T(?=\d)/g,
      " ",
    ),
  );
  const codes = [schedule.holidays, schedule.timeZone]
    .filter(Boolean)
    .join(", ");
  const week = summariseSchedule(schedule, language);
  return [codes ? `${week} (${codes})` : week, ...closures].join(words.next);
}
