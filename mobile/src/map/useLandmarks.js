import { useEffect, useSyncExternalStore } from "react";

import { chartData } from "./data";

/** The landmarks (core/places/landmarks.js), or null until they are open. */
export default function useLandmarks() {
  const { landmarks } = chartData();
  useEffect(() => void landmarks.open(), [landmarks]);
  return useSyncExternalStore(landmarks.listen, landmarks.content);
}
