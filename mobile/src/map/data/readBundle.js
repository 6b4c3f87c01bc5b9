import { Asset } from "expo-asset";
import { File } from "expo-file-system";

/** Makes the function that gives the bytes of an asset that ships with the app. */
export const bundleReader = (asset) => async () => {
  const { localUri } = await Asset.fromModule(asset).downloadAsync();
  return new File(localUri).bytes();
};
