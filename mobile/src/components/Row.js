import { View } from "react-native";

import { SPACE, themedStyles, useAppTheme } from "~/theme";

import Card from "./Card";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * A full-width bordered row. `children` go under the words and `trailing`
 * beside them, outside the pressable part, so it can hold buttons of its own.
 */
export default function Row({
  title,
  description,
  icon,
  tone,
  trailing,
  children,
  onPress,
  testID,
  ...props
}) {
  const styles = useStyles();
  const { colors, largeText } = useAppTheme();
  const Body = onPress ? Touchable : View;
  return (
    <Card style={styles.row} testID={onPress && !trailing ? undefined : testID}>
      <Body
        style={styles.body}
        testID={onPress && !trailing ? testID : undefined}
        onPress={onPress}
        {...props}
      >
        {icon && !largeText && (
          <Icon name={icon} size={26} tone={tone ?? "primary"} />
        )}
        <View style={styles.words}>
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {description ? (
            <Text variant="small" muted>
              {description}
            </Text>
          ) : null}
          {children}
        </View>
        {onPress && !trailing && (
          <Icon name="chevron-right" color={colors.muted} />
        )}
      </Body>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Card>
  );
}

const useStyles = themedStyles(({ largeText }) => ({
  row: { flexDirection: largeText ? "column" : "row", gap: 0, padding: 0 },
  body: {
    flex: largeText ? undefined : 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    minHeight: 56,
    paddingHorizontal: SPACE.m,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2 },
  trailing: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    ...(largeText
      ? { padding: SPACE.m, paddingTop: 0 }
      : { paddingRight: SPACE.s }),
  },
}));
