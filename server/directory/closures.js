// Reads the dates of a contact's special closures, as people type them and spreadsheets rewrite them.
import { comparableWords, comparableKey } from "#core/text/comparable.js";
import { monthName } from "#core/directory/openingText.js";
import { asSeen } from "../csv/invisible.js";
import { CellError, listIn, pad, timeOf } from "./cellValues.js";

const MONTHS = Array.from({ length: 12 }, (_, index) =>
  ["fr", "en"].map((language) =>
    comparableWords(monthName(index + 1, language)),
  ),
);

const AS_A_RANGE = {
  en: "A spreadsheet rewrites a lone date, so write even one day as a range: 2027-12-24 to 2027-12-24.",
  fr: "Un tableur réécrit une date seule : écrivez même un seul jour comme une période, 2027-12-24 au 2027-12-24.",
};

const NAMED_MONTH = /\b(\d\d?)(?:er)?[ -](\p{L}{3,})\.?[ -](\d{4})/gu;
const MOMENT =
  /(?:(\d{4})[-/](\d\d?)[-/](\d\d?)|(\d\d?)[-/.](\d\d?)[-/.](\d{4}))(?:[t ](\d\d?)[:h](\d\d)?)?/g;

/** Rewrites `16 août 2027` or `16-aug-2027` as `2027-8-16`, unless the name fits several months or none. */
const withMonthNumbers = (text) =>
  text.replace(NAMED_MONTH, (date, day, name, year) => {
    const fitting = MONTHS.filter((names) =>
      names.some((full) => full.startsWith(comparableWords(name))),
    );
    return fitting.length === 1
      ? `${year}-${MONTHS.indexOf(fitting[0]) + 1}-${day}`
      : date;
  });

function momentOf([
  text,
  isoYear,
  isoMonth,
  isoDay,
  first,
  second,
  year,
  hour,
  minute,
]) {
  if (first <= 12 && second <= 12 && Number(first) !== Number(second)) {
    throw new CellError(
      text,
      `day and month could be either way round. ${AS_A_RANGE.en}`,
      `le jour et le mois peuvent être confondus. ${AS_A_RANGE.fr}`,
    );
  }
  const [month, day] = year
    ? [first, second].sort((a, b) => a - b)
    : [isoMonth, isoDay];
  const date = `${year ?? isoYear}-${pad(month)}-${pad(day)}`;
  return hour ? `${date}T${timeOf(hour, minute)}` : date;
}

function readClosure(typed) {
  // Spreadsheets count days from 1900 or from 1904, and the file does not say which.
  if (/^\d{5}(\.\d+)?$/.test(typed)) {
    throw new CellError(
      typed,
      `the spreadsheet turned this date into a number. ${AS_A_RANGE.en}`,
      `le tableur a changé cette date en nombre. ${AS_A_RANGE.fr}`,
    );
  }
  const text = withMonthNumbers(asSeen(typed).toLowerCase());
  const moments = [...text.matchAll(MOMENT)].map(momentOf);
  const rest = text.replace(MOMENT, "");
  // Two dates with nothing of the kind between them may be two days, and not all those between.
  const isRange = moments.length === 2 && /to|au|[-–—→]/.test(rest);
  if (
    (moments.length !== 1 && !isRange) ||
    !/^(from|du|le)?(to|au)?$/.test(comparableKey(rest))
  ) {
    throw new CellError(
      typed,
      `write closures as 2027-12-24 12:00 to 2027-12-26, with commas between them. ${AS_A_RANGE.en}`,
      `écrivez les fermetures ainsi : 2027-12-24 12:00 au 2027-12-26, séparées par des virgules. ${AS_A_RANGE.fr}`,
    );
  }
  return { from: moments[0], to: moments.at(-1) };
}

/** Closures, from such as `2027-08-16, 2027-12-24 12:00 to 2027-12-26` or `16 août 2027`. */
export const readClosures = (text) => listIn(text).map(readClosure);
