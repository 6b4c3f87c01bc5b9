import { useTranslation } from "react-i18next";

import { shownNumber } from "#core/phone/numbers.js";
import Button from "~/components/Button";
import Card from "~/components/Card";
import Section from "~/components/Section";
import Text from "~/components/Text";
import DemoTag from "~/containers/DemoTag";
import useCallDesk from "~/hooks/useCallDesk";

/** The number that was dialled, to dial again here or on another phone. */
export default function DeskNumber({ number }) {
  const { t } = useTranslation("help");
  const callDesk = useCallDesk();
  return (
    <Section title={t("settings.title")}>
      <Card>
        <DemoTag />
        <Text testID="desk-number" variant="title" maxScale={1.25} selectable>
          {shownNumber(number)}
        </Text>
        <Button
          testID="desk-redial"
          outlined
          icon="phone"
          label={t("call.other.again")}
          onPress={() => callDesk(number)}
        />
      </Card>
    </Section>
  );
}
