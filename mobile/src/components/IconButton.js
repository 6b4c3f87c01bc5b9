import { StyleSheet } from "react-native";

import { RADIUS, sharedStyle, TOUCH, useAppTheme } from "~/theme";

import Icon from "./Icon";
import Touchable from "./Touchable";

const filledLook = sharedStyle((backgroundColor, borderColor) => ({
  backgroundColor,
  borderColor,
  borderWidth: 1.5,
}));

/** An icon alone, with a spoken `label`. With a `tone` it is filled. */
export default function IconButton({
  icon,
  label,
  tone,
  color,
  style,
  ...props
}) {
  const filled = useAppTheme().tones[tone];
  const look = filled && filledLook(filled.fill, filled.edge);
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, look, style]}
      {...props}
    >
      <Icon name={icon} size={26} color={color ?? filled?.onFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: RADIUS,
    alignItems: "center",
    justifyContent: "center",
  },
});
