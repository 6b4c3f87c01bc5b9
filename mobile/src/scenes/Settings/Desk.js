import { useTranslation } from "react-i18next";

import { shownNumber } from "#core/directory/phone.js";
import Card from "~/components/Card";
import Section from "~/components/Section";
import Text from "~/components/Text";
import DemoTag from "~/containers/DemoTag";
import { useDesk } from "~/stores/directory";

export default function Desk() {
  const { t } = useTranslation("settings", { keyPrefix: "desk" });
  const { phone, secondPhone } = useDesk();
  return (
    <Section title={t("title")}>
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
            {t("second", { number: shownNumber(secondPhone) })}
          </Text>
        )}
        <Text variant="small" muted>
          {t("source")}
        </Text>
      </Card>
    </Section>
  );
}
