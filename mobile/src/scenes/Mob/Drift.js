import { memo } from "react";
import { useTranslation } from "react-i18next";

import { formatClock } from "#core/format/index.js";
import Button from "~/components/Button";
import Card from "~/components/Card";
import Text from "~/components/Text";
import useMarkWords from "~/hooks/useMarkWords";
import { measureDrift, removeSighting } from "~/stores/mob";

import BuoyButton from "./BuoyButton";

function Estimate({ estimate }) {
  const { t } = useTranslation("mob", { keyPrefix: "drift" });
  const words = useMarkWords();
  const sources = [...estimate.sources, ...(estimate.windUsed ? ["wind"] : [])];
  return (
    <>
      <Text testID="mob-drift" variant="strong">
        {words.drift(estimate.setDeg, estimate.speedMs)}
      </Text>
      <Text testID="mob-estimate" variant="small">
        {words.estimate(estimate)}
      </Text>
      <Text testID="mob-drift-sources" variant="small" muted>
        {t("restsOn", {
          sources: sources.map((source) => t(`source.${source}`)).join(", "),
        })}
      </Text>
    </>
  );
}

const Measuring = memo(function Measuring({
  isMeasuring,
  isSearching,
  latest,
}) {
  const { t } = useTranslation("mob");
  return (
    <>
      {isMeasuring && (
        <Text testID="mob-measuring" variant="strong">
          {t("drift.measuring")}
        </Text>
      )}
      {!isSearching && !isMeasuring && (
        <Button
          testID="mob-measure"
          outlined
          icon="waves-arrow-right"
          label={t("drift.measure")}
          onPress={measureDrift}
        />
      )}
      {!isSearching && <BuoyButton icon="lifebuoy" />}
      {latest && (
        <Button
          testID="mob-unsee"
          outlined
          icon="undo"
          label={t("seen.remove", { time: formatClock(latest.at) })}
          onPress={() => removeSighting(latest.id)}
        />
      )}
    </>
  );
});

/** What is known of the drift and what that rests on, with the ways to learn more. */
export default function Drift({ guidance: { event, places } }) {
  const { t } = useTranslation("mob");
  const { lying, search } = event;
  const latest = [...event.sightings, ...event.buoys]
    .sort((a, b) => a.elapsedMs - b.elapsedMs)
    .at(-1);
  return (
    <Card>
      {places.estimate ? (
        <Estimate estimate={places.estimate} />
      ) : (
        <Text testID="mob-no-drift" variant="small">
          {t(latest || lying?.done ? "drift.notYet" : "drift.unknown")}
        </Text>
      )}
      <Measuring
        isMeasuring={Boolean(lying) && !lying.done}
        isSearching={Boolean(search)}
        latest={latest}
      />
    </Card>
  );
}
