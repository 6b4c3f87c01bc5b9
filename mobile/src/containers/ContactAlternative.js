import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findAlternative } from "#core/directory/opening.js";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import useCallContact from "~/hooks/useCallContact";
import { useContactsAtHand } from "~/stores/directory";
import { emailContact } from "~/stores/reachContact";
import { RADIUS, SPACE, TOUCH, themedStyles, useAppTheme } from "~/theme";

import DeskCallNote from "./DeskCallNote";

// Most closed contacts offer the same one, so a list that changes seldom draws this again.
const Offer = memo(function Offer({ other, style }) {
  const { t, i18n } = useTranslation("directory");
  const styles = useStyles();
  const { largeText } = useAppTheme();
  const callContact = useCallContact();
  const name = other.title[i18n.language];
  return (
    <Touchable
      testID="contact-alternative"
      accessibilityHint={t(other.phone ? "callName" : "emailName", { name })}
      style={[styles.offer, style]}
      onPress={() => (other.phone ? callContact(other) : emailContact(other))}
    >
      {!largeText && (
        <Icon
          name={other.phone ? "phone-forward" : "email-outline"}
          tone="primary"
        />
      )}
      <View style={styles.words}>
        <Text weight="bold" tone="primary">
          {t("alternative", { name })}
        </Text>
        <DeskCallNote contact={other} />
      </View>
    </Touchable>
  );
});

/** Offers whom to reach while `contact` is closed, if anyone. */
export default function ContactAlternative({ contact, clock, style }) {
  const other = findAlternative(
    contact,
    useContactsAtHand(),
    clock.now,
    clock.timeZone,
  );
  return other && <Offer other={other} style={style} />;
}

const useStyles = themedStyles(({ colors }) => ({
  offer: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    minHeight: TOUCH,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
}));
