const FRANCE = {
  dates: [
    "01-01",
    "05-01",
    "05-08",
    "07-14",
    "08-15",
    "11-01",
    "11-11",
    "12-25",
  ],
  // Easter Monday, Ascension Day and Whit Monday.
  daysAfterEaster: [1, 39, 50],
};
const GOOD_FRIDAY = -2;

const franceWith = (date, ...daysAfterEaster) => ({
  dates: [...FRANCE.dates, date],
  daysAfterEaster: [...FRANCE.daysAfterEaster, ...daysAfterEaster],
});

// The Labour Code's holidays. Each overseas department adds the day that slavery was abolished there.
const CALENDARS = {
  FR: FRANCE,
  "FR-ALSACE": franceWith("12-26", GOOD_FRIDAY),
  GP: franceWith("05-27"),
  MQ: franceWith("05-22"),
  GF: franceWith("06-10"),
  RE: franceWith("12-20"),
  YT: franceWith("04-27"),
};

/** The public-holiday calendars that a schedule can follow. */
export const HOLIDAY_CALENDARS = Object.keys(CALENDARS);

/** Easter Sunday at 00:00 UTC, by the Gregorian computus. */
function easter(year) {
  const golden = year % 19;
  const century = Math.floor(year / 100);
  const skipped = century - Math.floor(century / 4);
  const lunar = Math.floor((8 * century + 13) / 25);
  const epact = (19 * golden + 15 + skipped - lunar) % 30;
  const early = epact === 29 || (epact === 28 && golden > 10);
  const fullMoon = 21 + epact - (early ? 1 : 0);
  const weekday = new Date(Date.UTC(year, 2, fullMoon)).getUTCDay();
  return Date.UTC(year, 2, fullMoon + 7 - weekday);
}

/** Whether a date such as `2027-05-06` is a public holiday. An unknown calendar has none. */
export function isPublicHoliday(date, calendar) {
  if (!HOLIDAY_CALENDARS.includes(calendar)) return false;
  const { dates, daysAfterEaster } = CALENDARS[calendar];
  const sinceEaster = Date.parse(date) - easter(Number(date.slice(0, 4)));
  return (
    dates.includes(date.slice(5)) ||
    daysAfterEaster.includes(sinceEaster / 86_400_000)
  );
}
