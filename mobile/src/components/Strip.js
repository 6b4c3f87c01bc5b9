import { StyleSheet, View } from "react-native";

import { SPACE, useAppTheme } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A slim solid banner under the header. With `onPress` it is one button, which `action` names. */
export default function Strip({
  tone,
  icon,
  label,
  action,
  onPress,
  ...props
}) {
  const { fill, onFill, edge } = useAppTheme().tones[tone];
  const Body = onPress ? Touchable : View;
  return (
    <Body
      onPress={onPress}
      style={[styles.strip, { backgroundColor: fill, borderColor: edge }]}
      {...props}
    >
      <Icon name={icon} size={22} color={onFill} />
      <Text
        variant="small"
        weight="bold"
        maxScale={1.3}
        color={onFill}
        style={styles.label}
      >
        {label}
      </Text>
      {action ? (
        <Text
          variant="small"
          weight="bold"
          maxScale={1.3}
          color={onFill}
          style={styles.action}
        >
          {action}
        </Text>
      ) : null}
    </Body>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    minHeight: 44,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
  },
  label: { flex: 1 },
  action: { textDecorationLine: "underline" },
});
