// Each event has a key of its own, so a tap can be stored before storage has been
// read, and one damaged record costs no other.
import AsyncStorage from "@react-native-async-storage/async-storage";

import { writeEntry } from "./entries";
import { STORAGE_KEYS } from "./keys";

const PREFIX = `${STORAGE_KEYS.mob}/`;

function parse([, text]) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Every stored record, null for one that is damaged. Rejects when storage cannot be read. */
export async function readEvents() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(PREFIX),
  );
  return keys.length > 0 ? (await AsyncStorage.multiGet(keys)).map(parse) : [];
}

/**
 * Makes the function that applies `{ save, remove }`. What fails is tried again
 * with the next call, and nothing is removed until everything is saved.
 */
export function createEventWriter() {
  const unsaved = new Map();
  const unwanted = new Set();

  async function saveOne(event) {
    const written = await writeEntry(PREFIX + event.id, event);
    if (written && unsaved.get(event.id) === event) unsaved.delete(event.id);
    return written;
  }

  async function removeOne(id) {
    await AsyncStorage.removeItem(PREFIX + id);
    unwanted.delete(id);
  }

  return async function write({ save, remove }) {
    save.forEach((event) => unsaved.set(event.id, event));
    for (const id of remove) {
      unsaved.delete(id);
      unwanted.add(id);
    }
    const removals = [...unwanted];
    const written = await Promise.all([...unsaved.values()].map(saveOne));
    if (written.every(Boolean))
      await Promise.allSettled(removals.map(removeOne));
  };
}
