// A contact's position as text, in the console's form and in a spreadsheet.
import { parseCoordinate } from "../position/typedCoordinate.js";

const HEMISPHERES = { lat: ["N", "S"], lon: ["E", "W"] };

/** With its letter, a spreadsheet keeps a coordinate as text, and no minus sign can be lost. */
export const coordinateText = (value, axis) =>
  `${Math.abs(value)} ${HEMISPHERES[axis][Number(value < 0)]}`;

export const positionText = ({ lat, lon }) =>
  lat == null
    ? ""
    : `${coordinateText(lat, "lat")} ${coordinateText(lon, "lon")}`;

export function readPositionText(text) {
  if (!text.trim()) return { lat: null, lon: null };
  const [a, b = "?"] = text.split(/, |(?<=[NS]) /);
  const [lat, lon] = [parseCoordinate(a, "lat"), parseCoordinate(b, "lon")];
  return Number.isNaN(lat + lon)
    ? { message: { fr: "Illisible.", en: "Unreadable." } }
    : { lat, lon };
}
