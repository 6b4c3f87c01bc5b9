import { StyleSheet, View } from "react-native";

import { thinTrack } from "#core/chart/track.js";
import { fitCamera } from "#core/chart/viewport.js";

import Legend from "./Legend";
import Drawing from "./plot/Drawing";
import { homeCamera } from "./useCamera";
import { useSize } from "./useSize";
import { useTiles } from "./useTiles";

// Room for a symbol and its label.
const PADDING = 34;
// Wide enough for a reader ashore to know the coast.
const LONE_BOAT_ZOOM = 10;

function cameraFor(overlays, size, fit) {
  const { boat, marks = [], track = [] } = overlays;
  if (!fit || marks.length === 0) return homeCamera(overlays, LONE_BOAT_ZOOM);
  const circles = boat
    ? [...marks, { ...boat, radiusM: boat.accuracyM }]
    : [...marks, ...thinTrack(track)];
  const padding = Math.min(PADDING, size.height / 4);
  return fitCamera(circles, { ...size, padding });
}

function Picture({ view, ...props }) {
  const found = useTiles(view);
  return (
    <>
      <Drawing view={view} found={found} {...props} />
      <Legend view={view} charted={found.tiles.length > 0} />
    </>
  );
}

/**
 * A picture of the `overlays` that fills its parent and takes no touch. With `fit` it scales
 * itself to hold the boat, the marks and their accuracy, or with no boat the
 * whole track. `onReady` is called once it is drawn.
 */
export default function Plot({ overlays, fit, onReady }) {
  const [size, onLayout] = useSize();
  return (
    <View
      testID="plot-frame"
      style={StyleSheet.absoluteFill}
      onLayout={onLayout}
    >
      {size && (
        <Picture
          view={{ ...size, ...cameraFor(overlays, size, fit) }}
          overlays={overlays}
          onReady={onReady}
        />
      )}
    </View>
  );
}
