import "leaflet/dist/leaflet.css";
import "./map.css";

import L from "leaflet";

import { scaleBar } from "#core/chart/scale.js";
import { MAX_TILE_ZOOM } from "#core/chart/tiles.js";
import { validCourse } from "#core/format/index.js";
import { wrap180 } from "#core/geo.js";

// Wide enough to show the nearest coast; a longer track widens it.
const OPENING_ZOOM = 11;
const SCALE_PX = 130;

// It lies under the chart, and shows wherever a tile is missing.
const Grid = L.GridLayer.extend({
  createTile: () => L.DomUtil.create("div", "map-grid"),
});

function boatIcon(position) {
  const course = validCourse(position);
  const shape = L.DomUtil.create(
    "div",
    course == null ? "map-stopped" : "map-under-way",
  );
  shape.style.rotate = `${course ?? 0}deg`;
  return L.divIcon({ html: shape, className: "map-boat", iconSize: [24, 24] });
}

/** Leaflet's own scale knows no nautical miles. */
function addScale(map, language) {
  const bar = L.DomUtil.create("div", "map-scale");
  Object.assign(L.control({ position: "bottomright" }), {
    onAdd: () => bar,
  }).addTo(map);
  map.on("moveend", () => {
    const view = { lat: map.getCenter().lat, zoom: map.getZoom() };
    const { points, label } = scaleBar(view, SCALE_PX, { language });
    bar.style.width = `${points}px`;
    bar.textContent = label;
  });
}

/** A Leaflet map in `element`, which keeps the boat in view until the operator moves it. */
export function createDriftMap(element, labels, language) {
  const map = L.map(element, {
    zoomControl: false,
    scrollWheelZoom: false,
    // Leaflet's animations outlive a map that is removed during one.
    zoomAnimation: false,
    fadeAnimation: false,
    minZoom: 2,
    maxZoom: MAX_TILE_ZOOM + 3,
  });
  map.attributionControl.setPrefix(false);
  L.control
    .zoom({ zoomInTitle: labels.zoomIn, zoomOutTitle: labels.zoomOut })
    .addTo(map);
  addScale(map, language);
  new Grid().addTo(map);
  L.tileLayer("/tiles/{z}/{x}/{y}.png", {
    className: "map-chart",
    maxNativeZoom: MAX_TILE_ZOOM,
    attribution: labels.credit,
  }).addTo(map);
  const drawing = L.layerGroup().addTo(map);

  let bounds;
  let following = true;
  function recentre() {
    map.fitBounds(bounds, {
      maxZoom: OPENING_ZOOM,
      padding: [40, 40],
      animate: false,
    });
    following = true;
  }
  map.on("dragstart zoomstart keydown", () => (following = false));

  function show(position, track) {
    // Longitudes are kept next to the boat's, so that a drift across 180° is a short line.
    const near = ({ lat, lon }) => [
      lat,
      position.lon + wrap180(lon - position.lon),
    ];
    const boat = near(position);
    const line = [...track.map(near), boat];
    const inert = { interactive: false };
    drawing.clearLayers();
    if (position.accuracyM) {
      L.circle(boat, {
        ...inert,
        radius: position.accuracyM,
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
    bounds = L.latLngBounds(line);
    if (following) recentre();
  }

  return { show, recentre, remove: () => void map.remove() };
}
