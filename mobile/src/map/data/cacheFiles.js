import { Directory, File, Paths } from "expo-file-system";
// The newer API lists and deletes a folder on the JavaScript thread, which MOB would then wait for.
import { deleteAsync, readDirectoryAsync } from "expo-file-system/legacy";

const folder = () => new Directory(Paths.cache, "chart-v1");

/** The cache's files, by name. */
export const cacheFiles = {
  names: async () => (folder().exists ? readDirectoryAsync(folder().uri) : []),
  read: (name) => new File(folder(), name).bytes(),
  async write(name, bytes) {
    folder().create({ idempotent: true });
    new File(folder(), name).write(bytes);
  },
  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
  removeAll: () => deleteAsync(folder().uri, { idempotent: true }),
};
