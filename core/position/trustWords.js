import { formatAge } from "../format/time.js";
import { formatAccuracy, formatLength } from "../format/units.js";

// Both languages live in core: the console uses them too, and a radio script can be in either.
const PHRASES = {
  en: {
    titles: {
      unknown: "No position",
      simulated: "Simulated position",
      old: "Last known position",
      approximate: "Approximate position",
      sure: "Position",
    },
    simulated: "simulated",
    old: (age) => `${age} old`,
    late: (delay) => `taken ${delay} late`,
    out: (length) => `may be ${length} out`,
    farOut: "may be far out",
  },
  fr: {
    titles: {
      unknown: "Pas de position",
      simulated: "Position simulée",
      old: "Dernière position connue",
      approximate: "Position approximative",
      sure: "Position",
    },
    simulated: "simulée",
    old: (age) => `il y a ${age}`,
    late: (delay) => `prise ${delay} après`,
    out: (length) => `à ${length} près`,
    farOut: "peut-être très loin",
  },
};

function kindOf({ known, simulated, old, late, rough }) {
  if (!known) return "unknown";
  if (simulated) return "simulated";
  if (old) return "old";
  return late || rough ? "approximate" : "sure";
}

/**
 * The words for a Trust, fit to be shown or spoken.
 * - `title` names the position: "Last known position".
 * - `doubt` follows the title or the coordinates: "9 min old, may be 1.7 km out". It is null when there is none.
 * - `caution` is both, to stand alone: "Last known position, 9 min old, may be 1.7 km out". It is null when the position is sure.
 * - `error` is the likely error: "±5 m", "±1.7 km", or a dash.
 */
export function trustWords(trust, { language = "en" } = {}) {
  const phrases = PHRASES[language];
  const options = { language };
  const { old, late, rough, obsolete, errorM } = trust;
  // An estimate has two figures, which also keeps a growing one from flickering.
  const roundedM = old || late ? Number(errorM.toPrecision(2)) : errorM;
  const doubts = [
    old && phrases.old(formatAge(trust.ageMs, options)),
    late && phrases.late(formatAge(Math.max(1000, trust.lateMs), options)),
    obsolete && phrases.farOut,
    !obsolete &&
      (old || late || rough) &&
      phrases.out(formatLength(roundedM, options)),
  ].filter(Boolean);
  const title = phrases.titles[kindOf(trust)];
  const listed = (...parts) => parts.filter(Boolean).join(", ") || null;
  return {
    title,
    doubt: listed(trust.simulated && phrases.simulated, ...doubts),
    caution: trust.sure ? null : listed(title, ...doubts),
    error: formatAccuracy(obsolete ? null : roundedM, options),
  };
}
