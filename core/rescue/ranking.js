import { distanceM, METRES_PER_NM } from "../geo.js";
import { centreInCharge, isInlandFrance } from "./sectors.js";

const FRENCH_COUNTRIES = ["FR", "MQ", "RE", "PF", "NC"];
const FRENCH_NUMBER = { number: "196", country: "FR" };
const MOBILE_NUMBER = { number: "112", country: null };
// Further than this, the phone is not on that country's network.
const SAME_COUNTRY_WITHIN_M = 500 * METRES_PER_NM;

/**
 * Centres by distance from `point`, each with `distanceM` and `inCharge`.
 * With no point they keep their order, and the distance is null.
 */
export function rankCentres(centres, point) {
  const inChargeId = point && centreInCharge(point);
  const ranked = centres.map((centre) => ({
    ...centre,
    distanceM: point ? distanceM(point, centre) : null,
    inCharge: centre.id === inChargeId,
  }));
  return point ? ranked.sort((a, b) => a.distanceM - b.distanceM) : ranked;
}

/** The first `count` ranked centres, and the one in charge wherever it stands. */
export const shortlist = (ranked, count) =>
  ranked.filter((centre, index) => index < count || centre.inCharge);

function localNumber(ranked, point) {
  if (!point) return FRENCH_NUMBER;
  const inCharge = ranked.find((centre) => centre.inCharge);
  if (!inCharge && isInlandFrance(point)) return FRENCH_NUMBER;
  // Outside the French sectors, a French centre may be the nearest (off Sanremo) but not the local one.
  const local =
    inCharge ??
    ranked.find(({ country }) => !FRENCH_COUNTRIES.includes(country));
  if (
    !local?.shortNumber ||
    (!inCharge && local.distanceM > SAME_COUNTRY_WITHIN_M)
  )
    return MOBILE_NUMBER;
  if (local.shortNumber === FRENCH_NUMBER.number) return FRENCH_NUMBER;
  return { number: local.shortNumber, country: local.country };
}

/**
 * The short numbers to offer, the local one first, as `{ number, country }`.
 * They depend on the phone's network, so 112 and 196 are always among them.
 */
export function shortNumbers(ranked, point) {
  const local = localNumber(ranked, point);
  return [
    local,
    ...[MOBILE_NUMBER, FRENCH_NUMBER].filter(
      ({ number }) => number !== local.number,
    ),
  ];
}
