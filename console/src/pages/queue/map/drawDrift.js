import L from "leaflet";

import { validCourse } from "#core/format/index.js";
import { wrap180 } from "#core/geo.js";

function boatIcon(position) {
  const course = validCourse(position);
  const shape = L.DomUtil.create(
    "div",
    course == null ? "map-stopped" : "map-under-way",
  );
  shape.style.rotate = `${course ?? 0}deg`;
  return L.divIcon({ html: shape, className: "map-boat", iconSize: [24, 24] });
}

/** Returns the function that draws one boat, its likely error and its track on a chart. */
export function drawDrift({ map, frame }) {
  const drawing = L.layerGroup().addTo(map);
  return function show({ position, track, errorM }) {
    // Longitudes are kept next to the boat's, so that a drift across 180° is a short line.
    const near = ({ lat, lon }) => [
      lat,
      position.lon + wrap180(lon - position.lon),
    ];
    const boat = near(position);
    const line = [...track.map(near), boat];
    const inert = { interactive: false };
    drawing.clearLayers();
    if (errorM) {
      L.circle(boat, {
        ...inert,
        radius: errorM,
        className: "map-accuracy",
      }).addTo(drawing);
    }
    L.polyline(line, { ...inert, className: "map-track" }).addTo(drawing);
    L.circleMarker(line[0], {
      ...inert,
      radius: 4,
      className: "map-start",
    }).addTo(drawing);
    L.marker(boat, {
      ...inert,
      keyboard: false,
      icon: boatIcon(position),
    }).addTo(drawing);
    frame(line);
  };
}
