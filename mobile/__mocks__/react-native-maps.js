import { createElement, useImperativeHandle, useState } from "react";

/** Every region that a map was told to show. */
export const setRegion = jest.fn();

/** As in the library, the children are mounted only once the map is ready. */
export default function MapView({ ref, children, onMapReady, ...props }) {
  const [ready, setReady] = useState(false);
  useImperativeHandle(ref, () => ({ setRegion }));
  const becomeReady = () => {
    setReady(true);
    onMapReady?.();
  };
  return createElement(
    "MapView",
    { ...props, onMapReady: becomeReady },
    ready && children,
  );
}

export const UrlTile = "UrlTile";
export const Marker = "Marker";
export const Polyline = "Polyline";
export const Polygon = "MapPolygon";
export const Circle = "MapCircle";
