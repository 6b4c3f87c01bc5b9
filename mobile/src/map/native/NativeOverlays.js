import { Fragment } from "react";
import { Platform } from "react-native";
import { Circle, Polyline } from "react-native-maps";
import { G } from "react-native-svg";

import { splitAt180 } from "#core/chart/track.js";

import { circlesOf, linesOf } from "../shapes";
import { BoatSymbol, boatColour, MarkSymbol, shownCourse } from "../symbols";
import Pin from "./Pin";
import { toCoordinate } from "./region";

const ANDROID = Platform.OS === "android";
const OVER_SHORE = ANDROID && { zIndex: 2 };
// Android pictures a marker's view once and ignores a later `rotation`, so each new look needs a
// new `key`. There the hull turns by steps; the course vector stays exact.
const HULL_STEP_DEG = 15;

const withOpacity = (colour, opacity) =>
  colour +
  Math.round(255 * opacity)
    .toString(16)
    .padStart(2, "0");

function BoatPin({ boat, colours }) {
  const course = shownCourse(boat);
  const turn = ANDROID
    ? Math.round(course / HULL_STEP_DEG) * HULL_STEP_DEG
    : course;
  const look = [boatColour(boat, colours), course == null, ANDROID && turn];
  return (
    <Pin key={look.join()} position={boat} width={36} height={36} raised>
      <G transform={`rotate(${turn ?? 0})`}>
        <BoatSymbol boat={boat} colours={colours} />
      </G>
    </Pin>
  );
}

/** What the plot's Overlays draws, as the native map's own shapes. */
export default function NativeOverlays({ zoom, overlays, colours }) {
  const { boat, marks = [] } = overlays;
  const shapes = [
    ...circlesOf(overlays, colours).map((circle) => (
      <Circle
        key={circle.key}
        center={toCoordinate(circle)}
        radius={circle.radiusM}
        fillColor={withOpacity(circle.colour, 0.1)}
        strokeColor={withOpacity(circle.colour, circle.opacity)}
        strokeWidth={circle.width}
        {...OVER_SHORE}
      />
    )),
    ...linesOf(overlays, zoom, colours).flatMap((line) =>
      splitAt180(line.points).map((part, at) => (
        <Polyline
          key={`${line.key} ${at}`}
          coordinates={part.map(toCoordinate)}
          strokeColor={withOpacity(line.colour, line.opacity)}
          strokeWidth={line.width}
          {...(line.dashed && { lineDashPattern: [6, 5] })}
          {...OVER_SHORE}
        />
      )),
    ),
    ...marks.map((mark) => (
      <Pin
        key={`${mark.id} ${mark.label} ${colours.halo}`}
        position={mark}
        width={96}
        height={64}
        raised
      >
        <MarkSymbol mark={mark} colours={colours} />
      </Pin>
    )),
  ];
  // On Android a shape inserted before another takes its slot, and the other can never be removed
  // (react-native-maps issue 5977). So a new set replaces them all, and the boat's pin comes last.
  return (
    <Fragment key={ANDROID && shapes.map(({ key }) => key).join()}>
      {shapes}
      {boat && <BoatPin boat={boat} colours={colours} />}
    </Fragment>
  );
}
