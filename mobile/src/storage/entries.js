import AsyncStorage from "@react-native-async-storage/async-storage";

import createSignal from "~/device/createSignal";
import reportError from "~/device/reportError";

const writes = createSignal();

/** Tells of each write whether it reached the disk. */
export const onWrite = writes.listen;

// Keys that the phone would not read. What they hold may be whole, so they are not written over.
const unread = new Set();

/** The text under a key, or null. A read that fails is tried once more. It never throws. */
export async function readText(key) {
  try {
    const text = await AsyncStorage.getItem(key).catch(() =>
      AsyncStorage.getItem(key),
    );
    unread.delete(key);
    return text;
  } catch (error) {
    unread.add(key);
    reportError(`reading ${key}`, error);
    return null;
  }
}

/** The value that a stored text holds, or null when there is none or it is damaged. */
export function parseEntry(key, text) {
  try {
    return JSON.parse(text ?? "null");
  } catch {
    // The parser's own message quotes the text, which may be private.
    reportError(`reading ${key}`, new Error("The entry is not JSON"));
    return null;
  }
}

/** Writes an entry, and answers whether it is on disk. It never throws. */
export async function writeEntry(key, value) {
  let written = false;
  try {
    if (!unread.has(key)) {
      await AsyncStorage.setItem(key, JSON.stringify(value));
      written = true;
    }
  } catch (error) {
    reportError("writing to storage", error);
  }
  writes.emit(written);
  return written;
}
