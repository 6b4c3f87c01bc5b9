import fs from "node:fs";
import { FIELDS, HOUR_MS } from "./gfs.js";

// A cycle file is a JSON header, padded to a fixed length, then 16-bit values by point, step and
// field. All that is known about one point is therefore one small read. While a cycle is being
// downloaded, each step waits in a file of the same format that holds that step alone.

const VERSION = 1;
const HEADER_BYTES = 512;
const POINTS_PER_WRITE = 8192;

/** The stored value of a point that has none, such as a wave height on land. */
export const MASKED = -32768;

const bytesOf = (values) => new Uint8Array(values.buffer, 0, values.byteLength);

/** Opens a cycle file, and refuses one that is incomplete or from another version. */
export function openCycleFile(path) {
  const descriptor = fs.openSync(path, "r");
  try {
    const text = Buffer.alloc(HEADER_BYTES);
    fs.readSync(descriptor, text, 0, HEADER_BYTES, 0);
    const { version, runAt, hours, columns, rows } = JSON.parse(text);
    const width = hours.length * FIELDS.length;
    const size = HEADER_BYTES + columns * rows * width * 2;
    if (version !== VERSION || fs.fstatSync(descriptor).size !== size) {
      throw new Error(`${path} is incomplete or from another version`);
    }
    return {
      runAt,
      hours,
      columns,
      rows,
      width,
      // Spelling out a date costs more than all the arithmetic of a step.
      times: hours
        .map((hour) => runAt + hour * HOUR_MS)
        .map((time) => ({ time, text: new Date(time).toISOString() })),
      /** The stored values of `count` consecutive points, `width` for each. */
      read(point, count) {
        // From Node's pool: a typed array of its own would cost more than the read.
        const bytes = Buffer.allocUnsafe(count * width * 2);
        const position = HEADER_BYTES + point * width * 2;
        if (
          fs.readSync(descriptor, bytes, 0, bytes.length, position) <
          bytes.length
        ) {
          throw new Error(`${path} has been cut short`);
        }
        return new Int16Array(bytes.buffer, bytes.byteOffset, count * width);
      },
      close: () => fs.closeSync(descriptor),
    };
  } catch (error) {
    fs.closeSync(descriptor);
    throw error;
  }
}

// The file takes its name only once it is whole and on disk.
function write(path, { runAt, hours, columns, rows }, valuesOf) {
  const unfinished = `${path}.part`;
  const descriptor = fs.openSync(unfinished, "w");
  try {
    const header = JSON.stringify({
      version: VERSION,
      runAt,
      hours,
      columns,
      rows,
    });
    fs.writeFileSync(descriptor, header.padEnd(HEADER_BYTES));
    for (let first = 0; first < columns * rows; first += POINTS_PER_WRITE) {
      const count = Math.min(POINTS_PER_WRITE, columns * rows - first);
      fs.writeFileSync(descriptor, bytesOf(valuesOf(first, count)));
      // Flushing little and often never holds up the database's own flushes for long.
      fs.fdatasyncSync(descriptor);
    }
  } catch (error) {
    // On a full disk, the database needs the room back.
    fs.rmSync(unfinished, { force: true });
    throw error;
  } finally {
    fs.closeSync(descriptor);
  }
  fs.renameSync(unfinished, path);
}

/** Stores one decoded step. */
export function writeStep(path, runAt, forecastHour, { grid, fields }) {
  write(path, { runAt, hours: [forecastHour], ...grid }, (first, count) => {
    const stored = new Int16Array(count * FIELDS.length);
    FIELDS.forEach(({ origin, quantum }, field) => {
      for (let point = 0; point < count; point++) {
        const value = fields[field][first + point];
        stored[point * FIELDS.length + field] = Number.isNaN(value)
          ? MASKED
          : Math.round((value - origin) / quantum);
      }
    });
    return stored;
  });
}

/** Weaves open step files, in order of time, into one cycle file. */
export function joinSteps(path, steps) {
  const [{ runAt, columns, rows }] = steps;
  if (steps.some((step) => step.columns !== columns || step.rows !== rows)) {
    throw new Error("The steps of the cycle are on different grids");
  }
  const hours = steps.flatMap((step) => step.hours);
  const fields = FIELDS.length;
  write(path, { runAt, hours, columns, rows }, (first, count) => {
    const woven = new Int16Array(count * steps.length * fields);
    steps.forEach((step, position) => {
      const stored = step.read(first, count);
      for (let point = 0; point < count; point++) {
        const target = (point * steps.length + position) * fields;
        for (let field = 0; field < fields; field++) {
          woven[target + field] = stored[point * fields + field];
        }
      }
    });
    return woven;
  });
}
