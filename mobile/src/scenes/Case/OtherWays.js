import { useTranslation } from "react-i18next";

import { lastCall } from "#core/assistance/boater/progress.js";
import { shownNumber } from "#core/phone/numbers.js";
import Row from "~/components/Row";
import Section from "~/components/Section";
import Text from "~/components/Text";
import DemoTag from "~/containers/DemoTag";
import useCallDesk from "~/hooks/useCallDesk";
import useGoTo from "~/hooks/useGoTo";
import { useDesk } from "~/stores/directory";

import TellRelatives from "./TellRelatives";

/** Whom else to call or tell. */
export default function OtherWays({ one }) {
  const { t } = useTranslation("help", { keyPrefix: "other" });
  const goTo = useGoTo();
  const callDesk = useCallDesk();
  const { phone, secondPhone } = useDesk();
  const { reason, situation } = one.facts;
  return (
    <Section title={t("title")}>
      <Row
        testID="request-call"
        icon="phone"
        title={t("call")}
        onPress={() => callDesk()}
      >
        <Text testID="desk-number" variant="heading" maxScale={1.3}>
          {shownNumber(phone)}
        </Text>
        <DemoTag />
      </Row>
      {secondPhone && lastCall(one) && (
        <Row
          testID="desk-call-second"
          icon="phone-plus-outline"
          title={t("second")}
          description={shownNumber(secondPhone)}
          onPress={() => callDesk(secondPhone)}
        >
          <DemoTag />
        </Row>
      )}
      <Row
        testID="case-panpan"
        icon="radio-handheld"
        title={t("panpan")}
        onPress={() => goTo("Script", { kind: "panpan", reason, situation })}
      />
      <TellRelatives one={one} />
    </Section>
  );
}
