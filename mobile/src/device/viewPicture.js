import { Platform } from "react-native";

import { compressPhoto } from "./photos";

/**
 * A mounted view as one JPEG, at most 1600 px wide. It is drawn from pixels, so nothing of a
 * photo's EXIF survives. The capture's own size depends on the screen, hence the second step.
 */
export async function pictureOf(view) {
  // On the web this is a large file of its own.
  const { captureRef, releaseCapture } = await import("react-native-view-shot");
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
