import "leaflet/dist/leaflet.css";
import "./map.css";

import L from "leaflet";

import { scaleBar } from "#core/chart/scale.js";
import { MAX_TILE_ZOOM } from "#core/chart/tiles.js";

// Wide enough to show the nearest coast; boats far apart or a long track widen it.
const OPENING_ZOOM = 11;
const SCALE_PX = 130;

// It lies under the chart, and shows wherever a tile is missing.
const Grid = L.GridLayer.extend({
  createTile: () => L.DomUtil.create("div", "map-grid"),
});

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

/** A Leaflet map of the chart in `element`. It keeps what `frame(points)` gives it in view until the operator moves it. */
export function createChart(element, { labels, language, scrollWheelZoom }) {
  const map = L.map(element, {
    zoomControl: false,
    scrollWheelZoom,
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

  let bounds;
  let following = true;
  function recentre() {
    if (!bounds) return;
    map.fitBounds(bounds, {
      maxZoom: OPENING_ZOOM,
      padding: [30, 30],
      animate: false,
    });
    following = true;
  }
  map.on("dragstart zoomstart keydown", () => (following = false));

  function frame(points, { onlyIfHidden } = {}) {
    bounds = L.latLngBounds(points);
    const canStay = onlyIfHidden && map.getBounds().contains(bounds);
    if (following && !canStay) recentre();
  }
  return { map, frame, recentre };
}
