import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MAX_EMERGENCY_CONTACTS } from "#core/share/contacts.js";
import Button from "~/components/Button";
import Row from "~/components/Row";
import Section from "~/components/Section";
import Tag from "~/components/Tag";
import Text from "~/components/Text";
import { useEmergencyContacts } from "~/stores/emergencyContacts";

import ContactDialog from "./ContactDialog";

export default function EmergencyContacts() {
  const { t } = useTranslation("settings", { keyPrefix: "contacts" });
  const contacts = useEmergencyContacts((state) => state.contacts);
  const [edited, setEdited] = useState(null);
  return (
    <Section title={t("title")}>
      <Text variant="small" muted>
        {t("purpose")}
      </Text>
      {contacts.map((contact) => (
        <Row
          key={contact.id}
          testID="settings-contact"
          icon="account-heart-outline"
          title={contact.name}
          description={contact.phone}
          accessibilityHint={t("edit")}
          onPress={() => setEdited(contact)}
        >
          {!contact.phone && <Tag tone="warning" label={t("noPhone")} />}
        </Row>
      ))}
      {contacts.length < MAX_EMERGENCY_CONTACTS ? (
        <Button
          testID="settings-contact-add"
          outlined
          icon="plus"
          label={t("add")}
          onPress={() => setEdited({ name: "" })}
        />
      ) : (
        <Text variant="small" muted>
          {t("full", { limit: MAX_EMERGENCY_CONTACTS })}
        </Text>
      )}
      {edited && (
        <ContactDialog contact={edited} onClose={() => setEdited(null)} />
      )}
    </Section>
  );
}
