import { memo, useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_ZOOM, MIN_ZOOM, positionAt } from "#core/chart/viewport.js";

import Controls from "./Controls";
import Legend from "./Legend";
import NativeMap from "./native/NativeMap";
import Drawing from "./plot/Drawing";
import Gestures from "./plot/Gestures";
import { useCamera } from "./useCamera";
import { useGround } from "./useGround";
import { useSize } from "./useSize";

// The figures come first: the chart starts just after them, or when no position seems to come.
const START_MS = { withBoat: 50, without: 1000 };

function SizedChart({ size, overlays, coordFormat, hidden, onLongPress }) {
  const { view, following, move, zoomBy, recentre } = useCamera(overlays, size);
  const ground = useGround(view);
  const onHold = useCallback(
    (point) => onLongPress?.(positionAt(view, point)),
    [onLongPress, view],
  );
  const plot = (
    <Gestures move={move} onHold={onHold}>
      <Drawing
        view={view}
        overlays={overlays}
        ground={ground}
        coordFormat={coordFormat}
      />
    </Gestures>
  );
  return (
    <>
      <NativeMap
        view={view}
        overlays={overlays}
        ground={ground}
        hidden={hidden}
        move={move}
        onLongPress={onLongPress}
        fallback={plot}
      />
      <Legend view={view} charted coarse={ground.coarse} />
      <Controls
        canZoomIn={view.zoom < MAX_ZOOM}
        canZoomOut={view.zoom > MIN_ZOOM}
        following={following}
        zoomBy={zoomBy}
        recentre={recentre}
      />
    </>
  );
}

/**
 * The home map, which fills its parent and follows the boat until the user pans: the phone's
 * own map where it can show our tiles, else the plot. It is `hidden` while another screen covers it.
 */
function Chart(props) {
  const { t } = useTranslation("chart");
  const [size, onLayout] = useSize();
  const [started, setStarted] = useState(false);
  const delayMs = props.overlays.boat ? START_MS.withBoat : START_MS.without;
  useEffect(() => {
    const timer = setTimeout(() => setStarted(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return (
    <View
      testID="chart"
      role="group"
      // A browser makes the share card from a copy of the whole page, and would spend seconds on this chart.
      dataSet={{ html2canvasIgnore: true }}
      aria-label={t("label")}
      style={StyleSheet.absoluteFill}
      onLayout={onLayout}
    >
      {size && started && <SizedChart size={size} {...props} />}
    </View>
  );
}

export default memo(Chart);
