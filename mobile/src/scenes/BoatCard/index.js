import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BOAT_TYPES, boatCardSchema } from "#core/assistance/schemas.js";
import { readBoatCard } from "#core/assistance/typed.js";
import Button from "~/components/Button";
import Choice from "~/components/Choice";
import FormText from "~/components/FormText";
import Section from "~/components/Section";
import Text from "~/components/Text";
import Screen from "~/containers/Screen";
import useSchemaForm from "~/hooks/useSchemaForm";
import useTypedValues from "~/hooks/useTypedValues";
import { saveBoatCard, useBoatCard } from "~/stores/boatCard";
import { showToast } from "~/stores/toast";

const CODE = { autoCapitalize: "characters", autoCorrect: false };
const INPUTS = {
  name: { autoCapitalize: "words", autoCorrect: false },
  lengthM: { inputMode: "decimal" },
  mmsi: { inputMode: "numeric" },
  callSign: CODE,
  usualCrew: { inputMode: "numeric" },
  callbackNumber: { inputMode: "tel", autoComplete: "tel" },
  policyNumber: CODE,
};

function Field({ control, name }) {
  const { t } = useTranslation("help", { keyPrefix: `boat.fields.${name}` });
  return (
    <FormText
      testID={`boat-${name.replace(/[A-Z]/g, "-$&").toLowerCase()}`}
      control={control}
      name={name}
      label={t("label")}
      hint={t("hint", { defaultValue: "" })}
      {...INPUTS[name]}
    />
  );
}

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
  const [defaultValues] = useState(() => useBoatCard.getState().typed);
  const form = useSchemaForm({
    schema: boatCardSchema,
    toRecord: readBoatCard,
    errors: "help:errors",
    mode: "onTouched",
    defaultValues,
  });
  const { control, handleSubmit, trigger } = form;
  useTypedValues(form, saveBoatCard);

  // A field that was left wrong is not in use, and says so again.
  useEffect(() => {
    if (Object.keys(defaultValues).length) trigger();
  }, [defaultValues, trigger]);

  async function finish() {
    // A failed write raises the storage banner, which must stay in view.
    if (!(await useBoatCard.whenSaved()) || !navigation.isFocused()) return;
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
  return useBoatCard((state) => state.loaded) ? <Form /> : <Screen />;
}
