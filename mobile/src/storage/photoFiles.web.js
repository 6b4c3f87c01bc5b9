// IndexedDB stands in for files: a blob's address dies with the page.
import { openDB } from "idb";

const STORE = "photos";
const addresses = new Map();

let opening = null;
const database = () =>
  (opening ??= openDB("claim-photos", 1, {
    upgrade: (db) => db.createObjectStore(STORE),
  }));

export async function keepPhoto(id, uri) {
  const bytes = await (await fetch(uri)).arrayBuffer();
  await writePhoto(id, bytes);
  URL.revokeObjectURL(uri);
  return bytes.byteLength;
}

export async function writePhoto(id, bytes) {
  const blob = new Blob([bytes], { type: "image/jpeg" });
  await (await database()).put(STORE, blob, id);
}

export async function photoUri(id) {
  const blob = await photoPart(id);
  if (blob && !addresses.has(id)) addresses.set(id, URL.createObjectURL(blob));
  return blob && addresses.get(id);
}

export async function photoPart(id) {
  return (await (await database()).get(STORE, id)) ?? null;
}

export async function deletePhoto(id) {
  await (await database()).delete(STORE, id);
  URL.revokeObjectURL(addresses.get(id));
  addresses.delete(id);
}

export async function deleteAllPhotos() {
  const ids = await (await database()).getAllKeys(STORE);
  await Promise.all(ids.map(deletePhoto));
}
