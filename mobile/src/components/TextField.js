import { TextInput } from "react-native-paper";

import { RADIUS, SPACE, themedStyles, TOUCH, useAppTheme } from "~/theme";

import FieldFrame from "./FieldFrame";

/** Paper's input, with its label above and its error below. Other props go to the input. */
export default function TextField({
  label,
  hint,
  error,
  multiline,
  style,
  inputStyle,
  ...props
}) {
  const styles = useStyles();
  const { colors, dark } = useAppTheme();
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <TextInput
        dense
        mode="outlined"
        error={Boolean(error)}
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error || hint}
        allowFontScaling={false}
        multiline={multiline}
        keyboardAppearance={dark ? "dark" : "light"}
        placeholderTextColor={colors.muted}
        style={styles.field}
        outlineStyle={styles.outline}
        contentStyle={[styles.input, multiline && styles.multiline, inputStyle]}
        {...props}
      />
    </FieldFrame>
  );
}

const useStyles = themedStyles(({ colors, fontScale }) => {
  const fontSize = 17 * Math.min(fontScale, 2);
  return {
    field: { fontSize, backgroundColor: colors.surface },
    outline: { borderRadius: RADIUS },
    input: {
      minHeight: Math.max(TOUCH, 2 * fontSize),
      paddingHorizontal: SPACE.m,
    },
    multiline: {
      minHeight: 104 * Math.min(fontScale, 1.6),
      paddingTop: SPACE.m,
      paddingBottom: SPACE.m,
    },
  };
});
