import { useTranslation } from "react-i18next";

import { formatDistance } from "#core/format/index.js";
import { shownNumber } from "#core/phone/numbers.js";
import { numberToDial } from "#core/rescue/shortNumbers.js";
import IconButton from "~/components/IconButton";
import Row from "~/components/Row";
import Tag from "~/components/Tag";
import Text from "~/components/Text";
import usePositionCountry from "~/hooks/usePositionCountry";
import { call } from "~/stores/outgoing";
import { selectTrust, usePosition } from "~/stores/position";

const CALL = { width: 56, height: 56 };

function CallCentre({ name, number }) {
  const { t } = useTranslation("distress");
  return (
    <IconButton
      testID="centre-call"
      tone="danger"
      icon="phone"
      label={t("callCentre", { name })}
      style={CALL}
      onPress={() => call(number)}
    />
  );
}

/** For a centre with no international number: its short one, where that can work. */
function CallLocally({ centre }) {
  const number = numberToDial(centre, usePositionCountry());
  return number && <CallCentre name={centre.name} number={number} />;
}

/** A ranked rescue centre and its call button. `brief` leaves out its coverage and its number. */
export default function CentreRow({ centre, brief, testID }) {
  const { t, i18n } = useTranslation("distress");
  const { language } = i18n;
  const { name, phone, shortNumber, distanceM, inCharge } = centre;
  const obsolete = usePosition((state) => selectTrust(state).obsolete);
  const button = phone ? (
    <CallCentre name={name} number={phone} />
  ) : (
    <CallLocally centre={centre} />
  );
  return (
    <Row testID={testID} title={name} trailing={button}>
      {distanceM != null && !(brief && inCharge) && (
        <Text weight="bold">{formatDistance(distanceM, { language })}</Text>
      )}
      {inCharge && (
        <Tag tone="danger" label={t(obsolete ? "inChargeThen" : "inCharge")} />
      )}
      {!brief && (
        <Text variant="small" muted>
          {(language === "fr" && centre.coverageNoteFr) || centre.coverageNote}
        </Text>
      )}
      {!brief && (phone || shortNumber) && (
        <Text variant="small" selectable>
          {phone ? shownNumber(phone) : t("localOnly", { number: shortNumber })}
        </Text>
      )}
    </Row>
  );
}
