import { useEffect } from "react";
import { Snackbar } from "react-native-paper";

import Text from "~/components/Text";
import announce from "~/device/announce";
import { hideToast, useToast } from "~/stores/toast";
import { BAR, RADIUS, themedStyles, useAppTheme } from "~/theme";

const SHOWN_MS = 3500;

export default function Toast() {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const toast = useToast((state) => state.toast);

  // Paper's own timer does not start again when one message replaces another.
  useEffect(() => {
    if (!toast) return undefined;
    announce(toast.message);
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Snackbar
      visible
      testID="toast"
      duration={Infinity}
      elevation={0}
      pointerEvents="none"
      accessibilityLiveRegion="none"
      wrapperStyle={styles.aboveBar}
      style={styles.toast}
    >
      <Text variant="strong" color={tones.neutral.onFill}>
        {toast.message}
      </Text>
    </Snackbar>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  aboveBar: { bottom: BAR.height, alignSelf: "center", maxWidth: 480 },
  toast: {
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: tones.neutral.edge,
    backgroundColor: tones.neutral.fill,
  },
}));
