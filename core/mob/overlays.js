import { METRES_PER_NM, distanceM } from "../geo.js";
import { isPlaced } from "./marks.js";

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
export function guidanceMarks(event, { places, kind }, estimateLabel) {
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
