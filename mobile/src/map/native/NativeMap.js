import { useEffect, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { UrlTile } from "react-native-maps";

import { TILE_PIXELS } from "#core/chart/png.js";
import { MAX_TILE_ZOOM, tileZoomFor } from "#core/chart/tiles.js";

import { build } from "~/device/build";
import { useAppTheme } from "~/theme";
import { CHART_COLOURS, useChartColours } from "~/theme/chart";

import { showsNames } from "../tiles/paint";
import { useTiles } from "../useTiles";
import NativeOverlays from "./NativeOverlays";
import { createUnpacker } from "./unpack";
import { useNativeCamera } from "./useNativeCamera";

// The library looks this many zooms up for a tile to scale, and then shows nothing.
const MOST_ZOOMS_SCALED = 3;

// Each platform has its own way to leave out its base map, and Google's its links to directions.
const OWN_TILES_ONLY = {
  android: {
    map: { mapType: "none", toolbarEnabled: false, moveOnMarkerPress: false },
    tiles: { zIndex: -1 },
  },
  ios: { tiles: { shouldReplaceMapContent: true } },
};

const covers = (coarsestZoom, zoom) =>
  coarsestZoom === MAX_TILE_ZOOM ||
  coarsestZoom >= Math.max(0, Math.ceil(zoom) - MOST_ZOOMS_SCALED);

/** The folder of the view's tiles. Null if they do not cover it, or cannot be written. */
function useUnpacked(view, found) {
  const theme = useAppTheme().name;
  // The map may ask for the zoom below ours. Those tiles also fill the edges during a drag.
  const wider = useTiles({
    ...view,
    zoom: Math.max(0, tileZoomFor(view.zoom) - 1),
  });
  const [unpack] = useState(createUnpacker);
  const [unpacked, setUnpacked] = useState(null);
  const { current, tiles, coarsestZoom } = found;
  const covered = covers(coarsestZoom, view.zoom);
  const names = showsNames(coarsestZoom, view.zoom);

  useEffect(() => {
    if (!current) return;
    const look = { theme, names, colours: CHART_COLOURS[theme].tiles };
    // After the frame, since writing files holds the thread.
    const timer = setTimeout(() => {
      try {
        setUnpacked(covered ? unpack([...tiles, ...wider.tiles], look) : null);
      } catch {
        setUnpacked(null);
      }
    });
    return () => clearTimeout(timer);
  }, [unpack, current, covered, tiles, wider.tiles, theme, names]);

  return unpacked;
}

function TiledMap({ view, overlays, unpacked, move, onLongPress }) {
  const colours = useChartColours();
  return (
    <MapView
      testID="native-map"
      {...useNativeCamera(view, move)}
      style={StyleSheet.absoluteFill}
      {...Platform.select(OWN_TILES_ONLY).map}
      userInterfaceStyle={useAppTheme().dark ? "dark" : "light"}
      rotateEnabled={false}
      pitchEnabled={false}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        onLongPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {/* The library never downloads: it would keep error pages as tiles, and with no limit. A new address makes it read the folder again. */}
      <UrlTile
        offlineMode
        urlTemplate={`${build.serverUrl}/tiles/{z}/{x}/{y}.png#${unpacked.revision}`}
        tileCachePath={unpacked.path}
        tileSize={TILE_PIXELS}
        maximumNativeZ={MAX_TILE_ZOOM}
        {...Platform.select(OWN_TILES_ONLY).tiles}
      />
      <NativeOverlays zoom={view.zoom} overlays={overlays} colours={colours} />
    </MapView>
  );
}

function MapOrFallback({ found, fallback, hidden, ...props }) {
  const unpacked = useUnpacked(props.view, found);
  // Android reads `userInterfaceStyle` only as the map is made.
  const { dark } = useAppTheme();
  if (!unpacked) return fallback;
  // Back from under another screen, Android's map would draw the shapes that it had as it left.
  if (hidden && Platform.OS === "android") return null;
  return <TiledMap key={dark} unpacked={unpacked} {...props} />;
}

/** The phone's own map under our tiles, or the `fallback` where it would crash or stay blank. */
export default function NativeMap(props) {
  const crashes = Platform.OS === "android" && !build.hasGoogleMapsKey;
  return crashes ? props.fallback : <MapOrFallback {...props} />;
}
