import { fromByteArray } from "base64-js";
import { memo, useEffect, useMemo, useState } from "react";
import { Image, PixelRatio, StyleSheet, View } from "react-native";

import { eastOf, project, worldPoints } from "#core/chart/projection.js";
import { tileId } from "#core/chart/tiles.js";

import { paintTile, showsNames } from "../paintTile";

const snap = (points) => PixelRatio.roundToNearestPixel(points);

const Picture = memo(function Picture({ id, pixels, colours, names, onDrawn }) {
  const source = useMemo(() => {
    const png = fromByteArray(paintTile(pixels, colours, names));
    return { uri: `data:image/png;base64,${png}` };
  }, [pixels, colours, names]);
  return (
    <Image
      source={source}
      style={styles.picture}
      resizeMode="stretch"
      fadeDuration={0}
      onLoadEnd={onDrawn && (() => onDrawn((ids) => [...ids, id]))}
    />
  );
});

/** The tiles of a Ground, finer over coarser. `onReady` is called once they all show. */
function Tiles({ view, ground, colours, onReady }) {
  const [drawn, setDrawn] = useState([]);
  const ready =
    ground.current &&
    ground.tiles.pieces.every((tile) => drawn.includes(tileId(tile)));
  useEffect(() => {
    if (ready) onReady?.();
  }, [ready, onReady]);

  const centre = project(view);
  const size = worldPoints(view.zoom);
  return ground.tiles.pieces.map((tile) => {
    const share = 2 ** -tile.z;
    const east = eastOf(centre.x, (tile.x + 0.5) * share) - share / 2;
    const x = view.width / 2 + east * size;
    const y = view.height / 2 + (tile.y * share - centre.y) * size;
    // Each edge falls on a whole pixel, so that neighbours leave no seam.
    const frame = {
      left: snap(x),
      top: snap(y),
      width: snap(x + share * size) - snap(x),
      height: snap(y + share * size) - snap(y),
    };
    return (
      <View
        key={tileId(tile)}
        testID={`tile-${tile.z}`}
        style={[styles.tile, frame]}
      >
        <Picture
          id={tileId(tile)}
          pixels={tile.content}
          colours={colours}
          names={!ground.close && showsNames(tile.z, view.zoom)}
          onDrawn={onReady && setDrawn}
        />
      </View>
    );
  });
}

export default memo(Tiles);

const styles = StyleSheet.create({
  tile: { position: "absolute" },
  picture: { width: "100%", height: "100%" },
});
