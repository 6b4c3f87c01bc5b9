import { Platform, StyleSheet, View } from "react-native";
import { Marker } from "react-native-maps";
import Svg from "react-native-svg";

import { toCoordinate } from "./region";

const MIDDLE = { x: 0.5, y: 0.5 };

/** A drawing of `width` by `height` whose 0,0 stands on a position. A `raised` one lies over the others. */
export default function Pin({ position, width, height, raised, children }) {
  const marker = { coordinate: toCoordinate(position), zIndex: raised ? 1 : 0 };
  const [left, top] = [-width / 2, -height / 2];
  const drawing = (
    <Svg
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
    >
      {children}
    </Svg>
  );
  if (Platform.OS === "android") {
    return (
      <Marker {...marker} anchor={MIDDLE}>
        {drawing}
      </Marker>
    );
  }
  // On iOS the library may leave a marker with no size, or move it as it grows, and either puts it
  // half its size off (react-native-maps issue 5965). So the marker is one point, and the drawing spills out of it.
  return (
    <Marker {...marker}>
      <View collapsable={false} style={styles.point}>
        <View style={{ position: "absolute", left, top, width, height }}>
          {drawing}
        </View>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  point: { width: 1, height: 1, overflow: "visible" },
});
