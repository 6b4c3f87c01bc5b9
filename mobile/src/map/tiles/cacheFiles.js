import { Directory, File, Paths } from "expo-file-system";

const folder = () => new Directory(Paths.cache, "chart-v1");

/** The cache's files, by name. */
export const cacheFiles = {
  names: async () => (folder().exists ? (folder().info().files ?? []) : []),
  read: (name) => new File(folder(), name).bytes(),
  async write(name, bytes) {
    folder().create({ idempotent: true });
    new File(folder(), name).write(bytes);
  },
  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
};
