import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import PersonsField from "~/containers/PersonsField";
import { SPACE } from "~/theme";

const USUAL_COUNTS = [1, 2, 3, 4, 5, 6];

/** The head count. It is never guessed, so where none is known the usual ones are a tap away. */
export default function Persons({ control }) {
  const { t } = useTranslation("help");
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "personsOnBoard" });
  const [offersCounts] = useState(!value);
  return (
    <View style={styles.column}>
      <PersonsField
        ref={ref}
        testID="request-pob"
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
      />
      {offersCounts && (
        <View style={styles.counts}>
          {USUAL_COUNTS.map((count) => (
            <Button
              key={count}
              testID={`request-count-${count}`}
              outlined={value !== String(count)}
              label={String(count)}
              aria-label={t("persons.count", { count })}
              style={styles.count}
              onPress={() => onChange(String(count))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.s },
  counts: { flexDirection: "row", gap: SPACE.xs },
  count: { flex: 1 },
});
