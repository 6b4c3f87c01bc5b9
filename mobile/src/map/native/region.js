import { Platform } from "react-native";

import { project, unproject, worldPoints } from "#core/chart/projection.js";
import { toScreen } from "#core/chart/viewport.js";
import { wrap360 } from "#core/geo.js";

export const toCoordinate = ({ lat, lon }) => ({
  latitude: lat,
  longitude: lon,
});

/** A view as a region. It is very flat, so that its width alone sets the zoom. */
export function regionOf(view) {
  const longitudeDelta = (360 * view.width) / worldPoints(view.zoom);
  return {
    ...toCoordinate(view),
    longitudeDelta,
    latitudeDelta: longitudeDelta / 100,
  };
}

/** The camera of a region that the map reports. */
export function cameraOf(
  { latitude, longitude, latitudeDelta, longitudeDelta },
  width,
) {
  const y = (sign) =>
    project({ lat: latitude + (sign * latitudeDelta) / 2, lon: 0 }).y;
  return {
    // Android gives the mean of the edges' latitudes, which is not the middle of the view.
    lat:
      Platform.OS === "android"
        ? unproject({ x: 0, y: (y(1) + y(-1)) / 2 }).lat
        : latitude,
    lon: longitude,
    // Across 180°, Android's width is negative.
    zoom: Math.log2((360 * width) / wrap360(longitudeDelta) / worldPoints(0)),
  };
}

/** How a camera differs from another: `points` between their centres, and `zooms`. */
export function gapBetween(camera, other) {
  const { x, y } = toScreen({ ...camera, width: 0, height: 0 })(other);
  return {
    points: Math.hypot(x, y),
    zooms: Math.abs(camera.zoom - other.zoom),
  };
}
