import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import Action from "~/components/Action";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Text from "~/components/Text";
import PositionNotice from "~/containers/PositionNotice";
import Screen from "~/containers/Screen";
import useGoTo from "~/hooks/useGoTo";
import { askToNotify } from "~/notifications/local";
import { answerAlarm, dropAnchor, useWatch } from "~/stores/watch";
import { selectTrouble } from "~/stores/watchWords";

import AnchorControls from "./AnchorControls";
import DriftPlot from "./DriftPlot";
import State from "./State";
import SwingPlot from "./SwingPlot";

function startAnchorWatch() {
  dropAnchor();
  askToNotify();
}

export default function Watch() {
  const { t } = useTranslation("watch");
  const goTo = useGoTo();
  const anchor = useWatch((state) => state.anchor);
  const alarm = useWatch((state) => state.alarm);
  const trouble = useWatch(selectTrouble);
  const shoreMissing = useWatch((state) => state.shoreMissing);
  useFocusEffect(
    useCallback(() => {
      useWatch.setState({ viewing: true });
      return () => void useWatch.setState({ viewing: false });
    }, []),
  );

  // An alarm and its Silence button must not stay scrolled out of sight.
  const scrollRef = useRef(null);
  useEffect(() => {
    if (alarm) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [alarm]);

  const rescue = (
    <Button
      testID="watch-rescue"
      size="bar"
      tone="danger"
      outlined
      icon="alarm-light"
      label={t("rescue")}
      onPress={() => {
        answerAlarm();
        goTo("Distress");
      }}
    />
  );
  const isInDanger = trouble === "shore" || trouble === "dragging";
  return (
    <Screen scrollRef={scrollRef} actions={isInDanger ? rescue : undefined}>
      <State />
      <PositionNotice accessOnly />
      {!anchor && (
        <Action
          testID="watch-anchor"
          icon="anchor"
          title={t("drop.title")}
          description={t("drop.when")}
          onPress={startAnchorWatch}
        />
      )}
      {/* Below the anchor's button, which would otherwise slide under the finger that has just silenced a shore warning. */}
      {alarm && (
        <Button
          testID="watch-silence"
          size="large"
          icon="volume-off"
          label={t("silence")}
          onPress={answerAlarm}
        />
      )}
      {anchor?.lat != null && <SwingPlot anchor={anchor} />}
      {!anchor && <DriftPlot />}
      {anchor && <AnchorControls anchor={anchor} />}
      {!anchor && shoreMissing && (
        <Notice testID="watch-no-shore" tone="warning" message={t("noShore")} />
      )}
      <Text testID="watch-limits" variant="small">
        {anchor ? t("untried") : `${t("untried")} ${t("roughShore")}`}
      </Text>
    </Screen>
  );
}
