import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE, TOUCH, useAppTheme } from "~/theme";

import FieldFrame from "./FieldFrame";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

// A little under its share, to leave room for the gaps; each then grows to fill the row.
const inColumns = (columns) => ({
  flexBasis: `${100 / (columns + 1)}%`,
  paddingHorizontal: 0,
});

/** One of a few `options` (`{ value, label, icon }`), in even `columns` if given. Each option's test id is `<testID>-<value>`. */
export default function Choice({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  columns,
  testID,
}) {
  const { colors, tones } = useAppTheme();
  return (
    <FieldFrame label={label} hint={hint} error={error} errorFirst>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => {
          const chosen = option.value === value;
          const color = chosen ? tones.primary.onFill : colors.text;
          const icon = chosen ? "check-bold" : option.icon;
          const look = chosen
            ? {
                backgroundColor: tones.primary.fill,
                borderColor: tones.primary.text,
              }
            : { backgroundColor: colors.surface, borderColor: colors.outline };
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              aria-label={option.label}
              testID={testID && `${testID}-${option.value}`}
              onPress={() => onChange(option.value)}
              style={[styles.option, look, columns && inColumns(columns)]}
            >
              {icon && <Icon name={icon} size={20} color={color} />}
              <Text variant="strong" color={color} style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  option: {
    flexGrow: 1,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: TOUCH,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
});
