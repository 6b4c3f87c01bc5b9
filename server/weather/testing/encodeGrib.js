// Writes synthetic GRIB2 messages on a global grid, for tests and benchmarks.

const GROUP_LENGTH = 20;

const widthOf = (value) => 32 - Math.clz32(value);
const least = (values) => values.reduce((a, b) => Math.min(a, b), Infinity);
const most = (values) => values.reduce((a, b) => Math.max(a, b), 0);

function signed(value, length) {
  const bytes = Buffer.alloc(length);
  bytes.writeUIntBE(
    Math.abs(value) + (value < 0 ? 2 ** (8 * length - 1) : 0),
    0,
    length,
  );
  return bytes;
}

function packBits(values, widthAt) {
  const bytes = Buffer.alloc(values.length * 4);
  let position = 0;
  values.forEach((value, index) => {
    for (let bit = widthAt(index) - 1; bit >= 0; bit--, position++) {
      bytes[position >> 3] |= ((value >>> bit) & 1) << (7 - (position & 7));
    }
  });
  return bytes.subarray(0, Math.ceil(position / 8));
}

/** A section with `parts` at their offsets, each a byte or a buffer. */
function section(number, length, parts) {
  const bytes = Buffer.alloc(length);
  bytes.writeUInt32BE(length);
  bytes[4] = number;
  for (const [offset, part] of Object.entries(parts)) {
    bytes.set(Buffer.isBuffer(part) ? part : [part], Number(offset));
  }
  return bytes;
}

function simple(integers) {
  const width = widthOf(most(integers));
  return {
    number: 0,
    length: 21,
    parts: { 19: width },
    data: packBits(integers, () => width),
  };
}

function complex(integers, { order = 2 }) {
  let differences = integers;
  for (let pass = 0; pass < order; pass++) {
    differences = differences.map((value, i, all) =>
      i < pass + 1 ? 0 : value - all[i - 1],
    );
  }
  const smallest = least(differences);
  const groups = [];
  for (let start = 0; start < integers.length; start += GROUP_LENGTH) {
    const members = differences
      .slice(start, start + GROUP_LENGTH)
      .map((value) => value - smallest);
    groups.push({
      reference: least(members),
      width: widthOf(most(members) - least(members)),
    });
  }
  const groupAt = (index) => groups[Math.floor(index / GROUP_LENGTH)];
  const data = Buffer.concat([
    ...[...integers.slice(0, order), smallest].map((value) => signed(value, 4)),
    packBits(
      groups.map((group) => group.reference),
      () => 23,
    ),
    packBits(
      groups.map((group) => group.width),
      () => 5,
    ),
    packBits(
      differences.map(
        (value, index) => value - smallest - groupAt(index).reference,
      ),
      (index) => groupAt(index).width,
    ),
  ]);
  const lastLength = integers.length - (groups.length - 1) * GROUP_LENGTH;
  const parts = {
    19: 23,
    31: signed(groups.length, 4),
    36: 5,
    37: signed(GROUP_LENGTH, 4),
    41: 1,
    42: signed(lastLength, 4),
    47: order,
    48: 4,
  };
  return { number: 3, length: 49, parts, data };
}

// Nothing here can compress an image: the caller brings one that holds the same integers.
const jpeg2000 = (integers, { image }) => ({
  number: 40,
  length: 23,
  parts: { 19: widthOf(most(integers)) },
  data: image,
});

const PACKERS = { simple, complex, jpeg2000 };

/** Rewrites a message's cycle and step in place. It must have the usual first sections, as NOAA's do. */
export function redate(message, runAt, forecastHour) {
  const date = new Date(runAt);
  message.writeUInt16BE(date.getUTCFullYear(), 28);
  message.set(
    [date.getUTCMonth() + 1, date.getUTCDate(), date.getUTCHours()],
    30,
  );
  message.writeUInt32BE(forecastHour, 127);
  return message;
}

/** One message. `values` run eastward from 90°N 0°E, then southward; NaN is masked. */
export function encodeMessage({
  parameter,
  runAt,
  forecastHour,
  columns,
  rows,
  values,
  decimals = 2,
  packing = "simple",
  ...options
}) {
  const [discipline, category, number] = parameter.split(".").map(Number);
  const present = values.filter((value) => !Number.isNaN(value));
  const scaled = present.map((value) => Math.round(value * 10 ** decimals));
  const lowest = least(scaled);
  const reference = Buffer.alloc(4);
  const isConstant =
    packing !== "complex" && scaled.every((value) => value === lowest);
  reference.writeFloatBE(isConstant ? lowest / 10 ** decimals : lowest);
  const packed = PACKERS[packing](
    scaled.map((value) => value - lowest),
    options,
  );
  const degrees = (value) => signed(Math.round(value * 1e6), 4);
  const bitmap = packBits(
    values.map((value) => (Number.isNaN(value) ? 0 : 1)),
    () => 1,
  );

  const message = Buffer.concat([
    Buffer.from("GRIB"),
    Buffer.from([0, 0, discipline, 2, ...Buffer.alloc(8)]),
    section(1, 21, {}),
    section(3, 72, {
      30: signed(columns, 4),
      34: signed(rows, 4),
      46: degrees(90),
      55: degrees(-90),
      59: degrees(360 - 360 / columns),
    }),
    section(4, 34, { 9: category, 10: number, 17: 1 }),
    section(5, packed.length, {
      5: signed(present.length, 4),
      10: packed.number,
      11: reference,
      17: signed(decimals, 2),
      ...packed.parts,
    }),
    present.length === values.length
      ? section(6, 6, { 5: 255 })
      : section(6, 6 + bitmap.length, { 6: bitmap }),
    section(7, 5 + packed.data.length, { 5: packed.data }),
    Buffer.from("7777"),
  ]);
  message.writeUInt32BE(message.length, 12);
  return redate(message, runAt, forecastHour);
}
