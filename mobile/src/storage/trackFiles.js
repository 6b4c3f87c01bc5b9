import { Directory, File, Paths } from "expo-file-system";

const folder = () => new Directory(Paths.document, "mob-tracks");
const fileOf = (id) => new File(folder(), `${id}.v1.txt`);

/** Adds text to the end of an event's track, at a cost that does not depend on its length. */
export async function appendTrack(id, text) {
  const file = fileOf(id);
  if (!file.exists) {
    folder().create({ idempotent: true });
    file.create();
  }
  file.write(text, { append: true });
}

export async function readTrack(id) {
  const file = fileOf(id);
  return file.exists ? file.text() : "";
}

export async function deleteTrack(id) {
  const file = fileOf(id);
  if (file.exists) file.delete();
}
