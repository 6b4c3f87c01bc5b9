import { StyleSheet, View } from "react-native";

import { SPACE, useAppTheme } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

// At night all text is red, so the icon is what tells an error from a hint.
function FieldError({ message }) {
  const { largeText } = useAppTheme();
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={largeText ? 32 : 20} tone="danger" />
      <Text
        variant="small"
        weight="semibold"
        tone="danger"
        role="alert"
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

/** A field's label above it, and its error or hint below. A tall field has its `errorFirst`, where it stays in sight. */
export default function FieldFrame({
  label,
  hint,
  error,
  errorFirst,
  children,
  style,
}) {
  const alert = error ? <FieldError message={error} /> : null;
  return (
    <View style={[styles.frame, style]}>
      {label ? <Text variant="strong">{label}</Text> : null}
      {errorFirst && alert}
      {children}
      {!errorFirst && alert}
      {hint && !error ? (
        <Text variant="small" muted>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACE.xs },
  error: { flexDirection: "row", gap: SPACE.xs },
  message: { flex: 1 },
});
