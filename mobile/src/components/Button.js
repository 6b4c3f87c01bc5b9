import { ActivityIndicator, StyleSheet } from "react-native";
import { Button as PaperButton } from "react-native-paper";

import {
  BAR,
  FONTS,
  RADIUS,
  sharedStyle,
  SPACE,
  TOUCH,
  useAppTheme,
} from "~/theme";

import Icon from "./Icon";
import oncePerTap from "./oncePerTap";
import Tab from "./Tab";

const BORDER = 1.5;
const SIZES = {
  regular: { iconSize: 22, fontSize: 16, maxScale: 2 },
  large: { iconSize: 28, fontSize: 20, maxScale: 1.6 },
  // The bottom bar keeps its height, so that the MOB button never moves.
  bar: { iconSize: 26, fontSize: 17, maxScale: 1.2, inBar: true },
  // The same, as low as a thumb allows, for a screen that must not scroll.
  low: { iconSize: 22, fontSize: 17, maxScale: 1.1, inBar: true },
};

const labelLook = sharedStyle((color, fontSize) => ({
  flexShrink: 1,
  marginHorizontal: 0,
  marginVertical: 0,
  color,
  fontFamily: FONTS.bold,
  fontWeight: "normal",
  fontSize,
  lineHeight: Math.ceil(fontSize * 1.3),
  letterSpacing: 0,
}));

/** Paper's button in our look. A patch lets its label wrap. */
function WideButton({
  label,
  "aria-label": spokenLabel = label,
  accessibilityHint,
  icon,
  tone = "primary",
  outlined,
  size = "regular",
  busy,
  disabled,
  onPress,
  repeats,
  urgent,
  style,
  testID,
}) {
  const { name, colors, tones, fontScale, largeText } = useAppTheme();
  const { iconSize, fontSize, maxScale, inBar } = SIZES[size];
  const { fill, onFill, edge, text } = tones[tone];
  const color = outlined ? text : onFill;
  // Large words need the whole width. Those of the bar do not grow.
  const showsIcon = icon && (!largeText || inBar);
  const drawIcon = () =>
    busy ? (
      <ActivityIndicator aria-hidden color={color} style={styles.icon} />
    ) : (
      <Icon name={icon} size={iconSize} color={color} style={styles.icon} />
    );
  return (
    <PaperButton
      compact
      mode={outlined ? "outlined" : "contained"}
      testID={testID}
      accessibilityLabel={spokenLabel}
      accessibilityHint={accessibilityHint}
      disabled={disabled || busy}
      onPress={oncePerTap(onPress, { repeats, urgent })}
      icon={busy || showsIcon ? drawIcon : undefined}
      hitSlop={BORDER}
      rippleColor={outlined || name === "night" ? `${color}33` : "#00000044"}
      maxFontSizeMultiplier={1}
      labelStyle={labelLook(
        color,
        fontSize * Math.min(Math.max(1, fontScale), maxScale),
      )}
      contentStyle={[styles.content, styles[size]]}
      style={[
        styles.button,
        inBar && styles.inBar,
        size === "low" && { height: TOUCH },
        (disabled || busy) && styles.disabled,
        {
          backgroundColor: outlined ? colors.surface : fill,
          borderColor: outlined ? colors.outline : edge,
        },
        style,
      ]}
    >
      {label}
    </PaperButton>
  );
}

/** `size` is `regular`, `large`, or for the bottom bar `bar` and `tab`. */
export default function Button({ size, ...props }) {
  return size === "tab" ? (
    <Tab {...props} />
  ) : (
    <WideButton size={size} {...props} />
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: "center",
    minWidth: 0,
    borderRadius: RADIUS,
    borderWidth: BORDER,
  },
  inBar: { flex: 1, height: BAR.buttonHeight },
  disabled: { opacity: 0.45 },
  content: { gap: SPACE.s, paddingHorizontal: SPACE.m },
  regular: { minHeight: TOUCH - 2 * BORDER, paddingVertical: SPACE.s },
  large: { minHeight: 64 - 2 * BORDER, paddingVertical: SPACE.s },
  bar: { height: BAR.buttonHeight - 2 * BORDER, paddingHorizontal: SPACE.s },
  low: { height: TOUCH - 2 * BORDER, paddingHorizontal: SPACE.s },
  // Takes back the margin that Paper puts before an icon.
  icon: { marginLeft: -SPACE.s },
});
