import { Circle, G, Path } from "react-native-svg";

import { metresPerPoint } from "#core/chart/projection.js";
import { toScreen } from "#core/chart/viewport.js";

import { circlesOf, linesOf } from "../shapes";
import { BoatSymbol, MarkSymbol, shownCourse } from "../symbols";

// A smaller circle would hide under its symbol.
const SMALLEST_RADIUS = 10;
// Dashes are worked out along the whole line, on screen or not.
const LONGEST_DASHED = 4000;

const pair = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;
const isShort = ([first, ...rest]) =>
  rest.every(
    ({ x, y }) => Math.hypot(x - first.x, y - first.y) < LONGEST_DASHED,
  );

/** The circles, the lines, the boat and the marks. */
export default function Overlays({ view, overlays, colours }) {
  const { boat, marks = [] } = overlays;
  const place = toScreen(view);
  return (
    <>
      {circlesOf(overlays, colours).map((circle) => {
        const r = circle.radiusM / metresPerPoint(circle.lat, view.zoom);
        const { x, y } = place(circle);
        return r < SMALLEST_RADIUS ? null : (
          <Circle
            key={circle.key}
            testID={`plot-${circle.kind}`}
            cx={x}
            cy={y}
            r={r}
            fill={circle.colour}
            fillOpacity={0.1}
            stroke={circle.colour}
            strokeWidth={circle.width}
            strokeOpacity={circle.opacity}
          />
        );
      })}
      {linesOf(overlays, view.zoom, colours).map((line) => {
        const points = line.points.map(place);
        return (
          <Path
            key={line.key}
            testID={`plot-${line.kind}`}
            d={`M${points.map(pair).join("L")}`}
            fill="none"
            stroke={line.colour}
            strokeWidth={line.width}
            strokeOpacity={line.opacity}
            strokeLinejoin="round"
            strokeLinecap={line.dashed ? "butt" : "round"}
            strokeDasharray={line.dashed && isShort(points) ? "6 5" : undefined}
          />
        );
      })}
      {boat && (
        <G
          testID="plot-boat"
          transform={`translate(${pair(place(boat))}) rotate(${shownCourse(boat) ?? 0})`}
        >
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
