import { memo, startTransition, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { KINDS, SITUATIONS } from "#core/directory/contacts.js";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { afterNextFrame } from "~/device/timers";
import { SPACE, TOUCH, useAppTheme } from "~/theme";

const NAMES = { ...SITUATIONS, ...KINDS };
// As many as a phone shows. The others are drawn when there is time.
const FIRST_CHIPS = 3;

const Chip = memo(function Chip({ need, on, onChoose }) {
  const name = NAMES[need][useTranslation().i18n.language];
  const { colors, tones } = useAppTheme();
  const color = on ? tones.primary.onFill : tones.primary.text;
  const look = {
    backgroundColor: on ? tones.primary.fill : colors.surface,
    borderColor: on ? tones.primary.text : colors.outline,
  };
  return (
    <Touchable
      testID={`contacts-situation-${need}`}
      role="checkbox"
      aria-checked={on}
      aria-label={name}
      style={[styles.chip, look]}
      onPress={() => onChoose(on ? null : need)}
    >
      {on && <Icon name="check-bold" size={20} color={color} />}
      <Text variant="small" weight="semibold" maxScale={1.5} color={color}>
        {name}
      </Text>
    </Touchable>
  );
});

function needsServedBy(contacts) {
  const served = new Set(
    contacts.flatMap(({ kind, situations }) => [kind, ...situations]),
  );
  return Object.keys(NAMES).filter((need) => served.has(need));
}

/** One button for each situation and each kind of local contact that the directory has. Pressing the chosen one again clears it. */
function Shortcuts({ contacts, chosen, onChoose }) {
  const offered = useMemo(() => needsServedBy(contacts), [contacts]);
  const [count, setCount] = useState(FIRST_CHIPS);
  useEffect(
    () => afterNextFrame(() => startTransition(() => setCount(Infinity))),
    [],
  );
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {offered.slice(0, count).map((need) => (
        <Chip key={need} need={need} on={need === chosen} onChoose={onChoose} />
      ))}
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
