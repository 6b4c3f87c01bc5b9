import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";

import { formatClock } from "#core/format/index.js";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import useHelpStatus from "~/hooks/useHelpStatus";
import { SPACE, useAppTheme } from "~/theme";

function Steps({ entry, tone }) {
  const { t } = useTranslation("help", { keyPrefix: "request.steps" });
  const { colors, tones } = useAppTheme();
  const { madeAt, deliveredAt, textedAt, acknowledgedAt } = entry;
  const steps = [
    ["written", madeAt],
    textedAt && !deliveredAt ? ["texted", textedAt] : ["received", deliveredAt],
    ["seen", acknowledgedAt],
  ];
  return (
    <View style={styles.steps}>
      {steps.map(([step, at]) => (
        <View
          key={step}
          accessible
          style={[
            styles.step,
            { borderColor: at ? tones[tone].text : colors.border },
          ]}
        >
          <Text variant="label" maxScale={1.3} muted={!at}>
            {t(step)}
          </Text>
          <Text variant="small" maxScale={1.3} muted>
            {at ? formatClock(at) : "—"}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The status in plain words, and the three steps from this phone to an operator. */
export default function Progress({ entry }) {
  const { tones, largeText } = useAppTheme();
  // A request's status changes by what happens to it, never by the clock.
  const { tone, icon, title, detail } = useHelpStatus(entry, entry.madeAt);

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Card tone={tone} style={{ backgroundColor: tones[tone].soft }}>
      <View style={styles.headline}>
        {!largeText && <Icon name={icon} size={32} tone={tone} />}
        <Text
          testID="request-status"
          variant="title"
          tone={tone}
          aria-live="polite"
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <Text testID="request-status-detail" variant="small">
        {detail}
      </Text>
      <Steps entry={entry} tone={tone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: "row", alignItems: "center", gap: SPACE.s },
  title: { flex: 1 },
  steps: { flexDirection: "row", gap: SPACE.xs, marginTop: SPACE.xs },
  step: { flex: 1, borderTopWidth: 5, paddingTop: SPACE.xs },
});
