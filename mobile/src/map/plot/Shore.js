import { memo, useMemo } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { toScreen } from "#core/chart/viewport.js";

import Landmark, { landmarkKey } from "../Landmark";

// The land covers the inner half of each.
const STROKES = { fringe: 7, shore: 2 };

const pathOf = (lists) =>
  lists
    .map(
      (points) =>
        `M${points.map((value) => Math.round(value * 10) / 10).join(" ")}`,
    )
    .join("");

/** The shore and the landmarks of a Ground. It is a picture of its own, which a fix does not draw again. */
function Shore({ view, sheet, outline, labels, colours }) {
  const [known, coast, land] = useMemo(
    () => [outline.known, outline.coast, outline.land].map(pathOf),
    [outline],
  );
  const place = toScreen(view);
  const moveTo = (position) => {
    const { x, y } = place(position);
    return `translate(${x.toFixed(1)} ${y.toFixed(1)})`;
  };
  const scale = 2 ** (view.zoom - sheet.zoom);
  return (
    <Svg
      width={view.width}
      height={view.height}
      style={StyleSheet.absoluteFill}
    >
      {known ? (
        <G testID="plot-shore" transform={`${moveTo(sheet)} scale(${scale})`}>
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
          <Path
            testID="plot-land"
            d={land}
            fill={colours.tiles.land}
            fillRule="evenodd"
          />
        </G>
      ) : null}
      {labels.map((mark) => (
        <G key={landmarkKey(mark)} transform={moveTo(mark)}>
          <Landmark mark={mark} colours={colours} />
        </G>
      ))}
    </Svg>
  );
}

export default memo(Shore);
