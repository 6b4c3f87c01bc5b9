/** GRIB's signed integers keep the sign in their first bit and the magnitude in the rest. */
export function readSigned(bytes, offset, length) {
  const sign = 2 ** (8 * length - 1);
  const value = bytes.readUIntBE(offset, length);
  return value >= sign ? sign - value : value;
}

/** Reads unsigned integers of any width up to 32 bits, most significant bit first. */
export class BitReader {
  #bytes;
  #position = 0;

  constructor(bytes) {
    this.#bytes = bytes;
  }

  /** Fills `target` from `start` to `end` with values of `width` bits, each added to `base`. */
  fill(target, start, end, width, base = 0) {
    const bytes = this.#bytes;
    let position = this.#position;
    if (width > 32)
      throw new Error(`GRIB values of ${width} bits are too wide`);
    if (position + (end - start) * width > bytes.length * 8) {
      throw new Error("The GRIB data section is truncated");
    }
    for (let index = start; index < end; index++) {
      let value = 0;
      for (let left = width; left > 0;) {
        const available = 8 - (position & 7);
        const taken = Math.min(available, left);
        const bits = bytes[position >>> 3] >> (available - taken);
        value = (value << taken) | (bits & ((1 << taken) - 1));
        position += taken;
        left -= taken;
      }
      target[index] = base + (value >>> 0);
    }
    this.#position = position;
  }

  /** Reads a list of values, then skips to the next whole byte. */
  list(count, width) {
    const values = new Uint32Array(count);
    this.fill(values, 0, count, width);
    this.#position = Math.ceil(this.#position / 8) * 8;
    return values;
  }
}
