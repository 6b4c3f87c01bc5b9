import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import {
  BackHandler,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BAR, RADIUS, SPACE, themedStyles } from "~/theme";

import oncePerTap from "./oncePerTap";
import Text from "./Text";

const takeFocus = (view) => void view?.focus?.();

/**
 * A dialog, shown while it is rendered; `children` end with its buttons, or a
 * tall one has its `action` beside the title. It is not a native modal, which
 * would cover the MOB button, and it steps aside while another screen lies over
 * its own.
 */
export default function Dialog(props) {
  return useIsFocused() ? <OpenDialog {...props} /> : null;
}

function OpenDialog({ title, message, action, onDismiss, children, testID }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => listener.remove();
  }, [onDismiss]);

  return (
    <Portal>
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
        style={[
          styles.scrim,
          {
            paddingTop: insets.top + SPACE.m,
            paddingBottom: insets.bottom + BAR.height,
          },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={oncePerTap(onDismiss)}
          style={StyleSheet.absoluteFill}
        />
        <View
          ref={takeFocus}
          role="dialog"
          aria-label={title}
          tabIndex={-1}
          testID={testID}
          style={styles.dialog}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={styles.head}>
              <Text
                style={styles.title}
                variant="heading"
                role="heading"
                aria-level={2}
                aria-live="assertive"
              >
                {title}
              </Text>
              {action}
            </View>
            {message ? <Text>{message}</Text> : null}
            {children}
          </ScrollView>
        </View>
      </View>
    </Portal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.s,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: "100%",
    maxWidth: 440,
    maxHeight: "100%",
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    // A browser ignores the width of its own focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
    backgroundColor: colors.surface,
  },
  head: { flexDirection: "row", alignItems: "center", gap: SPACE.s },
  title: { flex: 1 },
  content: { gap: SPACE.m, padding: SPACE.m },
}));
