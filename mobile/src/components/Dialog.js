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

import Text from "./Text";

const takeFocus = (view) => void view?.focus?.();

/**
 * A dialog, shown while it is rendered; `children` end with its buttons. It is
 * not a native modal, which would cover the MOB button, and it steps aside
 * while another screen lies over its own.
 */
export default function Dialog(props) {
  return useIsFocused() ? <OpenDialog {...props} /> : null;
}

function OpenDialog({ title, message, onDismiss, children, testID }) {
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
          onPress={onDismiss}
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
            <Text
              variant="heading"
              role="heading"
              aria-level={2}
              aria-live="assertive"
            >
              {title}
            </Text>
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
    outlineWidth: 0,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACE.m, padding: SPACE.m },
}));
