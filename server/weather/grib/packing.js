import openjpeg from "openjpeg";
import { BitReader, readSigned } from "./bits.js";

// Offsets are the WMO's octet numbers less one.

const END_OF_CODESTREAM = 0xffd9;

/** Template 5.0: values of one width, end to end. */
function simple(template, data, count) {
  return new BitReader(data).list(count, template[19]);
}

/** Template 5.3: differences between neighbours, in groups that each have their own width. */
function complex(template, data, count) {
  const groups = template.readUInt32BE(31);
  const order = template[47];
  const size = template[48];
  if (template[22] !== 0 || (order !== 1 && order !== 2) || groups > count) {
    throw new Error("This variant of GRIB packing 5.3 is not supported");
  }
  const values = new Float64Array(count);
  const smallestDifference = readSigned(data, order * size, size);
  const reader = new BitReader(data.subarray((order + 1) * size));
  const references = reader.list(groups, template[19]);
  const widths = reader.list(groups, template[36]);
  const lengths = reader.list(groups, template[46]);

  let start = 0;
  for (let group = 0; group < groups; group++) {
    const length =
      group === groups - 1
        ? template.readUInt32BE(42)
        : template.readUInt32BE(37) + lengths[group] * template[41];
    const end = start + length;
    if (end > count) throw new Error("The GRIB groups hold too many values");
    const base = references[group] + smallestDifference;
    reader.fill(values, start, end, template[35] + widths[group], base);
    start = end;
  }
  if (start < count) throw new Error("The GRIB groups hold too few values");

  for (let index = 0; index < order; index++) {
    // Unlike the smallest difference, the first values have no sign.
    values[index] = data.readUIntBE(index * size, size);
  }
  for (let index = order; index < count; index++) {
    values[index] +=
      order === 1
        ? values[index - 1]
        : 2 * values[index - 1] - values[index - 2];
  }
  return values;
}

/** Template 5.40: a greyscale JPEG 2000 image. */
function jpeg2000(template, data, count) {
  const depth = template[19];
  if (depth > 16)
    throw new Error("JPEG 2000 deeper than 16 bits is not supported");
  // The decoder pads a truncated image without a word.
  if (
    data.length < 2 ||
    data.readUInt16BE(data.length - 2) !== END_OF_CODESTREAM
  ) {
    throw new Error("The GRIB message's JPEG 2000 image is truncated");
  }
  const width = depth > 8 ? 16 : 8;
  const pixels = Buffer.from(openjpeg(data, "j2k").data);
  if (pixels.length * 8 !== count * width) {
    throw new Error("The GRIB message's JPEG 2000 image has the wrong size");
  }
  return new BitReader(pixels).list(count, width);
}

const UNPACKERS = { 0: simple, 3: complex, 40: jpeg2000 };

/** Turns a message's sections 5 and 7 into physical values, one per unmasked point. */
export function unpack(template, dataSection) {
  const number = template.readUInt16BE(9);
  const unpacker = UNPACKERS[number];
  if (!unpacker) throw new Error(`GRIB packing 5.${number} is not supported`);

  const count = template.readUInt32BE(5);
  const reference = template.readFloatBE(11);
  // A constant field has no groups or no bits. Unlike the WMO's formula, ecCodes gives it no scale.
  const isConstant =
    (number === 3 ? template.readUInt32BE(31) : template[19]) === 0;
  if (isConstant) return new Float64Array(count).fill(reference);

  const packed = unpacker(template, dataSection.subarray(5), count);
  const binaryScale = 2 ** readSigned(template, 15, 2);
  const decimalScale = 10 ** readSigned(template, 17, 2);
  const values = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    values[index] = (reference + packed[index] * binaryScale) / decimalScale;
  }
  return values;
}
