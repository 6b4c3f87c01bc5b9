import { useTranslation } from "react-i18next";

import { shownNumber } from "#core/phone/numbers.js";
import Row from "~/components/Row";
import Section from "~/components/Section";
import CallDesk from "~/containers/CallDesk";
import DemoTag from "~/containers/DemoTag";
import { SeaRescueAction } from "~/containers/SeaRescue";
import useCallDesk from "~/hooks/useCallDesk";
import useGoTo from "~/hooks/useGoTo";
import { useDesk } from "~/stores/directory";

/** What is left when the call did not get through. Danger to life comes first. */
export default function OtherWays() {
  const { t } = useTranslation("help", { keyPrefix: "call.other" });
  const goTo = useGoTo();
  const callDesk = useCallDesk();
  const { secondPhone } = useDesk();
  return (
    <Section testID="desk-other-ways" title={t("title")}>
      <SeaRescueAction testID="desk-rescue" />
      <CallDesk testID="desk-call-again" title={t("again")} />
      {secondPhone && (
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
        testID="desk-write"
        icon="map-marker-radius"
        title={t("write")}
        description={t("writeDetail")}
        onPress={() => goTo("Request")}
      />
    </Section>
  );
}
