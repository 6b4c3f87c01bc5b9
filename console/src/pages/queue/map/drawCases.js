import L from "leaflet";

import { toneOf } from "../cases.js";

const RADIUS_PX = { danger: 9, unseen: 7, "in-hand": 5 };
// What an empty desk looks at.
const WESTERN_EUROPE = [
  [41, -7],
  [52, 10],
];

/** Returns the function that draws every open case on a chart, and touches only those that changed. */
export function drawCases({ map, frame }) {
  const drawn = new Map();
  frame(WESTERN_EUROPE);

  function add(row, { describe, onOpen }) {
    const tone = toneOf(row);
    const marker = L.circleMarker([row.position.lat, row.position.lon], {
      radius: RADIUS_PX[tone],
      className: "map-case",
    }).addTo(map);
    // A string would be taken for HTML, and a boat's name is the boater's own text.
    marker.bindTooltip(() =>
      Object.assign(document.createElement("span"), {
        textContent: describe(row),
      }),
    );
    marker.on("click", () => onOpen(row));
    const shape = marker.getElement();
    shape.dataset.case = tone;
    // The list beside the map is the keyboard's way to a case.
    shape.tabIndex = -1;
    return marker;
  }

  function move(marker, { lat, lon }) {
    const from = map.latLngToLayerPoint(marker.getLatLng());
    const isSamePixel = map.latLngToLayerPoint([lat, lon]).equals(from);
    if (!isSamePixel) marker.setLatLng([lat, lon]);
  }
  // A move too small to see is skipped, and a closer view may show it.
  map.on("zoomend", () => {
    for (const { marker, row } of drawn.values()) move(marker, row.position);
  });

  return function show({ cases, ...handlers }) {
    const placed = cases.filter(({ position }) => position);
    const gone = new Set(drawn.keys());
    const hadCases = drawn.size > 0;
    let hasChanged = false;
    for (const row of placed) {
      gone.delete(row.id);
      const known = drawn.get(row.id);
      if (known?.row === row) continue;
      if (known?.row.revision === row.revision) {
        known.row = row;
        move(known.marker, row.position);
      } else {
        known?.marker.remove();
        drawn.set(row.id, { row, marker: add(row, handlers) });
        hasChanged = true;
      }
    }
    for (const id of gone) {
      drawn.get(id).marker.remove();
      drawn.delete(id);
    }
    if (!hasChanged) return;
    for (const { row, marker } of drawn.values())
      if (toneOf(row) === "danger") marker.bringToFront();
    frame(
      placed.map(({ position }) => [position.lat, position.lon]),
      { onlyIfHidden: hadCases },
    );
  };
}
