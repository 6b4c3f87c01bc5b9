import { findPlace } from "#core/places/find.js";
import { formatPlace } from "#core/places/words.js";

import i18n from "~/i18n";
import { chartData } from "~/map/data";

/** Resolves once `placeInWords` can answer. The app calls it just after its start. It never rejects. */
export const loadLandmarks = () => chartData().landmarks.open();

/** `1.5 NM west of Quiberon`, or null: see `findPlace`. The options are those of `formatPlace`. */
export function placeInWords(
  position,
  { language = i18n.language, spoken } = {},
) {
  const landmarks = chartData().landmarks.content();
  return (
    landmarks &&
    formatPlace(findPlace(landmarks, position), { language, spoken })
  );
}
