import { useTranslation } from "react-i18next";

import {
  formatAccuracy,
  formatAge,
  formatCourse,
  formatSpeed,
  formatUtc,
} from "#core/format/index.js";
import Card, { CARD_INSET } from "~/components/Card";
import PositionReadout from "~/components/PositionReadout";
import Text from "~/components/Text";
import useContentWidth from "~/hooks/useContentWidth";
import useWhileFocused from "~/hooks/useWhileFocused";
import { usePosition } from "~/stores/position";

/** The boat's live position as it is read out over the phone or the radio, with its time, accuracy and motion. */
export default function BoatPosition({ testID }) {
  const { t, i18n } = useTranslation("map");
  const { fix, ageMs, stale } = useWhileFocused(usePosition);
  const width = useContentWidth() - CARD_INSET;
  const options = { language: i18n.language };
  return (
    <Card tone={stale ? "warning" : undefined}>
      <Text
        testID={`${testID}-age`}
        variant="label"
        tone={stale ? "warning" : undefined}
        muted
      >
        {stale
          ? t("readout.old", { age: formatAge(ageMs, options) })
          : t("readout.live")}
      </Text>
      <PositionReadout
        testID={testID}
        point={fix}
        width={width}
        muted={stale}
      />
      {fix && (
        <Text testID={`${testID}-details`} variant="small" weight="semibold">
          {`${formatUtc(fix.timestamp)} · ${formatAccuracy(fix.accuracyM, options)}\n`}
          {t("readout.motion", {
            speed: formatSpeed(fix.speedMs, options),
            course: formatCourse(fix),
          })}
        </Text>
      )}
    </Card>
  );
}
