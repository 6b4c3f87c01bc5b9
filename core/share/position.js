import {
  formatCourse,
  formatDateTime,
  formatPosition,
  formatSpeed,
  formatUtc,
} from "../format/index.js";
import { trustWords } from "../position/trustWords.js";

/** What the card and the text say about a fix. The `caution`, if there is one, comes first in both. */
export function describePosition({ fix, trust }, format) {
  const { caution, error } = trustWords(trust, format);
  return {
    caution,
    position: formatPosition(fix, format),
    decimal: `${fix.lat.toFixed(5)}, ${fix.lon.toFixed(5)}`,
    accuracy: error,
    speed: formatSpeed(fix.speedMs, format),
    course: formatCourse(fix),
    time: `${formatDateTime(fix.timestamp, format)} (${formatUtc(fix.timestamp)})`,
  };
}
