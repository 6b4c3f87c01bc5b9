import { useTranslation } from "react-i18next";

import {
  formatAccuracy,
  formatBearing,
  formatClock,
  formatDecimal,
  formatPosition,
  SPEED_UNITS,
} from "#core/format/index.js";
import Button from "~/components/Button";
import Card from "~/components/Card";
import Text from "~/components/Text";
import useFormat from "~/hooks/useFormat";
import useGuidance from "~/hooks/useGuidance";
import { removeSighting } from "~/stores/mob";

const KNOTS = SPEED_UNITS.kn;

function Estimate({ estimate }) {
  const { t } = useTranslation("mob");
  const options = useFormat();
  const { language } = options;
  // Not formatSpeed, which shows a slow boat as stopped: a person drifts at a fraction of a knot.
  const speed = `${formatDecimal(estimate.speedMs * KNOTS.perMs, 1, language)} ${KNOTS[language]}`;
  return (
    <>
      <Text testID="mob-drift" variant="strong">
        {t("drift.measured", { set: formatBearing(estimate.setDeg), speed })}
      </Text>
      <Text testID="mob-estimate" variant="small">
        {t("drift.estimate", {
          position: formatPosition(estimate, options),
          accuracy: formatAccuracy(estimate.radiusM, { language }),
        })}
      </Text>
    </>
  );
}

/** What the sightings say of the drift, or how to get some. */
export default function Drift() {
  const { t } = useTranslation("mob");
  const { sighting, estimate } = useGuidance()?.places ?? {};
  return (
    <Card>
      {estimate ? (
        <Estimate estimate={estimate} />
      ) : (
        <Text testID="mob-no-drift" variant="small">
          {t(sighting ? "drift.tooClose" : "seen.hint")}
        </Text>
      )}
      {sighting && (
        <Button
          testID="mob-unsee"
          outlined
          icon="undo"
          label={t("seen.remove", { time: formatClock(sighting.at) })}
          onPress={() => removeSighting(sighting.id)}
        />
      )}
    </Card>
  );
}
