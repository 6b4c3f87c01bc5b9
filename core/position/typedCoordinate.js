// "O" is French for west.
const AXES = {
  lat: { limit: 90, signs: { N: 1, S: -1 } },
  lon: { limit: 180, signs: { E: 1, W: -1, O: -1 } },
};
const NUMBER = "(\\d+(?:[.,]\\d+)?)";
const GAP = "[\\s°º'’′\"”″]";
const COORDINATE = new RegExp(
  `^([A-Z+−-]?)\\s*${NUMBER}(?:${GAP}+${NUMBER})?(?:${GAP}+${NUMBER})?${GAP}*([A-Z]?)$`,
);

/**
 * Reads a latitude or longitude (`axis` is "lat" or "lon") as people type it:
 * `48° 21.500' N`, `4 47 15 W`, `-4,7875`. Null when empty, NaN when unreadable.
 */
export function parseCoordinate(text, axis) {
  const typed = text.trim().toUpperCase();
  if (!typed) return null;
  const match = COORDINATE.exec(typed);
  if (!match) return NaN;

  const [, before, ...rest] = match;
  const after = rest.pop();
  const parts = rest.filter(Boolean).map((n) => Number(n.replace(",", ".")));
  const wellFormed =
    !(before && after) &&
    parts.slice(0, -1).every(Number.isInteger) &&
    parts.slice(1).every((part) => part < 60);
  const size = parts.reduce((sum, part, rank) => sum + part / 60 ** rank, 0);
  const { limit, signs } = AXES[axis];
  if (!wellFormed || size > limit) return NaN;

  // Minutes come from a chart or plotter, where a forgotten W would land in another sea.
  const unsigned = parts.length === 1 ? 1 : NaN;
  const sign = { "": unsigned, "+": 1, "-": -1, "−": -1, ...signs };
  return size * sign[before || after];
}
