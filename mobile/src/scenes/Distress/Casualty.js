import { useTranslation } from "react-i18next";

import {
  formatAccuracy,
  formatPosition,
  formatUtc,
} from "#core/format/index.js";
import { trustWords } from "#core/position/trustWords.js";
import Card, { CARD_INSET } from "~/components/Card";
import PositionReadout from "~/components/PositionReadout";
import Text from "~/components/Text";
import useContentWidth from "~/hooks/useContentWidth";
import usePlace from "~/hooks/usePlace";

const TIGHT = { gap: 2, paddingVertical: 8 };

/** Where the person in the water was last known to be, and when. */
export default function Casualty({ casualty }) {
  const { t, i18n } = useTranslation("distress", { keyPrefix: "casualty" });
  const options = { language: i18n.language };
  const width = useContentWidth() - CARD_INSET;
  const { at, count, last, estimate, ended } = casualty;
  const words = trustWords(last.trust, options);
  const place = usePlace({ ...last, accuracyM: last.trust.errorM });
  const facts = [
    t("when", { time: formatUtc(at) }),
    last.seen && t("seen", { time: formatUtc(last.at) }),
    last.trust.sure && words.error,
  ];
  return (
    <Card testID="distress-mob" tone="danger" style={TIGHT}>
      <Text variant="heading" role="heading" aria-level={2} tone="danger">
        {t(count > 1 ? "titleMany" : "title", { count })}
      </Text>
      <PositionReadout
        testID="distress-mob"
        point={last}
        place={place}
        doubt={words.caution}
        width={width}
        size={last.trust.known ? 36 : 18}
        tone="danger"
      />
      <Text
        testID="distress-mob-time"
        variant="small"
        maxScale={1.4}
        weight="semibold"
      >
        {facts.filter(Boolean).join(" · ")}
      </Text>
      {estimate && (
        <Text
          testID="distress-mob-estimate"
          variant="small"
          maxScale={1.4}
          weight="semibold"
        >
          {t("estimate", {
            time: formatUtc(estimate.at),
            position: formatPosition(estimate, options),
            error: formatAccuracy(estimate.radiusM, options),
          })}
        </Text>
      )}
      {ended && <Text variant="small">{t("ended")}</Text>}
    </Card>
  );
}
