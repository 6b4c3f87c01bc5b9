import { useTranslation } from "react-i18next";

import { shownNumber } from "#core/phone/numbers.js";
import Button from "~/components/Button";
import IconButton from "~/components/IconButton";
import Row from "~/components/Row";
import Section from "~/components/Section";
import { copy } from "~/stores/outgoing";
import { shareContact } from "~/stores/reachContact";

/** The numbers in the form that works from any country, and the address, to copy or keep. */
export default function Addresses({ contact }) {
  const { t } = useTranslation("directory");
  const fields = ["phone", "secondPhone", "email"].filter(
    (field) => contact[field],
  );
  return (
    <Section title={t("details")}>
      {fields.map((field) => {
        const value =
          field === "email" ? contact.email : shownNumber(contact[field]);
        return (
          <Row
            key={field}
            title={value}
            description={t(`fields.${field}`)}
            trailing={
              <IconButton
                testID={`contact-copy-${field}`}
                icon="content-copy"
                label={t("copy", { value })}
                onPress={() => copy(value)}
              />
            }
          />
        );
      })}
      <Button
        testID="contact-vcard"
        outlined
        icon="account-plus-outline"
        label={t("share")}
        onPress={() => shareContact(contact)}
      />
    </Section>
  );
}
