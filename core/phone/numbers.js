import { parsePhoneNumberFromString } from "libphonenumber-js/min";

/** The form of a number that a phone takes from its server: international, or short. */
export const STORED_NUMBER = /^(\+\d{7,15}|\d{2,6})$/;

/** What the dialer gets: `+33 (0)1 99 00 12 34` gives `+33199001234`, and `196` stays `196`. */
export function dialledNumber(number) {
  const compact = number.replace(/[^\d+()]/g, "").replace(/^(\(?)00/, "$1+");
  const digits = compact.replace(/(\d\)?)\(0\)/, "$1").replace(/\D/g, "");
  return /^\(?\+/.test(compact) ? `+${digits}` : digits;
}

/**
 * A number as people read it: `+33 1 99 00 12 34`, or `01 99 00 12 34` when it belongs to
 * `country`. Short numbers stay as they are.
 */
export function shownNumber(number, country) {
  const dialled = dialledNumber(number);
  const parsed = parsePhoneNumberFromString(dialled);
  // The library drops what it takes for a trunk prefix. What is shown must be what is dialled.
  if (parsed?.number !== dialled) return dialled;
  return country && parsed.country === country
    ? parsed.formatNational()
    : parsed.formatInternational();
}

// Ranges that the French, British and North American regulators keep for films and books.
const FICTION =
  /^\+(33(19900|26191|35301|46571|53649|63998)|44(1632960|2079460|7700900)|1\d{3}55501)/;

/** Whether a number is reserved for fiction, and so rings nowhere. */
export const isFictionNumber = (number) => FICTION.test(dialledNumber(number));
