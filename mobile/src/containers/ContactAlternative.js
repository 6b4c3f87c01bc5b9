import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findAlternative } from "#core/directory/opening.js";
import Button from "~/components/Button";
import useCallContact from "~/hooks/useCallContact";
import { useContactsAtHand } from "~/stores/directory";
import { emailContact } from "~/stores/reachContact";
import { SPACE } from "~/theme";

import DeskCallNote from "./DeskCallNote";

const BLOCK = { gap: SPACE.xs };

// Most closed contacts offer the same one, so a list that changes seldom draws this again.
const Offer = memo(function Offer({ other, style }) {
  const { t, i18n } = useTranslation("directory");
  const callContact = useCallContact();
  const name = other.title[i18n.language];
  return (
    <View style={[BLOCK, style]}>
      <Button
        testID="contact-alternative"
        outlined
        icon={other.phone ? "phone-forward" : "email-outline"}
        label={t("alternative", { name })}
        accessibilityHint={t(other.phone ? "callName" : "emailName", { name })}
        onPress={() => (other.phone ? callContact(other) : emailContact(other))}
      />
      <DeskCallNote contact={other} />
    </View>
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
