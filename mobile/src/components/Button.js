import { ActivityIndicator, StyleSheet } from "react-native";

import { BAR, RADIUS, SPACE, TOUCH, useAppTheme } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const SIZES = {
  regular: { icon: 22, text: { size: 16 } },
  large: { icon: 28, text: { size: 20, maxScale: 1.6 } },
  // The bottom bar keeps its height, so that the MOB button never moves.
  bar: { icon: 26, text: { size: 17, maxScale: 1.2, numberOfLines: 2 } },
  tab: { icon: 26, text: { size: 13, maxScale: 1, numberOfLines: 1 } },
};

/** `size` is `regular`, `large`, or for the bottom bar `bar` and `tab` (icon above the label). */
export default function Button({
  label,
  icon,
  tone = "primary",
  outlined,
  size = "regular",
  busy,
  disabled,
  style,
  ...props
}) {
  const { colors, tones, largeText } = useAppTheme();
  const { fill, onFill, edge, text } = tones[tone];
  const color = outlined ? text : onFill;
  // Large words need the whole width. Those of the bar do not grow.
  const showsIcon = icon && (!largeText || size === "bar" || size === "tab");
  const look = {
    backgroundColor: outlined ? colors.surface : fill,
    borderColor: outlined ? colors.outline : edge,
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[size], look, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        showsIcon && <Icon name={icon} size={SIZES[size].icon} color={color} />
      )}
      <Text
        weight="bold"
        color={color}
        style={styles.label}
        {...SIZES[size].text}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS,
    borderWidth: 1.5,
  },
  regular: { minHeight: TOUCH, paddingVertical: SPACE.s },
  large: { minHeight: 64, paddingVertical: SPACE.s },
  bar: { flex: 1, height: BAR.buttonHeight, paddingHorizontal: SPACE.s },
  tab: {
    flex: 1,
    height: BAR.buttonHeight,
    flexDirection: "column",
    gap: 2,
    paddingHorizontal: 0,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
