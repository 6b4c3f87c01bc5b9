import { StyleSheet, View } from "react-native";

import { FONTS, SPACE } from "~/theme";

import FieldFrame from "./FieldFrame";
import IconButton from "./IconButton";
import TextField from "./TextField";

/** A whole number from `min` to `max`, held as text: stepped with large buttons, or typed. */
export default function CountField({
  label,
  error,
  value,
  min = 1,
  max,
  onChangeText,
  fewerLabel,
  moreLabel,
  testID,
  ...props
}) {
  const count = Number.parseInt(value, 10) || 0;
  const step = (by) =>
    onChangeText(String(Math.min(max, Math.max(min, count + by))));
  return (
    <FieldFrame label={label} error={error}>
      <View style={styles.line}>
        <IconButton
          testID={`${testID}-fewer`}
          tone="primary"
          repeats
          icon="minus"
          label={fewerLabel}
          disabled={count <= min}
          style={styles.step}
          onPress={() => step(-1)}
        />
        <TextField
          testID={testID}
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          placeholder="?"
          selectTextOnFocus
          value={value}
          onChangeText={onChangeText}
          style={styles.field}
          inputStyle={styles.input}
          {...props}
        />
        <IconButton
          testID={`${testID}-more`}
          tone="primary"
          repeats
          icon="plus"
          label={moreLabel}
          disabled={count >= max}
          style={styles.step}
          onPress={() => step(1)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: SPACE.s },
  step: { width: 72, height: "auto", minHeight: 52 },
  field: { flex: 1 },
  input: { minHeight: 52, textAlign: "center", fontFamily: FONTS.bold },
});
