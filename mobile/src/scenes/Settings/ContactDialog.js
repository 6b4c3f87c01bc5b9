import { useState } from "react";
import { useTranslation } from "react-i18next";

import { emergencyContactSchema } from "#core/share/contacts.js";
import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import FormText from "~/components/FormText";
import useSchemaForm from "~/hooks/useSchemaForm";
import {
  removeEmergencyContact,
  saveEmergencyContact,
} from "~/stores/emergencyContacts";

// A number pasted from the phone's address book comes with invisible direction marks and odd hyphens.
const cleanNumber = (text) =>
  text
    .replace(/[\u200e\u200f\u202a-\u202e]/g, "")
    .replace(/[\u2010-\u2015]/g, "-");

const toRecord = ({ name, phone }) => ({
  name: name.trim() || undefined,
  phone: cleanNumber(phone).trim() || undefined,
});

/** Adds a contact, or changes or removes one that has an `id`. */
export default function ContactDialog({ contact, onClose }) {
  const { t } = useTranslation("settings");
  const [question, setQuestion] = useState(null);
  const {
    control,
    handleSubmit,
    setFocus,
    formState: { isDirty },
  } = useSchemaForm({
    schema: emergencyContactSchema,
    toRecord,
    errors: "settings:contacts.errors",
    defaultValues: { name: contact.name, phone: contact.phone ?? "" },
  });

  const save = handleSubmit((record) => {
    saveEmergencyContact({ ...record, id: contact.id });
    onClose();
  });

  function confirm() {
    if (question === "remove") removeEmergencyContact(contact.id);
    onClose();
  }

  if (question) {
    return (
      <Dialog
        key="question"
        title={t(`contacts.${question}.question`, { name: contact.name })}
        onDismiss={() => setQuestion(null)}
      >
        <Button
          testID="contact-confirm"
          label={t(`contacts.${question}.confirm`)}
          onPress={confirm}
        />
        <Button
          testID="contact-keep"
          outlined
          label={t("contacts.keep")}
          onPress={() => setQuestion(null)}
        />
      </Dialog>
    );
  }
  return (
    <Dialog
      testID="contact-dialog"
      title={t(contact.id ? "contacts.edit" : "contacts.add")}
      onDismiss={() => (isDirty ? setQuestion("discard") : onClose())}
    >
      <FormText
        testID="contact-name"
        control={control}
        name="name"
        label={t("contacts.name")}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("phone")}
      />
      <FormText
        testID="contact-phone"
        control={control}
        name="phone"
        label={t("contacts.phone")}
        hint={t("contacts.phoneHint")}
        inputMode="tel"
        onSubmitEditing={save}
      />
      <Button testID="contact-save" label={t("common:save")} onPress={save} />
      {contact.id && (
        <Button
          testID="contact-remove"
          outlined
          icon="delete-outline"
          label={t("contacts.remove.confirm")}
          onPress={() => setQuestion("remove")}
        />
      )}
      <Button
        testID="contact-cancel"
        outlined
        label={t("common:cancel")}
        onPress={onClose}
      />
    </Dialog>
  );
}
