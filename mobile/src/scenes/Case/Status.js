import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import {
  isEnding,
  lastRequest,
  shouldCall,
} from "#core/assistance/boater/progress.js";
import Card from "~/components/Card";
import Text from "~/components/Text";
import CallDesk from "~/containers/CallDesk";
import announce from "~/device/announce";
import useCaseStatus from "~/hooks/useCaseStatus";
import useNow from "~/hooks/useNow";
import { SPACE, useAppTheme } from "~/theme";

const STEPS = ["received", "seen", "coming", "ended"];
const STEPS_DONE = {
  received: 1,
  seen: 2,
  dispatched: 3,
  under_tow: 3,
  passed: 3,
};

/** The way from this phone to safe harbour. It is never full while the boat is still out. */
function Steps({ stage, tone }) {
  const { t } = useTranslation("help", { keyPrefix: "steps" });
  const { colors, tones } = useAppTheme();
  const done = STEPS_DONE[stage] ?? 0;
  // The title says the same to a screen reader.
  return (
    <View aria-hidden style={styles.steps}>
      {STEPS.map((step, index) => (
        <View
          key={step}
          testID={index < done ? "case-step-done" : "case-step-ahead"}
          style={[
            styles.step,
            { borderColor: index < done ? tones[tone].text : colors.border },
          ]}
        >
          <Text
            variant="label"
            maxScale={1}
            weight={index < done ? "bold" : "regular"}
            muted={index >= done}
          >
            {t(step, { context: stage })}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Where things stand, and what to do next. */
export default function Status({ one, past }) {
  const { t } = useTranslation("help");
  const { tones } = useAppTheme();
  const now = useNow(5000);
  const { stage, tone, title, helper, next } = useCaseStatus(one, now);
  const unseen = !past && shouldCall(one, now);
  const replaced = past && !isEnding(stage);
  // A caller needs the room for the position, until there is progress to show.
  const showsSteps = !past && (lastRequest(one) || STEPS_DONE[stage] > 1);

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === "ios")
      announce([title, helper].filter(Boolean).join(". "));
  }, [title, helper]);

  return (
    <>
      <Card
        tone={tone}
        style={[styles.card, { backgroundColor: tones[tone].soft }]}
      >
        <Text
          testID="request-status"
          aria-live="polite"
          variant="title"
          size={24}
          tone={tone}
        >
          {title}
          {helper && <Text variant="heading">{`\n${helper}`}</Text>}
        </Text>
        <Text testID="request-status-detail" variant="strong" maxScale={1.6}>
          {replaced ? t("status.replaced") : unseen ? t("status.unseen") : next}
        </Text>
        {showsSteps && <Steps stage={stage} tone={tone} />}
      </Card>
      {unseen && <CallDesk testID="request-unseen" />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: SPACE.s },
  steps: { flexDirection: "row", gap: SPACE.xs, marginTop: SPACE.xs },
  step: { flexGrow: 1, minWidth: "22%", borderTopWidth: 5, paddingTop: 2 },
});
