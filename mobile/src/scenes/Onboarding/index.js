import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Screen from "~/containers/Screen";
import PositionNotice from "~/containers/PositionNotice";
import useGoTo from "~/hooks/useGoTo";
import { askToNotify } from "~/notifications/local";
import { requestLocationAccess } from "~/stores/locationAccess";
import { usePosition } from "~/stores/position";
import { changeSettings } from "~/stores/settings";

import Page from "./Page";

const POINTS = {
  location: {
    position: "crosshairs-gps",
    help: "lifebuoy",
    privacy: "shield-lock-outline",
  },
  notifications: { desk: "headset", claims: "file-document-outline" },
};

export default function Onboarding() {
  const { t } = useTranslation("onboarding");
  const goTo = useGoTo();
  const [step, setStep] = useState("location");
  const unasked = usePosition(({ access }) => access === "unasked");

  // The system's question is never waited for: an unanswered one must not hold up the map.
  function advance() {
    if (step === "location") {
      requestLocationAccess();
      setStep("notifications");
    } else {
      askToNotify();
      changeSettings({ onboarded: true });
    }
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
      <Page
        step={step}
        points={POINTS[step]}
        shortcuts={
          <>
            <Button
              testID="onboarding-help"
              outlined
              icon="lifebuoy"
              label={t("common:help")}
              style={SHARED}
              onPress={() => goTo("Help")}
            />
            <Button
              testID="onboarding-distress"
              outlined
              tone="danger"
              icon="alarm-light"
              label={t("distress")}
              style={SHARED}
              onPress={() => goTo("Distress")}
            />
          </>
        }
      >
        {step === "notifications" && !unasked && <PositionNotice accessOnly />}
      </Page>
    </Screen>
  );
}

const SHARED = { flexGrow: 1 };
