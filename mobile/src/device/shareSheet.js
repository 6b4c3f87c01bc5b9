import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands a file to the system's share sheet. `name` is what a browser saves it as. */
export const shareFile = ({ uri, mimeType, title, uti }) =>
  shareAsync(uri, { mimeType, dialogTitle: title, UTI: uti });

/** Shares text as a file called `name`. */
export async function shareAsFile({ name, content, ...options }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareFile({ uri: file.uri, ...options });
}
