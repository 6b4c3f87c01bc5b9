import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { RADIUS, SPACE, useAppTheme } from "~/theme";

import Arrow from "./Arrow";

const ARROW = 132;
const ICON = 52;

/**
 * The one thing to do now. It has an arrow when there is a `turnDeg` to give, and its `icon`
 * otherwise. `children` is its button.
 */
export default function Instruction({
  step,
  title,
  titleTestID,
  detail,
  icon,
  turnDeg = null,
  arrowSize = ARROW,
  tone = "primary",
  children,
}) {
  const { tones, largeText } = useAppTheme();
  const { soft, edge } = tones[tone];
  return (
    <View
      testID={`mob-step-${step}`}
      style={[styles.card, { backgroundColor: soft, borderColor: edge }]}
    >
      <View style={styles.line}>
        {turnDeg !== null ? (
          <Arrow turnDeg={turnDeg} size={largeText ? ICON * 1.5 : arrowSize} />
        ) : (
          !largeText && <Icon name={icon} size={ICON} tone={tone} />
        )}
        <Text
          testID={titleTestID}
          role="heading"
          aria-level={2}
          size={30}
          weight="bold"
          maxScale={1.1}
          tone={tone}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {detail ? (
        <Text testID="mob-detail" size={18} weight="semibold" maxScale={1.3}>
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: "space-evenly",
    gap: 6,
    padding: 10,
    borderRadius: RADIUS,
    borderWidth: 2,
  },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.m },
  title: { flex: 1 },
});
