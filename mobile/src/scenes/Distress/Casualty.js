import { useTranslation } from "react-i18next";

import { formatAccuracy, formatAge, formatUtc } from "#core/format/index.js";
import { markNumber } from "#core/mob/event.js";
import { isPlaced } from "#core/mob/marks.js";
import Card, { CARD_INSET } from "~/components/Card";
import PositionReadout from "~/components/PositionReadout";
import Text from "~/components/Text";
import MobOffer from "~/containers/MobOffer";
import TextMark from "~/containers/TextMark";
import useContentWidth from "~/hooks/useContentWidth";
import useGuidance from "~/hooks/useGuidance";
import useMarkWords from "~/hooks/useMarkWords";

/** Where and when the person went in, for the top of Distress. A drill never shows here. */
export default function Casualty() {
  const { t, i18n } = useTranslation("mob");
  const width = useContentWidth() - CARD_INSET;
  const words = useMarkWords();
  const guidance = useGuidance();
  if (!guidance || guidance.event.drill) return null;

  const {
    event,
    places: { mark, sighting },
  } = guidance;
  const options = { language: i18n.language };
  const doubt = words.doubt(mark);
  const when = t("casualty.when", {
    time: formatUtc(mark.at),
    age: formatAge(event.elapsedMs - mark.elapsedMs, options),
  });
  return (
    <Card testID="distress-mob" tone="danger">
      <Text variant="heading" role="heading" aria-level={2} tone="danger">
        {t("casualty.title")}
      </Text>
      <MobOffer event={event} testID="distress-offer" />
      <PositionReadout
        testID="distress-mob"
        point={mark}
        width={width}
        tone="danger"
      />
      <Text testID="distress-mob-time" variant="strong">
        {isPlaced(mark)
          ? `${when} · ${formatAccuracy(mark.accuracyM, options)}`
          : when}
      </Text>
      {doubt && (
        <Text variant="small" weight="semibold" tone="warning">
          {doubt}
        </Text>
      )}
      {sighting && (
        <Text variant="small">
          {t("casualty.lastSeen", { place: words.place(sighting) })}
        </Text>
      )}
      {event.marks
        .filter((other) => other !== mark)
        .map((other) => (
          <Text key={other.id} variant="small">
            {t("casualty.otherMark", {
              number: markNumber(event, other.id),
              place: words.place(other),
            })}
          </Text>
        ))}
      <TextMark mark={mark} testID="distress-text-contacts" />
    </Card>
  );
}
