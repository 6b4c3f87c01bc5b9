import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { SITUATIONS } from "#core/directory/contacts.js";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { SPACE, TOUCH, useAppTheme } from "~/theme";

const ICONS = {
  tow: "hook",
  damage: "sail-boat-sink",
  theft: "lock-alert-outline",
  certificate: "certificate-outline",
};

/** One button for each situation that a contact deals with. Pressing the chosen one again clears it. */
function Shortcuts({ contacts, chosen, onChoose }) {
  const { i18n } = useTranslation();
  const { colors, tones } = useAppTheme();
  const offered = Object.keys(SITUATIONS).filter((situation) =>
    contacts.some(({ situations }) => situations.includes(situation)),
  );
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {offered.map((situation) => {
        const on = situation === chosen;
        const color = on ? tones.primary.onFill : tones.primary.text;
        const look = {
          backgroundColor: on ? tones.primary.fill : colors.surface,
          borderColor: on ? tones.primary.text : colors.outline,
        };
        return (
          <Touchable
            key={situation}
            testID={`contacts-situation-${situation}`}
            role="checkbox"
            aria-checked={on}
            aria-label={SITUATIONS[situation][i18n.language]}
            style={[styles.chip, look]}
            onPress={() => onChoose(on ? null : situation)}
          >
            <Icon
              name={on ? "check-bold" : ICONS[situation]}
              size={20}
              color={color}
            />
            <Text
              variant="small"
              weight="semibold"
              maxScale={1.5}
              color={color}
            >
              {SITUATIONS[situation][i18n.language]}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

export default memo(Shortcuts);

const styles = StyleSheet.create({
  // Out to the screen's edges, so that a cut chip shows that there are more.
  strip: { flexGrow: 0, marginHorizontal: -SPACE.m },
  chips: { gap: SPACE.s, paddingHorizontal: SPACE.m },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: TOUCH,
    paddingHorizontal: SPACE.m,
    borderRadius: TOUCH / 2,
    borderWidth: 1.5,
  },
});
