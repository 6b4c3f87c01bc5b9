import { memo } from "react";
import { Circle, G, Path } from "react-native-svg";

import { FONTS } from "~/theme";

import { HaloText } from "./symbols";

// As on a paper chart: a star for a light, and a spar on its foot for a beacon.
const STAR =
  "M0 -6.5L1.6 -2.1L6.2 -2L2.6 0.9L3.8 5.3L0 2.7L-3.8 5.3L-2.6 0.9L-6.2 -2L-1.6 -2.1Z";
const SPAR = "M-3.5 1V-0.5H-0.9V-5H-2.6L0 -9.5L2.6 -5H0.9V-0.5H3.5V1Z";
const ANCHORS = { e: "start", w: "end" };

/** A landmark of `layOutLandmarks` and its name, drawn around 0,0 for the plot and the native map alike. */
function Landmark({ mark: { kind, name, box }, colours }) {
  const { letter, sea } = colours.tiles;
  const ink = kind === "light" ? colours.light : letter;
  const edge = box && ({ e: -1, w: 1 }[box.side] ?? 0) * (box.width / 2);
  return (
    <G testID={`landmark-${kind}`}>
      {kind === "town" && <Circle r={2} fill={ink} />}
      {kind === "light" && (
        <Path d={STAR} fill={ink} stroke={sea} strokeWidth={0.6} />
      )}
      {kind === "beacon" && <Path d={SPAR} fill={ink} />}
      {box && (
        <HaloText
          x={box.x + edge}
          y={box.y + box.height * 0.35}
          textAnchor={ANCHORS[box.side] ?? "middle"}
          fontSize={box.height}
          fontFamily={kind === "beacon" ? FONTS.regular : FONTS.semibold}
          fill={ink}
          halo={`${kind === "town" ? colours.tiles.land : sea}cc`}
        >
          {name}
        </HaloText>
      )}
    </G>
  );
}

export default memo(Landmark);

export const landmarkKey = ({ kind, lat, lon }) => `${kind} ${lat} ${lon}`;
