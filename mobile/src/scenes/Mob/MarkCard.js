import { useTranslation } from "react-i18next";

import {
  formatAccuracy,
  formatAge,
  formatClock,
  formatLat,
  formatLon,
} from "#core/format/index.js";
import { followedMark } from "#core/mob/event.js";
import { isPlaced } from "#core/mob/marks.js";
import Card, { CARD_INSET } from "~/components/Card";
import Figure from "~/components/Figure";
import Text from "~/components/Text";
import TextMark from "~/containers/TextMark";
import useContentWidth from "~/hooks/useContentWidth";
import useFormat from "~/hooks/useFormat";
import { useMob } from "~/stores/mob";

/** The mark being followed, and when the event began. */
export default function MarkCard({ drill }) {
  const { t } = useTranslation("mob");
  const options = useFormat();
  const width = useContentWidth() - CARD_INSET;
  const mark = useMob(({ active }) => active && followedMark(active));
  const startedAt = useMob(({ active }) => active?.startedAt);
  const foregroundOnly = useMob((state) => state.foregroundOnly);
  if (!mark) return null;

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
      {isPlaced(mark) && (
        <Text testID="mob-accuracy" variant="small">
          {t(mark.lateMs > 0 ? "mark.accuracy" : "mark.accuracyAndAge", {
            accuracy: formatAccuracy(mark.accuracyM, options),
            age: formatAge(mark.fixAgeMs, options),
          })}
        </Text>
      )}
      <Text variant="small">
        {t("mark.started")}{" "}
        <Text testID="mob-started" variant="small" weight="bold">
          {formatClock(startedAt, { seconds: true })}
        </Text>
      </Text>
      {!drill && <TextMark mark={mark} testID="mob-text-contacts" />}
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
}
