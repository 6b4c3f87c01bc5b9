import { memo } from "react";
import { useTranslation } from "react-i18next";

import {
  formatClock,
  formatDistance,
  formatLat,
  formatLon,
} from "#core/format/index.js";
import { CLOSE_M } from "#core/mob/guidance.js";
import { trustOfMark } from "#core/position/trust.js";
import { trustWords } from "#core/position/trustWords.js";
import Card, { CARD_INSET } from "~/components/Card";
import Figure from "~/components/Figure";
import Text from "~/components/Text";
import TextMark from "~/containers/TextMark";
import useContentWidth from "~/hooks/useContentWidth";
import useFormat from "~/hooks/useFormat";
import usePlace from "~/hooks/usePlace";
import { useTracking } from "~/stores/tracking";

function Fact({ label, testID, children }) {
  return (
    <Text variant="small">
      {label}{" "}
      <Text testID={testID} variant="small" weight="bold">
        {children}
      </Text>
    </Text>
  );
}

const Facts = memo(function Facts({ mark, startedAt, distance }) {
  const { t } = useTranslation("mob");
  const options = useFormat();
  const width = useContentWidth() - CARD_INSET;
  const foregroundOnly = useTracking((state) => state.foregroundOnly);
  const trust = trustOfMark(mark);
  const place = usePlace(
    trust.known ? { ...mark, accuracyM: trust.errorM } : null,
  );
  const { error, caution } = trustWords(trust, options);

  const lon = formatLon(mark.lon, options);
  return (
    <Card>
      <Text variant="label" muted>
        {t("mark.title")}
      </Text>
      <Figure testID="mob-lat" size={26} width={width} fit={lon}>
        {formatLat(mark.lat, options)}
      </Figure>
      <Figure testID="mob-lon" size={26} width={width}>
        {lon}
      </Figure>
      {place && (
        <Text testID="mob-place" variant="heading">
          {place}
        </Text>
      )}
      {trust.known && (
        <Text
          testID="mob-accuracy"
          variant="small"
          tone={caution ? "warning" : undefined}
        >
          {caution ?? t("mark.accuracy", { error })}
        </Text>
      )}
      <Fact label={t("mark.started")} testID="mob-started">
        {formatClock(startedAt, { seconds: true })}
      </Fact>
      {distance && (
        <Fact label={t("mark.distance")} testID="mob-distance">
          {distance}
        </Fact>
      )}
      <TextMark testID="mob-text-contacts" />
      {foregroundOnly && (
        <Text
          testID="mob-foreground-only"
          variant="small"
          weight="semibold"
          tone="warning"
        >
          {t("foregroundOnly")}
        </Text>
      )}
    </Card>
  );
});

/** The mark being followed, when the event began, and the distance in miles while the figures give metres. */
export default function MarkCard({ guidance: { event, places, way } }) {
  const options = useFormat();
  const distance =
    way?.distanceM < CLOSE_M && formatDistance(way.distanceM, options);
  return (
    <Facts mark={places.mark} startedAt={event.startedAt} distance={distance} />
  );
}
