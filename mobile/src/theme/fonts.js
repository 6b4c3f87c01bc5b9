import { Platform } from "react-native";

// The files are built into the app: iOS knows them by PostScript name, Android by file name.
export const FONTS = Platform.select({
  ios: {
    regular: "OpenSans-Regular",
    semibold: "OpenSans-SemiBold",
    bold: "OpenSans-Bold",
    icons: "MaterialDesignIcons",
  },
  default: {
    regular: "OpenSans_400Regular",
    semibold: "OpenSans_600SemiBold",
    bold: "OpenSans_700Bold",
    icons: "MaterialCommunityIcons",
  },
});
