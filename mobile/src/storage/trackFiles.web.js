// IndexedDB stands in for files: a long track would fill localStorage, which holds the mark.
import { openDB } from "idb";

const STORE = "lines";

let opening = null;
const database = () =>
  (opening ??= openDB("mob-tracks", 1, {
    upgrade: (db) =>
      db
        .createObjectStore(STORE, { autoIncrement: true })
        .createIndex("id", "id"),
  }));

export async function appendTrack(id, text) {
  await (await database()).add(STORE, { id, text });
}

export async function readTrack(id) {
  const lines = await (await database()).getAllFromIndex(STORE, "id", id);
  return lines.map(({ text }) => text).join("");
}

export async function deleteTrack(id) {
  const { store } = (await database()).transaction(STORE, "readwrite");
  const keys = await store.index("id").getAllKeys(id);
  await Promise.all(keys.map((key) => store.delete(key)));
}
