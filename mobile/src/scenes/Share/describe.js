import {
  formatAccuracy,
  formatAge,
  formatCourse,
  formatDateTime,
  formatPosition,
  formatSpeed,
  formatUtc,
} from "#core/format/index.js";
import i18n from "~/i18n";

/** What the card and the text say about a position, besides its coordinates. `cautions` come first in both. */
export function describe({ fix, stale, ageMs, simulating }, format) {
  return {
    cautions: [
      simulating && i18n.t("share:card.simulated"),
      stale && i18n.t("share:card.old", { age: formatAge(ageMs, format) }),
    ].filter(Boolean),
    speed: formatSpeed(fix.speedMs, format),
    course: formatCourse(fix),
    accuracy: formatAccuracy(fix.accuracyM, format),
    time: `${formatDateTime(fix.timestamp, format)} (${formatUtc(fix.timestamp)})`,
  };
}

/** The text for the emergency contacts. It ends with decimal degrees, which any map can search for. */
export function positionText(position, format) {
  const { cautions, ...facts } = describe(position, format);
  const { lat, lon } = position.fix;
  const body = i18n.t("share:text.body", {
    ...facts,
    position: formatPosition(position.fix, format),
    decimal: `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
  });
  return [...cautions, body].join("\n");
}
