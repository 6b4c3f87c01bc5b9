import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE, useAppTheme } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A very large colour-coded action, with a line that says when to choose it. A `tile` shares the screen's height, and has words to match. */
export default function Action({
  title,
  description,
  icon,
  tone = "primary",
  tile,
  style,
  ...props
}) {
  const { tones, largeText } = useAppTheme();
  const { fill, onFill, edge } = tones[tone];
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      style={[
        styles.action,
        tile && styles.tile,
        { backgroundColor: fill, borderColor: edge },
        style,
      ]}
      {...props}
    >
      {!largeText && <Icon name={icon} size={36} color={onFill} />}
      <View style={styles.words}>
        <Text
          variant="heading"
          size={tile ? 24 : 20}
          maxScale={tile ? 1.25 : 1.5}
          color={onFill}
        >
          {title}
        </Text>
        {description ? (
          <Text
            variant="small"
            size={tile ? 18 : undefined}
            maxScale={tile ? 1.2 : 1.5}
            color={onFill}
          >
            {description}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    minHeight: 80,
    padding: SPACE.m,
    borderRadius: RADIUS,
    borderWidth: 2,
  },
  tile: { flexGrow: 1 },
  words: { flex: 1, gap: 2 },
});
