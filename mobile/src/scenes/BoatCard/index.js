import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BOAT_TYPES } from "#core/assistance/schemas.js";
import Button from "~/components/Button";
import Choice from "~/components/Choice";
import Section from "~/components/Section";
import Text from "~/components/Text";
import Field from "~/containers/BoatCardField";
import Screen from "~/containers/Screen";
import useBoatCardForm from "~/hooks/useBoatCardForm";
import { useBoatCard } from "~/stores/boatCard";
import { useStorageLoaded } from "~/stores/persistence";
import { showToast } from "~/stores/toast";

function BoatType({ control }) {
  const { t } = useTranslation("help", { keyPrefix: "boat" });
  const { value, onChange } = useController({ control, name: "type" }).field;
  return (
    <Choice
      testID="boat-type"
      label={t("fields.type.label")}
      options={BOAT_TYPES.map((type) => ({
        value: type,
        label: t(`types.${type}`),
      }))}
      value={value}
      // Like every field here, it can be emptied again.
      onChange={(type) => onChange(type === value ? "" : type)}
    />
  );
}

function Form() {
  const { t } = useTranslation("help", { keyPrefix: "boat" });
  const navigation = useNavigation();
  const { control, handleSubmit, trigger } = useBoatCardForm();

  // A field that was left wrong is not in use, and says so again.
  useEffect(() => {
    if (Object.keys(useBoatCard.getState().typed).length) trigger();
  }, [trigger]);

  async function finish() {
    // A failed write raises the storage banner, which must stay in view.
    if (!(await useBoatCard.setState({})) || !navigation.isFocused()) return;
    showToast(t("saved"));
    navigation.goBack();
  }

  const actions = (
    <Button
      testID="boat-done"
      size="bar"
      icon="check"
      label={t("done")}
      onPress={handleSubmit(finish)}
    />
  );
  return (
    <Screen actions={actions}>
      <Text variant="small" muted>
        {t("intro")}
      </Text>
      <Field control={control} name="name" />
      <BoatType control={control} />
      <Field control={control} name="lengthM" />
      <Field control={control} name="colour" />
      <Section title={t("radio")}>
        <Field control={control} name="mmsi" />
        <Field control={control} name="callSign" />
      </Section>
      <Section title={t("crew")}>
        <Field control={control} name="usualCrew" />
        <Field control={control} name="callbackNumber" />
        <Field control={control} name="policyNumber" />
      </Section>
    </Screen>
  );
}

export default function BoatCard() {
  return useStorageLoaded() ? <Form /> : <Screen />;
}
