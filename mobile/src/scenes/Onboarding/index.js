import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Screen from "~/containers/Screen";
import PositionNotice from "~/containers/PositionNotice";
import useGoTo from "~/hooks/useGoTo";
import { askToNotify } from "~/notifications/local";
import { requestLocationAccess } from "~/stores/locationAccess";
import { usePosition } from "~/stores/position";
import { changeSettings } from "~/stores/settings";
import { SPACE } from "~/theme";

import BoatStep from "./BoatStep";
import Page from "./Page";

const POINTS = {
  location: {
    position: "crosshairs-gps",
    help: "lifebuoy",
    privacy: "shield-lock-outline",
  },
  notifications: { desk: "headset", claims: "file-document-outline" },
};

/** Help is never further than this, even on the first screen. */
function Shortcuts() {
  const { t } = useTranslation("onboarding");
  const goTo = useGoTo();
  return (
    <View style={styles.shortcuts}>
      <Button
        testID="onboarding-help"
        outlined
        icon="lifebuoy"
        label={t("common:help")}
        style={styles.shortcut}
        onPress={() => goTo("Help")}
      />
      <Button
        testID="onboarding-distress"
        outlined
        tone="danger"
        icon="alarm-light"
        label={t("distress")}
        style={styles.shortcut}
        onPress={() => goTo("Distress")}
      />
    </View>
  );
}

export default function Onboarding() {
  const { t } = useTranslation("onboarding");
  const [step, setStep] = useState("location");
  const unasked = usePosition(({ access }) => access === "unasked");

  if (step === "boat")
    return (
      <BoatStep
        shortcuts={<Shortcuts />}
        onDone={() => changeSettings({ onboarded: true })}
      />
    );

  // The system's question is never waited for: an unanswered one must not hold up the map.
  function advance() {
    if (step === "location") requestLocationAccess();
    else askToNotify();
    setStep(step === "location" ? "notifications" : "boat");
  }

  const actions = (
    <Button
      testID="onboarding-continue"
      size="bar"
      icon="arrow-right"
      label={t("continue")}
      onPress={advance}
    />
  );
  return (
    <Screen key={step} actions={actions}>
      <Shortcuts />
      {step === "notifications" && !unasked && <PositionNotice accessOnly />}
      <Page step={step} points={POINTS[step]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  shortcut: { flexGrow: 1 },
});
