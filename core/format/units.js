import { KNOTS_PER_MS, METRES_PER_NM, wrap360 } from "../geo.js";
import { formatDecimal, pad, UNKNOWN } from "./number.js";

const STOPPED_BELOW_KN = 0.3;

export const SPEED_UNITS = {
  kn: { perMs: KNOTS_PER_MS, en: "kn", fr: "nd" },
  kmh: { perMs: 3.6, en: "km/h", fr: "km/h" },
};
const MILES = { en: "NM", fr: "MN" };

/** Whether the boat moves fast enough for its speed and course to mean something. */
export const isUnderWay = (speedMs) =>
  speedMs != null && speedMs * KNOTS_PER_MS >= STOPPED_BELOW_KN;

/** A fix's course, or null when it is unknown or the boat is stopped. */
export const validCourse = (fix) =>
  isUnderWay(fix?.speedMs) ? fix.courseDeg : null;

/** `0.2 kn`: a speed averaged over minutes, which means something however low it is. */
export function formatDrift(
  speedMs,
  { speedUnit = "kn", language = "en" } = {},
) {
  const unit = SPEED_UNITS[speedUnit];
  return `${formatDecimal(speedMs * unit.perMs, 1, language)} ${unit[language]}`;
}

/** `9.7 kn`, and zero while the boat is not under way. */
export const formatSpeed = (speedMs, options) =>
  speedMs == null
    ? UNKNOWN
    : formatDrift(isUnderWay(speedMs) ? speedMs : 0, options);

/** `090°` */
export const formatBearing = (degrees) =>
  degrees == null ? UNKNOWN : `${pad(wrap360(Math.round(degrees)), 3)}°`;

/** A fix's course as `090°`, or a dash while the boat is stopped. */
export const formatCourse = (fix) => formatBearing(validCourse(fix));

/** `0.54 NM` under 10 NM, `12.3 NM` above. */
export function formatDistance(metres, { language = "en" } = {}) {
  if (metres == null) return UNKNOWN;
  const miles = metres / METRES_PER_NM;
  const decimals = Number(miles.toFixed(2)) < 10 ? 2 : 1;
  return `${formatDecimal(miles, decimals, language)} ${MILES[language]}`;
}

/** `33 m` */
export const formatMetres = (metres) =>
  metres == null ? UNKNOWN : `${Math.round(metres)} m`;

/** `5 m`, or `2.4 km` from a kilometre up. */
export const formatLength = (metres, { language = "en" } = {}) =>
  Math.round(metres) < 1000
    ? formatMetres(Math.max(1, metres))
    : `${formatDecimal(metres / 1000, 1, language)} km`;

/** `±5 m`, or `±2.4 km` for an approximate position. */
export const formatAccuracy = (metres, options) =>
  metres == null ? UNKNOWN : `±${formatLength(metres, options)}`;
