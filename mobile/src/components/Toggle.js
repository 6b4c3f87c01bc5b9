import { StyleSheet, View } from "react-native";

import { SPACE, TOUCH } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A setting that is on or off; the whole line is the switch. */
export default function Toggle({
  label,
  description,
  value,
  onChange,
  ...props
}) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={styles.line}
      {...props}
    >
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {description ? (
          <Text variant="small" muted>
            {description}
          </Text>
        ) : null}
      </View>
      <Icon
        name={value ? "toggle-switch" : "toggle-switch-off-outline"}
        size={TOUCH}
        tone={value ? "primary" : "neutral"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    minHeight: TOUCH,
  },
  words: { flex: 1, gap: 2 },
});
