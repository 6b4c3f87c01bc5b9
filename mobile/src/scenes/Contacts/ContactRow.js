import { memo } from "react";
import { View } from "react-native";

import { DESK_ID, isLocal } from "#core/directory/contacts.js";
import { describeOpening } from "#core/directory/openingText.js";
import { formatDistance } from "#core/format/index.js";
import { shownNumber } from "#core/phone/numbers.js";
import Card from "~/components/Card";
import IconButton from "~/components/IconButton";
import OpenState from "~/components/OpenState";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import ContactAlternative from "~/containers/ContactAlternative";
import DemoTag from "~/containers/DemoTag";
import DeskCallNote from "~/containers/DeskCallNote";
import { build } from "~/device/build";
import useCallContact from "~/hooks/useCallContact";
import { emailContact } from "~/stores/reachContact";
import { RADIUS, SPACE, themedStyles } from "~/theme";

function ContactRow({ contact, distanceM, tools }) {
  const { clock, goTo, t } = tools;
  const styles = useStyles();
  const callContact = useCallContact();
  const { id, phone, email, schedule } = contact;
  const { language } = clock;
  const name = contact.title[language];
  const rescue = contact.group === "rescue" && !isLocal(contact);
  const place = [
    distanceM != null && formatDistance(distanceM, { language }),
    contact.port,
  ]
    .filter(Boolean)
    .join(" · ");
  const opening = describeOpening(schedule, clock);

  return (
    <Card
      testID={`contact-row-${id}`}
      tone={id === DESK_ID ? "primary" : undefined}
      style={styles.card}
    >
      <View style={styles.main}>
        <Touchable
          testID="contact-details"
          accessibilityHint={t("detailsHint")}
          style={styles.words}
          onPress={() => goTo("Contact", { id })}
        >
          <Text variant="strong" weight="bold" tone="primary">
            {`${name}\u00a0›`}
          </Text>
          {place ? (
            <Text testID="contact-place" variant="strong">
              {place}
            </Text>
          ) : null}
          <Text variant="small" muted>
            {contact.purpose[language]}
          </Text>
          <OpenState testID="contact-open-state" opening={opening} />
          {!opening && contact.hoursText && (
            <Text variant="small">{contact.hoursText[language]}</Text>
          )}
          <View style={styles.address}>
            <Text
              testID="contact-number"
              variant={phone ? "strong" : "small"}
              style={styles.shrinks}
            >
              {phone ? shownNumber(phone, build.insurer.country) : email}
            </Text>
            {!rescue && <DemoTag />}
          </View>
        </Touchable>
        <View style={styles.buttons}>
          {phone && (
            <IconButton
              testID="contact-call"
              icon="phone"
              tone={rescue ? "danger" : "primary"}
              label={t("callName", { name })}
              style={styles.button}
              onPress={() => callContact(contact)}
            />
          )}
          {email && (
            <IconButton
              testID="contact-email"
              icon="email-outline"
              label={t("emailName", { name })}
              style={[styles.button, styles.outlined]}
              onPress={() => emailContact(contact)}
            />
          )}
        </View>
      </View>
      {id === DESK_ID && (
        <DeskCallNote contact={contact} style={styles.below} />
      )}
      {opening?.open === false && (
        <ContactAlternative
          contact={contact}
          clock={clock}
          style={styles.below}
        />
      )}
    </Card>
  );
}

export default memo(ContactRow);

const useStyles = themedStyles(({ colors, largeText }) => ({
  card: { gap: 0, padding: 0 },
  main: { flexDirection: largeText ? "column" : "row" },
  words: {
    flex: largeText ? undefined : 1,
    gap: 2,
    padding: SPACE.m,
    paddingRight: largeText ? SPACE.m : 0,
  },
  address: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.s,
    marginTop: 2,
  },
  shrinks: { flexShrink: 1, maxWidth: "100%" },
  buttons: {
    flexDirection: largeText ? "row" : "column",
    gap: SPACE.s,
    padding: SPACE.m,
    paddingTop: largeText ? 0 : SPACE.m,
  },
  button: { width: 56, height: 56, flexGrow: largeText ? 1 : 0 },
  outlined: {
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  below: { margin: SPACE.m, marginTop: 0 },
}));
