import { useTranslation } from "react-i18next";

import { shownNumber } from "#core/phone/numbers.js";
import { formatDistance } from "#core/format/index.js";
import IconButton from "~/components/IconButton";
import Row from "~/components/Row";
import Tag from "~/components/Tag";
import Text from "~/components/Text";
import { call } from "~/stores/outgoing";

const CALL = { width: 56, height: 56 };

/** A ranked rescue centre and its call button, which dials its short number when it has no other. */
export default function CentreRow({ centre, testID }) {
  const {
    t,
    i18n: { language },
  } = useTranslation("distress");
  const { name, phone, shortNumber, distanceM, inCharge } = centre;
  const number = phone ?? shortNumber;
  return (
    <Row
      testID={testID}
      title={name}
      trailing={
        number && (
          <IconButton
            testID="centre-call"
            tone="danger"
            icon="phone"
            label={t("callCentre", { name })}
            style={CALL}
            onPress={() => call(number)}
          />
        )
      }
    >
      {distanceM != null && (
        <Text weight="bold">{formatDistance(distanceM, { language })}</Text>
      )}
      {inCharge && <Tag tone="danger" label={t("inCharge")} />}
      <Text variant="small" muted>
        {(language === "fr" && centre.coverageNoteFr) || centre.coverageNote}
      </Text>
      {number && (
        <Text variant="small" selectable>
          {phone ? shownNumber(phone) : t("localOnly", { number })}
        </Text>
      )}
    </Row>
  );
}
