import { Fragment } from "react";
import { Platform } from "react-native";
import { Circle, Marker, Polyline } from "react-native-maps";
import Svg, { G } from "react-native-svg";

import { metresPerPoint } from "#core/chart/projection.js";
import { splitAt180, thinTrack } from "#core/chart/track.js";
import { destination } from "#core/geo.js";

import {
  BoatSymbol,
  boatColour,
  markColour,
  MarkSymbol,
  shownCourse,
  vectorPoints,
} from "../symbols";
import { toCoordinate } from "./region";

const MIDDLE = { x: 0.5, y: 0.5 };

const ANDROID = Platform.OS === "android";
// Android pictures a marker's view once and ignores a later `rotation`, so each new look needs a
// new `key`. There the hull turns by steps; the course vector stays exact.
const HULL_STEP_DEG = 15;

const Pin = ({ position, width, height, children }) => (
  <Marker
    coordinate={toCoordinate(position)}
    {...(ANDROID && { anchor: MIDDLE })}
  >
    <Svg
      width={width}
      height={height}
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
    >
      {children}
    </Svg>
  </Marker>
);

function BoatPin({ boat, colours }) {
  const course = shownCourse(boat);
  const turn = ANDROID
    ? Math.round(course / HULL_STEP_DEG) * HULL_STEP_DEG
    : course;
  const look = [boatColour(boat, colours), course == null, ANDROID && turn];
  return (
    <Pin key={look.join()} position={boat} width={36} height={36}>
      <G transform={`rotate(${turn ?? 0})`}>
        <BoatSymbol boat={boat} colours={colours} />
      </G>
    </Pin>
  );
}

const line = (name, points, colour, props) =>
  splitAt180(points).map((part, at) => (
    <Polyline
      key={`${name} ${at}`}
      coordinates={part.map(toCoordinate)}
      strokeColor={colour}
      strokeWidth={2}
      {...props}
    />
  ));

const circle = (name, position, metres, colour) =>
  metres > 0 && (
    <Circle
      key={`circle ${name}`}
      center={toCoordinate(position)}
      radius={metres}
      fillColor={`${colour}1a`}
      strokeColor={`${colour}73`}
    />
  );

/** What the plot's Overlays draws, as the native map's own shapes. */
export default function NativeOverlays({ zoom, overlays, colours }) {
  const { boat, track = [], marks = [] } = overlays;
  const course = boat && shownCourse(boat);
  const target = boat && marks.find((mark) => mark.target);
  const ahead =
    course != null &&
    destination(
      boat,
      vectorPoints(boat, zoom) * metresPerPoint(boat.lat, zoom),
      course,
    );
  const shapes = [
    line("track", thinTrack(track), colours.track, { strokeWidth: 2.5 }),
    ahead && line("vector", [boat, ahead], colours.boat),
    target &&
      line(
        "target",
        [boat, target],
        boat.stale ? colours.old : markColour(target, colours),
        { lineDashPattern: [6, 5] },
      ),
    boat && circle("boat", boat, boat.accuracyM, boatColour(boat, colours)),
    ...marks.map((mark) => [
      circle(mark.id, mark, mark.radiusM, markColour(mark, colours)),
      <Pin
        key={`${mark.id} ${mark.label} ${colours.halo}`}
        position={mark}
        width={96}
        height={64}
      >
        <MarkSymbol mark={mark} colours={colours} />
      </Pin>,
    ]),
  ]
    .flat()
    .filter(Boolean);
  // On Android a shape inserted before another takes its slot, and the other can never be removed
  // (react-native-maps issue 5977). So a new set replaces them all, and the boat's pin comes last.
  return (
    <Fragment key={ANDROID && shapes.map(({ key }) => key).join()}>
      {shapes}
      {boat && <BoatPin boat={boat} colours={colours} />}
    </Fragment>
  );
}
