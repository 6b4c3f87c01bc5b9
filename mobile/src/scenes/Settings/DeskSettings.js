import { useTranslation } from "react-i18next";

import { shownNumber } from "#core/phone/numbers.js";
import Card from "~/components/Card";
import Row from "~/components/Row";
import Section from "~/components/Section";
import Text from "~/components/Text";
import Toggle from "~/components/Toggle";
import DemoTag from "~/containers/DemoTag";
import useGoTo from "~/hooks/useGoTo";
import { useBoatFacts } from "~/stores/boatCard";
import { setCallNotice } from "~/stores/caseActions";
import { useCases } from "~/stores/cases";
import { useDesk } from "~/stores/directory";

/** The desk's part of Settings: its numbers, the call notice's switch and the boat card. */
export default function DeskSettings() {
  const { t } = useTranslation("help");
  const goTo = useGoTo();
  const { phone, secondPhone } = useDesk();
  const { boat } = useBoatFacts();
  const callNotice = useCases((state) => state.callNotice);
  return (
    <Section title={t("settings.title")}>
      <Card>
        <DemoTag />
        <Text
          testID="settings-desk-number"
          variant="title"
          maxScale={1.25}
          selectable
        >
          {shownNumber(phone)}
        </Text>
        {secondPhone && (
          <Text variant="small" selectable>
            {t("settings.second", { number: shownNumber(secondPhone) })}
          </Text>
        )}
        <Text variant="small" muted>
          {t("settings.source")}
        </Text>
      </Card>
      <Card>
        <Toggle
          testID="settings-call-notice"
          label={t("settings.notice")}
          description={t("settings.noticeDetail")}
          value={callNotice}
          onChange={setCallNotice}
        />
      </Card>
      <Row
        testID="settings-boat-card"
        icon="sail-boat"
        title={t("boat.title")}
        description={boat?.name ?? t("boat.invite")}
        onPress={() => goTo("BoatCard")}
      />
    </Section>
  );
}
