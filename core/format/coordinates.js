import { formatDecimal, pad, UNKNOWN } from "./number.js";

/** Degrees and decimal minutes (what rescuers expect), with seconds, or decimal degrees. */
export const COORD_FORMATS = ["ddm", "dms", "dd"];

export const LATITUDE = { width: 2, positive: "N", negative: "S" };
export const LONGITUDE = { width: 3, positive: "E", negative: "W" };

// Rounding to the last shown digit comes first, so that 60' can never appear.
const STEPS_PER_DEGREE = { ddm: 60 * 1000, dms: 3600 * 10, dd: 1e5 };

/** Rounds a coordinate for a format: whole degrees, the remaining steps, and the hemisphere. */
export function splitCoordinate(value, axis, coordFormat) {
  const perDegree = STEPS_PER_DEGREE[coordFormat];
  const steps = Math.round(Math.abs(value) * perDegree);
  return {
    degrees: pad(Math.floor(steps / perDegree), axis.width),
    rest: steps % perDegree,
    hemisphere: value < 0 && steps > 0 ? axis.negative : axis.positive,
  };
}

const LAYOUTS = {
  ddm: (degrees, rest, language) =>
    `${degrees}° ${pad(formatDecimal(rest / 1000, 3, language), 6)}'`,
  dms: (degrees, rest, language) =>
    `${degrees}° ${pad(Math.floor(rest / 600), 2)}' ${pad(formatDecimal((rest % 600) / 10, 1, language), 4)}"`,
  dd: (degrees, rest, language) =>
    `${degrees}${formatDecimal(rest / 1e5, 5, language).slice(1)}°`,
};

function formatCoordinate(
  value,
  axis,
  { coordFormat = "ddm", language = "en" } = {},
) {
  if (value == null) return UNKNOWN;
  const { degrees, rest, hemisphere } = splitCoordinate(
    value,
    axis,
    coordFormat,
  );
  const letter = language === "fr" && hemisphere === "W" ? "O" : hemisphere;
  return `${LAYOUTS[coordFormat](degrees, rest, language)} ${letter}`;
}

/** `48° 21.500' N` */
export const formatLat = (lat, options) =>
  formatCoordinate(lat, LATITUDE, options);

/** `004° 47.250' W` */
export const formatLon = (lon, options) =>
  formatCoordinate(lon, LONGITUDE, options);

/** Latitude and longitude on one line. */
export const formatPosition = (point, options) =>
  point?.lat == null
    ? UNKNOWN
    : `${formatLat(point.lat, options)} ${formatLon(point.lon, options)}`;
