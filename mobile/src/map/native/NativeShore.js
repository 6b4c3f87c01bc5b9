import { memo } from "react";
import { Platform } from "react-native";
import { Polygon, Polyline } from "react-native-maps";

import { positionsOn } from "#core/chart/sheet.js";
import { inPaintingOrder } from "#core/shore/outline.js";

import Landmark, { landmarkKey } from "../Landmark";
import Pin from "./Pin";
import { toCoordinate } from "./region";

// Room around a landmark's symbol, and for a name that is wider than was reckoned.
const PIN_MARGIN = 12;
// Android's polygons have no zIndex and lie at 0. On iOS, shapes lie in the order of their making.
const OVER_LAND = Platform.OS === "android" && { zIndex: 1 };

const pinSize = (offset = 0, size = 0) =>
  2 * (Math.abs(offset) + size / 2 + PIN_MARGIN);

/** What the plot's Shore draws, as the native map's own shapes. */
function NativeShore({ sheet, outline, labels, colours }) {
  const coordinatesOf = (points) =>
    positionsOn(sheet, points).map(toCoordinate);
  return (
    <>
      {/* A lake is painted over its land: Google's map fills no polygon whose hole touches its edge. */}
      {inPaintingOrder(outline.land).map(({ ring, isLand }, at) => (
        <Polygon
          key={at}
          coordinates={coordinatesOf(ring)}
          fillColor={isLand ? colours.tiles.land : colours.tiles.sea}
          strokeColor="transparent"
        />
      ))}
      {outline.coast.map((line, at) => (
        <Polyline
          key={at}
          coordinates={coordinatesOf(line)}
          strokeColor={colours.tiles.shore}
          strokeWidth={1}
          {...OVER_LAND}
        />
      ))}
      {labels.map((mark) => (
        <Pin
          key={landmarkKey(mark)}
          position={mark}
          width={pinSize(mark.box?.x, mark.box?.width)}
          height={pinSize(mark.box?.y, mark.box?.height)}
        >
          <Landmark mark={mark} colours={colours} />
        </Pin>
      ))}
    </>
  );
}

export default memo(NativeShore);
