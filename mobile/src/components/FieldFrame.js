import { View } from "react-native";

import { SPACE } from "~/theme";

import Text from "./Text";

const FRAME = { gap: SPACE.xs };

/** A field's label above it, and its error or hint below. A tall field has its `errorFirst`, where it stays in sight. */
export default function FieldFrame({
  label,
  hint,
  error,
  errorFirst,
  children,
  style,
}) {
  const alert = error ? (
    <Text variant="small" weight="semibold" tone="danger" role="alert">
      {error}
    </Text>
  ) : null;
  return (
    <View style={[FRAME, style]}>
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
