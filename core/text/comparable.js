/** Text as it is compared: lower case, no accents, one space between words. */
export const comparableWords = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/œ/g, "oe")
    .replace(/æ/g, "ae")
    .replace(/[^a-z\d\u00c0-\u1fff\u3040-\uffff]+/g, " ")
    .trim();

/** The same without its spaces, to compare a keyword, a header or a number. */
export const comparableKey = (text) =>
  comparableWords(text).replaceAll(" ", "");
