import GeoJSONVT from "geojson-vt";
import { writePack } from "#core/chart/pack.js";
import { TILE_PIXELS } from "#core/chart/png.js";
import { metresPerPoint } from "#core/chart/projection.js";
import { MAX_TILE_ZOOM, tileId } from "#core/chart/tiles.js";
import { encodeCell, LEVELS, MARGIN_PIXELS } from "../../server/tiles/cells.js";

// Smaller lakes only speckle the land.
const SMALLEST_LAKE_POINTS = 22;

function withoutRepeats(ring) {
  const moves = ([x, y], at) =>
    x !== ring[at - 1]?.[0] || y !== ring[at - 1][1];
  return ring.filter(moves).flat();
}

function* cutLevel(shorelines, { z, upTo, extent, unitsPerPixel }) {
  const finest = upTo === MAX_TILE_ZOOM;
  const shows = ({ level, areaKm2, points: [[, lat]] }) =>
    finest ||
    level === 1 ||
    Math.sqrt(areaKm2) * 1000 >=
      SMALLEST_LAKE_POINTS * metresPerPoint(lat, upTo);
  const features = shorelines.filter(shows).map(({ points }) => ({
    type: "Feature",
    geometry: { type: "Polygon", coordinates: [points] },
  }));
  const index = new GeoJSONVT(
    { type: "FeatureCollection", features },
    {
      extent,
      buffer: (MARGIN_PIXELS * extent) / TILE_PIXELS,
      tolerance: unitsPerPixel * (finest ? 0.5 : 1.25),
      maxZoom: z + 1,
      indexMaxZoom: z,
      indexMaxPoints: 0,
    },
  );
  for (let x = 0; x < 2 ** z; x++) {
    for (let y = 0; y < 2 ** z; y++) {
      const rings = (index.getTile(z, x, y)?.features ?? [])
        .flatMap((feature) => feature.geometry)
        .map(withoutRepeats);
      if (rings.length > 0) yield [tileId({ z, x, y }), encodeCell(rings)];
    }
  }
}

/** The coastline pack. Cells of open sea are left out. */
export const cutCells = (shorelines) =>
  writePack(
    new Map(LEVELS.flatMap((level) => [...cutLevel(shorelines, level)])),
  );
