import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { SPACE, TOUCH, useAppTheme } from "~/theme";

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
  const { colors, tones } = useAppTheme();
  const thumb = value ? tones.primary.text : colors.outline;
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
      <View aria-hidden inert style={styles.switch}>
        <Switch
          value={value}
          color={thumb}
          thumbColor={thumb}
          trackColor={{ true: colors.border, false: colors.border }}
          ios_backgroundColor={colors.border}
        />
      </View>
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
  switch: { pointerEvents: "none" },
  words: { flex: 1, gap: 2 },
});
