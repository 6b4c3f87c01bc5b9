import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import uuid from "react-native-uuid";

import { MAX_NOTE_LENGTH, REASONS } from "#core/assistance/schemas.js";
import Button from "~/components/Button";
import FormChoice from "~/components/FormChoice";
import FormText from "~/components/FormText";
import PersonsField from "~/containers/PersonsField";
import PositionNotice from "~/containers/PositionNotice";
import Screen from "~/containers/Screen";
import { SeaRescueAction } from "~/containers/SeaRescue";
import { sendRequest } from "~/stores/requests";

import Enclosed from "./Enclosed";
import useRequestForm from "./useRequestForm";

const ICONS = {
  breakdown: "engine-off-outline",
  grounding: "waves-arrow-up",
  towing: "hook",
  medical: "medical-bag",
  other: "dots-horizontal",
};

function Persons({ control }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: "personsOnBoard",
  });
  return (
    <PersonsField
      ref={ref}
      testID="request-pob"
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
    />
  );
}

function Note({ control }) {
  const { t } = useTranslation("help", { keyPrefix: "form" });
  const { length } = [...useWatch({ control, name: "note" })];
  return (
    <FormText
      testID="request-note"
      control={control}
      name="note"
      multiline
      label={t("note")}
      placeholder={t("noteExample")}
      hint={`${length} / ${MAX_NOTE_LENGTH}`}
    />
  );
}

export default function Request() {
  const { t } = useTranslation("help");
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const [id] = useState(() => uuid.v4());
  const { control, handleSubmit, setFocus } = useRequestForm();
  const reason = useWatch({ control, name: "reason" });

  function send(record) {
    sendRequest(id, record);
    if (navigation.isFocused()) navigation.replace("RequestStatus", { id });
  }

  // The reason takes no focus, and focus on a later field would scroll it out of sight.
  function showErrors(errors) {
    if (errors.reason) scrollRef.current?.scrollTo({ y: 0 });
    else setFocus(Object.keys(errors)[0]);
  }

  const actions = (
    <Button
      testID="request-send"
      size="bar"
      icon="send"
      label={t("form.send")}
      onPress={() => handleSubmit(send, showErrors)()}
    />
  );
  return (
    <Screen actions={actions} scrollRef={scrollRef}>
      <FormChoice
        testID="request-reason"
        control={control}
        name="reason"
        label={t("form.reason")}
        options={REASONS.map((value) => ({
          value,
          icon: ICONS[value],
          label: t(`reasons.${value}`),
        }))}
      />
      {reason === "medical" && (
        <SeaRescueAction testID="request-rescue-first" why="medical" />
      )}
      <Persons control={control} />
      <Note control={control} />
      <FormText
        testID="request-callback"
        control={control}
        name="callbackNumber"
        inputMode="tel"
        autoComplete="tel"
        label={t("form.callback")}
        hint={t("form.callbackHint")}
      />
      <PositionNotice accessOnly />
      <Enclosed />
    </Screen>
  );
}
