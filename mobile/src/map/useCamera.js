import { useCallback, useMemo, useState } from "react";
import { clamp } from "#core/chart/projection.js";
import { MAX_ZOOM, MIN_ZOOM, snapToPoint } from "#core/chart/viewport.js";

// A few miles across: the coast that a boater can see.
const BOAT_ZOOM = 12;
const WITHOUT_POSITION = { lat: 46.4, lon: 1.8, zoom: 4.6 };

/** The camera on the boat, or on a mark, or with neither on the whole of France. */
export function homeCamera({ boat, marks }, zoom = BOAT_ZOOM) {
  const subject = boat ?? marks?.[0];
  return subject
    ? { lat: subject.lat, lon: subject.lon, zoom }
    : WITHOUT_POSITION;
}

/**
 * A view that follows the boat until the user pans. `move` takes a function from the view to a
 * camera. Zooming alone goes on following.
 */
export function useCamera(overlays, size) {
  const [chosen, setChosen] = useState({});
  const { zoom, ...home } = homeCamera(overlays);
  // Most fixes move the boat by less than a point, and then only the overlays are drawn again.
  const { lat, lon } = snapToPoint(home, chosen.zoom ?? zoom);
  const viewOf = useCallback(
    (choice) => ({ ...size, lat, lon, zoom, ...choice }),
    [size, lat, lon, zoom],
  );

  const move = useCallback(
    (change) =>
      setChosen((choice) => {
        const view = viewOf(choice);
        const next = { ...view, ...change(view) };
        const differs = (part) => Math.abs(next[part] - view[part]) > 1e-9;
        const panned = !differs("zoom") && (differs("lat") || differs("lon"));
        const follows = choice.lat === undefined && !panned;
        return {
          ...(!follows && { lat: next.lat, lon: next.lon }),
          zoom: clamp(next.zoom, MIN_ZOOM, MAX_ZOOM),
        };
      }),
    [viewOf],
  );

  return {
    view: useMemo(() => viewOf(chosen), [viewOf, chosen]),
    following: chosen.lat === undefined,
    move,
    zoomBy: useCallback(
      (step) => move((view) => ({ zoom: Math.round(view.zoom) + step })),
      [move],
    ),
    // From far out, the boat alone would not show where it is.
    recentre: useCallback(
      () =>
        setChosen((choice) => (choice.zoom >= 8 ? { zoom: choice.zoom } : {})),
      [],
    ),
  };
}
