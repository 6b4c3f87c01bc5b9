import { memo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import { COLUMN_WIDTH } from "~/hooks/useContentWidth";
import {
  FONTS,
  RADIUS,
  SPACE,
  TOUCH,
  themedStyles,
  useAppTheme,
} from "~/theme";

/** The field keeps its own text, so that no letter waits for the app to draw it. */
function SearchBox({ onChangeText }) {
  const { t } = useTranslation("directory");
  const { colors, tones, dark, largeText } = useAppTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [filled, setFilled] = useState(false);
  const input = useRef(null);

  function change(text) {
    setFilled(text !== "");
    onChangeText(text);
  }

  function clear() {
    input.current.clear();
    change("");
  }

  return (
    <View style={styles.frame}>
      <TextInput
        ref={input}
        testID="contacts-search"
        aria-label={t("search.label")}
        placeholder={t(largeText ? "search.short" : "search.placeholder")}
        onChangeText={change}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        allowFontScaling={false}
        keyboardAppearance={dark ? "dark" : "light"}
        placeholderTextColor={colors.muted}
        cursorColor={tones.primary.text}
        style={[styles.input, focused && styles.focused]}
      />
      <Icon name="magnify" color={colors.muted} style={styles.glass} />
      {filled ? (
        <IconButton
          testID="contacts-clear"
          icon="close"
          label={t("search.clear")}
          style={styles.clear}
          onPress={clear}
        />
      ) : null}
    </View>
  );
}

export default memo(SearchBox);

const useStyles = themedStyles(({ colors, tones, fontScale }) => ({
  frame: {
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
  input: {
    minHeight: TOUCH,
    paddingLeft: 44,
    paddingRight: TOUCH,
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
    fontSize: 17 * Math.min(fontScale, 1.5),
  },
  focused: { outlineWidth: 2 },
  glass: { position: "absolute", left: SPACE.m + 12, pointerEvents: "none" },
  clear: { position: "absolute", right: SPACE.m },
}));
