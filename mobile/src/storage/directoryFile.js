// The long tail of a large directory. Android gives an entry of AsyncStorage only 2 MB.
import { File, Paths } from "expo-file-system";

const file = () => new File(Paths.document, "directory.v1.json");

export async function writeDirectoryFile(text) {
  file().create({ overwrite: true });
  file().write(text);
}

export const readDirectoryFile = async () => file().text();
