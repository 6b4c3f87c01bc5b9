import { Asset } from "expo-asset";
import { File } from "expo-file-system";

/** The bytes of the tiles that ship with the app. */
export async function readBundle() {
  const asset = Asset.fromModule(require("~/assets/tiles.db"));
  const { localUri } = await asset.downloadAsync();
  return new File(localUri).bytes();
}
