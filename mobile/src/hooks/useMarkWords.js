import { useTranslation } from "react-i18next";

import {
  formatAccuracy,
  formatAge,
  formatPosition,
  formatUtc,
} from "#core/format/index.js";
import { isPlaced, markDoubt } from "#core/mob/marks.js";

/** Puts marks and sightings into words, in the form that is read to rescuers. */
export default function useMarkWords() {
  const { t, i18n } = useTranslation("mob");
  const options = { language: i18n.language };
  return {
    /** `48° 21.500' N 004° 47.250' W (±5 m), 14:03 UTC` */
    place: (mark) =>
      t(isPlaced(mark) ? "mark.place" : "mark.noPlace", {
        position: isPlaced(mark) && formatPosition(mark, options),
        accuracy: formatAccuracy(mark.accuracyM, options),
        time: formatUtc(mark.at),
      }),
    /** Why the mark may be far from the splash, or null. */
    doubt(mark) {
      const doubt = markDoubt(mark);
      const age = formatAge(
        Math.max(1000, mark.lateMs || mark.fixAgeMs || 0),
        options,
      );
      return (
        doubt &&
        t(`doubt.${doubt}`, {
          age,
          accuracy: formatAccuracy(mark.accuracyM, options),
        })
      );
    },
  };
}
