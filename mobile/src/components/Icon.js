import { Text } from "react-native";

import GLYPHS from "~/assets/glyphs.json";
import { FONTS, sharedStyle, useAppTheme } from "~/theme";

const look = sharedStyle((size, color) => ({
  width: size,
  height: size,
  flexShrink: 0,
  color,
  fontFamily: FONTS.icons,
  fontSize: size,
  lineHeight: size,
  userSelect: "none",
}));

/** A decorative Material Community icon. Its font is built into the app, so it shows in the first frame. */
export default function Icon({ name, size = 24, color, tone, style }) {
  const { colors, tones } = useAppTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[look(size, color ?? tones[tone]?.text ?? colors.text), style]}
    >
      {String.fromCodePoint(GLYPHS[name] ?? GLYPHS["help-box"])}
    </Text>
  );
}
