import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

export { FONTS } from "./fonts";

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = 10;
export const TOUCH = 48;
/** The bottom bar of every screen, whose right end belongs to the MOB button. */
export const BAR = {
  padding: SPACE.s,
  buttonHeight: 64,
  mobWidth: 96,
  height: 64 + 2 * SPACE.s,
};

/** `{ name, brand, colors, tones, fontScale, largeText }` and the rest of Paper's theme. */
export const useAppTheme = () => useTheme();

/** Makes a hook that gives the styles for the current theme, built once per theme. */
export function themedStyles(build) {
  const built = new WeakMap();
  return function useStyles() {
    const theme = useAppTheme();
    if (!built.has(theme)) built.set(theme, StyleSheet.create(build(theme)));
    return built.get(theme);
  };
}

/** Makes a function that gives the style for a few plain values, built once for each set of them. */
export function sharedStyle(build) {
  const built = new Map();
  return (...values) => {
    const key = values.join();
    if (!built.has(key))
      built.set(key, StyleSheet.create({ style: build(...values) }).style);
    return built.get(key);
  };
}
