// A contact's position in a spreadsheet's cells.
import { parseCoordinate } from "#core/position/typedCoordinate.js";
import { CellError } from "./cellValues.js";

export function readAxis(text, axis) {
  const value = parseCoordinate(text, axis);
  if (Number.isNaN(value))
    throw new CellError(
      text,
      "write it as 48° 21.5' N.",
      "écrivez-la ainsi : 48° 21,5' N.",
    );
  return value;
}

export function readPosition(text) {
  const [lat, lon = "?"] = text.split(/, |(?<=[NS]) /);
  return { lat: readAxis(lat, "lat"), lon: readAxis(lon, "lon") };
}

const HEMISPHERES = { lat: ["N", "S"], lon: ["E", "W"] };

/** With its letter, a spreadsheet keeps a coordinate as text, and no minus sign can be lost. */
export const writeAxis = (value, axis) =>
  `${Math.abs(value)} ${HEMISPHERES[axis][Number(value < 0)]}`;
