import { useTranslation } from "react-i18next";

import { shortNumbers } from "#core/rescue/ranking.js";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import BoatPosition from "~/containers/BoatPosition";
import Casualty from "./Casualty";
import PositionNotice from "~/containers/PositionNotice";
import Screen from "~/containers/Screen";
import useRankedCentres from "~/hooks/useRankedCentres";
import { call } from "~/stores/outgoing";

import Centres from "./Centres";
import Mayday from "./Mayday";
import ShortNumbers from "./ShortNumbers";

export default function Distress() {
  const { t } = useTranslation("distress");
  const { ranked, point } = useRankedCentres();
  const numbers = shortNumbers(ranked, point);
  const { number } = numbers[0];

  // The leading number stays under the thumb, wherever the page is scrolled.
  const actions = (
    <Button
      testID="distress-call-bar"
      size="bar"
      tone="danger"
      outlined
      icon="phone"
      label={t("call", { number })}
      onPress={() => call(number)}
    />
  );
  return (
    <Screen actions={actions}>
      <Casualty />
      <PositionNotice />
      <BoatPosition testID="distress" />
      <Notice
        testID="distress-vhf"
        role={undefined}
        tone="danger"
        icon="radio-handheld"
        title={t("vhf.title")}
        message={t("vhf.message")}
      />
      <ShortNumbers numbers={numbers} />
      <Mayday />
      <Centres ranked={ranked} sorted={Boolean(point)} />
    </Screen>
  );
}
