// No libphonenumber-js here: this file is on the path that starts the app and dials.

// Calling codes never begin with one another, so their length follows from their first digits.
const CALLING_CODE =
  /^\+([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})(\d+)$/;

// The places that write numbers the French way: calling code, and what replaces it at home.
const FRENCH_PLANS = {
  FR: ["33", "0"],
  GF: ["594", "0"],
  GP: ["590", "0"],
  MQ: ["596", "0"],
  NC: ["687", ""],
  PF: ["689", ""],
  RE: ["262", "0"],
  YT: ["262", "0"],
};
const FRENCH_CODES = Object.values(FRENCH_PLANS).map(([code]) => code);

/** What the dialer gets: `+33 (0)1 99 00 12 34` gives `+33199001234`, and `196` stays `196`. */
export function dialledNumber(number) {
  const compact = number.replace(/[^\d+()]/g, "").replace(/^(\(?)00/, "$1+");
  const digits = compact.replace(/(\d\)?)\(0\)/, "$1").replace(/\D/g, "");
  return /^\(?\+/.test(compact) ? `+${digits}` : digits;
}

function grouped(code, digits) {
  if (code === "1") return digits.replace(/^(\d{3})(\d{3})/, "$1 $2 ");
  if (!FRENCH_CODES.includes(code)) {
    return digits.replace(/(\d{2})(?=(\d{3})+$)/g, "$1 ");
  }
  // Overseas and freephone numbers lead with three digits.
  const lead = digits.length === 9 && (code !== "33" || digits[0] === "8");
  const head = lead ? `${digits.slice(0, 3)} ` : "";
  const tail = digits.slice(lead ? 3 : 0);
  return head + tail.replace(/(\d)(?=(\d{2})+$)/g, "$1 ");
}

/**
 * A number as people read it: `+33 1 99 00 12 34`, or `01 99 00 12 34` when it belongs to
 * `country`. Short numbers stay as they are.
 */
export function shownNumber(number, country) {
  const dialled = dialledNumber(number);
  const [, code, digits] = CALLING_CODE.exec(dialled) ?? [];
  if (!code) return dialled;
  const [homeCode, trunk] = FRENCH_PLANS[country] ?? [];
  const prefix = code === homeCode ? trunk : `+${code} `;
  return prefix + grouped(code, digits);
}

// Ranges that the French, British and North American regulators keep for films and books.
const FICTION =
  /^\+(33(19900|26191|35301|46571|53649|63998)|44(1632960|2079460|7700900)|1\d{3}55501)/;

/** Whether a number is reserved for fiction, and so rings nowhere. */
export const isFictionNumber = (number) => FICTION.test(dialledNumber(number));
