import { memo } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Row from "~/components/Row";
import Toggle from "~/components/Toggle";
import useGoTo from "~/hooks/useGoTo";
import { setRescueTold, stopSearch } from "~/stores/mob";

import { OtherAnswers } from "./Answers";
import Drift from "./Drift";
import LivePlot from "./LivePlot";
import MarkCard from "./MarkCard";
import Seeing from "./Seeing";
import Targets from "./Targets";

const StopSearch = memo(function StopSearch() {
  const { t } = useTranslation("mob");
  return (
    <Button
      testID="mob-search-stop"
      outlined
      icon="stop"
      label={t("search.stop")}
      onPress={stopSearch}
    />
  );
});

const Foot = memo(function Foot({ rescueTold }) {
  const { t } = useTranslation("mob");
  const goTo = useGoTo();
  return (
    <>
      {rescueTold && (
        <Toggle
          testID="mob-rescue-answer"
          label={t("rescue.told")}
          value
          onChange={setRescueTold}
        />
      )}
      <Row
        testID="mob-recovery"
        icon="hand-heart"
        title={t("recovery.button")}
        onPress={() => goTo("MobRecovery")}
      />
    </>
  );
});

/** Everything under the instruction. */
export default function Details({ guidance, onCall, plotHeight, hasSeeing }) {
  const { event } = guidance;
  return (
    <>
      <OtherAnswers guidance={guidance} onCall={onCall} />
      <LivePlot guidance={guidance} height={plotHeight} />
      {hasSeeing && <Seeing seeM={event.search.seeM} />}
      {event.search && <StopSearch />}
      <MarkCard guidance={guidance} />
      <Drift guidance={guidance} />
      <Targets guidance={guidance} />
      <Foot rescueTold={event.rescueTold} />
    </>
  );
}
