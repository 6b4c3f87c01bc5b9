import { Circle, G, Path } from "react-native-svg";

import { metresPerPoint } from "#core/chart/projection.js";
import { thinTrack } from "#core/chart/track.js";
import { toScreen } from "#core/chart/viewport.js";

import {
  BoatSymbol,
  boatColour,
  markColour,
  MarkSymbol,
  shownCourse,
  vectorPoints,
} from "../symbols";

// A smaller circle would hide under its symbol.
const SMALLEST_RADIUS = 10;
// Dashes are worked out along the whole line, on screen or not.
const LONGEST_DASHED = 4000;

const pair = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;
const line = (points) => `M${points.map(pair).join("L")}`;

/** Accuracy circles, the track, the line to the target, the boat and the marks. */
export default function Overlays({ view, overlays, colours }) {
  const { boat, track = [], marks = [] } = overlays;
  const place = toScreen(view);
  const target = boat && marks.find((mark) => mark.target);
  const leg = target && [place(boat), place(target)];
  const course = boat && shownCourse(boat);

  function circle(key, position, metres, colour) {
    const r = (metres ?? 0) / metresPerPoint(position.lat, view.zoom);
    if (r < SMALLEST_RADIUS) return null;
    const { x, y } = place(position);
    return (
      <Circle
        key={key}
        testID="plot-accuracy"
        cx={x}
        cy={y}
        r={r}
        fill={colour}
        fillOpacity={0.1}
        stroke={colour}
        strokeOpacity={0.45}
      />
    );
  }

  return (
    <>
      {boat && circle("boat", boat, boat.accuracyM, boatColour(boat, colours))}
      {marks.map((mark) =>
        circle(mark.id, mark, mark.radiusM, markColour(mark, colours)),
      )}
      {track.length > 1 && (
        <Path
          testID="plot-track"
          d={line(thinTrack(track).map(place))}
          fill="none"
          stroke={colours.track}
          strokeOpacity={0.7}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      )}
      {leg && (
        <Path
          d={line(leg)}
          stroke={boat.stale ? colours.old : markColour(target, colours)}
          strokeWidth={2}
          strokeDasharray={
            Math.hypot(leg[0].x - leg[1].x, leg[0].y - leg[1].y) <
            LONGEST_DASHED
              ? "6 5"
              : undefined
          }
        />
      )}
      {boat && (
        <G
          testID="plot-boat"
          transform={`translate(${pair(place(boat))}) rotate(${course ?? 0})`}
        >
          {course != null && (
            <Path
              testID="plot-vector"
              d={`M0 0V${-vectorPoints(boat, view.zoom)}m-5 8l5 -8l5 8`}
              fill="none"
              stroke={colours.boat}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
          <BoatSymbol boat={boat} colours={colours} />
        </G>
      )}
      {marks.map((mark) => (
        <G key={mark.id} transform={`translate(${pair(place(mark))})`}>
          <MarkSymbol mark={mark} colours={colours} />
        </G>
      ))}
    </>
  );
}
