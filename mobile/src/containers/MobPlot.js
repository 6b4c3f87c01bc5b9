import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";

import reportError from "~/device/reportError";
import Plot from "~/map/Plot";
import { RADIUS, themedStyles } from "~/theme";

/** The self-scaling picture of an event. If it cannot be drawn, the figures round it go on. */
export default function MobPlot({ overlays, height = 228 }) {
  const styles = useStyles();
  return (
    <View testID="mob-plot" style={[styles.frame, { height }]}>
      <ErrorBoundary
        fallback={null}
        onError={(error) => reportError("drawing the plot", error)}
      >
        <Plot fit overlays={overlays} />
      </ErrorBoundary>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    overflow: "hidden",
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
