// Words show in the fallback until their file arrives, or for good if it never does. Icons stay blank.
const FILES = {
  regular: require("@expo-google-fonts/open-sans/400Regular/OpenSans_400Regular.ttf"),
  semibold: require("@expo-google-fonts/open-sans/600SemiBold/OpenSans_600SemiBold.ttf"),
  bold: require("@expo-google-fonts/open-sans/700Bold/OpenSans_700Bold.ttf"),
  icons: require("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf"),
};

export const FONTS = {};
for (const [name, uri] of Object.entries(FILES)) {
  const display = name === "icons" ? "block" : "swap";
  FONTS[name] = `app-${name}, sans-serif`;
  const face = new FontFace(`app-${name}`, `url("${uri}")`, { display });
  document.fonts.add(face);
  face.load().catch(() => {});
}
