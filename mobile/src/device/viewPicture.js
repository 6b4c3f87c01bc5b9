import { Platform } from "react-native";

import { compressPhoto } from "./photos";

/** On the web the library is a large file of its own, so a screen asks for it early, while there is a link. */
export const loadViewShot = () => import("react-native-view-shot");

/**
 * A mounted view as one JPEG, at most 1600 px wide. It is drawn from pixels, so nothing of a
 * photo's EXIF survives. The capture's own size depends on the screen, hence the second step.
 */
export async function pictureOf(view) {
  const { captureRef, releaseCapture } = await loadViewShot();
  const capture = await captureRef(view, {
    format: "png",
    result: Platform.OS === "web" ? "data-uri" : "tmpfile",
  });
  try {
    return await compressPhoto(capture);
  } finally {
    releaseCapture(capture);
  }
}
