import AsyncStorage from "@react-native-async-storage/async-storage";

import createSignal from "~/device/createSignal";

const writes = createSignal();

/** Tells of each write whether it reached the disk. */
export const onWrite = writes.listen;

/**
 * Reads an entry and returns `decode(json)`, or null when there is none. An
 * entry that cannot be decoded is set aside under another key, not destroyed.
 */
export async function readEntry(key, decode) {
  let text = null;
  try {
    text = await AsyncStorage.getItem(key);
    return text == null ? null : decode(JSON.parse(text));
  } catch {
    if (text != null)
      await AsyncStorage.setItem(`${key}.unreadable`, text).catch(() => {});
    return null;
  }
}

/** Writes an entry, and answers whether it is on disk. It never throws. */
export async function writeEntry(key, value) {
  const written = await AsyncStorage.setItem(key, JSON.stringify(value)).then(
    () => true,
    () => false,
  );
  writes.emit(written);
  return written;
}
