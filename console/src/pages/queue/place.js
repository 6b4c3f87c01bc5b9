import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { formatPosition } from "#core/format/index.js";
import { findPlace } from "#core/places/find.js";
import landmarksUrl from "#core/places/landmarks.db?url";
import { readLandmarks } from "#core/places/landmarks.js";
import { formatPlace } from "#core/places/words.js";

import { reportError } from "../../reportError.js";

const RETRY_MS = 10_000;

const useLandmarks = create(() => null);

async function loadLandmarks() {
  try {
    const response = await fetch(landmarksUrl);
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    useLandmarks.setState(readLandmarks(bytes), true);
  } catch (error) {
    reportError("loading the landmarks", error);
    setTimeout(loadLandmarks, RETRY_MS);
  }
}
loadLandmarks();

/** "1.5 NM west of Quiberon", or null far from any landmark and until they have loaded. */
export function usePlace(position) {
  const { language } = useTranslation().i18n;
  const landmarks = useLandmarks();
  return useMemo(
    () =>
      landmarks && formatPlace(findPlace(landmarks, position), { language }),
    [landmarks, position, language],
  );
}

/** Where a case is, in one line: its place, else its coordinates, else why it has none. */
export function useWhereabouts({ position, erasedAt }) {
  const { t, i18n } = useTranslation("queue");
  const place = usePlace(position);
  if (!position) return t(erasedAt ? "position.erased" : "position.none");
  return place ?? formatPosition(position, { language: i18n.language });
}
