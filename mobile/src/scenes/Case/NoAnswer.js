import { useTranslation } from "react-i18next";

import { REASONS } from "#core/assistance/schemas.js";
import Button from "~/components/Button";
import Section from "~/components/Section";
import useCallDesk from "~/hooks/useCallDesk";
import useGoTo from "~/hooks/useGoTo";

import ButtonGrid from "./ButtonGrid";

/** After a call that failed, one tap both opens the request and gives its reason. */
export default function NoAnswer() {
  const { t } = useTranslation("help");
  const goTo = useGoTo();
  const callDesk = useCallDesk();
  return (
    <Section testID="desk-no-answer" title={t("noAnswer")}>
      <ButtonGrid
        buttons={REASONS.map((reason) => ({
          testID: `desk-write-${reason}`,
          label: t(`reasons.${reason}`),
          onPress: () => goTo("Request", { reason }),
        }))}
      />
      <Button
        testID="desk-call-again"
        icon="phone"
        label={t("other.again")}
        onPress={() => callDesk()}
      />
    </Section>
  );
}
