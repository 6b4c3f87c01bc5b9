// Claims remember a photo by its id alone: iOS moves the app's folder at each update.
import { Directory, File, Paths } from "expo-file-system";

const folder = () => new Directory(Paths.document, "claim-photos");
const fileOf = (id) => new File(folder(), `${id}.jpg`);

/** Moves a temporary file to where the system never clears it. Returns its size in bytes. */
export async function keepPhoto(id, uri) {
  const temporary = new File(uri);
  await writePhoto(id, await temporary.bytes());
  temporary.delete();
  return fileOf(id).size;
}

export async function writePhoto(id, bytes) {
  folder().create({ idempotent: true });
  fileOf(id).write(new Uint8Array(bytes));
}

/** An address that an Image can show, or null when the photo is not on this phone. */
export async function photoUri(id) {
  const file = fileOf(id);
  return file.exists ? file.uri : null;
}

/** The photo as FormData takes it, or null when it is not on this phone. */
export async function photoPart(id) {
  const uri = await photoUri(id);
  return uri && { uri, name: "photo.jpg", type: "image/jpeg" };
}

export async function deletePhoto(id) {
  const file = fileOf(id);
  if (file.exists) file.delete();
}

export async function deleteAllPhotos() {
  if (folder().exists) folder().delete();
}
