import { Asset } from "expo-asset";

export async function readBundle() {
  const { uri } = Asset.fromModule(require("~/assets/tiles.db"));
  const response = await fetch(uri, { priority: "low" });
  return new Uint8Array(await response.arrayBuffer());
}
