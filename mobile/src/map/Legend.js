import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { scaleBar } from "#core/chart/scale.js";

import Text from "~/components/Text";
import { SPACE, themedStyles, TOUCH } from "~/theme";
import { CHART_COLOURS } from "~/theme/chart";

const LONGEST_BAR = 100;

/** The scale and, where a coast is drawn, the warning and the credits. A `coarse` coast says why it is. */
function Legend({ view, charted, coarse }) {
  const { t, i18n } = useTranslation("chart");
  const styles = useStyles();
  const { points, label } = scaleBar(view, LONGEST_BAR, i18n);
  return (
    <View style={styles.legend}>
      {coarse && (
        <Text
          testID="chart-coarse"
          variant="small"
          maxScale={1.2}
          style={styles.coarse}
        >
          {t("coarse")}
        </Text>
      )}
      <View
        accessible
        role="img"
        aria-label={t("scale", { distance: label })}
        style={[styles.bar, { width: Math.round(points) }]}
      >
        <Text
          testID="chart-scale"
          variant="label"
          size={11}
          maxScale={1}
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
      {charted && (
        <Text
          testID="chart-credits"
          muted
          size={10}
          maxScale={1}
          style={styles.credits}
        >
          {t("notForNavigation")} · {t("credits")}
        </Text>
      )}
    </View>
  );
}

export default memo(Legend);

const useStyles = themedStyles(({ name, colors }) => {
  const backgroundColor = `${CHART_COLOURS[name].tiles.sea}d9`;
  return {
    legend: {
      position: "absolute",
      left: 0,
      right: 0,
      bottom: 0,
      alignItems: "flex-start",
      pointerEvents: "none",
    },
    bar: {
      alignItems: "center",
      marginLeft: SPACE.s,
      marginBottom: SPACE.xs,
      borderBottomWidth: 2,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.text,
      backgroundColor,
    },
    coarse: {
      margin: SPACE.s,
      // Clear of the zoom buttons.
      marginRight: TOUCH + 2 * SPACE.s,
      paddingHorizontal: SPACE.s,
      paddingVertical: SPACE.xs,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    credits: { paddingHorizontal: SPACE.s, paddingBottom: 1, backgroundColor },
  };
});
