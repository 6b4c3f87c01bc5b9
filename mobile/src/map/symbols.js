// The boat and the marks, drawn around 0,0 for the plot and for the native map alike.
import { Circle, G, Path, Text } from "react-native-svg";

import { clamp, metresPerPoint } from "#core/chart/projection.js";
import { validCourse } from "#core/format/units.js";

import { FONTS } from "~/theme";

const HULL = "M0 -15 C7 -8 9 1 7 12 L-7 12 C-9 1 -7 -8 0 -15 Z";
const ANCHOR =
  "M0 -6V9M-4.5 -2.5H4.5M-8 3Q-7 9 0 9Q7 9 8 3M0 -6a2 2 0 1 1 0.01 0";
const VECTOR_SECONDS = 12 * 60;
const MARK_COLOURS = {
  mob: "casualty",
  sighting: "casualty",
  estimate: "estimate",
  point: "point",
  anchor: "point",
};

export const boatColour = (boat, colours) =>
  boat.stale ? colours.old : colours.boat;

export const markColour = (mark, colours) => colours[MARK_COLOURS[mark.kind]];

/** The course to draw: none for a boat that is stopped, or whose position is old. */
export const shownCourse = (boat) => (boat.stale ? null : validCourse(boat));

/** The course vector's length in points. It grows with the speed, and always clears the hull. */
export const vectorPoints = (boat, zoom) =>
  clamp(
    (boat.speedMs * VECTOR_SECONDS) / metresPerPoint(boat.lat, zoom),
    36,
    110,
  );

/** A hull that points north while the course is known, else a disc, hollow when old. */
export function BoatSymbol({ boat, colours }) {
  const solid = { fill: colours.boat, stroke: colours.halo, strokeWidth: 2.5 };
  if (shownCourse(boat) != null) {
    return (
      <Path testID="boat-hull" d={HULL} strokeLinejoin="round" {...solid} />
    );
  }
  if (!boat.stale) return <Circle testID="boat-disc" r={9} {...solid} />;
  return (
    <G testID="boat-old">
      <Circle r={11} fill={colours.halo} />
      <Circle
        r={8}
        fill="none"
        stroke={colours.old}
        strokeWidth={3}
        strokeDasharray="4.3 2"
      />
    </G>
  );
}

const SHAPES = {
  // A lifebuoy.
  mob: (colour, halo) => (
    <>
      <Circle r={8.5} fill="none" stroke={halo} strokeWidth={10} />
      <Circle r={8.5} fill="none" stroke={colour} strokeWidth={7} />
      <Circle
        r={8.5}
        fill="none"
        stroke={halo}
        strokeWidth={4}
        strokeDasharray="4.35 9"
        strokeDashoffset={-4.5}
      />
    </>
  ),
  sighting: (colour, halo) => (
    <Path
      d="M0 -8 L8 0 L0 8 L-8 0 Z"
      fill={colour}
      stroke={halo}
      strokeWidth={2}
    />
  ),
  // Navigators mark an estimated position with a triangle.
  estimate: (colour, halo) => (
    <>
      <Path
        d="M0 -12 L11 7 L-11 7 Z"
        fill={halo}
        stroke={colour}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle r={2} fill={colour} />
    </>
  ),
  anchor: (colour, halo) => (
    <G fill="none" strokeLinecap="round">
      <Path d={ANCHOR} stroke={halo} strokeWidth={5} />
      <Path d={ANCHOR} stroke={colour} strokeWidth={2} />
    </G>
  ),
  point: (colour, halo) => (
    <>
      <Circle r={7} fill={halo} stroke={colour} strokeWidth={2} />
      <Path d="M-12 0 H12 M0 -12 V12" stroke={colour} strokeWidth={2} />
    </>
  ),
};

/** Text that reads over anything. */
export function HaloText({ fill, halo, ...props }) {
  const font = { fontFamily: FONTS.semibold, ...props };
  return (
    <>
      <Text
        fill={halo}
        stroke={halo}
        strokeWidth={3}
        strokeLinejoin="round"
        {...font}
      />
      <Text fill={fill} {...font} />
    </>
  );
}

export function MarkSymbol({ mark, colours }) {
  const colour = markColour(mark, colours);
  return (
    <G testID={`mark-${mark.kind}`}>
      {SHAPES[mark.kind](colour, colours.halo)}
      {mark.label ? (
        <HaloText
          y={-17}
          fontSize={12}
          textAnchor="middle"
          fill={colour}
          halo={colours.halo}
        >
          {mark.label}
        </HaloText>
      ) : null}
    </G>
  );
}
