import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "~/components/Button";
import { COLUMN_WIDTH } from "~/hooks/useContentWidth";
import useGoTo from "~/hooks/useGoTo";
import { BAR, SPACE, themedStyles } from "~/theme";

function HelpButton() {
  const { t } = useTranslation();
  const goTo = useGoTo();
  return (
    <Button
      testID="bar-help"
      size="bar"
      outlined
      icon="lifebuoy"
      label={t("help")}
      onPress={() => goTo("Help")}
    />
  );
}

/** The style of a Screen's content, for a scene that brings its own list. */
export const CONTENT_STYLE = {
  flexGrow: 1,
  alignSelf: "center",
  width: "100%",
  maxWidth: COLUMN_WIDTH,
  gap: SPACE.m,
  padding: SPACE.m,
};

/**
 * The body of every scene: a scrolling column above the bottom bar, which keeps
 * its right end free for the MOB button. `actions` fill the rest of the bar;
 * without them it offers Help. With `scroll={false}` the children fill the body.
 */
export default function Screen({
  children,
  actions = <HelpButton />,
  scroll = true,
  scrollRef,
  testID,
}) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      testID={testID}
      style={[styles.fill, { paddingLeft: left, paddingRight: right }]}
    >
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={CONTENT_STYLE}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      <View style={[styles.foot, { paddingBottom: bottom }]}>
        <View style={styles.bar}>{actions}</View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  foot: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bar: {
    flexDirection: "row",
    gap: 6,
    height: BAR.height,
    padding: BAR.padding,
    paddingRight: BAR.mobWidth + 2 * BAR.padding,
  },
}));
