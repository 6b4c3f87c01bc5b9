// Reads what people type in a cell. Each reader throws a CellError, which says how to write it.
import { comparableKey } from "#core/text/comparable.js";
import { HOLIDAY_CALENDARS } from "#core/time/holidays.js";
import { ALL_DAY } from "#core/directory/schedule.js";
import {
  readCoordinate,
  readPosition,
} from "#core/position/typedCoordinate.js";
import { asSeen } from "../csv/invisible.js";

export class CellError extends Error {
  constructor(typed, en, fr) {
    super(en);
    const shown = typed.slice(0, 60);
    this.text = { fr: `« ${shown} » : ${fr}`, en: `“${shown}”: ${en}` };
  }
}

/** A number on two digits. */
export const pad = (number) => String(number).padStart(2, "0");

/** The items of a cell that holds several. */
export const listIn = (text) =>
  text
    .split(/[,;|\n]/)
    .map((item) => item.trim())
    .filter(Boolean);

/** A key of `choices`, given as itself or by its name in either language, singular or plural. */
export function readChoice(text, choices) {
  if (Object.hasOwn(choices, text)) return text;
  const stem = (name) => comparableKey(name).replace(/s$/, "");
  const keys = Object.keys(choices);
  const key = keys.find((candidate) =>
    [
      candidate,
      choices[candidate].fr ?? candidate,
      choices[candidate].en ?? candidate,
    ]
      .map(stem)
      .includes(stem(text)),
  );
  if (key) return key;
  const list = keys.join(", ");
  throw new CellError(
    text,
    `write one of ${list}.`,
    `écrivez l’un de ces mots : ${list}.`,
  );
}

/** Several such keys. */
export const readChoices = (text, choices) => [
  ...new Set(listIn(text).map((item) => readChoice(item, choices))),
];

/** A number as it was typed, without the marks that keep it from becoming a quantity. */
export function readNumber(text) {
  if (/^\d([.,]\d+)?e\+?\d+$/i.test(text)) {
    throw new CellError(
      text,
      "the spreadsheet rounded this number. Type it again with spaces.",
      "le tableur a arrondi ce numéro. Ressaisissez-le avec des espaces.",
    );
  }
  if (/^[-−]\d+([.,]\d+)?$/.test(text)) {
    throw new CellError(
      text,
      "the spreadsheet worked this number out as a sum. Type it again with spaces.",
      "le tableur a calculé ce numéro comme une soustraction. Ressaisissez-le avec des espaces.",
    );
  }
  return asSeen(text)
    .replace(/^'|^="(.*)"$/, "$1")
    .replace(/^(\d+)[.,]0+$/, "$1");
}

function unlessRefused(text, { message, ...reading }) {
  if (message) throw new CellError(text, message.en, message.fr);
  return reading;
}

/** A latitude or a longitude (`axis` is "lat" or "lon"), or null. */
export const readAxis = (text, axis) =>
  unlessRefused(text, readCoordinate(text, axis)).value;

/** Both in one cell, as `{ lat, lon }`. */
export function readWholePosition(text) {
  const { lat, lon } = unlessRefused(text, readPosition(text));
  return { lat, lon };
}

const TIME = "(\\d{1,2})(?:\\s?[:h.]\\s?(\\d\\d)?)?\\s?([ap]m)?";
const PERIOD = new RegExp(`${TIME}\\s?(?:[-–—]|to|à|a)\\s?${TIME}`, "g");

/** A time as `09:30`. `half` is "am" or "pm", if one was written. */
export function timeOf(hour, minute = 0, half) {
  const afternoon = half === "pm" ? 12 : 0;
  return `${pad(half ? (hour % 12) + afternoon : Number(hour))}:${pad(minute)}`;
}

/** "9-5", "2-6pm", "1pm-5" and "1:30-5" mean afternoons; a night is written 22:00-06:00. */
function mayMeanAfternoon(typed, parts, from, to) {
  const [fromHour, , fromHalf, toHour, , toHalf] = parts;
  if (toHalf) return !fromHalf;
  if (to === "00:00" || to >= "12:00" || toHour.startsWith("0")) return false;
  if (to < from) return from < "13:00" || Boolean(fromHalf);
  return /^[1-6]$/.test(fromHour) && !fromHalf && !typed.includes("h");
}

/** The words of a cell. A tick, a ditto mark or another sign has none, and is no blank cell; a dash is. */
function wordIn(text) {
  const word = comparableKey(text);
  if (word || /^[-–—]*$/.test(asSeen(text))) return word;
  throw new CellError(
    text,
    "a sign could mean several things. Write the value in words or figures.",
    "un signe peut avoir plusieurs sens. Écrivez la valeur en mots ou en chiffres.",
  );
}

/** Yes or no, in either language or as a spreadsheet writes it. Blank is no. */
export function readFlag(text) {
  const word = wordIn(text);
  if (/^(yes|y|oui|o|true|vrai|1|x)$/.test(word)) return true;
  if (/^(no|n|non|false|faux|0|)$/.test(word)) return false;
  throw new CellError(text, "write yes or no.", "écrivez oui ou non.");
}

/** A day's periods, from such as `09:00-12:30, 14:00-18:00`, `9h à 18h`, `24h` or `closed`. */
export function readPeriods(text) {
  const word = wordIn(text);
  if (/^(closed|fermee?|)$/.test(word)) return [];
  if (/^24(h|hours|h24|24|7)$/.test(word)) return [ALL_DAY];
  const periods = [];
  let ambiguous = false;
  const rest = text
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(PERIOD, (typed, ...parts) => {
      const [from, to] = [parts.slice(0, 3), parts.slice(3, 6)].map((part) =>
        timeOf(...part),
      );
      ambiguous ||= mayMeanAfternoon(typed, parts, from, to);
      periods.push(`${from}-${to}`);
      return "";
    });
  if (ambiguous || !/^(and|et|de|from|puis)*$/.test(comparableKey(rest))) {
    throw new CellError(
      text,
      "write hours as 09:00-12:30, 14:00-18:00, or “closed”.",
      "écrivez les horaires ainsi : 09:00-12:30, 14:00-18:00, ou « fermé ».",
    );
  }
  return periods;
}

const CALENDARS = Object.fromEntries(
  HOLIDAY_CALENDARS.map((code) => [code, {}]),
);

/** A holiday calendar, by its code. "Yes" is the calendar of the insurer's `country`. */
export function readCalendar(text, country) {
  if (/^(no|non|none|aucun|open|ouvert|false|faux|)$/.test(wordIn(text)))
    return null;
  const closed = /^(yes|oui|closed|ferme|true|vrai)$/.test(comparableKey(text));
  return readChoice(closed ? country : text, CALENDARS);
}
