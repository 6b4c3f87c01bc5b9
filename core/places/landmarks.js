// Reads landmarks.db, which scripts/chart/landmarks.js makes. It is a pack with a record for each
// tile of zoom 8 that has landmarks: UTF-8 text, with one landmark to a line.
import { readPack } from "../chart/pack.js";
import { tileId, tilesAround } from "../chart/tiles.js";
import { METRES_PER_NM, wrap180 } from "../geo.js";

/**
 * @typedef {object} Landmark
 * @property {?string} name   Null for a beacon that is known only by a code.
 * @property {"town"|"island"|"light"|"beacon"} kind
 * @property {number} lat
 * @property {number} lon
 * @property {number} fame    How well it is known, up to 3. At 0 no place is given from it.
 * @property {number} radiusM An island's. It is 0 for the rest.
 * @property {string} side    For a town, where its land lies. The chart sets its name there: "n", "e", "s" or "w".
 */

export const LANDMARK_ZOOM = 8;
const LANDMARK_KINDS = ["town", "island", "light", "beacon"];

const METRES_PER_DEGREE = 60 * METRES_PER_NM;

/** Whether a landmark is a structure, which may stand on a rock that the coastline lacks. */
export const isFixedMark = ({ kind }) => kind === "light" || kind === "beacon";

export const landmarkLine = ({ name, kind, lat, lon, fame, radiusM, side }) =>
  [name, LANDMARK_KINDS.indexOf(kind), lat, lon, fame, side, radiusM].join("|");

function parseLine(line) {
  const [name, kind, lat, lon, fame, side, radiusM] = line.split("|");
  return {
    name: name || null,
    kind: LANDMARK_KINDS[kind],
    lat: Number(lat),
    lon: Number(lon),
    fame: Number(fame),
    radiusM: Number(radiusM),
    side: side || "e",
  };
}

/** The landmarks in the file's bytes. `around(position, radiusM)` lists those in the square that reaches so far. */
export function readLandmarks(bytes) {
  const recordOf = readPack(bytes);
  const parsed = new Map();

  function inTile(tile) {
    const id = tileId(tile);
    const record = recordOf(id);
    if (!record) return [];
    if (!parsed.has(id))
      parsed.set(
        id,
        new TextDecoder().decode(record).split("\n").map(parseLine),
      );
    return parsed.get(id);
  }

  return {
    around({ lat, lon }, radiusM) {
      const latReach = radiusM / METRES_PER_DEGREE;
      const lonReach = latReach / Math.cos((lat * Math.PI) / 180);
      const isNear = (mark) =>
        Math.abs(mark.lat - lat) <= latReach &&
        Math.abs(wrap180(mark.lon - lon)) <= lonReach;
      return tilesAround({ lat, lon }, radiusM, LANDMARK_ZOOM).flatMap((tile) =>
        inTile(tile).filter(isNear),
      );
    },
  };
}
