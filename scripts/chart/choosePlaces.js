import { createCanvas } from "@napi-rs/canvas";
import {
  metresPerPoint,
  project,
  worldPoints,
} from "#core/chart/projection.js";
import { MAX_TILE_ZOOM } from "#core/chart/tiles.js";
import { nameBox } from "../../server/tiles/names.js";
import { ISLANDS } from "./islands.js";

// GeoNames' codes for districts and for abandoned places.
const NOT_TOWNS = new Set(["PPLX", "PPLA5", "PPLH", "PPLCH", "PPLQ", "PPLW"]);
const LATIN = /^[\u0020-\u024f\u1ea0-\u1ef9‘’]+$/;
const SMALLEST_LAKE_KM2 = 300;
// The zoom from which a town of so many people may be named, if there is room.
const FIRST_ZOOMS = [
  [1_000_000, 3],
  [400_000, 4],
  [120_000, 5],
  [50_000, 6],
  [8_000, 7],
  [3_000, 8],
  [0, 9],
];
const ROOM = { x: 18, y: 12 };

/** Things by square of a grid, to find those near a point. */
function createGrid(side) {
  const squares = new Map();
  const key = (x, y) => Math.floor(x / side) * 1e6 + Math.floor(y / side);
  const around = [-side, 0, side];
  return {
    add(thing) {
      const at = key(thing.x, thing.y);
      if (!squares.has(at)) squares.set(at, []);
      squares.get(at).push(thing);
    },
    near: ({ x, y }) =>
      around.flatMap((dx) =>
        around.map((dy) => squares.get(key(x + dx, y + dy)) ?? []),
      ),
  };
}

/** A name without what follows it in brackets or after a comma, in letters that the font has. */
function shorten(fullName) {
  const [name] = fullName.split(/ \(|, | \/ /);
  return LATIN.test(name)
    ? name
    : name.normalize("NFD").replace(/\p{Mark}/gu, "");
}

function coastalTowns(cities, shorelines) {
  const shore = createGrid(1 / 2048);
  for (const { level, areaKm2, points } of shorelines) {
    if (level > 1 && areaKm2 < SMALLEST_LAKE_KM2) continue;
    for (const [lon, lat] of points) {
      const { x, y } = project({ lat, lon });
      shore.add({ x: x - Math.floor(x), y });
    }
  }
  return cities
    .sort((a, b) => b.population - a.population || a.cityId - b.cityId)
    .flatMap(({ name, population, featureCode, loc }) => {
      const plainName = shorten(name);
      if (NOT_TOWNS.has(featureCode) || !LATIN.test(plainName)) return [];
      const [lon, lat] = loc.coordinates;
      const town = project({ lat, lon });
      const reachM = population >= 50_000 ? 10_000 : 3_500;
      const reach = reachM / metresPerPoint(lat, 0) / worldPoints(0);
      // The name stands away from the shore, and leaves the water clear.
      let [east, south] = [0, 0];
      for (const square of shore.near(town)) {
        for (const { x, y } of square) {
          const distance = Math.hypot(town.x - x, town.y - y);
          if (distance > reach || distance === 0) continue;
          east += (town.x - x) / distance;
          south += (town.y - y) / distance;
        }
      }
      if (east === 0 && south === 0) return [];
      const upright = Math.abs(south) > 1.5 * Math.abs(east);
      return {
        name: plainName,
        lat,
        lon,
        kind:
          population >= 1e5 ? "city" : population >= 1e4 ? "town" : "village",
        side: upright ? (south > 0 ? "s" : "n") : east > 0 ? "e" : "w",
        firstZoom: FIRST_ZOOMS.find(([least]) => population >= least)[1],
      };
    });
}

const crowd = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 + ROOM.x &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2 + ROOM.y;

/**
 * The names of the chart, each with the zoom from which it shows. They are laid out once for
 * the whole world, so that tiles drawn apart agree on a name that crosses their edge.
 */
export function choosePlaces(cities, shorelines) {
  const context = createCanvas(1, 1).getContext("2d");
  const candidates = [...ISLANDS, ...coastalTowns(cities, shorelines)].map(
    (place) => ({ ...place, box: nameBox(context, place) }),
  );
  const shown = new Map();
  for (let zoom = 0; zoom <= MAX_TILE_ZOOM; zoom++) {
    const taken = createGrid(worldPoints(0));
    const boxOf = ({ lat, lon, box: { left, top, width, height } }) => {
      const { x, y } = project({ lat, lon });
      const size = worldPoints(zoom);
      return {
        x: x * size + left + width / 2,
        y: y * size + top + height / 2,
        width,
        height,
      };
    };
    for (const place of shown.keys()) taken.add(boxOf(place));
    for (const place of candidates) {
      if (place.firstZoom > zoom || shown.has(place)) continue;
      const box = boxOf(place);
      const crowded = taken
        .near(box)
        .some((square) => square.some((other) => crowd(box, other)));
      if (crowded) continue;
      taken.add(box);
      shown.set(place, zoom);
    }
  }
  return [...shown].map(([{ name, lat, lon, kind, side }, fromZoom]) => ({
    name,
    lat: Number(lat.toFixed(4)),
    lon: Number(lon.toFixed(4)),
    kind,
    side,
    fromZoom,
  }));
}
