import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isLocal } from "#core/directory/contacts.js";
import { describeOpening } from "#core/directory/openingText.js";
import { shownNumber } from "#core/phone/numbers.js";
import { unbroken } from "#core/format/index.js";
import Action from "~/components/Action";
import Button from "~/components/Button";
import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import Icon from "~/components/Icon";
import OpenState from "~/components/OpenState";
import Section from "~/components/Section";
import Text from "~/components/Text";
import { build } from "~/device/build";
import useCallContact from "~/hooks/useCallContact";
import useGoTo from "~/hooks/useGoTo";
import useInsurerClock from "~/hooks/useInsurerClock";
import { emailContact } from "~/stores/reachContact";
import { SPACE, useAppTheme } from "~/theme";

import ContactAlternative from "../ContactAlternative";
import DemoTag from "../DemoTag";
import DeskCallNote from "../DeskCallNote";
import Addresses from "./Addresses";
import Hours from "./Hours";

const local = (number) => shownNumber(number, build.insurer.country);

function HaveReady({ text }) {
  const { t } = useTranslation("directory");
  const items = text.split("\n").filter((line) => line.trim());
  return (
    <Section title={t("haveReady")}>
      <Card>
        {items.map((item, index) => (
          <View key={index} style={styles.item}>
            <Icon name="check" size={22} tone="success" />
            <Text style={styles.itemText}>{item}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

function Missing() {
  const { t } = useTranslation("directory");
  const goTo = useGoTo();
  return (
    <EmptyState
      testID="contact-missing"
      icon="account-question-outline"
      title={t("missing")}
    >
      <Button label={t("allContacts")} onPress={() => goTo("Contacts")} />
    </EmptyState>
  );
}

/** Everything about one contact, or a way back to the directory when it is gone. */
export default function ContactDetails({ contact, loading }) {
  const { t } = useTranslation("directory");
  const clock = useInsurerClock();
  const callContact = useCallContact();
  const { largeText } = useAppTheme();
  if (!contact) return loading ? null : <Missing />;
  const { phone, secondPhone, email, haveReady } = contact;
  const { language } = clock;
  const name = contact.title[language];
  const rescue = contact.group === "rescue" && !isLocal(contact);
  // In large text it would push the call button off the screen.
  const purpose = <Text muted>{contact.purpose[language]}</Text>;

  return (
    <>
      <View style={styles.summary}>
        <Text variant="title" role="heading" aria-level={2}>
          {name}
        </Text>
        {contact.port && <Text variant="strong">{contact.port}</Text>}
        {!largeText && purpose}
        <OpenState
          testID="contact-page-state"
          variant="body"
          opening={describeOpening(contact.schedule, clock)}
        />
        {!rescue && <DemoTag />}
      </View>
      {phone && (
        <Action
          testID="contact-page-call"
          icon="phone"
          tone={rescue ? "danger" : "primary"}
          title={t("call")}
          description={local(phone)}
          aria-label={t("callName", { name })}
          onPress={() => callContact(contact)}
        />
      )}
      <DeskCallNote contact={contact} />
      {largeText && purpose}
      <ContactAlternative contact={contact} clock={clock} />
      {secondPhone && (
        <Button
          testID="contact-page-second"
          outlined
          icon="phone"
          label={t("callSecond", { number: unbroken(local(secondPhone)) })}
          onPress={() => callContact(contact, secondPhone)}
        />
      )}
      {email && (
        <Button
          testID="contact-page-email"
          outlined={Boolean(phone)}
          icon="email-outline"
          label={t("email")}
          onPress={() => emailContact(contact)}
        />
      )}
      <Hours contact={contact} clock={clock} />
      {haveReady && <HaveReady text={haveReady[language]} />}
      <Addresses contact={contact} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs },
  item: { flexDirection: "row", gap: SPACE.s },
  itemText: { flex: 1 },
});
