import { memo } from "react";
import { Text } from "react-native";

import { FONTS, sharedStyle, useAppTheme } from "~/theme";
import ICONS from "~/theme/icons";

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
function Icon({ name, size = 24, color, tone, style }) {
  const { colors, tones } = useAppTheme();
  if (__DEV__ && !ICONS[name])
    throw new Error(`Add the icon "${name}" to theme/icons.js.`);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[look(size, color ?? tones[tone]?.text ?? colors.text), style]}
    >
      {String.fromCodePoint(ICONS[name] ?? ICONS["help-box"])}
    </Text>
  );
}

export default memo(Icon);
