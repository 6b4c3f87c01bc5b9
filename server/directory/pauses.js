import { setImmediate } from "node:timers/promises";

const ROWS_BETWEEN_PAUSES = 25;

/** Maps a long list without holding up a call for help. */
export async function mapWithPauses(list, convert) {
  const results = [];
  for (const item of list) {
    if (results.push(convert(item)) % ROWS_BETWEEN_PAUSES === 0)
      await setImmediate();
  }
  return results;
}
