/** The alarm is short, so that the crew can hear each other; the voice follows it. */
export const ALARM_MS = 4500;

const INTERVALS = [
  { withinM: 100, everyMs: 7000 },
  { withinM: 300, everyMs: 10_000 },
  { withinM: 1000, everyMs: 20_000 },
];
const LONGEST_MS = 30_000;
// Time to finish a sentence before a change of situation is announced.
const SHORTEST_MS = 5000;

/** What there is to say: "unknown", "old", "vague", "alongside" or "steer". */
export function situation(guidance) {
  if (!guidance) return "unknown";
  if (guidance.old) return "old";
  if (guidance.vague) return "vague";
  return guidance.alongside ? "alongside" : "steer";
}

function intervalMs(guidance) {
  if (situation(guidance) !== "steer") return LONGEST_MS;
  const band = INTERVALS.find(({ withinM }) => guidance.distanceM < withinM);
  return band?.everyMs ?? LONGEST_MS;
}

/**
 * Whether to speak now: more often as the boat closes, and soon after the situation
 * changes. `last` is `{ steady, situation }` of the previous sentence, or null.
 */
export function isSpeechDue(guidance, last, steady) {
  if (!last) return true;
  const changed = last.situation !== situation(guidance);
  return steady - last.steady >= (changed ? SHORTEST_MS : intervalMs(guidance));
}

/** Metres rounded to what is quick to say and no finer than the GPS. */
export function spokenMetres(metres) {
  const step = metres < 100 ? 5 : 10;
  return Math.round(metres / step) * step;
}
