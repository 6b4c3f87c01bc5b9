export {
  COORD_FORMATS,
  formatLat,
  formatLon,
  formatPosition,
} from "./coordinates.js";
export { formatDecimal, UNKNOWN } from "./number.js";
export { spellDigits, spokenPosition } from "./spoken.js";
export * from "./time.js";
export { unbroken } from "./unbroken.js";
export * from "./units.js";
