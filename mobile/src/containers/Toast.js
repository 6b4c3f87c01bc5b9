import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Text from "~/components/Text";
import { hideToast, useToast } from "~/stores/toast";
import { BAR, RADIUS, SPACE, themedStyles, useAppTheme } from "~/theme";

const SHOWN_MS = 3500;

export default function Toast() {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      testID="toast"
      role="status"
      style={[styles.toast, { bottom: bottom + BAR.height + SPACE.s }]}
    >
      <Text variant="strong" color={tones.neutral.onFill}>
        {toast.message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  toast: {
    position: "absolute",
    alignSelf: "center",
    maxWidth: "92%",
    padding: SPACE.m,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: tones.neutral.edge,
    backgroundColor: tones.neutral.fill,
    pointerEvents: "none",
  },
}));
