import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FIRST_STEPS } from "#core/mob/steps.js";
import Button from "~/components/Button";
import { CONTENT_STYLE } from "~/containers/Screen";
import { skipSteps } from "~/stores/mob";

import { Offer, RescueQuestion } from "./Questions";
import Reports from "./Reports";
import SoundButton from "./SoundButton";

/** One question at a time is pinned, and the one about rescue only from the call on. */
function placeOfRescueQuestion({ event, step }) {
  if (event.rescueTold) return null;
  const isEarly = step === "throw" || step === "stop";
  return isEarly || event.offeredId ? "below" : "pinned";
}

const Skip = memo(function Skip({ step }) {
  const { t } = useTranslation("mob", { keyPrefix: "step" });
  return (
    <Button
      testID="mob-skip"
      size="low"
      outlined
      label={t(step === "call" ? "call.later" : "skip")}
      onPress={skipSteps}
    />
  );
});

/** What stays under the thumb. In the first steps that is as little as can be. */
export function PinnedAnswers({ guidance, onCall }) {
  const { event, step } = guidance;
  return (
    <View style={[CONTENT_STYLE, styles.pinned]}>
      <Offer event={event} />
      {placeOfRescueQuestion(guidance) === "pinned" && (
        <RescueQuestion onCall={onCall} />
      )}
      <View style={styles.row}>
        {FIRST_STEPS.includes(step) ? (
          <Skip step={step} />
        ) : (
          <Reports step={step} />
        )}
        <SoundButton />
      </View>
    </View>
  );
}

/** The answers that are left a scroll away. */
export function OtherAnswers({ guidance, onCall }) {
  const { step } = guidance;
  return (
    <>
      {placeOfRescueQuestion(guidance) === "below" && (
        <RescueQuestion onCall={onCall} />
      )}
      {FIRST_STEPS.includes(step) && (
        <View style={styles.row}>
          <Reports step={step} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { flexGrow: 0, gap: 6, paddingVertical: 6 },
  row: { flexDirection: "row", gap: 6 },
});
