import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";

import fc from "fast-check";

import { isPublicHoliday } from "../time/holidays.js";
import { findAlternative, openingState } from "./opening.js";
import {
  describeComingWeek,
  describeOpening,
  summariseSchedule,
} from "./openingText.js";
import { WEEKDAYS, weekOf } from "./schedule.js";

// Only what Hermes does well on both systems: one locale, and format().
const FullFormat = Intl.DateTimeFormat;
let quirk = (text) => text;
Intl.DateTimeFormat = function (locale, options) {
  assert.equal(locale, "en-US");
  const { format } = new FullFormat(locale, options);
  return { format: (date) => quirk(format(date)) };
};

const PARIS = "Europe/Paris";
const weekdays = (periods, rest) => ({
  week: weekOf((day) => (["sat", "sun"].includes(day) ? [] : periods)),
  holidays: "FR",
  closures: [],
  ...rest,
});
const daily = (periods, rest) => ({
  week: weekOf(() => periods),
  holidays: null,
  closures: [],
  ...rest,
});
const OFFICE = weekdays(["09:00-12:30", "14:00-18:00"]);

const at = (now, language = "en") => ({
  now: Date.parse(now),
  timeZone: PARIS,
  language,
});
const text = (schedule, ...when) => describeOpening(schedule, at(...when)).text;
function stateAt(schedule, now, timeZone = PARIS) {
  const { open, until } = openingState(schedule, Date.parse(now), timeZone);
  return [open, until && new Date(until).toISOString().replace(":00.000", "")];
}

beforeEach(() => {
  process.env.TZ = PARIS;
});

test("a working day, to the minute, with its lunch break and the weekend", () => {
  for (const [now, expected] of [
    ["2027-01-06T08:59:59+01:00", "Closed, opens at 09:00"],
    ["2027-01-06T09:00:00+01:00", "Open until 12:30"],
    ["2027-01-06T12:30:00+01:00", "Closed, opens at 14:00"],
    ["2027-01-06T18:00:00+01:00", "Closed, opens Thursday 09:00"],
    ["2027-01-09T10:00:00+01:00", "Closed, opens Monday 09:00"],
  ]) {
    assert.equal(text(OFFICE, now), expected);
  }
  assert.equal(
    text(OFFICE, "2027-01-09T10:00Z", "fr"),
    "Fermé, ouvre lundi à 09:00",
  );
  assert.equal(text(OFFICE, "2027-01-06T10:00Z", "fr"), "Ouvert jusqu’à 12:30");
});

test("nights, days that never close, and weeks that never open", () => {
  assert.equal(
    text(weekdays(["22:00-06:00"]), "2027-01-09T03:00+01:00"),
    "Open until 06:00",
  );
  assert.equal(
    text(weekdays(["00:00-24:00"]), "2027-01-06T03:00Z"),
    "Open until Saturday 00:00",
  );
  assert.equal(
    text(daily(["00:00-24:00"]), "2027-03-28T01:00Z"),
    "Open 24 hours",
  );
  assert.equal(text(daily([]), "2027-01-06T10:00Z"), "Closed");
});

test("both clock changes", () => {
  assert.deepEqual(
    stateAt(weekdays(["09:00-18:00"], { holidays: null }), "2027-03-27T12:00Z"),
    [false, "2027-03-29T07:00Z"],
  );
  assert.deepEqual(stateAt(OFFICE, "2028-10-28T12:00Z"), [
    false,
    "2028-10-30T08:00Z",
  ]);
  // The short night and the long one both end at 06:00 on the wall.
  assert.deepEqual(stateAt(daily(["22:00-06:00"]), "2027-03-27T23:00Z"), [
    true,
    "2027-03-28T04:00Z",
  ]);
  assert.deepEqual(stateAt(daily(["22:00-06:00"]), "2027-10-30T23:00Z"), [
    true,
    "2027-10-31T05:00Z",
  ]);
  // 02:30 never comes in spring, and comes twice in autumn.
  assert.deepEqual(stateAt(daily(["02:30-05:00"]), "2027-03-28T00:00Z"), [
    false,
    "2027-03-28T01:00Z",
  ]);
  assert.deepEqual(stateAt(daily(["02:30-05:00"]), "2027-10-31T01:15Z"), [
    true,
    "2027-10-31T04:00Z",
  ]);
});

test("movable and regional holidays", () => {
  for (const date of [
    "2027-03-29",
    "2027-05-06",
    "2027-05-17",
    "2028-04-17",
    "2029-05-10",
    "2038-04-26",
    "2049-04-19",
  ]) {
    assert.ok(isPublicHoliday(date, "FR"), date);
  }
  assert.equal(isPublicHoliday("2027-03-26", "FR"), false);
  assert.ok(isPublicHoliday("2027-03-26", "FR-ALSACE"));
  assert.ok(isPublicHoliday("2027-12-20", "RE"));
  assert.equal(isPublicHoliday("2027-12-25", "GB"), false);
  assert.equal(
    text(OFFICE, "2027-03-26T19:00+01:00"),
    "Closed, opens Tuesday 09:00",
  );
  assert.equal(
    text(OFFICE, "2029-05-10T10:00+02:00"),
    "Closed, opens Friday 09:00",
  );
});

test("special closures, from a time of day or for whole days", () => {
  const schedule = {
    ...OFFICE,
    closures: [{ from: "2027-12-24T11:00", to: "2028-01-03" }],
  };
  assert.equal(text(schedule, "2027-12-24T10:00+01:00"), "Open until 11:00");
  assert.equal(
    text(schedule, "2027-12-24T11:00+01:00"),
    "Closed, opens 4 January 09:00",
  );
  assert.equal(
    text(schedule, "2027-12-24T11:00+01:00", "fr"),
    "Fermé, ouvre le 4 janvier à 09:00",
  );
  assert.deepEqual(
    describeComingWeek(schedule, at("2027-12-24T08:00Z")).slice(0, 4),
    [
      { day: "Friday", periods: ["09:00–11:00"], note: "special closure" },
      { day: "Saturday", periods: ["Closed"], note: null },
      { day: "Sunday", periods: ["Closed"], note: null },
      { day: "Monday", periods: ["Closed"], note: "special closure" },
    ],
  );
});

test("what a closure leaves of a night is listed on its own day", () => {
  const schedule = weekdays(["22:00-06:00"], {
    closures: [{ from: "2027-01-08", to: "2027-01-08" }],
  });
  assert.deepEqual(
    describeComingWeek(schedule, at("2027-01-07T08:00Z"))
      .slice(0, 3)
      .map(({ day, periods }) => `${day} ${periods}`),
    ["Thursday 22:00–24:00", "Friday Closed", "Saturday 00:00–06:00"],
  );
});

test("a boat in Tahiti gets the insurer's day, and its own time too", () => {
  process.env.TZ = "Pacific/Tahiti";
  assert.deepEqual(describeOpening(OFFICE, at("2027-01-10T12:00-10:00")), {
    open: false,
    text: "Closed, opens Monday 09:00 (Paris time)",
    ownTime: "Sunday 22:00 your time",
  });
  assert.deepEqual(
    describeOpening(OFFICE, at("2027-07-04T22:00-10:00", "fr")),
    {
      open: true,
      text: "Ouvert jusqu’à lundi à 12:30 (heure de Paris)",
      ownTime: "Lundi à 00:30 à votre heure",
    },
  );
});

test("a phone that prints a 12-hour clock gives the same answer, and one that lacks the zone gives none", () => {
  quirk = (printed) =>
    printed.replace(
      /(\d\d):(\d\d)$/,
      (_, hour, minute) =>
        `${hour % 12 || 12}:${minute}\u202f${hour % 24 < 12 ? "AM" : "PM"}`,
    );
  assert.deepEqual(stateAt(OFFICE, "2027-01-06T14:30Z", "Europe/Rome"), [
    true,
    "2027-01-06T17:00Z",
  ]);
  assert.deepEqual(stateAt(OFFICE, "2027-01-06T23:10Z", "Europe/Rome"), [
    false,
    "2027-01-07T08:00Z",
  ]);
  quirk = (printed) => printed;
  assert.equal(openingState(OFFICE, 0, "Europe/Atlantis"), null);
});

test("a week in one sentence", () => {
  const schedule = {
    ...OFFICE,
    week: { ...OFFICE.week, sat: ["09:00-12:00"] },
  };
  assert.equal(
    summariseSchedule(schedule, "en"),
    "Monday to Friday, 09:00–12:30 and 14:00–18:00; Saturday, 09:00–12:00; except public holidays",
  );
  assert.equal(
    summariseSchedule(daily(["00:00-24:00"]), "fr"),
    "Tous les jours, 24 h/24",
  );
});

test("agrees with a plain reading of the clock, and changes exactly when it says", () => {
  const periods = fc.subarray([
    "04:00-09:00",
    "09:00-12:30",
    "14:00-18:00",
    "22:00-24:00",
  ]);
  const minute = fc.integer({
    min: Date.UTC(2027, 0) / 60_000,
    max: Date.UTC(2030, 0) / 60_000,
  });
  const zone = fc.constantFrom(
    PARIS,
    "Pacific/Tahiti",
    "Australia/Lord_Howe",
    "Asia/Kathmandu",
  );
  fc.assert(
    fc.property(
      fc.record(weekOf(() => periods)),
      minute,
      zone,
      (week, minutes, timeZone) => {
        const isOpen = (instant) => {
          const [date, time] = new Date(instant)
            .toLocaleString("sv-SE", { timeZone })
            .split(" ");
          const today = week[WEEKDAYS.at(new Date(date).getUTCDay() - 1)];
          const within = (period) =>
            period.slice(0, 5) <= time && time < period.slice(6);
          return !isPublicHoliday(date, "FR") && today.some(within);
        };
        const now = minutes * 60_000;
        const { open, until } = openingState(
          { week, holidays: "FR", closures: [] },
          now,
          timeZone,
        );
        assert.equal(open, isOpen(now));
        if (until)
          assert.deepEqual(
            [isOpen(until - 1000), isOpen(until)],
            [open, !open],
          );
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});

test("the alternative is the first along that is not closed, and a loop has none", () => {
  const contacts = [
    { id: "a", schedule: OFFICE, alternativeId: "b" },
    { id: "b", schedule: daily(["08:00-20:00"]), alternativeId: "c" },
    { id: "c", schedule: daily(["06:00-22:00"]), alternativeId: "a" },
  ];
  const atHour = (hour) =>
    findAlternative(
      contacts[0],
      contacts,
      Date.parse(`2027-01-06T${hour}:00+01:00`),
      PARIS,
    )?.id;
  assert.deepEqual([10, 19, 21, 23].map(atHour), [
    undefined,
    "b",
    "c",
    undefined,
  ]);
});

test("a week of like days is said once", () => {
  const schedule = {
    week: weekOf(() => ["00:00-24:00"]),
    holidays: null,
    closures: [],
  };
  const clock = {
    now: Date.parse("2027-01-06T12:00Z"),
    timeZone: "Europe/Paris",
    language: "en",
  };
  assert.deepEqual(describeComingWeek(schedule, clock), [
    { day: "Every day", periods: ["24 hours"], note: null },
  ]);
});
