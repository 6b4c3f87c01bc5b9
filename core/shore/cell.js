// The shore travels and is stored in cells, which are the tiles of zoom 9: 53 km wide off Brittany.
// A cell is a list of rings (see clip.js), and land lies inside an odd number of them.
//
// As bytes, each ring is its count of numbers, then each number as a step from the point before.
// All are zigzag varints, as in Protocol Buffers. A CRC-32 of the rest ends the cell.
// Installed apps rely on this layout: another layout needs another address.
import CRC32 from "crc-32";
import { boundsOf } from "./clip.js";

export const SHORE_ZOOM = 9;
/** The width of a cell in its own units, each about 13 m off Brittany. */
export const CELL_UNITS = 4096;

const CHECK_BYTES = 4;

export function encodeShore(rings) {
  const bytes = [];
  function write(value) {
    let rest = (value << 1) ^ (value >> 31);
    for (; rest > 127; rest >>= 7) bytes.push((rest & 127) | 128);
    bytes.push(rest);
  }
  for (const ring of rings) {
    write(ring.length);
    ring.forEach((value, at) => write(value - (ring[at - 2] ?? 0)));
  }
  const cell = new Uint8Array(bytes.length + CHECK_BYTES);
  cell.set(bytes);
  new DataView(cell.buffer).setInt32(bytes.length, CRC32.buf(bytes));
  return cell;
}

/** A cell's rings as `{ points, bounds }`, or null if the bytes are cut short, damaged or something else. */
export function decodeShore(cell) {
  const end = cell.length - CHECK_BYTES;
  if (end < 0) return null;
  const check = new DataView(cell.buffer, cell.byteOffset).getInt32(end);
  if (check !== CRC32.buf(cell.subarray(0, end))) return null;

  let next = 0;
  function read() {
    let value = 0;
    for (let shift = 0, more = true; more; shift += 7) {
      value |= (cell[next] & 127) << shift;
      more = cell[next++] > 127;
    }
    return (value >> 1) ^ -(value & 1);
  }
  const rings = [];
  while (next < end) {
    const points = new Int16Array(read());
    for (let at = 0; at < points.length; at++) {
      points[at] = read() + (at < 2 ? 0 : points[at - 2]);
    }
    rings.push({ points, bounds: boundsOf(points) });
  }
  return rings;
}
