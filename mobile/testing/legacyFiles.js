// expo-file-system/legacy, on the same pretend disk.
import { Directory } from "expo-file-system";

export const readDirectoryAsync = async (uri) =>
  new Directory(uri).list().map(({ name }) => name);

export async function deleteAsync(uri, { idempotent } = {}) {
  const folder = new Directory(uri);
  if (folder.exists || !idempotent) folder.delete();
}
