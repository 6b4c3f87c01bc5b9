import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import uuid from "react-native-uuid";

import {
  MAX_NOTE_LENGTH,
  REASONS,
  requestFormSchema,
} from "#core/assistance/schemas.js";
import { readRequestForm } from "#core/assistance/typed.js";
import Button from "~/components/Button";
import FormChoice from "~/components/FormChoice";
import FormText from "~/components/FormText";
import PersonsField from "~/containers/PersonsField";
import PositionNotice from "~/containers/PositionNotice";
import Screen from "~/containers/Screen";
import { SeaRescueAction } from "~/containers/SeaRescue";
import useSchemaForm from "~/hooks/useSchemaForm";
import useTypedValues from "~/hooks/useTypedValues";
import { getBoatFacts } from "~/stores/boatCard";
import { getDraft, saveDraft, sendRequest } from "~/stores/requests";

import Enclosed from "./Enclosed";

const ICONS = {
  breakdown: "engine-off-outline",
  grounding: "waves-arrow-up",
  towing: "hook",
  medical: "medical-bag",
  other: "dots-horizontal",
};

function startingValues() {
  const { personsOnBoard = "", callbackNumber = "" } = getBoatFacts();
  const draft = getDraft();
  return {
    reason: draft?.reason ?? "",
    note: draft?.note ?? "",
    personsOnBoard: draft?.personsOnBoard || String(personsOnBoard),
    callbackNumber: draft?.callbackNumber || callbackNumber,
  };
}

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

export default function Form() {
  const { t } = useTranslation("help");
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const [id] = useState(() => uuid.v4());
  const [defaultValues] = useState(startingValues);
  const form = useSchemaForm({
    schema: requestFormSchema,
    toRecord: readRequestForm,
    errors: "help:errors",
    defaultValues,
    shouldFocusError: false,
  });
  const { control, handleSubmit, setFocus } = form;
  useTypedValues(form, saveDraft);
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
