import { readSigned } from "./bits.js";
import { unpack } from "./packing.js";

// Offsets are the WMO's octet numbers less one.

const INDICATOR_LENGTH = 16;
const END_MARK = "7777";
const NO_BITMAP = 255;
const HOURS = 1;
// Sixteen times the points of a global 0.25° grid.
const MAX_POINTS = 2 ** 24;

/** Cuts a run of GRIB2 messages apart, and refuses one that is truncated. */
export function splitMessages(bytes) {
  const messages = [];
  let rest = bytes;
  do {
    if (rest.toString("latin1", 0, 4) !== "GRIB" || rest[7] !== 2) {
      throw new Error("The data is not a GRIB2 message");
    }
    const length =
      rest.length < INDICATOR_LENGTH ? 0 : Number(rest.readBigUInt64BE(8));
    if (
      rest.toString("latin1", length - 4, length) !== END_MARK ||
      length > rest.length
    ) {
      throw new Error("The GRIB message is truncated");
    }
    messages.push(rest.subarray(0, length));
    rest = rest.subarray(length);
  } while (rest.length > 0);
  return messages;
}

function sectionsOf(message) {
  const sections = [];
  const end = message.length - END_MARK.length;
  for (let offset = INDICATOR_LENGTH; offset < end;) {
    const length = message.readUInt32BE(offset);
    if (length < 5 || offset + length > end) {
      throw new Error("A GRIB section is truncated");
    }
    const number = message[offset + 4];
    if (sections[number])
      throw new Error("A GRIB message with several fields is not supported");
    sections[number] = message.subarray(offset, offset + length);
    offset += length;
  }
  const absent = [1, 3, 4, 5, 6, 7].find((number) => !sections[number]);
  if (absent) throw new Error(`The GRIB message lacks section ${absent}`);
  return sections;
}

function gridOf(section) {
  const columns = section.readUInt32BE(30);
  const rows = section.readUInt32BE(34);
  const degrees = (offset) => readSigned(section, offset, 4) / 1e6;
  // Latitude and longitude at even spacing, eastward from Greenwich, then southward from the pole.
  const global =
    section.readUInt16BE(12) === 0 &&
    section[71] === 0 &&
    degrees(46) === 90 &&
    degrees(50) === 0 &&
    degrees(55) === -90 &&
    Math.abs(degrees(59) + 360 / columns - 360) < 0.001;
  return { columns, rows, global };
}

function spread(packed, bitmapSection, points) {
  const indicator = bitmapSection[5];
  if (indicator === NO_BITMAP && packed.length === points) return packed;
  const values = new Float64Array(points).fill(NaN);
  let used = 0;
  for (let point = 0; point < points; point++) {
    if (bitmapSection[6 + (point >> 3)] & (0x80 >> (point & 7))) {
      values[point] = packed[used++];
    }
  }
  if (indicator !== 0 || used !== packed.length) {
    throw new Error("The GRIB values do not fit the grid and its bitmap");
  }
  return values;
}

/**
 * Decodes one GRIB2 message. `parameter` reads "discipline.category.number", `runAt` is in
 * milliseconds, and `values` are in file order, with NaN where the bitmap masks a point.
 */
export function decodeMessage(message) {
  const [, identity, , gridSection, product, template, bitmap, data] =
    sectionsOf(message);
  if (product.readUInt16BE(7) !== 0 || product[17] !== HOURS) {
    throw new Error("Only GRIB product 4.0, timed in hours, is supported");
  }
  const grid = gridOf(gridSection);
  const points = grid.columns * grid.rows;
  if (points > MAX_POINTS || template.readUInt32BE(5) > points) {
    throw new Error("The GRIB message has too many points");
  }
  return {
    parameter: `${message[6]}.${product[9]}.${product[10]}`,
    runAt: Date.UTC(
      identity.readUInt16BE(12),
      identity[14] - 1,
      identity[15],
      identity[16],
    ),
    forecastHour: product.readUInt32BE(18),
    grid,
    values: spread(unpack(template, data), bitmap, points),
  };
}
