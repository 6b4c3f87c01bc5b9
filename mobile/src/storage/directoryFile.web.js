import { openDB } from "idb";

const STORE = "files";

const open = () =>
  openDB("directory", 1, { upgrade: (db) => db.createObjectStore(STORE) });

export async function writeDirectoryFile(text) {
  await (await open()).put(STORE, text, "v1");
}

export const readDirectoryFile = async () => (await open()).get(STORE, "v1");
