// An event as the map's overlays describe it.
import { METRES_PER_NM, distanceM } from "../geo.js";
import { trustOfMark } from "../position/trust.js";
import { currentMarks } from "./event.js";
import { isPlaced } from "./marks.js";
import { placesOf } from "./places.js";
import { cornerOf } from "./square.js";
import { carried, minus, moved, towards, ZERO } from "./vectors.js";

// The drawn estimate moves in steps of a few metres, which spares the map most of its redrawing.
const ESTIMATE_STEP_MS = 5000;
const PLANNED_LEGS = 4;
// A smaller circle of doubt says nothing that the mark does not.
const SMALLEST_DOUBT_M = 40;

const overlay = (kind, point) => ({
  id: point.id,
  kind,
  lat: point.lat,
  lon: point.lon,
  radiusM: trustOfMark(point).errorM,
});

/** An event's marks and sightings, each in the circle of its likely error. Several marks are numbered. */
export function eventMarks(event) {
  const marks = currentMarks(event);
  return [
    ...marks.map((mark, index) => ({
      ...overlay("mob", mark),
      label: marks.length > 1 ? `MOB ${index + 1}` : "MOB",
    })),
    ...event.sightings.map((sighting) => overlay("sighting", sighting)),
    ...event.buoys.map((buoy) => overlay("point", buoy)),
  ].filter(isPlaced);
}

function marksWithTarget(event, { places, kind }, estimateLabel) {
  const isSteering = !event.search?.square;
  const marks = eventMarks(event).map((mark) => ({
    ...mark,
    target: isSteering && mark.id === places[kind].id,
  }));
  if (!places.estimate) return marks;
  const { lat, lon, radiusM } = places.estimate;
  const target = isSteering && kind === "estimate";
  const label = estimateLabel;
  return [
    ...marks,
    { id: "estimate", kind: "estimate", lat, lon, radiusM, label, target },
  ];
}

/** The same for an event under way, with its estimate, and its destination as the `target`. */
export function guidanceMarks(event, estimateLabel) {
  const elapsedMs =
    Math.ceil(event.elapsedMs / ESTIMATE_STEP_MS) * ESTIMATE_STEP_MS;
  return marksWithTarget(
    event,
    placesOf({ ...event, elapsedMs }),
    estimateLabel,
  );
}

/** The water that has been searched, moved on to where the drift has taken it, and the legs to come. */
function searchLines(event, velocity, boat) {
  const { search, legs, elapsedMs } = event;
  const { square, seeM } = search;
  const present = (point) => carried(point, velocity, elapsedMs);
  const stretches = [];
  const sweep = (from, to) => {
    const joins = stretches.at(-1)?.at(-1).elapsedMs === from.elapsedMs;
    if (joins) stretches.at(-1).push(to);
    else stretches.push([from, to]);
  };
  for (const { from, to } of legs) sweep(from, to);
  if (square?.legStart && boat) sweep(square.legStart, { ...boat, elapsedMs });
  const swept = stretches.map((points, index) => ({
    id: `swept-${index}`,
    kind: "swept",
    widthM: 2 * seeM,
    points: points.map(present),
  }));
  if (!square || !boat) return swept;

  const corners = Array.from({ length: PLANNED_LEGS + 1 }, (_, ahead) =>
    moved(boat, minus(cornerOf(square, square.leg + ahead), square.boat)),
  );
  return [
    ...swept,
    { id: "plan", kind: "plan", points: corners },
    { id: "leg", kind: "leg", points: [boat, corners[0]] },
  ];
}

/** What must be in view round a square: its next legs, and only the sides of the circle, which would dwarf it. */
function frameOf(lines, doubt) {
  const plan = lines.find(({ kind }) => kind === "plan");
  const sides = doubt
    ? [90, 270].map((side) => moved(doubt, towards(side, doubt.radiusM)))
    : [];
  return plan && [...plan.points, ...sides];
}

/**
 * The helm's own picture: `{ marks, lines, circles, frame }`. It leaves out a mark that is far from
 * the casualty being followed, which would shrink the rest to a dot.
 */
export function helmOverlays(event, where, boat, estimateLabel) {
  const { places, last, doubt } = where;
  const { estimate } = places;
  const isNear = (mark) =>
    mark.target || !doubt || distanceM(mark, doubt) <= METRES_PER_NM;
  const marks = marksWithTarget(event, where, estimateLabel)
    .filter(isNear)
    .map((mark) => (mark.kind === "estimate" ? { ...mark, radiusM: 0 } : mark));
  const { lat, lon, radiusM } = doubt ?? {};
  const searched = event.search
    ? searchLines(event, estimate?.velocity ?? ZERO, boat)
    : [];
  return {
    frame: frameOf(searched, doubt),
    // Labels would hide the square.
    marks: event.search?.square
      ? marks.map((mark) => ({ ...mark, label: null }))
      : marks,
    lines: [
      ...searched,
      ...(estimate && isNear(last)
        ? [{ id: "drift", kind: "drift", points: [last, estimate] }]
        : []),
    ],
    circles:
      radiusM >= SMALLEST_DOUBT_M
        ? [{ id: "doubt", kind: "search", lat, lon, radiusM }]
        : [],
  };
}
