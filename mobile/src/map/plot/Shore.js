import { memo, useMemo } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { toScreen } from "#core/chart/viewport.js";

import Landmark, { landmarkKey } from "../Landmark";

// The land covers the inner half of each.
const STROKES = { fringe: 7, shore: 2 };

const tenths = (value) => Math.round(value * 10) / 10;
const pathOf = (lists) =>
  lists.map((points) => `M${points.map(tenths).join(" ")}`).join("");
const moveTo = ({ x, y }) => `translate(${tenths(x)} ${tenths(y)})`;

/** A sheet at a zoom, around its centre. */
const Sheet = memo(function Sheet({ sheet, zoom, outline, labels, colours }) {
  const [known, coast, land] = useMemo(
    () => [outline.known, outline.coast, outline.land].map(pathOf),
    [outline],
  );
  const place = toScreen({ ...sheet, zoom, width: 0, height: 0 });
  const scale = 2 ** (zoom - sheet.zoom);
  return (
    <>
      {known ? (
        <G testID="plot-shore" transform={`scale(${scale})`}>
          <Path d={known} fill={colours.tiles.sea} />
          {Object.entries(STROKES).map(([colour, width]) => (
            <Path
              key={colour}
              d={coast}
              fill="none"
              stroke={colours.tiles[colour]}
              strokeWidth={width / scale}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
          ))}
          <Path d={land} fill={colours.tiles.land} fillRule="evenodd" />
        </G>
      ) : null}
      {labels.map((mark) => (
        <G key={landmarkKey(mark)} transform={moveTo(place(mark))}>
          <Landmark mark={mark} colours={colours} />
        </G>
      ))}
    </>
  );
});

/** The shore and the landmarks of a Ground. It is a picture of its own, which a fix at most slides. */
function Shore({ view, ...props }) {
  return (
    <Svg
      width={view.width}
      height={view.height}
      style={StyleSheet.absoluteFill}
    >
      <G transform={moveTo(toScreen(view)(props.sheet))}>
        <Sheet zoom={view.zoom} {...props} />
      </G>
    </Svg>
  );
}

export default memo(Shore);
