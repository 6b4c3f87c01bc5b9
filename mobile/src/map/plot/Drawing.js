import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { useChartColours } from "~/theme/chart";

import Grid from "./Grid";
import Overlays from "./Overlays";
import Shore from "./Shore";
import Tiles from "./Tiles";

/** One view of the plot: its ground, the grid, and the overlays on top. */
export default function Drawing({
  view,
  overlays,
  ground,
  coordFormat,
  onReady,
}) {
  const colours = useChartColours();
  return (
    <View
      aria-hidden
      style={[styles.drawing, { backgroundColor: colours.tiles.sea }]}
    >
      <Tiles
        view={view}
        ground={ground}
        colours={colours.tiles}
        onReady={onReady}
      />
      {ground.close && (
        <Shore
          view={view}
          sheet={ground.sheet}
          outline={ground.outline}
          labels={ground.labels}
          colours={colours}
        />
      )}
      <Svg
        width={view.width}
        height={view.height}
        style={StyleSheet.absoluteFill}
      >
        <Grid view={view} coordFormat={coordFormat} colours={colours} />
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
