import { useTranslation } from "react-i18next";

import {
  formatAccuracy,
  formatBearing,
  formatClock,
  formatDecimal,
  formatPosition,
  SPEED_UNITS,
} from "#core/format/index.js";
import { markNumber } from "#core/mob/event.js";
import Button from "~/components/Button";
import Card from "~/components/Card";
import Choice from "~/components/Choice";
import Text from "~/components/Text";
import useGuidance from "~/hooks/useGuidance";
import { removeSighting, steerTo } from "~/stores/mob";

const KNOTS = SPEED_UNITS.kn;

function Estimate({ estimate }) {
  const {
    t,
    i18n: { language },
  } = useTranslation("mob");
  // Not formatSpeed, which shows a slow boat as stopped: a person drifts at a fraction of a knot.
  const speed = `${formatDecimal(estimate.speedMs * KNOTS.perMs, 1, language)} ${KNOTS[language]}`;
  return (
    <>
      <Text testID="mob-drift" variant="strong">
        {t("drift.measured", { set: formatBearing(estimate.setDeg), speed })}
      </Text>
      <Text testID="mob-estimate" variant="small">
        {t("drift.estimate", {
          position: formatPosition(estimate, { language }),
          accuracy: formatAccuracy(estimate.radiusM, { language }),
        })}
      </Text>
    </>
  );
}

/** The choice of where to steer, and what the sightings say of the drift. */
export default function Drift() {
  const { t } = useTranslation("mob");
  const guidance = useGuidance();
  if (!guidance) return null;

  const { event, places, kind } = guidance;
  const { markId } = event.target;
  const { sighting, estimate } = places;
  const marks = event.marks.map(({ id, at }) => ({
    value: id,
    label: t("target.numbered", {
      number: markNumber(event, id),
      time: formatClock(at),
    }),
  }));
  const kinds = Object.keys(places)
    .filter((each) => places[each])
    .map((value) => ({ value, label: t(`target.${value}`) }));
  return (
    <Card>
      {marks.length > 1 && (
        <Choice
          testID="mob-follow"
          label={t("target.follow")}
          options={marks}
          value={markId}
          onChange={(id) => steerTo({ markId: id, kind: "mark" })}
        />
      )}
      {sighting && (
        <Choice
          testID="mob-steer"
          label={t("target.label")}
          options={kinds}
          value={kind}
          onChange={(chosen) => steerTo({ markId, kind: chosen })}
        />
      )}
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
