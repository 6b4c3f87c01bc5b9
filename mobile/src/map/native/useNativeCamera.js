import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";

import { cameraOf, gapBetween, regionOf } from "./region";

// The map rounds what it is told by less than this.
const SLACK = { points: 10, zooms: 0.1 };

/** The MapView's props that keep it on `view`, and report the user's own moves to useCamera's `move`. */
export function useNativeCamera(view, move) {
  const map = useRef(null);
  const shown = useRef(view);
  const held = useRef(false);
  const [initialRegion] = useState(() => regionOf(view));
  const [ready, setReady] = useState(false);

  useEffect(() => {
    const { points, zooms } = gapBetween(shown.current, view);
    if (!ready || held.current || (points < 1 && zooms < 0.01)) return;
    shown.current = view;
    map.current.setRegion(regionOf(view));
  }, [view, ready]);

  /** Apple's map never says whether a finger moved it: it did if it is not where we put it. */
  function movedByUser(region, { isGesture }) {
    if (!ready || (Platform.OS === "android" && !isGesture)) return null;
    const camera = cameraOf(region, view.width);
    const { points, zooms } = gapBetween(shown.current, camera);
    if (zooms > SLACK.zooms) return camera;
    return points > SLACK.points ? { lat: camera.lat, lon: camera.lon } : null;
  }

  return {
    ref: map,
    initialRegion,
    onMapReady: () => setReady(true),
    onRegionChange(region, details) {
      held.current = Boolean(movedByUser(region, details));
    },
    onRegionChangeComplete(region, details) {
      held.current = false;
      const camera = movedByUser(region, details);
      if (!camera) return;
      shown.current = { ...shown.current, ...camera };
      move(() => camera);
    },
  };
}
