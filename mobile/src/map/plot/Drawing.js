import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { useChartColours } from "~/theme/chart";

import Grid from "./Grid";
import Overlays from "./Overlays";
import Tiles from "./Tiles";

/** One view of the plot: the tiles that were `found`, the grid, and the overlays on top. */
export default function Drawing({ view, overlays, found, onReady }) {
  const colours = useChartColours();
  return (
    <View
      aria-hidden
      style={[styles.drawing, { backgroundColor: colours.tiles.sea }]}
    >
      <Tiles
        view={view}
        found={found}
        colours={colours.tiles}
        onReady={onReady}
      />
      <Svg
        width={view.width}
        height={view.height}
        style={StyleSheet.absoluteFill}
      >
        <Grid view={view} colours={colours} />
        <Overlays view={view} overlays={overlays} colours={colours} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: {
    flex: 1,
    overflow: "hidden",
    pointerEvents: "none",
    userSelect: "none",
  },
});
