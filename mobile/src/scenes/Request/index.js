import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  MAX_NOTE_LENGTH,
  REASONS,
  SITUATIONS,
} from "#core/assistance/schemas.js";
import Button from "~/components/Button";
import FormChoice from "~/components/FormChoice";
import FormText from "~/components/FormText";
import PositionNotice from "~/containers/PositionNotice";
import Screen from "~/containers/Screen";
import { SeaRescueAction } from "~/containers/SeaRescue";
import newId from "~/device/newId";
import { clearTheLink } from "~/network/priority";
import { sendRequest } from "~/stores/caseActions";

import Enclosed from "./Enclosed";
import Persons from "./Persons";
import useRequestForm from "./useRequestForm";

const ICONS = {
  breakdown: "engine-off-outline",
  grounding: "waves-arrow-up",
  towing: "hook",
  medical: "medical-bag",
  other: "dots-horizontal",
};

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

export default function Request({ route }) {
  const { t } = useTranslation("help");
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const [id] = useState(newId);
  const { control, handleSubmit, setFocus } = useRequestForm(
    route.params?.reason,
  );
  const reason = useWatch({ control, name: "reason" });
  // Downloads stop now, so that nothing of theirs is left on the link when Send is pressed.
  useFocusEffect(clearTheLink);

  function send(record) {
    const caseId = sendRequest(id, record);
    if (navigation.isFocused()) navigation.popTo("Case", { id: caseId });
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
      <FormChoice
        testID="request-situation"
        control={control}
        name="situation"
        label={t("situation.label")}
        options={SITUATIONS.map((value) => ({
          value,
          label: t(`situation.${value}`),
        }))}
      />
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
