import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FIRST_STEPS } from "#core/mob/steps.js";
import Button from "~/components/Button";
import { CONTENT_STYLE } from "~/containers/Screen";
import { skipSteps } from "~/stores/mob";

import { Offer, RescueQuestion } from "./Questions";
import Reports from "./Reports";
import SoundButton from "./SoundButton";

const isBeforeCall = (step) => step === "throw" || step === "stop";

/** What stays under the thumb. In the first steps that is as little as can be. */
export function PinnedAnswers({ guidance, onCall }) {
  const { t } = useTranslation("mob", { keyPrefix: "step" });
  const { event, step } = guidance;
  return (
    <View style={[CONTENT_STYLE, styles.pinned]}>
      <Offer event={event} />
      {!isBeforeCall(step) && <RescueQuestion event={event} onCall={onCall} />}
      <View style={styles.row}>
        {FIRST_STEPS.includes(step) ? (
          <Button
            testID="mob-skip"
            size="low"
            outlined
            label={t(step === "call" ? "call.later" : "skip")}
            onPress={skipSteps}
          />
        ) : (
          <Reports guidance={guidance} />
        )}
        <SoundButton />
      </View>
    </View>
  );
}

/** The answers that the first steps leave a scroll away. */
export function OtherAnswers({ guidance, onCall }) {
  const { event, step } = guidance;
  if (!FIRST_STEPS.includes(step)) return null;
  return (
    <>
      {isBeforeCall(step) && <RescueQuestion event={event} onCall={onCall} />}
      <View style={styles.row}>
        <Reports guidance={guidance} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { flexGrow: 0, gap: 6, paddingVertical: 6 },
  row: { flexDirection: "row", gap: 6 },
});
