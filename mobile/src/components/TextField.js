import { useState } from "react";
import { TextInput } from "react-native";

import {
  FONTS,
  RADIUS,
  SPACE,
  themedStyles,
  TOUCH,
  useAppTheme,
} from "~/theme";

import FieldFrame from "./FieldFrame";

/** A labelled input with its error beside it. Other props go to the input. */
export default function TextField({
  label,
  hint,
  error,
  multiline,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const { colors, tones, dark } = useAppTheme();
  const [focused, setFocused] = useState(false);
  const follow = (isFocused, handler) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error || hint}
        allowFontScaling={false}
        multiline={multiline}
        keyboardAppearance={dark ? "dark" : "light"}
        placeholderTextColor={colors.muted}
        onFocus={follow(true, onFocus)}
        onBlur={follow(false, onBlur)}
        cursorColor={tones.primary.text}
        style={[
          styles.input,
          multiline && styles.multiline,
          focused && styles.focused,
          error && styles.invalid,
          inputStyle,
        ]}
        {...props}
      />
    </FieldFrame>
  );
}

const useStyles = themedStyles(({ colors, tones, fontScale }) => ({
  input: {
    minHeight: TOUCH,
    paddingHorizontal: SPACE.m,
    paddingVertical: 10,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: colors.outline,
    outlineColor: tones.primary.text,
    // The browser's own ring has a white halo, also at night.
    outlineStyle: "solid",
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 17 * Math.min(fontScale, 2),
  },
  multiline: {
    minHeight: 104 * Math.min(fontScale, 1.6),
    textAlignVertical: "top",
  },
  focused: { outlineWidth: 2 },
  invalid: { borderColor: tones.danger.text, borderWidth: 2 },
}));
