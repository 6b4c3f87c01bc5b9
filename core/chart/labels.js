// Chooses the landmarks that a close view shows, and the side of each on which its name stands.
import { isFixedMark } from "../places/landmarks.js";
import { metresPerPoint } from "./projection.js";
import { toScreen } from "./viewport.js";

// The zoom from which a kind is drawn, the zoom from which it is named, and its letters' size.
const KINDS = {
  town: { drawnFrom: 0, namedFrom: 0, fontSize: 12 },
  island: { drawnFrom: 0, namedFrom: 0, fontSize: 12 },
  light: { drawnFrom: 0, namedFrom: 11, fontSize: 11 },
  beacon: { drawnFrom: 11, namedFrom: 12, fontSize: 10 },
};
// A great light is named at every zoom.
const GREAT_FAME = 2;
// The width of Open Sans's average letter, as a share of its size.
const LETTER_WIDTH = 0.58;
const GAP = 7;
const ROOM = 5;
const SYMBOL = { width: 4, height: 6 };

const overlap = (a, b, room) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 + room &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2 + room;

/** The box of a name, with its middle at `x, y` from its landmark. */
function nameBox({ name, kind }, side) {
  const height = KINDS[kind].fontSize;
  const width = Math.ceil(name.length * height * LETTER_WIDTH);
  const away = (size, direction) => (direction ?? 0) * (GAP + size / 2);
  return {
    width,
    height,
    side,
    x: away(width, { e: 1, w: -1 }[side]),
    y: away(height, { s: 1, n: -1 }[side]),
  };
}

/**
 * The landmarks to draw on a sheet, best known first. Each has a `box` for its name (see
 * `nameBox`), or null where there is no room. A town or an island with no room is left out.
 */
export function layOutLandmarks(landmarks, sheet) {
  const place = toScreen(sheet);
  const reachM =
    (Math.max(sheet.width, sheet.height) / 2) *
    metresPerPoint(sheet.lat, sheet.zoom);
  const marks = landmarks
    .around(sheet, reachM)
    .filter(({ kind }) => sheet.zoom >= KINDS[kind].drawnFrom)
    .map((mark) => ({ mark, ...place(mark), ...SYMBOL }))
    .filter(({ x, y }) => x > 0 && x < sheet.width && y > 0 && y < sheet.height)
    .sort((a, b) => b.mark.fame - a.mark.fame);

  const symbols = [];
  for (const spot of marks.filter(({ mark }) => isFixedMark(mark))) {
    if (!symbols.some((other) => overlap(spot, other, 1))) symbols.push(spot);
  }

  const names = [];
  function findRoom({ mark, x, y }) {
    const named =
      sheet.zoom >= KINDS[mark.kind].namedFrom || mark.fame >= GREAT_FAME;
    if (!mark.name || !named) return null;
    for (const side of new Set([mark.side, "e", "w", "n", "s"])) {
      const box = nameBox(mark, side);
      const onSheet = { ...box, x: x + box.x, y: y + box.y };
      // A town's name may pass over a harbour's beacons. A beacon's may not.
      const obstacles = isFixedMark(mark) ? symbols : [];
      const crowded =
        names.some((other) => overlap(onSheet, other, ROOM)) ||
        obstacles.some((other) => overlap(onSheet, other, 1));
      if (crowded) continue;
      names.push(onSheet);
      return box;
    }
    return null;
  }

  return marks.flatMap((spot) => {
    const fixed = isFixedMark(spot.mark);
    if (fixed && !symbols.includes(spot)) return [];
    const box = findRoom(spot);
    return fixed || box ? { ...spot.mark, box } : [];
  });
}
