import { openDB } from "idb";

const STORE = "files";

let opening = null;
const database = () =>
  (opening ??= openDB("chart-v1", 1, {
    upgrade: (db) => db.createObjectStore(STORE),
  }));

export const cacheFiles = {
  names: async () => (await database()).getAllKeys(STORE),
  read: async (name) => (await database()).get(STORE, name),
  write: async (name, bytes) => (await database()).put(STORE, bytes, name),
  remove: async (name) => (await database()).delete(STORE, name),
  removeAll: async () => (await database()).clear(STORE),
};
