// A spreadsheet runs a cell that starts with one of these signs, unless an apostrophe comes first.
// Opened with the wrong separator, a cell also starts after any comma, semicolon or line break.
const CELL_START = "(^|[,;\\t\\r\\n])";
const FORMULA = `["']*[=+\\-@＝＋－＠]`;
// Several lines that start with a quotation mark would read back as an unclosed quotation.
const QUOTATION = `(?<=^'?)'*"[^]*[\\r\\n]`;
const FORMULA_AHEAD = `(?=${FORMULA}|${QUOTATION})`;

const EXPOSED = new RegExp(CELL_START + FORMULA_AHEAD, "g");
const GUARDED = new RegExp(`${CELL_START}'${FORMULA_AHEAD}`, "g");

/** Text that no spreadsheet will run. */
export const guard = (text) => text.replace(EXPOSED, "$1'");

/** Undoes `guard`. */
export const unguard = (text) =>
  text.includes("'") ? text.replace(GUARDED, "$1") : text;
