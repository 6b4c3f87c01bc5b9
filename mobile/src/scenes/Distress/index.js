import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { firstCentre } from "#core/rescue/ranking.js";
import { shortNumbers } from "#core/rescue/shortNumbers.js";
import Row from "~/components/Row";
import CentreRow from "~/containers/CentreRow";
import PositionNotice from "~/containers/PositionNotice";
import Screen from "~/containers/Screen";
import TextMark from "~/containers/TextMark";
import useGoTo from "~/hooks/useGoTo";
import useMobCasualty from "~/hooks/useMobCasualty";
import usePositionCountry from "~/hooks/usePositionCountry";
import useRankedCentres from "~/hooks/useRankedCentres";
import { call } from "~/stores/outgoing";
import { SPACE, useAppTheme } from "~/theme";

import BoatPosition from "./BoatPosition";
import CallButton from "./CallButton";
import Casualty from "./Casualty";
import Centres from "./Centres";
import Tile from "./Tile";

/** The first view has the position, the radio, the number to call and one centre. The rest lies below. */
export default function Distress({ route }) {
  const { t } = useTranslation("distress");
  const { largeText } = useAppTheme();
  const goTo = useGoTo();
  const eventId = route.params?.eventId;
  const casualty = useMobCasualty(eventId);
  const { ranked, point } = useRankedCentres();
  const country = usePositionCountry();
  const [leading, ...others] = shortNumbers(ranked, country);
  const centre = point && firstCentre(ranked, country);

  const boat = (
    <>
      <PositionNotice accessOnly={Boolean(point)} />
      <BoatPosition testID="distress" named={Boolean(casualty)} />
    </>
  );
  return (
    <Screen actions={<CallButton testID="distress-call-bar" />}>
      {casualty ? <Casualty casualty={casualty} /> : boat}
      <View style={largeText ? styles.stacked : styles.sideBySide}>
        <Tile
          testID="distress-say"
          icon="radio-handheld"
          title={t("vhf.title")}
          caption={t("vhf.action")}
          accessibilityHint={t("vhf.hint")}
          onPress={() => goTo("Script", { eventId })}
        />
        <Tile
          testID="distress-call-short"
          icon="phone"
          title={leading.number}
          label={t("call", leading)}
          caption={
            leading.country && leading.number !== "112"
              ? t(`countries.${leading.country}`, leading.country)
              : t("short.mobile")
          }
          onPress={() => call(leading.number)}
        />
      </View>
      {centre && (
        <CentreRow testID="distress-in-charge" centre={centre} brief />
      )}
      {casualty && boat}
      {casualty && <TextMark testID="distress-text-contacts" />}
      {others.map(({ number }) => (
        <Row
          key={number}
          testID={`distress-call-${number}`}
          icon="phone"
          tone="danger"
          title={t("call", { number })}
          description={t(`short.${number}`)}
          onPress={() => call(number)}
        />
      ))}
      <Centres ranked={ranked} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: "row", gap: SPACE.s },
  stacked: { gap: SPACE.s },
});
