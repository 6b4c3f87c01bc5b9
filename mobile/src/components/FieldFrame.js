import { View } from "react-native";

import { SPACE } from "~/theme";

import Text from "./Text";

const FRAME = { gap: SPACE.xs };

/** A field's label above it, and its error or hint below. */
export default function FieldFrame({ label, hint, error, children, style }) {
  return (
    <View style={[FRAME, style]}>
      {label ? <Text variant="strong">{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="small" weight="semibold" tone="danger" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" muted>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
