import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { moveCamera } from "#core/chart/viewport.js";

const WHEEL_PER_ZOOM = 250;

function plotGestures(move, onHold) {
  const zoomAt = (point, steps) =>
    move((view) =>
      moveCamera(view, { from: point, to: point, zoom: view.zoom + steps }),
    );
  const pan = Gesture.Pan()
    .withTestId("plot-pan")
    .maxPointers(1)
    // Sooner than the screen around it starts to scroll.
    .minDistance(6)
    .onChange(({ x, y, changeX, changeY }) =>
      move((view) =>
        moveCamera(view, {
          from: { x: x - changeX, y: y - changeY },
          to: { x, y },
        }),
      ),
    );
  const pinch = Gesture.Pinch()
    .withTestId("plot-pinch")
    .onChange(({ focalX, focalY, scaleChange }) => {
      if (scaleChange !== 1)
        zoomAt({ x: focalX, y: focalY }, Math.log2(scaleChange));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => zoomAt({ x, y }, 1));
  const hold = Gesture.LongPress()
    .withTestId("plot-hold")
    .onStart(({ x, y }) => onHold({ x, y }));
  return {
    touch: Gesture.Race(
      ...[pinch, pan, doubleTap, hold].map((gesture) => gesture.runOnJS(true)),
    ),
    // Only a browser has a wheel.
    onWheel({ currentTarget, clientX, clientY, deltaY }) {
      const { left, top } = currentTarget.getBoundingClientRect();
      if (deltaY)
        zoomAt(
          { x: clientX - left, y: clientY - top },
          -deltaY / WHEEL_PER_ZOOM,
        );
    },
  };
}

// Apart from the picture, because a detector sets its gestures up again each time that it is drawn.
const TouchLayer = memo(function TouchLayer({ move, onHold }) {
  const { touch, onWheel } = useMemo(
    () => plotGestures(move, onHold),
    [move, onHold],
  );
  return (
    <GestureDetector gesture={touch}>
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onWheel={onWheel}
      />
    </GestureDetector>
  );
});

/** Drag, pinch, double tap and wheel call useCamera's `move`. A long press calls `onHold({ x, y })`. */
export default function Gestures({ children, ...props }) {
  return (
    <View testID="plot" style={StyleSheet.absoluteFill}>
      {children}
      <TouchLayer {...props} />
    </View>
  );
}
