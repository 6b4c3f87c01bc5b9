import { Fragment } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { UrlTile } from "react-native-maps";

import { TILE_PIXELS } from "#core/chart/png.js";
import { MAX_TILE_ZOOM } from "#core/chart/tiles.js";

import { build } from "~/device/build";
import { useAppTheme } from "~/theme";
import { useChartColours } from "~/theme/chart";

import NativeOverlays from "./NativeOverlays";
import NativeShore from "./NativeShore";
import { useNativeCamera } from "./useNativeCamera";
import { useUnpacked } from "./useUnpacked";

// Each platform has its own way to leave out its base map, and Google's its links to directions.
const OWN_TILES_ONLY = {
  android: {
    map: { mapType: "none", toolbarEnabled: false, moveOnMarkerPress: false },
    tiles: { zIndex: -1 },
  },
  ios: { tiles: { shouldReplaceMapContent: true } },
};

// Each ring of land is two native views. The Morbihan has under 100 in view, but an
// archipelago of the Baltic has thousands, which the plot draws as one path.
const MOST_RINGS = 250;

function TiledMap({ view, overlays, ground, unpacked, move, onLongPress }) {
  const colours = useChartColours();
  const { sheet, outline, labels } = ground;
  // Another shore replaces every shape, which keeps them in order: the shore first, the boat last.
  const shoreKey = [
    sheet.x,
    sheet.y,
    sheet.zoom,
    outline.known,
    labels.length,
    colours.halo,
  ].join();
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
      <Fragment key={ground.close && shoreKey}>
        <NativeShore
          sheet={sheet}
          outline={outline}
          labels={labels}
          colours={colours}
        />
        <NativeOverlays
          zoom={view.zoom}
          overlays={overlays}
          colours={colours}
        />
      </Fragment>
    </MapView>
  );
}

function MapOrFallback({ fallback, hidden, ...props }) {
  const unpacked = useUnpacked(props.view, props.ground);
  // Android reads `userInterfaceStyle` only as the map is made.
  const { dark } = useAppTheme();
  if (!unpacked || props.ground.outline.land.length > MOST_RINGS)
    return fallback;
  // Back from under another screen, Android's map would draw the shapes that it had as it left.
  if (hidden && Platform.OS === "android") return null;
  return <TiledMap key={dark} unpacked={unpacked} {...props} />;
}

/** The phone's own map under our tiles, or the `fallback` where it would crash, stall or stay blank. */
export default function NativeMap(props) {
  const crashes = Platform.OS === "android" && !build.hasGoogleMapsKey;
  return crashes ? props.fallback : <MapOrFallback {...props} />;
}
