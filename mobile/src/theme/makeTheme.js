// Not MD3LightTheme or MD3DarkTheme: Paper's Babel plugin misses those names, and would load all of Paper.
import { configureFonts, DefaultTheme } from "react-native-paper";

import { FONTS } from "./fonts";
import { palettesOf } from "./palettes";

const LARGE_TEXT_SCALE = 1.35;

/** Our palette under Paper's names, so that its components follow the theme too. */
function paperColors({
  background,
  surface,
  text,
  muted,
  border,
  outline,
  scrim,
  tones,
}) {
  const roles = {
    Primary: tones.primary,
    Secondary: tones.primary,
    Tertiary: tones.primary,
    Error: tones.danger,
  };
  return {
    ...Object.fromEntries(
      Object.entries(roles).flatMap(([role, tone]) => [
        [role.toLowerCase(), tone.text],
        [`on${role}`, surface],
        [`${role.toLowerCase()}Container`, tone.soft],
        [`on${role}Container`, tone.text],
      ]),
    ),
    onBackground: text,
    onSurface: text,
    surfaceVariant: background,
    onSurfaceVariant: muted,
    surfaceDisabled: border,
    onSurfaceDisabled: outline,
    inverseSurface: text,
    inverseOnSurface: surface,
    outlineVariant: border,
    backdrop: scrim,
    elevation: Object.fromEntries(
      [0, 1, 2, 3, 4, 5].map((level) => [
        `level${level}`,
        level ? surface : "transparent",
      ]),
    ),
  };
}

/** A Paper theme for `day`, `dark` or `night`, with our tones, the text scale and the insurer's `brand`. */
export default function makeTheme(name, fontScale, brand) {
  const palette = palettesOf(brand)[name];
  const { dark, tones, ...colors } = palette;
  return {
    ...DefaultTheme,
    name,
    dark,
    brand,
    tones,
    fontScale,
    largeText: fontScale >= LARGE_TEXT_SCALE,
    roundness: 3,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular } }),
    colors: {
      ...DefaultTheme.colors,
      ...paperColors(palette),
      ...colors,
    },
  };
}
