import { useTranslation } from "react-i18next";

import { findAlternative } from "#core/directory/opening.js";
import Button from "~/components/Button";
import { useContacts } from "~/stores/directory";
import { call } from "~/stores/outgoing";
import { emailContact } from "~/stores/reachContact";

/** Offers whom to reach while `contact` is closed, if anyone. */
export default function ContactAlternative({ contact, clock, style }) {
  const { t } = useTranslation("directory");
  const other = findAlternative(
    contact,
    useContacts(),
    clock.now,
    clock.timeZone,
  );
  if (!other) return null;
  const name = other.title[clock.language];
  return (
    <Button
      testID="contact-alternative"
      outlined
      icon={other.phone ? "phone-forward" : "email-outline"}
      label={t("alternative", { name })}
      accessibilityHint={t(other.phone ? "callName" : "emailName", { name })}
      style={style}
      onPress={() => (other.phone ? call(other.phone) : emailContact(other))}
    />
  );
}
