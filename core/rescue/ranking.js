import { distanceM } from "../geo.js";
import { centreInCharge } from "./sectors.js";
import { numberToDial } from "./shortNumbers.js";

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

/** The one centre to offer first: that in charge, else the nearest of the boat's `country`, else the nearest. It can be dialled. */
export function firstCentre(ranked, country) {
  const callable = ranked.filter((centre) => numberToDial(centre, country));
  return (
    callable.find((centre) => centre.inCharge) ??
    callable.find((centre) => centre.country === country) ??
    callable[0]
  );
}
