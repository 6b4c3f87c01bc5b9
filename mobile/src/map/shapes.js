// The overlays' lines and circles in positions and colours, for the plot and the native map alike.
import { metresPerPoint } from "#core/chart/projection.js";
import { thinTrack } from "#core/chart/track.js";
import { bearingDeg, destination } from "#core/geo.js";

import { boatColour, markColour, shownCourse, vectorPoints } from "./symbols";

/**
 * @typedef {object} Overlays  What a map draws over the ground. Each part may be left out.
 * @property {?{lat, lon, courseDeg, speedMs, accuracyM, stale}} boat
 * @property {{lat, lon}[]} track
 * @property {{id, kind, lat, lon, radiusM?, label?, target?}[]} marks
 *   The kind is mob, sighting, estimate, point or anchor. A line joins the boat to the `target`.
 * @property {{id, kind, points, widthM?}[]} lines  The kind is a key of `LINES`.
 * @property {{id, kind, lat, lon, radiusM}[]} circles  The kind is a key of `CIRCLE_COLOURS`.
 */

const LINES = {
  // The water that has been searched.
  swept: { colour: "track", width: 6, opacity: 0.16 },
  // The legs to come, and the leg to steer now.
  plan: { colour: "point", width: 1.5, dashed: true },
  leg: { colour: "point", width: 3.5, arrow: true },
  drift: { colour: "estimate", width: 2.5, dashed: true, arrow: true },
};
const CIRCLE_COLOURS = {
  search: "estimate",
  swing: "track",
  alarm: "casualty",
};
const ARROW = { points: 10, angleDeg: 30 };

function arrowhead(points, zoom) {
  const tip = points.at(-1);
  const back = bearingDeg(tip, points.at(-2));
  const lengthM = ARROW.points * metresPerPoint(tip.lat, zoom);
  const barb = (side) =>
    destination(tip, lengthM, back + side * ARROW.angleDeg);
  return [barb(-1), tip, barb(1)];
}

/** The lines, lowest first, as `{ key, kind, points, colour, width, opacity, dashed }`. */
export function linesOf(
  { boat, track = [], marks = [], lines = [] },
  zoom,
  colours,
) {
  const target = boat && marks.find((mark) => mark.target);
  const course = boat && shownCourse(boat);
  const given = lines.map(({ id, kind, points, widthM = 0 }) => {
    const style = LINES[kind];
    const width = Math.max(
      style.width,
      widthM / metresPerPoint(points[0]?.lat ?? 0, zoom),
    );
    return {
      ...style,
      key: id ?? kind,
      kind,
      points: thinTrack(points),
      width,
      colour: colours[style.colour],
    };
  });
  return [
    ...given.filter(({ kind }) => kind === "swept"),
    {
      kind: "track",
      points: thinTrack(track),
      colour: colours.track,
      width: 2.5,
      opacity: 0.7,
    },
    ...given.filter(({ kind }) => kind !== "swept"),
    target && {
      kind: "target",
      points: [boat, target],
      colour: boat.stale ? colours.old : markColour(target, colours),
      dashed: true,
    },
    course != null && {
      kind: "vector",
      points: [
        boat,
        destination(
          boat,
          vectorPoints(boat, zoom) * metresPerPoint(boat.lat, zoom),
          course,
        ),
      ],
      colour: colours.boat,
      arrow: true,
    },
  ]
    .filter((line) => line?.points?.length > 1)
    .map((line) => ({ key: line.kind, width: 2, opacity: 1, ...line }))
    .flatMap((line) =>
      line.arrow
        ? [
            line,
            {
              ...line,
              key: `${line.key} arrow`,
              kind: "arrow",
              points: arrowhead(line.points, zoom),
              dashed: false,
            },
          ]
        : [line],
    );
}

/** The circles, as `{ key, kind, lat, lon, radiusM, colour, width, opacity }`. Those of kind "accuracy" are faint. */
export function circlesOf({ boat, marks = [], circles = [] }, colours) {
  const accuracy = (key, { lat, lon }, radiusM, colour) => ({
    key,
    kind: "accuracy",
    lat,
    lon,
    radiusM,
    colour,
    width: 1,
    opacity: 0.45,
  });
  return [
    ...circles.map((circle) => ({
      ...circle,
      key: `circle ${circle.id}`,
      colour: colours[CIRCLE_COLOURS[circle.kind]],
      width: 2,
      opacity: 1,
    })),
    boat &&
      accuracy("around boat", boat, boat.accuracyM, boatColour(boat, colours)),
    ...marks.map((mark) =>
      accuracy(
        `around ${mark.id}`,
        mark,
        mark.radiusM,
        markColour(mark, colours),
      ),
    ),
  ].filter((circle) => circle?.radiusM > 0);
}
