// A contact's position as text, in the console's form and in a spreadsheet.

const HEMISPHERES = { lat: ["N", "S"], lon: ["E", "W"] };

/** With its letter, a spreadsheet keeps a coordinate as text, and no minus sign can be lost. */
export const coordinateText = (value, axis) =>
  `${Math.abs(value)} ${HEMISPHERES[axis][Number(value < 0)]}`;

export const positionText = ({ lat, lon }) =>
  lat == null
    ? ""
    : `${coordinateText(lat, "lat")} ${coordinateText(lon, "lon")}`;
