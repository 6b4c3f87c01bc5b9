import { formatDecimal } from "../format/number.js";
import { METRES_PER_NM, wrap360 } from "../geo.js";
import { ofName } from "./french.js";

// Both languages live in core: the console uses them too, and a radio script can be in either.
const PHRASES = {
  en: {
    points: [
      "north",
      "north-east",
      "east",
      "south-east",
      "south",
      "south-west",
      "west",
      "north-west",
    ],
    unit: "NM",
    spokenUnit: () => "nautical miles",
    from: ({ name, kind }) =>
      kind === "light" || kind === "beacon"
        ? `of ${name} ${kind}`
        : `of ${name}`,
  },
  fr: {
    points: [
      "au nord",
      "au nord-est",
      "à l’est",
      "au sud-est",
      "au sud",
      "au sud-ouest",
      "à l’ouest",
      "au nord-ouest",
    ],
    unit: "MN",
    spokenUnit: (miles) => (miles < 2 ? "mille" : "milles"),
    from: (mark) =>
      (({ light: "du phare ", beacon: "de la balise " })[mark.kind] ?? "") +
      ofName(mark),
  },
};

/** `1.5 NM west of Quiberon`, or null for no place. `spoken` writes the unit out, for a script or a voice. */
export function formatPlace(place, { language = "en", spoken = false } = {}) {
  if (!place) return null;
  const { points, unit, spokenUnit, from } = PHRASES[language];
  const miles =
    Math.max(1, Math.round((10 * place.distanceM) / METRES_PER_NM)) / 10;
  return [
    formatDecimal(miles, 1, language),
    spoken ? spokenUnit(miles) : unit,
    points[Math.round(wrap360(place.bearingDeg) / 45) % points.length],
    from(place),
  ].join(" ");
}
