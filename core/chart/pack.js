// Many small records in one file. Little-endian 32-bit words: a signature, the count, then
// (id, offset, length) for each record in order of id. The records' bytes follow.

const SIGNATURE = 0x314b504d; // "MPK1"
const HEAD_BYTES = 8;
const ENTRY_BYTES = 12;

/** Packs a Map of id to bytes. Ids that share one array share its place in the file. */
export function writePack(records) {
  const ids = [...records.keys()].sort((a, b) => a - b);
  const offsets = new Map();
  let size = HEAD_BYTES + ids.length * ENTRY_BYTES;
  for (const bytes of new Set(ids.map((id) => records.get(id)))) {
    offsets.set(bytes, size);
    size += bytes.length;
  }
  const pack = new Uint8Array(size);
  const words = new DataView(pack.buffer);
  const index = ids.flatMap((id) => {
    const bytes = records.get(id);
    return [id, offsets.get(bytes), bytes.length];
  });
  [SIGNATURE, ids.length]
    .concat(index)
    .forEach((word, at) => words.setUint32(at * 4, word, true));
  for (const [bytes, offset] of offsets) pack.set(bytes, offset);
  return pack;
}

/** A function from an id to its bytes, or null. Throws if the file is not a whole pack. */
export function readPack(pack) {
  const words = new DataView(pack.buffer, pack.byteOffset, pack.length);
  const word = (at) => words.getUint32(at, true);
  const entry = (index) => HEAD_BYTES + index * ENTRY_BYTES;
  const end = (at) => word(at + 4) + word(at + 8);
  const count = pack.length >= HEAD_BYTES && word(0) === SIGNATURE && word(4);
  let whole = count !== false && entry(count) <= pack.length;
  for (let index = 0; whole && index < count; index++) {
    whole = end(entry(index)) <= pack.length;
  }
  if (!whole) throw new Error("This is not a whole chart pack.");

  return (id) => {
    let [low, high] = [0, count - 1];
    while (low <= high) {
      const middle = (low + high) >> 1;
      const at = entry(middle);
      if (word(at) === id) return pack.subarray(word(at + 4), end(at));
      if (word(at) < id) low = middle + 1;
      else high = middle - 1;
    }
    return null;
  };
}
