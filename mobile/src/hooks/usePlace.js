import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { findPlace } from "#core/places/find.js";
import { formatPlace } from "#core/places/words.js";

import useLandmarks from "~/map/useLandmarks";

/** A position in words, such as `1.5 NM west of Quiberon`, or null: see `findPlace`. The options are those of `formatPlace`. */
export default function usePlace(position, options) {
  const { language } = useTranslation().i18n;
  const landmarks = useLandmarks();
  const { lat, lon, accuracyM } = position ?? {};
  const place = useMemo(
    () => landmarks && findPlace(landmarks, { lat, lon, accuracyM }),
    [landmarks, lat, lon, accuracyM],
  );
  return formatPlace(place, {
    ...options,
    language: options?.language ?? language,
  });
}
