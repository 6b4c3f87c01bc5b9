import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Text from "~/components/Text";
import BoatCardField from "~/containers/BoatCardField";
import Screen from "~/containers/Screen";
import useBoatCardForm from "~/hooks/useBoatCardForm";
import { useBoatCard } from "~/stores/boatCard";

/** Asks who the desk would be helping. Both fields may stay empty, and fill in the boat card. */
export default function BoatStep({ shortcuts, onDone }) {
  const { t } = useTranslation("onboarding");
  const form = useBoatCardForm();
  const given = useBoatCard(({ typed }) =>
    Boolean(typed.name || typed.callbackNumber),
  );

  const actions = (
    <Button
      testID="onboarding-continue"
      size="bar"
      outlined={!given}
      icon={given ? "check" : "skip-next"}
      label={t(given ? "continue" : "skip")}
      onPress={given ? form.handleSubmit(onDone) : onDone}
    />
  );
  return (
    <Screen actions={actions}>
      {shortcuts}
      <Text variant="title" role="heading" aria-level={2}>
        {t("boat.title")}
      </Text>
      <Text>{t("boat.why")}</Text>
      <BoatCardField control={form.control} name="name" />
      <BoatCardField control={form.control} name="callbackNumber" />
    </Screen>
  );
}
