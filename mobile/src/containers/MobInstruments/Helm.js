import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import {
  formatAccuracy,
  formatAge,
  formatElapsed,
} from "#core/format/index.js";
import { helmOrder } from "#core/mob/guidance.js";
import { situation } from "#core/mob/voice.js";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { RADIUS, SPACE, useAppTheme } from "~/theme";

const ARROW = 48;
// What stands in for the arrow when there is no turn to give.
const STATES = {
  unknown: { icon: "satellite-variant", tone: "warning" },
  old: { icon: "crosshairs-off", tone: "warning" },
  vague: { icon: "crosshairs-off", tone: "warning" },
  alongside: { icon: "eye", tone: "success" },
  steer: { icon: "compass-outline", tone: "neutral" },
};

/** Points at the target as seen from the bow. It is not animated, so it never spins the long way. */
function Arrow({ turnDeg, color }) {
  return (
    <View
      testID="mob-arrow"
      aria-hidden
      style={{ transform: [{ rotate: `${Math.round(turnDeg)}deg` }] }}
    >
      <Svg width={ARROW} height={ARROW} viewBox="0 0 48 48">
        <Path d="M24 1 41 24H30v21H18V24H7z" fill={color} />
      </Svg>
    </View>
  );
}

/** Which way to turn, or why that is not known, beside the time in the water. */
export default function Helm({ way, elapsedMs }) {
  const { t, i18n } = useTranslation("mob");
  const { tones } = useAppTheme();
  const format = { language: i18n.language };
  const order = way?.turnDeg != null && helmOrder(way.turnDeg);
  const state = situation(way);
  const tone = order ? "primary" : STATES[state].tone;
  return (
    <View style={styles.row}>
      <View style={[styles.order, { backgroundColor: tones[tone].soft }]}>
        {order ? (
          <Arrow turnDeg={way.turnDeg} color={tones[tone].text} />
        ) : (
          <Icon name={STATES[state].icon} size={28} tone={tone} />
        )}
        <Text
          testID={order ? "mob-turn" : `mob-state-${state}`}
          size={order ? 20 : 15}
          weight="bold"
          maxScale={1.15}
          tone={tone}
          style={styles.words}
        >
          {order
            ? t(`helm.${order.side}`, order)
            : t(`helm.${state}`, {
                age: formatAge(way?.ageMs, format),
                accuracy: formatAccuracy(way?.accuracyM, format),
              })}
        </Text>
      </View>
      <View style={styles.time}>
        <Text variant="label" maxScale={1.15} muted>
          {t("elapsed")}
        </Text>
        <Text testID="mob-elapsed" size={24} weight="bold" maxScale={1.15}>
          {formatElapsed(elapsedMs)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.s },
  order: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 58,
    paddingHorizontal: 6,
    borderRadius: RADIUS,
  },
  words: { flex: 1 },
  time: { alignItems: "flex-end" },
});
