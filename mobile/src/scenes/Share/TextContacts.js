import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Section from "~/components/Section";
import Text from "~/components/Text";
import useEmergencyText, { positionText } from "~/hooks/useEmergencyText";
import useGoTo from "~/hooks/useGoTo";
import { showToast } from "~/stores/toast";

export default function TextContacts() {
  const { t } = useTranslation("share", { keyPrefix: "text" });
  const goTo = useGoTo();
  const { contacts, send } = useEmergencyText();

  async function textPosition() {
    // Only iOS ever says that a text went.
    if ((await send(positionText())) === "sent") showToast(t("sent"));
  }

  return (
    <Section title={t("title")}>
      {contacts.length > 0 ? (
        <>
          <Text variant="small" muted>
            {t("to", { names: contacts.map(({ name }) => name).join(", ") })}
          </Text>
          <Button
            testID="share-text"
            outlined
            icon="message-text-outline"
            label={t("send")}
            onPress={textPosition}
          />
        </>
      ) : (
        <>
          <Text variant="small" muted>
            {t("nobody")}
          </Text>
          <Button
            testID="share-add-contacts"
            outlined
            icon="account-plus-outline"
            label={t("add")}
            onPress={() => goTo("Settings")}
          />
        </>
      )}
    </Section>
  );
}
