// Each event has a key of its own, so a tap can be stored before storage has been
// read, and one damaged record costs no other.
import AsyncStorage from "@react-native-async-storage/async-storage";

import { createRetry } from "~/network/retry";

import { parseEntry, writeEntry } from "./entries";
import { STORAGE_KEYS } from "./keys";

const PREFIX = `${STORAGE_KEYS.mob}/`;

/** Every stored record, null for one that is damaged. Rejects when storage cannot be read. */
export async function readEvents() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(PREFIX),
  );
  const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return entries.map(([, text]) => parseEntry(STORAGE_KEYS.mob, text));
}

/**
 * Makes the function that applies `{ save, remove }`. What fails is tried again until
 * it is on disk, and nothing is removed until everything is saved.
 */
export function createEventWriter() {
  const unsaved = new Map();
  const unwanted = new Set();
  let retry = null;

  async function saveOne(event) {
    const written = await writeEntry(PREFIX + event.id, event);
    if (!written) throw new Error("The event was not written");
    if (unsaved.get(event.id) === event) unsaved.delete(event.id);
  }

  async function removeOne(id) {
    await AsyncStorage.removeItem(PREFIX + id);
    unwanted.delete(id);
  }

  async function flush() {
    const removals = [...unwanted];
    await Promise.all([...unsaved.values()].map(saveOne));
    await Promise.all(removals.map(removeOne));
  }

  return function write({ save, remove }) {
    save.forEach((event) => unsaved.set(event.id, event));
    for (const id of remove) {
      unsaved.delete(id);
      unwanted.add(id);
    }
    flush().catch(() => {
      retry ??= createRetry("saving a man-overboard event", flush, {
        firstMs: 1000,
        longestMs: 5000,
      });
      retry.start();
    });
  };
}
