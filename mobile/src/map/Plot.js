import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { thinTrack } from "#core/chart/track.js";
import { fitCamera, toScreen } from "#core/chart/viewport.js";

import Legend from "./Legend";
import Drawing from "./plot/Drawing";
import { homeCamera } from "./useCamera";
import { useGround } from "./useGround";
import { useSize } from "./useSize";

// Room for a symbol and its label.
const PADDING = 34;
// Wide enough for a reader ashore to know the coast.
const LONE_BOAT_ZOOM = 10;

function cameraFor(overlays, size, fit) {
  const { boat, marks = [], track = [], lines = [], circles = [] } = overlays;
  const subjects = overlays.frame ?? [
    ...marks,
    ...circles,
    ...lines.flatMap(({ kind, points }) => (kind === "swept" ? [] : points)),
  ];
  if (!fit || subjects.length === 0)
    return homeCamera(overlays, LONE_BOAT_ZOOM);
  const around = boat
    ? [{ ...boat, radiusM: boat.accuracyM }]
    : thinTrack(track);
  const padding = Math.min(PADDING, size.height / 4);
  return fitCamera([...subjects, ...around], { ...size, padding });
}

/** Nobody pans a picture, so it needs no landmark beyond its edges. */
function useGroundInSight(view) {
  const ground = useGround(view);
  const inSight = ground.labels
    .map(toScreen(view))
    .map(({ x, y }) => x > 0 && x < view.width && y > 0 && y < view.height);
  // As text, so that a move which leaves the same ones in sight draws none of them again.
  const inSightText = JSON.stringify(inSight);
  return useMemo(() => {
    const shown = JSON.parse(inSightText);
    return { ...ground, labels: ground.labels.filter((_, at) => shown[at]) };
  }, [ground, inSightText]);
}

function Picture({ view, ...props }) {
  const ground = useGroundInSight(view);
  return (
    <>
      <Drawing view={view} ground={ground} {...props} />
      <Legend
        view={view}
        charted={
          ground.tiles.pieces.length +
            ground.outline.known.length +
            ground.labels.length >
          0
        }
      />
    </>
  );
}

/**
 * A picture of the `overlays` (see shapes.js) that fills its parent and takes no touch. With `fit` it
 * scales itself to hold the marks, the circles, the lines to steer and the boat, or with no boat
 * the whole track. The points of `overlays.frame` replace the first three. `onReady` is called once it is drawn.
 */
export default function Plot({ overlays, fit, coordFormat, onReady }) {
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
          coordFormat={coordFormat}
          onReady={onReady}
        />
      )}
    </View>
  );
}
