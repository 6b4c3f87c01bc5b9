import { memo } from "react";
import { useTranslation } from "react-i18next";

import { formatMetres } from "#core/format/index.js";
import { SEEING_M } from "#core/mob/search.js";
import Button from "~/components/Button";
import Choice from "~/components/Choice";
import Row from "~/components/Row";
import Toggle from "~/components/Toggle";
import useGoTo from "~/hooks/useGoTo";
import { setRescueTold, setSeeing, stopSearch } from "~/stores/mob";

import Drift from "./Drift";
import LivePlot from "./LivePlot";
import MarkCard from "./MarkCard";
import Targets from "./Targets";

const SEEING = Object.values(SEEING_M).map((value) => ({
  value,
  label: formatMetres(value),
}));

/** Everything under the instruction. */
function Details({ guidance }) {
  const { t } = useTranslation("mob");
  const goTo = useGoTo();
  const { event, leg } = guidance;
  const seeing = event.search && (
    <Choice
      testID="mob-seeing"
      label={t("search.seeing")}
      options={SEEING}
      value={event.search.seeM}
      onChange={setSeeing}
    />
  );
  // The choice is made as the search begins. After the first leg it gives its place to the plot.
  const isBeginning = !leg || leg.number === 1;
  return (
    <>
      {isBeginning && seeing}
      <LivePlot guidance={guidance} />
      {!isBeginning && seeing}
      {event.search && (
        <Button
          testID="mob-search-stop"
          outlined
          icon="stop"
          label={t("search.stop")}
          onPress={stopSearch}
        />
      )}
      <MarkCard guidance={guidance} />
      <Drift guidance={guidance} />
      <Targets guidance={guidance} />
      {event.rescueTold && (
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
}

export default memo(Details);
