import { useWindowDimensions } from "react-native";

/** The text size chosen in the phone's settings: 1 is normal, 2 is 200%. */
export default function useSystemFontScale() {
  return useWindowDimensions().fontScale;
}
