import { useTranslation } from "react-i18next";

import {
  formatAccuracy,
  formatBearing,
  formatDrift,
  formatPosition,
  formatUtc,
} from "#core/format/index.js";
import { trustOfMark } from "#core/position/trust.js";
import { trustWords } from "#core/position/trustWords.js";

/** Puts marks, sightings and estimates into words, in the form that is read to rescuers. */
export default function useMarkWords() {
  const { t, i18n } = useTranslation("mob");
  const { language } = i18n;
  const options = { language };
  const wordsOf = (point) =>
    trustWords(point.trust ?? trustOfMark(point), options);
  return {
    /** `48° 21.500' N 004° 47.250' W (±5 m), 14:03 UTC` */
    place: (point) =>
      t(point.lat === null ? "mark.noPlace" : "mark.place", {
        position: point.lat !== null && formatPosition(point, options),
        error: wordsOf(point).error,
        time: formatUtc(point.at),
      }),
    /** Why the point may be far from the person, or null. */
    doubt: (point) => wordsOf(point).caution,
    /** `Set 090°, drift 1.0 kn` */
    drift: (setDeg, speedMs) =>
      t(setDeg === null ? "drift.none" : "drift.measured", {
        set: formatBearing(setDeg),
        speed: formatDrift(speedMs, options),
      }),
    estimate: (estimate) =>
      t("drift.estimate", {
        position: formatPosition(estimate, options),
        error: formatAccuracy(estimate.radiusM, options),
      }),
  };
}
