import { LATITUDE, LONGITUDE, splitCoordinate } from "./coordinates.js";
import { pad } from "./number.js";

const WORDS = {
  en: {
    digits: "zero one two three four five six seven eight nine".split(" "),
    degrees: "degrees",
    decimal: "decimal",
    minutes: "minutes",
    N: "north",
    S: "south",
    E: "east",
    W: "west",
  },
  fr: {
    digits: "zéro un deux trois quatre cinq six sept huit neuf".split(" "),
    degrees: "degrés",
    decimal: "décimale",
    minutes: "minutes",
    N: "nord",
    S: "sud",
    E: "est",
    W: "ouest",
  },
};

/** Digits one by one, as radio procedure asks: "090" is "zero nine zero". */
export const spellDigits = (digits, language = "en") =>
  [...String(digits)].map((digit) => WORDS[language].digits[digit]).join(" ");

function spellCoordinate(value, axis, language) {
  const words = WORDS[language];
  const { degrees, rest, hemisphere } = splitCoordinate(value, axis, "ddm");
  const minutes = pad(rest, 5);
  return [
    spellDigits(degrees, language),
    `${words.degrees},`,
    spellDigits(minutes.slice(0, 2), language),
    words.decimal,
    spellDigits(minutes.slice(2), language),
    words.minutes,
    words[hemisphere],
  ].join(" ");
}

/** A position as it is said on the radio: `{ lat, lon }`, each a phrase. */
export const spokenPosition = ({ lat, lon }, language = "en") => ({
  lat: spellCoordinate(lat, LATITUDE, language),
  lon: spellCoordinate(lon, LONGITUDE, language),
});
