import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Section from "~/components/Section";
import Text from "~/components/Text";
import FirstActions from "~/containers/FirstActions";
import Screen from "~/containers/Screen";
import { startDrill, useMob } from "~/stores/mob";

export default function MobDrill() {
  const { t } = useTranslation("mob");
  const busy = useMob(({ active }) => Boolean(active));
  return (
    <Screen>
      <Text>{t("drill.intro")}</Text>
      {busy ? (
        <Notice testID="mob-drill-busy" message={t("drill.busy")} />
      ) : (
        <Button
          testID="mob-drill-start"
          size="large"
          tone="warning"
          icon="timer-outline"
          label={t("drill.start")}
          onPress={startDrill}
        />
      )}
      <Notice title={t("drill.safe.title")} message={t("drill.safe.message")} />
      <Section title={t("first.title")}>
        <FirstActions />
      </Section>
    </Screen>
  );
}
