import { useTranslation } from "react-i18next";

import {
  formatCourse,
  formatSpeed,
  formatUtc,
  unbroken,
} from "#core/format/index.js";
import Card, { CARD_INSET } from "~/components/Card";
import PositionReadout from "~/components/PositionReadout";
import Text from "~/components/Text";
import useContentWidth from "~/hooks/useContentWidth";
import usePlace from "~/hooks/usePlace";
import useTrust from "~/hooks/useTrust";

const TIGHT = { gap: 2, paddingVertical: 8 };

/** The boat's position as it is read out over the phone or the radio. `named` tells it from another position beside it. */
export default function BoatPosition({ testID, named }) {
  const { t, i18n } = useTranslation("map");
  const { fix, trust, words } = useTrust();
  const place = usePlace({ ...fix, accuracyM: trust.errorM });
  const width = useContentWidth() - CARD_INSET;
  const tone = fix && !trust.sure ? "warning" : undefined;
  const heading = [
    named
      ? t(trust.sure ? "readout.boatSure" : "readout.boat", words)
      : words.title,
    fix && !trust.obsolete && formatUtc(fix.timestamp),
    trust.sure && unbroken(words.error),
  ];
  return (
    <Card tone={tone} style={TIGHT}>
      <Text
        testID={`${testID}-age`}
        variant="label"
        maxScale={1.4}
        tone={tone}
        muted
      >
        {heading.filter(Boolean).join(" · ")}
      </Text>
      <PositionReadout
        testID={testID}
        point={fix}
        place={place}
        doubt={(trust.old || trust.rough) && words.doubt}
        width={width}
        size={fix ? undefined : 18}
        tone={tone}
      />
      {fix && !trust.old && (
        <Text testID={`${testID}-details`} variant="small" maxScale={1.4} muted>
          {t("readout.motion", {
            speed: formatSpeed(fix.speedMs, { language: i18n.language }),
            course: formatCourse(fix),
          })}
        </Text>
      )}
    </Card>
  );
}
