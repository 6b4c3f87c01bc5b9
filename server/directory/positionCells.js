// A contact's position in a spreadsheet's cells.
import { readPositionText } from "#core/directory/positionText.js";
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
  const { lat, lon, message } = readPositionText(text);
  if (message) throw new CellError(text, message.en, message.fr);
  return { lat, lon };
}
