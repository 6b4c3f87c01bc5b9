import { countriesAround, isNearerAbroad } from "./country.js";
import { centreInCharge } from "./sectors.js";

const FRENCH = { number: "196", country: "FR" };
const GENERAL = { number: "112", country: null };
// This near a border, the phone may be on either country's network.
const BORDER_DOUBT_M = 4000;
// A sector reaches far beyond its country's waters. Out there, land is looked for this far off.
const OFFSHORE_RANGES_M = [30_000, 60_000, 120_000, 240_000];

function countriesOffshore(point) {
  for (const rangeM of OFFSHORE_RANGES_M) {
    if (countriesAround(point, rangeM).some(Boolean))
      return [rangeM, 2 * rangeM].flatMap((m) => countriesAround(point, m));
  }
  return [];
}

/**
 * The country whose phone networks a boat can count on, as an ISO code, or null when that is
 * in doubt. `errorM` is how far out the point may be. With no point at all, it is France.
 */
export function networkCountry(point, errorM = 0) {
  if (!point) return FRENCH.country;
  // A position of unknown error may bear out that default, but is no ground for another country.
  if (errorM === Infinity)
    return networkCountry(point) === FRENCH.country ? FRENCH.country : null;

  let countries = countriesAround(point, BORDER_DOUBT_M + errorM);
  if (centreInCharge(point)) {
    if (!countries.some(Boolean)) countries = countriesOffshore(point);
    // Every neighbour of a sector has an outline, so here null is only ever the high seas.
    countries = countries.filter(Boolean);
  }
  const [country] = countries;
  const isSure =
    country &&
    new Set(countries).size === 1 &&
    !isNearerAbroad(point, country, errorM);
  return isSure ? country : null;
}

/**
 * The short numbers to offer in a `country` (or null), as `{ number, country }`, the leading one first.
 * They depend on the phone's network, so 112 and 196 are always among them.
 */
export function shortNumbers(centres, country) {
  const number = centres.find(
    (centre) => centre.country === country && centre.shortNumber,
  )?.shortNumber;
  const local = number ? { number, country } : GENERAL;
  const others = [GENERAL, FRENCH].filter((it) => it.number !== local.number);
  return [local, ...others];
}

/** What a centre's row dials from a `country`: its international number, or a short one that works there, or null. */
export const numberToDial = (centre, country) =>
  centre.phone ??
  (centre.country === country ? centre.shortNumber : null) ??
  null;
