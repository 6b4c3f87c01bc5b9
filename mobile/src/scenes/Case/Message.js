import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isDelivered } from "#core/assistance/boater/progress.js";
import { formatClock } from "#core/format/index.js";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { RADIUS, SPACE, useAppTheme } from "~/theme";

/** One message: the desk's on the left, and the boater's on the right with whether it arrived. */
export default function Message({ message, latest }) {
  const { t } = useTranslation("help", { keyPrefix: "thread" });
  const { colors, tones } = useAppTheme();
  const { from, text, quick, at } = message;
  const mine = from === "boat";
  const waiting = mine && !isDelivered(message);
  const tone = waiting ? "warning" : mine ? undefined : "primary";
  const state = waiting ? "unsent" : mine ? "delivered" : "desk";
  return (
    <View
      testID="case-message"
      role="listitem"
      accessible
      style={[
        styles.bubble,
        mine ? styles.mine : styles.theirs,
        {
          backgroundColor: tones[tone]?.soft ?? colors.surface,
          borderColor: tones[tone]?.edge ?? colors.border,
        },
      ]}
    >
      <Text variant={latest ? "heading" : "body"} size={latest ? 20 : 16}>
        {quick ? t(`quick.${quick}`) : text}
      </Text>
      <View style={styles.foot}>
        {mine && (
          <Icon
            name={waiting ? "clock-outline" : "check"}
            size={16}
            tone={tone}
          />
        )}
        <Text
          testID="case-message-state"
          variant="label"
          tone={tone}
          muted
          style={styles.state}
        >
          {t(state, { time: formatClock(at) })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "92%",
    paddingHorizontal: SPACE.m,
    paddingVertical: 6,
    borderRadius: RADIUS,
    borderWidth: 1.5,
  },
  theirs: { alignSelf: "flex-start", borderBottomLeftRadius: 2 },
  mine: { alignSelf: "flex-end", borderBottomRightRadius: 2 },
  foot: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  state: { flexShrink: 1 },
});
