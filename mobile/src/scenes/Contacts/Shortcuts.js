import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { KINDS, SITUATIONS } from "#core/directory/contacts.js";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { SPACE, TOUCH, useAppTheme } from "~/theme";

const NAMES = { ...SITUATIONS, ...KINDS };

/** One button for each situation and each kind of local contact that the directory has. Pressing the chosen one again clears it. */
function Shortcuts({ contacts, chosen, onChoose }) {
  const { i18n } = useTranslation();
  const { colors, tones } = useAppTheme();
  const needs = new Set(
    contacts.flatMap(({ kind, situations }) => [kind, ...situations]),
  );
  const offered = Object.keys(NAMES).filter((need) => needs.has(need));
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {offered.map((need) => {
        const on = need === chosen;
        const color = on ? tones.primary.onFill : tones.primary.text;
        const look = {
          backgroundColor: on ? tones.primary.fill : colors.surface,
          borderColor: on ? tones.primary.text : colors.outline,
        };
        return (
          <Touchable
            key={need}
            testID={`contacts-situation-${need}`}
            role="checkbox"
            aria-checked={on}
            aria-label={NAMES[need][i18n.language]}
            style={[styles.chip, look]}
            onPress={() => onChoose(on ? null : need)}
          >
            {on && <Icon name="check-bold" size={20} color={color} />}
            <Text
              variant="small"
              weight="semibold"
              maxScale={1.5}
              color={color}
            >
              {NAMES[need][i18n.language]}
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
