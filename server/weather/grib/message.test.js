import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { encodeMessage } from "../testing/encodeGrib.js";
import { needsRecordings, recording } from "../testing/recordings.js";
import { decodeMessage, splitMessages } from "./message.js";

const RUN_AT = Date.parse("2027-01-06T06:00:00Z");
// Lossless JPEG 2000 images, 11 and 8 bits deep, of the made-up wave heights beside them.
const DEEP = {
  values: [0, 0.5, 1.25, NaN, 3, 4.1, 0.95, 0.2, NaN, 7, 12.34, 0.08],
  image: Buffer.from(
    "/0//UQApAAAAAAAKAAAAAQAAAAAAAAAAAAAACgAAAAEAAAAAAAAAAAABCgEB/1IADAAAAAEAAAQEAAH/XAAEQFj/ZAAFAAF4/5AACgAAAAAAIQAB/5PfyIAG0W/zj1S24hrk1bhnq9S//9k=",
    "base64",
  ),
};
const SHALLOW = {
  values: [0, 0.5, 1.25, 2, ...Array(8).fill(NaN)],
  image: Buffer.from(
    "/0//UQApAAAAAAAEAAAAAQAAAAAAAAAAAAAABAAAAAEAAAAAAAAAAAABBwEB/1IADAAAAAEAAAQEAAH/XAAEQED/ZAAFAAF4/5AACgAAAAAAFgAB/5PfgCgGaq8NSf/Z",
    "base64",
  ),
};

const encode = (options) =>
  encodeMessage({
    parameter: "10.0.3",
    runAt: RUN_AT,
    forecastHour: 9,
    columns: 4,
    rows: 3,
    values: DEEP.values,
    ...options,
  });
const read = (bytes) => splitMessages(bytes).map(decodeMessage);
const near = (actual, expected, what) =>
  assert.ok(
    Math.abs(actual - expected) <= 0.001,
    `${what}: ${actual}, not ${expected}`,
  );

test("reads what a message is, and when", () => {
  const [{ values, ...identity }] = read(encode());
  assert.deepEqual(identity, {
    parameter: "10.0.3",
    runAt: RUN_AT,
    forecastHour: 9,
    grid: { columns: 4, rows: 3, global: true },
  });
});

test("any field comes back from simple and complex packing", () => {
  const value = fc
    .integer({ min: -9000, max: 9000 })
    .map((hundredths) => hundredths / 100);
  const field = fc.array(fc.option(value, { nil: NaN }), {
    minLength: 60,
    maxLength: 60,
  });
  const packing = fc.constantFrom(
    {},
    { packing: "complex", order: 1 },
    { packing: "complex", order: 2 },
  );
  fc.assert(
    fc.property(field, packing, (values, options) => {
      const [message] = read(
        encode({ columns: 12, rows: 5, values, ...options }),
      );
      assert.deepEqual([...message.values], values);
    }),
    { seed: 8 },
  );
});

test("a constant field needs no data, and is not scaled", () => {
  const values = Array(12).fill(2.5);
  for (const options of [{}, { packing: "jpeg2000", image: Buffer.alloc(0) }]) {
    assert.deepEqual(
      [...read(encode({ values, ...options }))[0].values],
      values,
    );
  }
});

test("reads JPEG 2000 at both depths", () => {
  for (const sample of [DEEP, SHALLOW]) {
    const [message] = read(encode({ packing: "jpeg2000", ...sample }));
    assert.deepEqual([...message.values], sample.values);
  }
});

test("the first values of complex packing have no sign", () => {
  const message = encode({
    packing: "complex",
    order: 1,
    values: Array(12).fill(0),
  });
  const sectionSeven = message.indexOf(Buffer.from([6, 255])) + 2;
  message[sectionSeven + 5] = 0x80;
  assert.ok(read(message)[0].values.every((value) => value > 0));
});

test("refuses a message that holds several fields", () => {
  const one = encode();
  const two = Buffer.concat([one.subarray(0, -4), one.subarray(109)]);
  two.writeBigUInt64BE(BigInt(two.length), 8);
  assert.throws(() => read(two), /several fields/);
});

test("refuses a message cut at any length", () => {
  const whole = encode({ packing: "complex" });
  for (let length = 0; length < whole.length; length++) {
    assert.throws(
      () => read(whole.subarray(0, length)),
      /truncated|not a GRIB2/,
    );
  }
});

test("refuses data that is cut short inside a well-formed message", () => {
  const image = DEEP.image.subarray(0, -6);
  assert.throws(
    () => read(encode({ packing: "jpeg2000", image })),
    /truncated/,
  );
  assert.throws(
    () => read(encode({ packing: "jpeg2000", image: SHALLOW.image })),
    /wrong size/,
  );

  const widened = encode();
  widened[143 + 19] += 1;
  assert.throws(() => read(widened), /truncated/);
});

test("refuses an unknown packing, and a web page", () => {
  const png = encode();
  png[143 + 10] = 41;
  assert.throws(() => read(png), /5\.41 is not supported/);
  assert.throws(
    () => read(Buffer.from("<html>Over rate limit</html>")),
    /not a GRIB2/,
  );
});

test("gives ecCodes' values for NOAA's recorded files", needsRecordings, () => {
  const { files } = JSON.parse(recording("expected.json"));
  for (const [name, { messages }] of Object.entries(files)) {
    const bytes = recording(name);
    for (const expected of messages) {
      const what = `${name} ${expected.field}`;
      const message = bytes.subarray(
        expected.offset,
        expected.offset + expected.length,
      );
      const [{ values, grid, runAt, forecastHour }] = read(message);
      const present = values.filter((value) => !Number.isNaN(value));

      assert.deepEqual(
        [
          new Date(runAt).toISOString().replace(/\D/g, "").slice(0, 10),
          forecastHour,
          grid.columns,
          grid.rows,
          values.length,
          values.length - present.length,
        ],
        [
          expected.cycle,
          expected.forecastHour,
          expected.ni,
          expected.nj,
          expected.count,
          expected.missing,
        ],
      );
      assert.equal(grid.global, expected.ni === 1440 || expected.ni === 144);
      near(
        present.reduce((a, b) => Math.min(a, b)),
        expected.min,
        what,
      );
      near(
        present.reduce((a, b) => Math.max(a, b)),
        expected.max,
        what,
      );
      near(
        present.reduce((a, b) => a + b) / present.length,
        expected.mean,
        what,
      );
      for (const { index, value } of expected.points) {
        if (value === null) assert.equal(values[index], NaN);
        else near(values[index], value, what);
      }
      assert.throws(() => read(message.subarray(0, -100)), /truncated/);
    }
  }
});
