import { memo } from "react";
import { Text as NativeText } from "react-native";

import { FONTS, sharedStyle, useAppTheme } from "~/theme";

const VARIANTS = {
  title: { size: 22, weight: "bold", maxScale: 1.5 },
  heading: { size: 18, weight: "bold", maxScale: 1.7 },
  body: { size: 16, weight: "regular" },
  strong: { size: 16, weight: "semibold" },
  small: { size: 14, weight: "regular" },
  label: { size: 13, weight: "semibold" },
};

const lookOf = sharedStyle((color, weight, fontSize) => ({
  color,
  fontFamily: FONTS[weight],
  fontSize,
  lineHeight: Math.ceil(fontSize * 1.36),
}));

/**
 * All text. It applies the system's text size itself, up to `maxScale`, so
 * that phones and the web lay out alike. `tone` names a colour of the theme.
 */
function Text({
  variant = "body",
  tone,
  muted,
  color,
  size,
  weight,
  maxScale,
  style,
  ...props
}) {
  const { colors, tones, fontScale } = useAppTheme();
  const base = VARIANTS[variant];
  const fontSize =
    (size ?? base.size) * Math.min(fontScale, maxScale ?? base.maxScale ?? 2);
  const look = lookOf(
    color ?? tones[tone]?.text ?? (muted ? colors.muted : colors.text),
    weight ?? base.weight,
    fontSize,
  );
  return (
    <NativeText allowFontScaling={false} style={[look, style]} {...props} />
  );
}

export default memo(Text);
