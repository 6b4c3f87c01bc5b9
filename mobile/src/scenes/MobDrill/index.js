import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Text from "~/components/Text";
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
      <Text>{t("drill.search")}</Text>
      <Notice title={t("drill.safe.title")} message={t("drill.safe.message")} />
    </Screen>
  );
}
