import { FontDisplay, loadAsync } from "expo-font";

const FILES = {
  regular: require("@expo-google-fonts/open-sans/400Regular/OpenSans_400Regular.ttf"),
  semibold: require("@expo-google-fonts/open-sans/600SemiBold/OpenSans_600SemiBold.ttf"),
  bold: require("@expo-google-fonts/open-sans/700Bold/OpenSans_700Bold.ttf"),
};

export const FONTS = {};
for (const [weight, uri] of Object.entries(FILES)) {
  FONTS[weight] = `OpenSans-${weight}, sans-serif`;
  // Text shows in the fallback until the file arrives, or for good if it never does.
  loadAsync(`OpenSans-${weight}`, { uri, display: FontDisplay.SWAP }).catch(
    () => {},
  );
}
