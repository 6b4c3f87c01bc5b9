import { METRES_PER_NM, distanceM } from "../geo.js";
import { guidanceFor } from "./guidance.js";
import { isPlaced } from "./marks.js";

// The drawn estimate moves in steps of a few metres, which spares the map most of its redrawing.
const ESTIMATE_STEP_MS = 5000;

const overlay = (kind, { id, lat, lon, accuracyM }) => ({
  id,
  kind,
  lat,
  lon,
  radiusM: accuracyM,
});

/** An event's marks and sightings as the map's overlays describe them. Several marks are numbered. */
export function eventMarks({ marks, sightings }) {
  return [
    ...marks.map((mark, index) => ({
      ...overlay("mob", mark),
      label: marks.length > 1 ? `MOB ${index + 1}` : "MOB",
    })),
    ...sightings.map((sighting) => overlay("sighting", sighting)),
  ].filter(isPlaced);
}

/** The same for an event under way, with its estimate, and its destination as the `target`. */
export function guidanceMarks(event, estimateLabel) {
  const elapsedMs =
    Math.ceil(event.elapsedMs / ESTIMATE_STEP_MS) * ESTIMATE_STEP_MS;
  const { places, kind } = guidanceFor({ ...event, elapsedMs }, null);
  const marks = eventMarks(event).map((mark) => ({
    ...mark,
    target: mark.id === places[kind].id,
  }));
  if (!places.estimate) return marks;
  const { lat, lon, radiusM } = places.estimate;
  return [
    ...marks,
    {
      id: "estimate",
      kind: "estimate",
      lat,
      lon,
      radiusM,
      label: estimateLabel,
      target: kind === "estimate",
    },
  ];
}

/** Leaves out what is far from the target, such as a forgotten event's mark, which would shrink the plot to a dot. */
export function nearTarget(marks) {
  const target = marks.find((mark) => mark.target);
  return marks.filter(
    (mark) => !target || distanceM(mark, target) <= METRES_PER_NM,
  );
}
