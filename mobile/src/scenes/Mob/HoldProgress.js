import { useEffect, useState } from "react";
import { Animated, Easing, Platform, View } from "react-native";

import Text from "~/components/Text";
import { BAR, SPACE, themedStyles } from "~/theme";

/** A bar that fills during a long press. It stands above the bottom bar, clear of the thumb. */
export default function HoldProgress({ label, durationMs }) {
  const styles = useStyles();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const filling = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== "web",
    });
    filling.start();
    return () => filling.stop();
  }, [durationMs, progress]);

  return (
    <View testID="mob-end-progress" style={styles.panel}>
      <Text variant="heading" maxScale={1.3}>
        {label}
      </Text>
      <View style={styles.track}>
        <Animated.View
          style={[styles.fill, { transform: [{ scaleX: progress }] }]}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  panel: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: BAR.height,
    gap: SPACE.s,
    padding: SPACE.m,
    borderTopWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
  track: {
    height: 20,
    overflow: "hidden",
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  fill: {
    flex: 1,
    transformOrigin: "left",
    backgroundColor: tones.primary.text,
  },
}));
