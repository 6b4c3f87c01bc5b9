// The latest errors, kept on the phone until its user chooses to share them.
import AsyncStorage from "@react-native-async-storage/async-storage";

import { STORAGE_KEYS } from "./keys";

const MOST_ENTRIES = 50;
const REPEAT_SAVED_EVERY_MS = 10_000;

// Newest first. Each is `{ doing, what, where, at, count }`.
let entries = [];
let savedAt = 0;
let saveQueued = false;

const isEntry = (entry) => typeof entry?.what === "string" && entry.count > 0;
const isSame = (a, b) => a.doing === b.doing && a.what === b.what;

// An error that repeats takes one place, so that it cannot push out the others.
function joined(newer, older) {
  const counted = newer.map((entry) => ({
    ...entry,
    count: entry.count + (older.find((old) => isSame(old, entry))?.count ?? 0),
  }));
  const others = older.filter((old) => !newer.some((one) => isSame(one, old)));
  return [...counted, ...others].slice(0, MOST_ENTRIES);
}

// The log's own failures are not reported, since that would only fail again.
const ignore = () => {};

async function load() {
  const stored = JSON.parse(await AsyncStorage.getItem(STORAGE_KEYS.errorLog));
  entries = joined(entries, stored?.entries.filter(isEntry) ?? []);
}

const loading = load().catch(ignore);

async function save() {
  if (saveQueued) return;
  saveQueued = true;
  savedAt = Date.now();
  await loading;
  saveQueued = false;
  const text = JSON.stringify({ version: 1, entries });
  await AsyncStorage.setItem(STORAGE_KEYS.errorLog, text).catch(ignore);
}

export function addToErrorLog(entry) {
  const isRepeat = entries.some((other) => isSame(other, entry));
  entries = joined(
    [{ ...entry, at: new Date().toISOString(), count: 1 }],
    entries,
  );
  if (!isRepeat || Math.abs(Date.now() - savedAt) >= REPEAT_SAVED_EVERY_MS)
    save();
}

export const readErrorLog = () => loading.then(() => entries);
