import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "~/components/IconButton";
import { SPACE, themedStyles } from "~/theme";

function Controls({ canZoomIn, canZoomOut, following, zoomBy, recentre }) {
  const { t } = useTranslation("chart");
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <IconButton
        testID="chart-zoom-out"
        icon="minus"
        label={t("zoomOut")}
        disabled={!canZoomOut}
        style={styles.button}
        repeats
        onPress={() => zoomBy(-1)}
      />
      <IconButton
        testID="chart-zoom-in"
        icon="plus"
        label={t("zoomIn")}
        disabled={!canZoomIn}
        style={styles.button}
        repeats
        onPress={() => zoomBy(1)}
      />
      {!following && (
        <IconButton
          testID="chart-recentre"
          icon="crosshairs-gps"
          tone="primary"
          label={t("recentre")}
          onPress={recentre}
        />
      )}
    </View>
  );
}

export default memo(Controls);

const useStyles = themedStyles(({ colors }) => ({
  controls: {
    position: "absolute",
    right: SPACE.s,
    // Above the credits.
    bottom: 20,
    flexDirection: "column-reverse",
    gap: SPACE.xs,
    pointerEvents: "box-none",
  },
  button: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
  },
}));
