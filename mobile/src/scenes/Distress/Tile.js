import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { RADIUS, SPACE, useAppTheme } from "~/theme";

/** One of the two ways to raise the alarm. `label` is how a screen reader says its title. */
export default function Tile({
  icon,
  title,
  label = title,
  caption,
  ...props
}) {
  const { tones, largeText } = useAppTheme();
  const { fill, onFill, edge } = tones.danger;
  const look = { backgroundColor: fill, borderColor: edge };
  // Spain's number has nine digits, and needs the whole width.
  const isShort = title.length < 8;
  return (
    <Touchable
      aria-label={`${label}, ${caption}`}
      style={[styles.tile, look, !largeText && styles.half]}
      {...props}
    >
      <View style={styles.line}>
        {isShort && <Icon name={icon} size={28} color={onFill} />}
        <Text variant="title" size={isShort ? 28 : 24} color={onFill}>
          {title}
        </Text>
      </View>
      <Text
        variant="strong"
        maxScale={1.5}
        color={onFill}
        style={styles.caption}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: 84,
    padding: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 2,
  },
  half: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  caption: { textAlign: "center" },
});
