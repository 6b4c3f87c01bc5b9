import AsyncStorage from "@react-native-async-storage/async-storage";

import createSignal from "~/device/createSignal";

const writes = createSignal();

/** Tells of each write whether it reached the disk. */
export const onWrite = writes.listen;

// Keys that the phone would not read. What they hold may be whole, so they are not written over.
const unread = new Set();

const writeText = (key, text) =>
  AsyncStorage.setItem(key, text).then(
    () => true,
    () => false,
  );

async function readText(key) {
  try {
    const text = await AsyncStorage.getItem(key).catch(() =>
      AsyncStorage.getItem(key),
    );
    unread.delete(key);
    return text;
  } catch {
    unread.add(key);
    return null;
  }
}

/**
 * Reads an entry and returns `decode(json)`, or null when there is none. An
 * entry that cannot be decoded is set aside under another key, not destroyed.
 */
export async function readEntry(key, decode) {
  const text = await readText(key);
  try {
    return text == null ? null : decode(JSON.parse(text));
  } catch {
    await writeText(`${key}.unreadable`, text);
    return null;
  }
}

/** Writes an entry, and answers whether it is on disk. It never throws. */
export async function writeEntry(key, value) {
  const written =
    !unread.has(key) && (await writeText(key, JSON.stringify(value)));
  writes.emit(written);
  return written;
}
